import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '../api/queries';
import { Page } from '../kit/layout';
import { PersonLink } from '../kit/links';
import { PagedTable } from '../kit/Table';
import { useSettling } from './use-settling';

export function BalancesPage(): ReactNode {
  const { t } = useTranslation();
  const list = useList('GET /ops/balances');
  const settling = useSettling();
  return (
    <Page title={t('balances.title')} lead={t('balances.lead')}>
      <div className="card">
        <PagedTable
          list={list}
          empty={t('balances.none')}
          columns={[
            {
              title: t('roles.DRIVER'),
              cell: ({ person }) => (
                <>
                  <PersonLink person={person} />
                  <small>{person.firstName && person.phone}</small>
                </>
              ),
            },
            ...settling.columns,
          ]}
        />
      </div>
      {settling.dialog}
    </Page>
  );
}
