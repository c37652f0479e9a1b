import type { RideFile } from '@ride-hailing/domain/api/operations';
import { formatMoneyRange } from '@ride-hailing/domain/money-format';
import { RULINGS, type PaymentState } from '@ride-hailing/domain/payment/states';
import { actionOn } from '@ride-hailing/domain/ride-actions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefundButton } from '../cards/RefundButton';
import { moment, money, percent, signedMoney, typedNumber } from '../i18n/format';
import { language } from '../i18n/i18n';
import { Card, Facts, Pill, type Fact, type Tone } from '../kit/layout';
import { RideLink } from '../kit/links';
import { DecisionDialog, type Decision } from './DecisionDialog';

const TONES: Record<PaymentState, Tone> = {
  NOT_BILLED: 'grey',
  AWAITING_CASH: 'amber',
  AWAITING_BANK: 'amber',
  UNPAID: 'red',
  CARRIED: 'red',
  ON_LATER_BILL: 'amber',
  PAID: 'green',
  WAIVED: 'grey',
};

function Bill({ ride }: { ride: RideFile }): ReactNode {
  const { t } = useTranslation();
  const { currency, receipt, tariff } = ride;
  const terms = { factor: typedNumber(tariff.factor ?? 1), flatFare: tariff.flatFare?.name };
  const lines = receipt ? [...receipt.items, ...receipt.adjustments] : [];
  return (
    <Facts
      facts={[
        [t('bill.quoted'), formatMoneyRange(ride.estimateLow, ride.estimateHigh, currency, language())],
        ...lines.map(({ kind, amount }): Fact => [t(`bill.lines.${kind}`, terms), money(amount, currency)]),
        [t('bill.total'), receipt && <strong>{money(receipt.total, currency)}</strong>],
        [t('bill.vat'), receipt?.vat && money(receipt.vat, currency)],
      ]}
    />
  );
}

/** What became of the bill's total. */
function Outcome({ ride }: { ride: RideFile }): ReactNode {
  const { t } = useTranslation();
  const { currency, card, payment, cashReceived } = ride;
  const { cashDecidedBy, decision, laterRideId, cardHold } = payment;
  const amount = (value?: number | null): ReactNode => value && money(value, currency);
  // The cash has a line of its own, which also shows a statement of nothing.
  const others = payment.settledBy.filter(({ kind }) => kind !== 'CASH' || cashReceived === null);
  return (
    <Facts
      facts={[
        [t('bill.method'), card ? `${card.brand} •••• ${card.last4}` : t(`bill.methods.${ride.paymentType}`)],
        [
          t('hold.title'),
          cardHold && (
            <>
              {amount(cardHold.amount)}
              <small>{t(`hold.${cardHold.state}`)}</small>
            </>
          ),
        ],
        [
          t('bill.settledBy.CASH'),
          cashReceived !== null && (
            <>
              {money(cashReceived, currency)}
              {cashDecidedBy && <small>{t(`bill.cashDecidedBy.${cashDecidedBy}`)}</small>}
            </>
          ),
        ],
        ...others.map((part): Fact => [t(`bill.settledBy.${part.kind}`), amount(part.amount)]),
        [t('refund.refunded'), amount(payment.refunded)],
        [t('refund.refunding'), amount(payment.refunding)],
        [t('bill.owed'), payment.owed && <strong>{amount(payment.owed)}</strong>],
        [t('bill.laterRide'), laterRideId && <RideLink id={laterRideId} />],
        [t('bill.keptAsCredit'), amount(payment.keptAsCredit)],
        [t('bill.driverNet'), amount(ride.driverNet)],
        [t('bill.held'), amount(payment.held)],
        [t('fields.commissionRate'), percent(ride.tariff.commissionRate)],
        [
          t('bill.decision'),
          decision && (
            <>
              {t(`events.PAYMENT_${decision.action}`)}
              {decision.amount !== 0 && (
                <small>{t('bill.forRider', { amount: signedMoney(decision.amount, currency) })}</small>
              )}
              <small>{moment(decision.at)}</small>
            </>
          ),
        ],
      ]}
    />
  );
}

export function BillCard({ ride }: { ride: RideFile }): ReactNode {
  const { t } = useTranslation();
  const [decision, decide] = useState<Decision>();
  const { currency, tariff, payment } = ride;
  const complaint = ride.events.findLast(({ type }) => type === 'DISPUTED');
  const rates = t('bill.rates', {
    base: money(tariff.baseFare, currency),
    perKm: money(tariff.perKm, currency),
    perMin: money(tariff.perMin, currency),
    minimum: money(tariff.minimumFare, currency),
  });
  return (
    <Card
      title={t('bill.title')}
      badges={<Pill tone={TONES[payment.state]}>{t(`bill.states.${payment.state}`)}</Pill>}
      lead={tariff.flatFare ? undefined : rates}
    >
      {ride.disputeStatus === 'OPEN' && (
        <blockquote>
          <strong>{t('bill.complaint')}</strong>
          {complaint?.note}
        </blockquote>
      )}
      <Bill ride={ride} />
      <Outcome ride={ride} />
      <div className="buttons">
        {RULINGS.filter((action) => actionOn(ride, action)).map((action) => (
          <button key={action} onClick={() => decide({ action, ride })}>
            {t(`decide.actions.${action}`)}
          </button>
        ))}
        <RefundButton ride={ride} />
      </div>
      {decision && <DecisionDialog {...decision} onClose={() => decide(undefined)} />}
    </Card>
  );
}
