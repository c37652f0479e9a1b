import type { Ride } from '@ride-hailing/domain/api/rides';
import { isDebt, type PaymentState } from '@ride-hailing/domain/payment/states';
import { stepsOpenTo } from '@ride-hailing/domain/ride-actions';
import { riderMayEndAt } from '@ride-hailing/domain/ride-rules';
import { LATE_CASH_MS, NO_SHOW_WAIT_MS } from '@ride-hailing/domain/timings';
import type { Role } from '@ride-hailing/domain/vocabulary';

type PlainRide = Omit<Ride, 'payment' | 'actions'>;

const isoTime = (time: number): string => new Date(time).toISOString();

function stateOf({ paymentStatus, paymentType, outstanding }: PlainRide): PaymentState {
  if (paymentStatus === 'NONE') return 'NOT_BILLED';
  if (paymentStatus === 'PENDING') return paymentType === 'CASH' ? 'AWAITING_CASH' : 'AWAITING_BANK';
  return paymentStatus === 'CARRIED' && outstanding === 0 ? 'ON_LATER_BILL' : paymentStatus;
}

function paymentOf(ride: PlainRide): Ride['payment'] {
  const { receipt, cashDue, cashReceived, splitCount, sharePerPerson, outstanding } = ride;
  const state = stateOf(ride);
  const { credit = 0, carriedDebt = 0 } = receipt ?? ride.standing ?? {};
  const takesLateCash = state === 'CARRIED' && ride.status === 'COMPLETED' && cashDue && ride.endedAt;
  const byCard = state === 'PAID' && ride.paymentType === 'CARD' && !cashReceived ? receipt?.total : 0;
  const shares =
    cashDue && sharePerPerson && splitCount > 1 ? Array<number>(splitCount).fill(sharePerPerson) : null;
  return {
    state,
    blocksBooking: state === 'UNPAID' && ride.disputeStatus !== 'OPEN',
    credit,
    carriedDebt,
    parts: ride.cashParts ?? shares,
    cashUntil: takesLateCash ? isoTime(Date.parse(takesLateCash) + LATE_CASH_MS) : null,
    cashDecidedBy: null,
    settledBy: [
      ...(cashReceived ? [{ kind: 'CASH' as const, amount: cashReceived }] : []),
      ...(byCard ? [{ kind: 'CARD' as const, amount: byCard }] : []),
    ],
    owed: outstanding,
    keptAsCredit: 0,
    laterRideId: null,
    decision: null,
  };
}

function actionsOf(ride: PlainRide, { state, cashUntil }: Ride['payment'], role: Role): Ride['actions'] {
  const actions = stepsOpenTo(role, ride.status).map((action): Ride['actions'][number] => {
    if (action === 'CANCEL_NO_SHOW' && ride.arrivedAt)
      return { action, from: isoTime(Date.parse(ride.arrivedAt) + NO_SHOW_WAIT_MS) };
    if (action === 'END' && role === 'RIDER' && ride.startedAt)
      return { action, from: isoTime(riderMayEndAt(Date.parse(ride.startedAt), ride.durationS)) };
    return { action };
  });
  if (role === 'DRIVER') {
    if (state === 'AWAITING_CASH' || cashUntil)
      actions.push({ action: 'STATE_CASH', until: cashUntil ?? undefined });
    return actions;
  }
  // A saved ride does not say whether its city takes cards. Only those with the euro can.
  if (isDebt(state) && ride.currency === 'EUR') actions.push({ action: 'PAY_BY_CARD' });
  if (state === 'UNPAID' && ride.canSwitchToCash) actions.push({ action: 'SWITCH_TO_CASH' });
  if (state !== 'NOT_BILLED' && ride.disputeStatus === 'NONE') actions.push({ action: 'DISPUTE' });
  return actions;
}

/** Works out `payment` and `actions` from the fields that release 1.0.0 saved, as far as those tell. */
export function withPayment(ride: PlainRide, role: Role): Ride {
  const payment = paymentOf(ride);
  return { ...ride, payment, actions: actionsOf(ride, payment, role) };
}
