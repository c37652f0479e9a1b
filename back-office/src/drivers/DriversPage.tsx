import { DRIVER_FILTERS, MAX_SEARCH_LENGTH } from '@ride-hailing/domain/api/operations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { useList } from '../api/queries';
import { day } from '../i18n/format';
import { Filters, useFilters } from '../kit/Filters';
import { Page } from '../kit/layout';
import { useCityNames } from '../kit/links';
import { PagedTable } from '../kit/Table';
import { DriverBadges } from './DriverBadges';

export function DriversPage(): ReactNode {
  const { t } = useTranslation();
  const query = useFilters(DRIVER_FILTERS, 'q');
  const list = useList('GET /ops/drivers', query);
  const nameCity = useCityNames();
  return (
    <Page
      title={t('drivers.title')}
      actions={
        <Link className="button main" href="/drivers/new">
          {t('drivers.add')}
        </Link>
      }
    >
      <Filters
        choices={DRIVER_FILTERS.map((value) => ({ value, label: t(`drivers.status.${value}`) }))}
        search={{ name: 'q', label: t('drivers.search'), maxLength: MAX_SEARCH_LENGTH }}
      />
      <div className="card">
        <PagedTable
          list={list}
          empty={t(query.q || query.show ? 'drivers.noMatch' : 'drivers.none')}
          columns={[
            {
              title: t('roles.DRIVER'),
              cell: ({ userId, firstName, phone }) => (
                <>
                  <Link href={`/drivers/${userId}`}>{firstName ?? phone}</Link>
                  <small>{firstName && phone}</small>
                </>
              ),
            },
            {
              title: t('drivers.vehicle'),
              cell: ({ vehicle }) => (
                <>
                  {vehicle.plate}
                  <small>{`${vehicle.model}, ${vehicle.colour}`}</small>
                </>
              ),
            },
            {
              title: t('fields.cityId'),
              cell: ({ cityId, kinds }) => (
                <>
                  {nameCity(cityId)}
                  <small>{kinds.map((kind) => t(`kinds.${kind}`)).join(', ')}</small>
                </>
              ),
            },
            {
              title: t('fields.lastCheckAt'),
              kind: 'short',
              cell: ({ lastCheckAt }) => lastCheckAt && day(lastCheckAt),
            },
            { title: t('fields.verificationStatus'), cell: (driver) => <DriverBadges driver={driver} /> },
          ]}
        />
      </div>
    </Page>
  );
}
