import type { DriverRecord, PersonFile } from '@ride-hailing/domain/api/operations';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { useCities } from '../api/queries';
import { day } from '../i18n/format';
import { ConfirmButton } from '../kit/Dialog';
import { Card, Page, Pill } from '../kit/layout';
import { personName } from '../kit/links';
import { Loaded } from '../kit/Loaded';
import { Table } from '../kit/Table';
import { Ledger } from '../money/Ledger';
import { useSettling } from '../money/use-settling';
import { DriverBadges } from './DriverBadges';
import { DriverForm } from './DriverForm';
import { PhotoCard } from './PhotoCard';
import { changeDriver, readPerson } from './save-driver';

function RecordCard({ driver }: { driver?: DriverRecord }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('drivers.record')}>
      <Loaded query={useCities()}>{(cities) => <DriverForm driver={driver} cities={cities} />}</Loaded>
    </Card>
  );
}

function PersonDetails({ person }: { person: PersonFile }): ReactNode {
  const { t } = useTranslation();
  const { driver, phone, balances, keptUntil } = person;
  const settling = useSettling();
  return (
    <Page
      title={personName(person)}
      badges={
        driver ? (
          <DriverBadges driver={driver} />
        ) : (
          keptUntil && <Pill tone="grey">{t('deletedAccount')}</Pill>
        )
      }
      lead={driver ? undefined : (phone ?? undefined)}
      actions={
        <>
          {phone && !keptUntil && (
            <Link className="button" href={`/rides?${new URLSearchParams({ phone })}`}>
              {t('rides.asRider')}
            </Link>
          )}
          {driver && driver.verificationStatus !== 'SUSPENDED' && (
            <ConfirmButton
              {...t('drivers.suspend', { returnObjects: true })}
              destructive
              act={() => changeDriver(person.id, { verificationStatus: 'SUSPENDED' })}
            />
          )}
        </>
      }
    >
      {keptUntil && <p className="card">{t('keptContact', { day: day(keptUntil) })}</p>}
      {driver && (
        <div className="columns aside">
          <RecordCard driver={driver} />
          <PhotoCard driver={driver} />
        </div>
      )}
      <Card title={t('balances.title')}>
        <Table
          rows={balances.map((balance) => ({ ...balance, person }))}
          empty={t('balances.noneYet')}
          columns={[{ title: t('fields.role'), cell: ({ role }) => t(`roles.${role}`) }, ...settling.columns]}
        />
      </Card>
      <Ledger of={{ userId: person.id }} />
      {settling.dialog}
    </Page>
  );
}

/** A driver or a rider: one account can be both. */
export function PersonPage({ id }: { id: string }): ReactNode {
  const query = useQuery({ queryKey: ['/people', id], queryFn: () => readPerson(id) });
  return <Loaded query={query}>{(person) => <PersonDetails person={person} />}</Loaded>;
}

export function NewDriverPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('drivers.add')} lead={t('drivers.addLead')}>
      <div className="columns aside">
        <RecordCard />
      </div>
    </Page>
  );
}
