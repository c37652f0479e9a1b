import { creditAllowance } from '../cash';
import { toMajor } from '../money';
import { invalidField, Refusal } from '../refusal';
import { cashDeadline, checkAllowed } from './allowed';
import type { Draft, PaymentEvent } from './draft';
import { settlementsOf, type PayableRide } from './payment';

export interface CashStatement {
  /** A statement counts once for each key. */
  key: string;
  receivedMinor: number;
}

/** What is known of the driver when they state cash. */
export interface Collector {
  /** It matters only if they state more than is due. */
  balanceMinor: number;
  /** Their earlier statements on this ride. */
  statements: readonly CashStatement[];
}

/** Too little leaves the ride unpaid; too much stays as the rider's credit. */
function enterCash(
  draft: Draft,
  ride: PayableRide,
  receivedMinor: number,
  event: PaymentEvent & { actor: 'DRIVER' | 'SYSTEM' },
): void {
  const { cashDueMinor, cashReceivedMinor, outstandingMinor, lateRoundingMinor } = ride.payment;
  // A bill that was switched to cash has not been rounded to the city's step yet.
  const roundingMinor = outstandingMinor - cashDueMinor!;
  draft.edit(
    ride,
    event,
    {
      state: 'UNPAID',
      cashReceivedMinor: (cashReceivedMinor ?? 0) + receivedMinor,
      cashDecidedBy: event.actor,
      lateRoundingMinor: lateRoundingMinor + roundingMinor,
    },
    [
      { from: 'DRIVER', to: 'RIDER', amountMinor: receivedMinor, reason: 'CASH' },
      { from: 'ROUNDING', to: 'RIDER', amountMinor: roundingMinor, reason: 'ROUNDING' },
    ],
  );
}

/** Whether this very amount paid the ride already: nothing was due, or it was assumed, corrected or stated elsewhere. */
function isOnRecord({ status, payment }: PayableRide, receivedMinor: number): boolean {
  const isAllCash = settlementsOf(payment).every(({ kind }) => kind === 'CASH');
  const isPaid = status === 'COMPLETED' && payment.state === 'PAID';
  return isPaid && isAllCash && receivedMinor === (payment.cashReceivedMinor ?? 0);
}

/** Returns the statement if it is a new one, to be stored. */
export function stateCash(
  draft: Draft,
  ride: PayableRide,
  statement: CashStatement,
  collector: Collector,
  now: number,
): CashStatement | undefined {
  const { key, receivedMinor } = statement;
  const earlier = collector.statements.find((other) => other.key === key);
  if (earlier && earlier.receivedMinor !== receivedMinor)
    throw invalidField('idempotency-key', { type: 'KEY_REUSED' });
  if (earlier || isOnRecord(ride, receivedMinor)) return undefined;
  checkAllowed('STATE_CASH', ride);
  if (now > (cashDeadline(ride) ?? now)) throw new Refusal('WRONG_RIDE_STATUS');

  const dueMinor = ride.payment.cashDueMinor!;
  const mostMinor = dueMinor + creditAllowance(ride.tariff.minimumMinor, collector.balanceMinor - dueMinor);
  if (receivedMinor > mostMinor)
    throw new Refusal('CREDIT_TOO_LARGE', { most: toMajor(mostMinor, ride.tariff.currency) });
  enterCash(draft, ride, receivedMinor, { actor: 'DRIVER', type: 'CASH_STATED' });
  return statement;
}

/** Cash that the driver never stated counts as paid. */
export function assumeCash(draft: Draft, ride: PayableRide): void {
  if (ride.payment.state !== 'AWAITING_CASH') return;
  enterCash(draft, ride, ride.payment.cashDueMinor!, { actor: 'SYSTEM', type: 'CASH_ASSUMED' });
}
