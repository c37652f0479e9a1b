import { Amount } from '@ride-hailing/domain/api/common';
import { SettlementInput, type ListedBalance } from '@ride-hailing/domain/api/operations';
import { toMajor, toMinor } from '@ride-hailing/domain/money';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as randomKey } from 'uuid';
import { z } from 'zod';
import { request } from '../api/request';
import { decimal } from '../forms/decimal';
import { ChoicesField, NumberField, TextField } from '../forms/fields';
import { moment, money, typedNumber } from '../i18n/format';
import { FormDialog } from '../kit/Dialog';
import { Facts } from '../kit/layout';
import { personName } from '../kit/links';
import { useLedger } from './Ledger';

const DIRECTIONS = ['IN', 'OUT'] as const;
const Fields = z.object({
  direction: z.enum(DIRECTIONS),
  amount: decimal(Amount.positive()),
  note: SettlementInput.shape.note,
});

function addedBy({ direction, amount }: z.output<typeof Fields>): number {
  return direction === 'IN' ? amount : -amount;
}

/** The last settlement shows whether a colleague, or a try whose reply was lost, has recorded this one already. */
function Outlook({ balance: { person, role, currency, amount } }: { balance: ListedBalance }): ReactNode {
  const { t } = useTranslation();
  const fields = useWatch();
  // After a failure, the balance that this dialog began with may be out of date.
  const typed = useFormState().errors.root ? undefined : Fields.safeParse(fields).data;
  const last = useLedger({ userId: person.id }).data?.find(
    (entry) =>
      entry.reason === 'SETTLEMENT' &&
      entry.currency === currency &&
      entry.account.startsWith(role.toLowerCase()),
  );
  if (!last && !typed) return null;
  return (
    <div className="sample wide">
      <Facts
        facts={[
          [
            t('settle.last'),
            last && (
              <>
                {t(last.amount > 0 ? 'settle.received' : 'settle.paid', {
                  amount: money(Math.abs(last.amount), currency),
                })}
                <small>{moment(last.at)}</small>
              </>
            ),
          ],
          [
            t('settle.after'),
            typed && money(toMajor(toMinor(amount + addedBy(typed), currency), currency), currency),
          ],
        ]}
      />
    </div>
  );
}

/** `balance` is as it was when the dialog opened, and the server refuses the settlement if it has moved since. */
export function SettleDialog({ balance, onClose }: { balance: ListedBalance; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  // One key for as long as the dialog is open, so that no retry can pay twice.
  const [key] = useState(() => randomKey());
  const { person, role, currency, amount, held, payable } = balance;
  const due = amount < 0 ? -amount : payable;
  return (
    <FormDialog
      title={t('settle.title', { name: personName(person) })}
      consequence={t('settle.consequence', { balance: money(amount, currency) })}
      label={t('settle.submit')}
      schema={Fields}
      start={{ direction: amount < 0 ? 'IN' : 'OUT', amount: due ? typedNumber(due) : '', note: '' }}
      onClose={onClose}
      act={(fields) =>
        request('POST /ops/settlements', {
          headers: { 'idempotency-key': key },
          body: {
            userId: person.id,
            role,
            currency,
            amount: addedBy(fields),
            note: fields.note,
            expectedBalance: amount,
          },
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
      <Outlook balance={balance} />
      <TextField name="note" hint={t('settle.noteHint')} wide />
    </FormDialog>
  );
}
