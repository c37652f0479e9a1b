import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Redirect, Route, Switch, useLocation } from 'wouter';
import { queryClient } from './api/queries';
import { keepToken, useSession } from './api/session';
import { ChargesPage } from './cards/ChargesPage';
import { ChangesPage } from './changes/ChangesPage';
import { CitiesPage } from './cities/CitiesPage';
import { CityPage, NewCityPage } from './cities/CityPage';
import { DriversPage } from './drivers/DriversPage';
import { NewDriverPage, PersonPage } from './drivers/PersonPage';
import { mayLeave } from './forms/unsaved';
import { Dialog } from './kit/Dialog';
import { LanguageButton } from './kit/LanguageButton';
import { Notices } from './kit/Notices';
import { BalancesPage } from './money/BalancesPage';
import { RewardsPage } from './money/RewardsPage';
import { RidePage } from './rides/RidePage';
import { RidesPage } from './rides/RidesPage';
import { SignInForm, SignInPage } from './SignIn';

const SECTIONS = ['drivers', 'rides', 'cities', 'balances', 'charges', 'rewards', 'changes'] as const;

function signOut(): void {
  if (!mayLeave()) return;
  keepToken(null);
  queryClient.clear();
}

function Menu(): ReactNode {
  const { t } = useTranslation();
  const [location] = useLocation();
  return (
    <header className="menu">
      <strong className="brand">{t('name')}</strong>
      <nav aria-label={t('name')}>
        {SECTIONS.map((section) => (
          <Link
            key={section}
            href={`/${section}`}
            aria-current={location.startsWith(`/${section}`) && 'page'}
          >
            {t(`${section}.title`)}
          </Link>
        ))}
      </nav>
      <div className="menu-end">
        <LanguageButton />
        <button className="quiet" onClick={signOut}>
          {t('signIn.leave')}
        </button>
      </div>
    </header>
  );
}

export function App(): ReactNode {
  const { t } = useTranslation();
  const { token, refused } = useSession();
  if (token === null) return <SignInPage />;
  return (
    <div className="shell">
      <Menu />
      <main>
        <Switch>
          <Route path="/drivers" component={DriversPage} />
          <Route path="/drivers/new" component={NewDriverPage} />
          <Route path="/drivers/:id">{({ id }) => <PersonPage key={id} id={id} />}</Route>
          <Route path="/people/:id">{({ id }) => <PersonPage key={id} id={id} />}</Route>
          <Route path="/rides" component={RidesPage} />
          <Route path="/rides/:id">{({ id }) => <RidePage key={id} id={id} />}</Route>
          <Route path="/cities" component={CitiesPage} />
          <Route path="/cities/_new" component={NewCityPage} />
          <Route path="/cities/:id">{({ id }) => <CityPage key={id} id={id} />}</Route>
          <Route path="/balances" component={BalancesPage} />
          <Route path="/charges" component={ChargesPage} />
          <Route path="/rewards" component={RewardsPage} />
          <Route path="/changes" component={ChangesPage} />
          <Redirect to="/drivers" replace />
        </Switch>
      </main>
      <Notices />
      {/* The pages stay mounted beneath, so that a changed token loses nothing that was typed. */}
      {refused && (
        <Dialog title={t('signIn.again')} onClose={() => keepToken(token)}>
          <SignInForm />
        </Dialog>
      )}
    </div>
  );
}
