import { billFor, type Bill, type CreditAndDebt } from '../cash';
import { Refusal } from '../refusal';
import type { Draft } from './draft';
import { METHOD_RULES } from './methods';
import { creditAndDebt, debtsCollectedBy } from './payer';
import { priceOf, type PayableRide } from './payment';
import type { Transfer } from './transfers';

/** A ride's fare or fee, and the driver's part of it. */
export type Price = Pick<PayableRide, 'fare' | 'feeMinor' | 'driverNetMinor'>;

function billOf(ride: PayableRide, counted: CreditAndDebt): Bill & { cashDueMinor: number } {
  const { isHandedOver } = METHOD_RULES[ride.payment.method.type];
  const billed = billFor(priceOf(ride), counted, isHandedOver ? ride.cashStepMinor : 1);
  return { ...billed, cashDueMinor: isHandedOver ? billed.totalMinor : 0 };
}

function transfersOf(price: Price, { roundingMinor }: Bill): Transfer[] {
  const reason = price.fare ? 'FARE' : 'CANCELLATION_FEE';
  const netMinor = price.driverNetMinor ?? 0;
  return [
    { from: 'RIDER', to: 'DRIVER', amountMinor: netMinor, reason },
    { from: 'RIDER', to: 'COMMISSION', amountMinor: priceOf(price) - netMinor, reason },
    { from: 'ROUNDING', to: 'RIDER', amountMinor: roundingMinor, reason: 'ROUNDING' },
  ];
}

/** Puts an ended ride's fare or fee on the rider's balance, and works out what is left to pay. */
export function bill(draft: Draft, ride: PayableRide, rewardPending: boolean): void {
  const { state, method } = ride.payment;
  if (state !== 'NOT_BILLED') throw new Refusal('WRONG_RIDE_STATUS');
  const counted = creditAndDebt(draft, method);
  // A fee is only ever the amount that the rider agreed to, or less.
  const billed = billOf(ride, ride.fare ? counted : { ...counted, carriedDebtMinor: 0 });

  for (const earlier of debtsCollectedBy(method, draft)) {
    const { movedMinor, outstandingMinor: lastMovedMinor } = earlier.payment;
    draft.edit(
      earlier,
      { actor: 'SYSTEM', type: 'DEBT_PUT_ON_NEXT_RIDE' },
      {
        state: 'ON_LATER_BILL',
        laterRideId: ride.id,
        lastMovedMinor,
        movedMinor: movedMinor + lastMovedMinor,
      },
    );
  }
  draft.edit(
    ride,
    { actor: 'SYSTEM', type: 'BILLED' },
    { ...billed, state: METHOD_RULES[method.type].awaiting, rewardPending },
    transfersOf(ride, billed),
  );
}

/** Replaces a bill whose cash is still awaited, now that the ride has a lower fare than it had `before`. */
export function lowerFare(draft: Draft, ride: PayableRide, before: Price): void {
  const { payment } = ride;
  if (payment.state !== 'AWAITING_CASH' || priceOf(ride) > priceOf(before))
    throw new Refusal('WRONG_RIDE_STATUS');
  const billed = billOf(ride, payment);
  const undone = transfersOf(before, payment).map((made) => ({ ...made, amountMinor: -made.amountMinor }));
  draft.edit(ride, { actor: 'DRIVER', type: 'FARE_LOWERED' }, billed, [
    ...undone,
    ...transfersOf(ride, billed),
  ]);
}
