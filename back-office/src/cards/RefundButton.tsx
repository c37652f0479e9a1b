import { Amount } from '@ride-hailing/domain/api/common';
import { SettlementInput, type RideFile } from '@ride-hailing/domain/api/operations';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { toMajor, toMinor } from '@ride-hailing/domain/money';
import { Refusal } from '@ride-hailing/domain/refusal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as randomKey } from 'uuid';
import { z } from 'zod';
import { request } from '../api/request';
import { decimal } from '../forms/decimal';
import { NumberField, TextField } from '../forms/fields';
import { money, typedNumber } from '../i18n/format';
import { FormDialog } from '../kit/Dialog';

/** What has gone back to the card or is on its way, in minor units. */
function sentBack({ payment: { refunded = 0, refunding = 0 }, currency }: Ride): number {
  return toMinor(refunded, currency) + toMinor(refunding, currency);
}

/** `ride` is as it was when the dialog opened, and the server refuses the refund if another was made since. */
function RefundDialog({ ride, onClose }: { ride: RideFile; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  // One key until the bank has said no, so that no retry can refund twice.
  const [key, setKey] = useState(() => randomKey());
  const { currency, refundable, payment } = ride;

  async function refund({ amount, note }: { amount: number; note?: string }): Promise<Ride> {
    const after = await request('POST /ops/rides/:id/refund', {
      params: { id: ride.id },
      headers: { 'idempotency-key': key },
      body: { amount, note: note || undefined, expectedRefundable: refundable },
    });
    if (sentBack(after) > sentBack(ride)) return after;
    setKey(randomKey());
    throw new Refusal('CARD_REFUSED');
  }

  return (
    <FormDialog
      title={t('refund.open')}
      label={t('refund.submit')}
      consequence={t('refund.consequence')}
      destructive
      schema={z.object({
        amount: decimal(Amount.positive().max(refundable)),
        note: SettlementInput.shape.note,
      })}
      start={{ amount: typedNumber(refundable), note: '' }}
      act={refund}
      // It names the amount that counted, which after a lost reply is the first one sent.
      done={(after) =>
        t((after.payment.refunding ?? 0) > (payment.refunding ?? 0) ? 'refund.asked' : 'refund.done', {
          amount: money(toMajor(sentBack(after) - sentBack(ride), currency), currency),
        })
      }
      problems={{ CARD_REFUSED: t('refund.declined'), BALANCE_CHANGED: t('refund.stale') }}
      onClose={onClose}
    >
      <NumberField
        name="amount"
        unit={currency}
        hint={t('refund.most', { most: money(refundable, currency) })}
        wide
      />
      <TextField name="note" hint={t('decide.noteHint')} wide />
    </FormDialog>
  );
}

export function RefundButton({ ride }: { ride: RideFile }): ReactNode {
  const { t } = useTranslation();
  const [asOpened, open] = useState<RideFile>();
  return (
    <>
      {ride.refundable > 0 && <button onClick={() => open(ride)}>{t('refund.open')}</button>}
      {asOpened && <RefundDialog ride={asOpened} onClose={() => open(undefined)} />}
    </>
  );
}
