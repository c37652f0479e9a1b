import { mostCredit } from '../cash';
import type { Reason } from '../reasons';
import { Refusal } from '../refusal';
import { LATE_CASH_MS } from '../timings';
import type { PayableRide } from './payment';
import { STATE_RULES, type PaymentAction } from './states';

type Obstacle = () => Refusal;

const WRONG_STEP: Obstacle = () => new Refusal('WRONG_RIDE_STATUS');

function because(reason: Reason): Obstacle {
  return () => new Refusal('WRONG_RIDE_STATUS', { reason });
}

/** Why a state takes no waiver or correction. */
function whyNoRuling({ payment: { state, laterRideId } }: PayableRide): Obstacle {
  const { money } = STATE_RULES[state];
  if (money === 'MOVED') return because({ type: 'DEBT_CARRIED', rideId: laterRideId! });
  return because({ type: money === 'AWAITED' ? 'PAYMENT_PENDING' : 'NOTHING_TO_PAY' });
}

function unless(isMet: boolean, obstacle: Obstacle = WRONG_STEP): Obstacle | undefined {
  return isMet ? undefined : obstacle;
}

const hasPayer = ({ payment }: PayableRide): Obstacle | undefined =>
  unless(payment.payerId !== null, because({ type: 'RIDER_DELETED' }));

const CONDITIONS: Record<PaymentAction, (ride: PayableRide) => Obstacle | undefined> = {
  STATE_CASH: ({ status, payment }) => unless(status === 'COMPLETED' && Boolean(payment.cashDueMinor)),
  PAY_BY_CARD: () => undefined,
  SWITCH_TO_CASH: ({ payment }) => unless(payment.mayCarry, () => new Refusal('DEBT_ALREADY_CARRIED')),
  // A decided dispute cannot be opened again, or a debt could be suspended for ever.
  DISPUTE: ({ payment }) =>
    unless(payment.disputeStatus === 'NONE', () => new Refusal('DISPUTE_NOT_ALLOWED')),
  CORRECT: (ride) =>
    hasPayer(ride) ??
    unless(ride.status === 'COMPLETED' && ride.driverId !== null, because({ type: 'NO_CASH_TO_CORRECT' })),
  WAIVE: hasPayer,
  UPHOLD: ({ payment }) => unless(payment.disputeStatus === 'OPEN'),
};

/** The one rule behind both a refusal and the actions that a client is offered. Time aside: see `cashDeadline`. */
export function obstacleTo(action: PaymentAction, ride: PayableRide): Obstacle | undefined {
  if (STATE_RULES[ride.payment.state].actions.includes(action)) return CONDITIONS[action](ride);
  return action === 'CORRECT' || action === 'WAIVE' ? whyNoRuling(ride) : WRONG_STEP;
}

export function checkAllowed(action: PaymentAction, ride: PayableRide): void {
  const obstacle = obstacleTo(action, ride);
  if (obstacle) throw obstacle();
}

/** Until when the driver may take the cash of a rider who switched to it after the trip. */
export function cashDeadline({ payment, endedAt }: PayableRide): number | undefined {
  return payment.state === 'CARRIED' && endedAt !== null ? endedAt + LATE_CASH_MS : undefined;
}

/** The most cash that a correction can put on a ride: the whole bill, even if a card paid it too, and change. */
export function mostCorrected({ payment, tariff }: PayableRide): number {
  return Math.max(payment.cashReceivedMinor ?? 0, payment.totalMinor + mostCredit(tariff.minimumMinor));
}
