import { RIDE_FILTERS } from '@ride-hailing/domain/api/operations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '../api/queries';
import { moment, money } from '../i18n/format';
import { Filters, useFilters } from '../kit/Filters';
import { Page } from '../kit/layout';
import { RideLink, useCityNames } from '../kit/links';
import { PagedTable } from '../kit/Table';
import { RideBadges } from './badges';

export function RidesPage(): ReactNode {
  const { t } = useTranslation();
  const query = useFilters(RIDE_FILTERS, 'phone');
  const list = useList('GET /ops/rides', query);
  const nameCity = useCityNames();
  return (
    <Page title={t('rides.title')}>
      <Filters
        choices={RIDE_FILTERS.map((value) => ({ value, label: t(`rides.status.${value}`) }))}
        search={{ name: 'phone', label: t('rides.search'), maxLength: 30 }}
      />
      <div className="card">
        <PagedTable
          list={list}
          empty={t(query.phone || query.show ? 'rides.noMatch' : 'rides.none')}
          columns={[
            {
              title: t('rides.ride'),
              kind: 'short',
              cell: ({ id, createdAt }) => (
                <>
                  <RideLink id={id} />
                  <small>{moment(createdAt)}</small>
                </>
              ),
            },
            {
              title: t('rides.trip'),
              cell: ({ pickup, destination, cityId, kind }) => (
                <>
                  {pickup.label ? `${pickup.label} → ${destination.label}` : t('deletedAccount')}
                  <small>{`${nameCity(cityId)}, ${t(`kinds.${kind}`)}`}</small>
                </>
              ),
            },
            { title: t('status'), cell: (ride) => <RideBadges ride={ride} /> },
            {
              title: t('bill.fare'),
              kind: 'figure',
              cell: ({ finalFare, currency, paymentType }) => (
                <>
                  {finalFare !== null && money(finalFare, currency)}
                  <small>{t(`bill.methods.${paymentType}`)}</small>
                </>
              ),
            },
          ]}
        />
      </div>
    </Page>
  );
}
