import { toMajor } from '../money';
import { Refusal } from '../refusal';
import type { Draft } from './draft';
import { freeBalance, type Payer } from './payer';
import { keptAsCredit, type PayableRide, type Payment } from './payment';

/** The credit that this ride left, as far as its payer still has it. */
function unspentCredit(payer: Payer, payment: Payment): number {
  return payment.payerId ? Math.min(keptAsCredit(payment), Math.max(0, freeBalance(payer))) : 0;
}

/** What the card paid, less what went back already: to the card, or as credit that has been spent since. */
export function mostRefunded(payer: Payer, { payment }: PayableRide): number {
  const spentMinor = payment.payerId ? keptAsCredit(payment) - unspentCredit(payer, payment) : 0;
  return Math.max(0, payment.cardPaidMinor - payment.refundCostMinor - payment.refundingMinor - spentMinor);
}

export interface RefundRequest {
  amountMinor: number;
  /** The most that staff saw could be refunded. If it is another by now, a second desk was faster. */
  expectedMinor?: number;
}

export function askRefund(
  draft: Draft,
  ride: PayableRide,
  { amountMinor, expectedMinor }: RefundRequest,
): void {
  const mostMinor = mostRefunded(draft, ride);
  const most = toMajor(mostMinor, ride.tariff.currency);
  if ((expectedMinor ?? mostMinor) !== mostMinor) throw new Refusal('BALANCE_CHANGED', { balance: most });
  if (amountMinor > mostMinor)
    throw new Refusal('INVALID_INPUT', { field: 'amount', reason: { type: 'REFUND_TOO_LARGE' }, most });
  const refundingMinor = ride.payment.refundingMinor + amountMinor;
  draft.edit(ride, { actor: 'OPERATIONS', type: 'REFUND_ASKED' }, { refundingMinor });
}

export interface RefundAnswer {
  succeeded: boolean;
  amountMinor: number;
  /** It was taken for declined, and has gone through after all. */
  isLate?: boolean;
}

/** Credit that was spent while the bank took its time is taken back too, or the rider would have that money twice. */
function creditTakenBack(payer: Payer, payment: Payment, amountMinor: number): number {
  const { payerId, cardPaidMinor, refundCostMinor } = payment;
  const keptMinor = payerId ? keptAsCredit(payment) : 0;
  const mostCostMinor = Math.max(0, cardPaidMinor - keptMinor - refundCostMinor);
  const dueMinor = Math.max(unspentCredit(payer, payment), amountMinor - mostCostMinor);
  return Math.min(dueMinor, amountMinor, cardPaidMinor, keptMinor);
}

/** A refund first takes back the credit that its ride left. The platform bears the rest, and the driver keeps their net. */
export function recordRefund(draft: Draft, ride: PayableRide, answer: RefundAnswer): void {
  const [{ payment }, { amountMinor }] = [ride, answer];
  const refundingMinor = payment.refundingMinor - (answer.isLate ? 0 : amountMinor);
  if (!answer.succeeded)
    return draft.edit(ride, { actor: 'SYSTEM', type: 'REFUND_DECLINED' }, { refundingMinor });

  const creditMinor = creditTakenBack(draft, payment, amountMinor);
  const costMinor = amountMinor - creditMinor;
  draft.edit(
    ride,
    { actor: 'SYSTEM', type: 'CARD_REFUNDED' },
    {
      refundingMinor,
      refundedMinor: payment.refundedMinor + amountMinor,
      refundCostMinor: payment.refundCostMinor + costMinor,
      cardPaidMinor: payment.cardPaidMinor - creditMinor,
    },
    [
      { from: 'RIDER', to: 'CARDS', amountMinor: creditMinor, reason: 'REFUND' },
      { from: 'REFUNDS', to: 'CARDS', amountMinor: costMinor, reason: 'REFUND' },
    ],
  );
}
