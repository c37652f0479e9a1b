import { PAGE_SIZE, type LedgerEntry } from '@ride-hailing/domain/api/operations';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '../api/queries';
import { moment, money } from '../i18n/format';
import { Card } from '../kit/layout';
import { RideLink } from '../kit/links';
import { PagedTable, type Column } from '../kit/Table';

type Owner = { rideId: string } | { userId: string };

/** Newest first. */
export function useLedger(of: Owner): UseInfiniteQueryResult<LedgerEntry[]> {
  return useList('GET /ops/ledger', { ...of, limit: PAGE_SIZE }, (entries) => entries.toReversed());
}

export function Ledger({ of }: { of: Owner }): ReactNode {
  const { t } = useTranslation();
  const list = useLedger(of);
  const ride: Column<LedgerEntry> = {
    title: t('rides.ride'),
    kind: 'short',
    cell: ({ rideId }) => rideId && <RideLink id={rideId} />,
  };

  function nameAccount({ account }: LedgerEntry): string {
    const [holder = '', name = ''] = account.toUpperCase().split(':');
    return t(holder === 'PLATFORM' ? `ledger.accounts.${name}` : `roles.${holder}`, {
      defaultValue: account,
    });
  }

  return (
    <Card title={t('ledger.title')}>
      <PagedTable
        list={list}
        empty={t('ledger.none')}
        columns={[
          { title: t('when'), kind: 'short', cell: ({ at }) => moment(at) },
          { title: t('ledger.account'), cell: nameAccount },
          {
            title: t('ledger.reason'),
            cell: ({ reason }) => t(`ledger.reasons.${reason}`, { defaultValue: reason }),
          },
          ...('userId' in of ? [ride] : []),
          {
            title: t('fields.amount'),
            kind: 'figure',
            cell: ({ amount, currency }) => money(amount, currency),
          },
        ]}
      />
    </Card>
  );
}
