import { Amount } from '@ride-hailing/domain/api/common';
import { SettlementInput, type RideFile } from '@ride-hailing/domain/api/operations';
import { formatMoneyRange } from '@ride-hailing/domain/money-format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { request } from '../api/request';
import { decimal } from '../forms/decimal';
import { NumberField, TextField } from '../forms/fields';
import { money, percent, typedNumber } from '../i18n/format';
import { language } from '../i18n/i18n';
import { FormDialog } from '../kit/Dialog';
import { Card, Facts, type Fact } from '../kit/layout';

type Decision = 'WAIVE' | 'CORRECT' | 'UPHOLD';

const Fields = z.object({ received: decimal(Amount), note: SettlementInput.shape.note });

/** The receipt's lines, each with the sign that it has in the total. */
const LINES = [
  ['base', 1],
  ['distance', 1],
  ['time', 1],
  ['minimumTopUp', 1],
  ['capSaving', -1],
  ['cancellationFee', 1],
  ['carriedDebt', 1],
  ['credit', -1],
  ['rounding', -1],
] as const;

function decisionsOn({ status, paymentStatus, disputeStatus }: RideFile): Decision[] {
  const isBilled = ['PAID', 'UNPAID', 'CARRIED'].includes(paymentStatus);
  const open = {
    WAIVE: isBilled,
    CORRECT: isBilled && status === 'COMPLETED',
    UPHOLD: disputeStatus === 'OPEN',
  };
  return (['CORRECT', 'WAIVE', 'UPHOLD'] as const).filter((decision) => open[decision]);
}

function DecisionDialog({
  ride,
  action,
  onClose,
}: {
  ride: RideFile;
  action: Decision;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const isRefund = action === 'WAIVE' && ride.outstanding === 0;
  const amount = money(ride.outstanding || (ride.finalFare ?? ride.cancellationFee), ride.currency);
  return (
    <FormDialog
      title={t(`decide.actions.${action}`)}
      label={t(`decide.actions.${action}`)}
      consequence={t(`decide.${isRefund ? 'REFUND' : action}`, { amount })}
      destructive={action === 'WAIVE'}
      schema={Fields}
      start={{ received: typedNumber(ride.cashReceived ?? 0), note: '' }}
      act={({ received, note }) =>
        request('POST /ops/rides/:id/payment', {
          params: { id: ride.id },
          body: { action, received, note: note || undefined, version: ride.version },
        })
      }
      onClose={onClose}
    >
      {action === 'CORRECT' && <NumberField name="received" unit={ride.currency} wide />}
      <TextField name="note" hint={t('decide.noteHint')} wide />
    </FormDialog>
  );
}

export function BillCard({ ride }: { ride: RideFile }): ReactNode {
  const { t } = useTranslation();
  // The dialog keeps the ride as it was when it opened, so that what is confirmed is what was read.
  const [decision, decide] = useState<{ action: Decision; ride: RideFile }>();
  const { currency, receipt, tariff } = ride;
  const amount = (value: number | null | undefined): string | null =>
    value == null ? null : money(value, currency);
  const lines = LINES.map(([line, sign]): Fact => [
    t(`bill.${line}`),
    amount(sign * (receipt?.[line] ?? 0) || null),
  ]);
  const complaint = ride.events.findLast(({ type }) => type === 'DISPUTED');
  const rates = t('bill.rates', {
    base: amount(tariff.baseFare),
    perKm: amount(tariff.perKm),
    perMin: amount(tariff.perMin),
    minimum: amount(tariff.minimumFare),
  });
  return (
    <Card title={t('bill.title')} lead={rates}>
      {ride.disputeStatus === 'OPEN' && (
        <blockquote>
          <strong>{t('bill.complaint')}</strong>
          {complaint?.note}
        </blockquote>
      )}
      <Facts
        facts={[
          [t('bill.quoted'), formatMoneyRange(ride.estimateLow, ride.estimateHigh, currency, language())],
          ...lines,
          [t('bill.total'), receipt && <strong>{amount(receipt.total)}</strong>],
          [
            t('bill.method'),
            ride.card
              ? `${ride.card.brand} •••• ${ride.card.last4}`
              : t(`ledger.reasons.${ride.paymentType}`),
          ],
          [t('status'), t(`bill.status.${ride.paymentStatus}`)],
          [t('fields.received'), amount(ride.cashReceived)],
          [t('bill.outstanding'), amount(ride.outstanding || null)],
          [t('bill.driverNet'), amount(ride.driverNet)],
          [t('fields.commissionRate'), percent(tariff.commissionRate)],
        ]}
      />
      <div className="buttons">
        {decisionsOn(ride).map((action) => (
          <button key={action} onClick={() => decide({ action, ride })}>
            {t(`decide.actions.${action}`)}
          </button>
        ))}
      </div>
      {decision && <DecisionDialog {...decision} onClose={() => decide(undefined)} />}
    </Card>
  );
}
