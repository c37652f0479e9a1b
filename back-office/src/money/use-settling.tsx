import type { ListedBalance } from '@ride-hailing/domain/api/operations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { money } from '../i18n/format';
import type { Column } from '../kit/Table';
import { SettleDialog } from './SettleDialog';

/** The columns of a table of balances, and the dialog that they open. It stands outside the table, whose rows can go. */
export function useSettling(): { columns: Column<ListedBalance>[]; dialog: ReactNode } {
  const { t } = useTranslation();
  const [chosen, choose] = useState<ListedBalance>();
  return {
    dialog: chosen && <SettleDialog balance={chosen} onClose={() => choose(undefined)} />,
    columns: [
      {
        title: t('balances.balance'),
        kind: 'figure',
        cell: ({ amount, currency }) => (
          <>
            <strong>{money(amount, currency)}</strong>
            {amount !== 0 && <small>{t(amount < 0 ? 'balances.owes' : 'balances.isOwed')}</small>}
          </>
        ),
      },
      { title: t('balances.held'), kind: 'figure', cell: ({ held, currency }) => money(held, currency) },
      {
        title: t('balances.payable'),
        kind: 'figure',
        cell: ({ payable, currency }) => money(payable, currency),
      },
      {
        title: t('ledger.reasons.SETTLEMENT'),
        kind: 'figure',
        cell: (balance) => <button onClick={() => choose(balance)}>{t('settle.open')}</button>,
      },
    ],
  };
}
