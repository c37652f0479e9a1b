import { Amount } from '@ride-hailing/domain/api/common';
import { SettlementInput, type ListedBalance } from '@ride-hailing/domain/api/operations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as randomKey } from 'uuid';
import { z } from 'zod';
import { request } from '../api/request';
import { decimal } from '../forms/decimal';
import { ChoicesField, NumberField, TextField } from '../forms/fields';
import { money, typedNumber } from '../i18n/format';
import { FormDialog } from '../kit/Dialog';
import { personName } from '../kit/links';
import type { Column } from '../kit/Table';

const DIRECTIONS = ['IN', 'OUT'] as const;
const Fields = z.object({
  direction: z.enum(DIRECTIONS),
  amount: decimal(Amount.positive()),
  note: SettlementInput.shape.note,
});

function SettleDialog({ balance, onClose }: { balance: ListedBalance; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  // One key for as long as the dialog is open, so that no retry can pay twice.
  const [key] = useState(() => randomKey());
  const { person, role, currency, amount, held } = balance;
  const due = amount < 0 ? -amount : Math.max(0, amount - held);
  return (
    <FormDialog
      title={t('settle.title', { name: personName(person) })}
      consequence={t('settle.consequence', { balance: money(amount, currency) })}
      label={t('settle.submit')}
      schema={Fields}
      start={{ direction: amount < 0 ? 'IN' : 'OUT', amount: due ? typedNumber(due) : '', note: '' }}
      onClose={onClose}
      act={({ direction, amount: paid, note }) =>
        request('POST /ops/settlements', {
          headers: { 'idempotency-key': key },
          body: { userId: person.id, role, currency, amount: direction === 'IN' ? paid : -paid, note },
        })
      }
    >
      <ChoicesField
        name="direction"
        type="radio"
        choices={DIRECTIONS.map((value) => ({ value, label: t(`settle.${value}`) }))}
      />
      <NumberField
        name="amount"
        unit={currency}
        hint={held ? t('settle.held', { held: money(held, currency) }) : undefined}
        wide
      />
      <TextField name="note" hint={t('settle.noteHint')} wide />
    </FormDialog>
  );
}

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
        title: t('ledger.reasons.SETTLEMENT'),
        kind: 'figure',
        cell: (balance) => <button onClick={() => choose(balance)}>{t('settle.open')}</button>,
      },
    ],
  };
}
