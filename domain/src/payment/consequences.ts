import { roundDownTo } from '../money';
import { isActive } from '../ride-rules';
import type { Draft, PaymentEdit, PaymentEvent } from './draft';
import { shortfallOn, takeBackDisputedDebt } from './moved-debts';
import { creditAndDebt, freeBalance, mayCarry } from './payer';
import { isSuspended, type PayableRide, type Payment } from './payment';
import { isDebt, isSettled } from './states';

/** Edits a ride only if that changes it, since every edit is a new version on both phones. */
function keepCurrent(draft: Draft, ride: PayableRide, type: string, edit: PaymentEdit): void {
  const isStale = Object.entries(edit).some(([key, value]) => ride.payment[key as keyof Payment] !== value);
  if (isStale) draft.edit(ride, { actor: 'SYSTEM', type }, edit);
}

/** Spends the payer's credit on those of their debts that are `chosen`, oldest first. */
export function payFromBalance(draft: Draft, event: PaymentEvent, chosen: (debt: Payment) => boolean): void {
  for (const ride of draft.rides) {
    const { state, outstandingMinor, balancePaidMinor } = ride.payment;
    const paidMinor = Math.min(freeBalance(draft), outstandingMinor);
    if (paidMinor > 0 && isDebt(state) && chosen(ride.payment))
      draft.edit(ride, event, { balancePaidMinor: balancePaidMinor + paidMinor });
  }
}

/** Each driver's net is held as far as their own ride is uncollected, and an earlier ride is settled once nothing of it is. */
function spreadShortfall(draft: Draft, ride: PayableRide, uncollectedMinor: number): void {
  const shortfall = shortfallOn(draft, ride, uncollectedMinor);
  const heldMinor = Math.min(shortfall.ownMinor, ride.driverNetMinor ?? 0);
  keepCurrent(draft, ride, 'CARRIED_DEBT_COLLECTED', { heldMinor });

  for (const { ride: earlier, shortMinor } of shortfall.earlier) {
    const state = ride.payment.state === 'WAIVED' ? 'WAIVED' : 'PAID';
    if (shortMinor === 0) keepCurrent(draft, earlier, 'CARRIED_DEBT_COLLECTED', { state });
    spreadShortfall(draft, earlier, shortMinor);
  }
}

function keepTermsCurrent(draft: Draft, ride: PayableRide): void {
  const { state, method, outstandingMinor, rewardPending } = ride.payment;
  if (state === 'CARRIED')
    keepCurrent(draft, ride, 'PAID_BY_CREDIT', {
      cashDueMinor: roundDownTo(outstandingMinor, ride.cashStepMinor),
    });
  keepCurrent(draft, ride, 'CARRY_LIMIT_CHANGED', { mayCarry: state === 'UNPAID' && mayCarry(draft, ride) });
  if (rewardPending && isSettled(state))
    keepCurrent(draft, ride, 'REWARD_CREDITED', { rewardPending: false });
  if (isActive(ride.status)) keepCurrent(draft, ride, 'BILL_FORECAST_CHANGED', creditAndDebt(draft, method));
}

/** What follows from any command, on all of the payer's rides. */
export function drawConsequences(draft: Draft): void {
  takeBackDisputedDebt(draft);
  payFromBalance(draft, { actor: 'SYSTEM', type: 'PAID_BY_CREDIT' }, (debt) => !isSuspended(debt));
  for (const ride of draft.rides.filter(({ payment }) => payment.state !== 'ON_LATER_BILL'))
    spreadShortfall(draft, ride, ride.payment.outstandingMinor);
  for (const ride of draft.rides) keepTermsCurrent(draft, ride);
}
