import type { PricedCity } from '@ride-hailing/domain/api/operations';
import { LVC_COUNTRY, SERVICE_KINDS } from '@ride-hailing/domain/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Redirect } from 'wouter';
import { useCities } from '../api/queries';
import { cityName } from '../i18n/format';
import { ConfirmButton } from '../kit/Dialog';
import { Card, Page } from '../kit/layout';
import { Loaded } from '../kit/Loaded';
import { CityBadge } from './CitiesPage';
import { CityDataCard } from './CityDataCard';
import { CityForm } from './CityForm';
import { FareCard } from './FareCard';
import { QuotesCard } from './QuotesCard';
import { changeCity } from './save-city';

function CityDetails({ city }: { city: PricedCity }): ReactNode {
  const { t } = useTranslation();
  // A kind needs its rule before an open city can offer it, so the kinds that are not offered have a card too.
  const possible = SERVICE_KINDS.filter((kind) => kind !== 'LVC' || city.countryCode === LVC_COUNTRY);
  return (
    <Page
      title={cityName(city)}
      badges={<CityBadge city={city} />}
      lead={t(city.active ? 'fares.lead' : 'cities.inactiveLead')}
      actions={
        <ConfirmButton
          {...t(city.active ? 'cities.close' : 'cities.open', { returnObjects: true })}
          destructive={city.active}
          act={() => changeCity(city.id, { active: !city.active })}
        />
      }
    >
      {[...new Set([...city.serviceKinds, ...possible])].map((kind) => (
        <FareCard key={kind} city={city} kind={kind} />
      ))}
      <QuotesCard city={city} />
      <CityDataCard cityId={city.id} />
      <Card title={t('cities.settings')}>
        <CityForm city={city} />
      </Card>
    </Page>
  );
}

export function CityPage({ id }: { id: string }): ReactNode {
  return (
    <Loaded query={useCities()}>
      {(cities) => {
        const city = cities.find((known) => known.id === id);
        return city ? <CityDetails city={city} /> : <Redirect to="/cities" replace />;
      }}
    </Loaded>
  );
}

export function NewCityPage(): ReactNode {
  const { t } = useTranslation();
  // Keeps the list loaded, so that the new city is in it when its page opens.
  useCities();
  return (
    <Page title={t('cities.add')} lead={t('cities.addLead')}>
      <Card title={t('cities.settings')}>
        <CityForm />
      </Card>
    </Page>
  );
}
