import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '../api/queries';
import { moment, money } from '../i18n/format';
import { Page, Pill } from '../kit/layout';
import { PersonLink, RideLink } from '../kit/links';
import { PagedTable } from '../kit/Table';

export function RewardsPage(): ReactNode {
  const { t } = useTranslation();
  const list = useList('GET /ops/rewards');
  return (
    <Page title={t('rewards.title')} lead={t('rewards.lead')}>
      <div className="card">
        <PagedTable
          list={list}
          empty={t('rewards.none')}
          columns={[
            { title: t('when'), kind: 'short', cell: ({ qualifiedAt }) => moment(qualifiedAt) },
            { title: t('rewards.referrer'), cell: ({ referrer }) => <PersonLink person={referrer} /> },
            { title: t('rewards.referee'), cell: ({ referee }) => <PersonLink person={referee} /> },
            { title: t('rewards.ride'), kind: 'short', cell: ({ rideId }) => <RideLink id={rideId} /> },
            {
              title: t('status'),
              cell: ({ credited }) => (
                <Pill tone={credited ? 'green' : 'amber'}>
                  {t(credited ? 'rewards.credited' : 'rewards.waiting')}
                </Pill>
              ),
            },
            {
              title: t('fields.amount'),
              kind: 'figure',
              cell: ({ amount, currency }) => money(amount, currency),
            },
          ]}
        />
      </div>
    </Page>
  );
}
