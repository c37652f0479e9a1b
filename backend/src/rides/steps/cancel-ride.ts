import type { Fix } from '@ride-hailing/domain/api/common';
import type { CancelRequest } from '@ride-hailing/domain/api/rides';
import { driverNet } from '@ride-hailing/domain/fare';
import { toMajor } from '@ride-hailing/domain/money';
import { METHOD_RULES } from '@ride-hailing/domain/payment/methods';
import { Refusal } from '@ride-hailing/domain/refusal';
import { driverSharesFee, isBeforePickup, riderCancelCause } from '@ride-hailing/domain/ride-rules';
import type { CancelCause } from '@ride-hailing/domain/vocabulary';
import type { Transaction } from '../../platform/database/database';
import type { RideEvent, RidesContext } from '../context';
import { changePayment, type Order } from '../money/change-payment';
import { collectCharge } from '../money/collect-charge';
import { closeOffer } from '../offers';
import { findRide, rideOf } from '../store/find-ride';
import { saveRide, type RideChanges } from '../store/save-ride';
import { freeAllSeats } from '../store/seats';
import type { RideRow } from '../tables';
import { traceOf } from '../trace/traces';
import { approachOf, lastFixOn } from './approach-of';
import { checkNoShow } from './no-show';

type Canceller = Omit<RideEvent, 'type'>;

function release(ctx: RidesContext, tx: Transaction, ride: RideRow, cancelCause: CancelCause): RideChanges {
  const offers = closeOffer(ctx, tx, ride, 'WITHDRAWN');
  freeAllSeats(tx, ride.id);
  return { status: 'CANCELLED', cancelCause, offers, approach: null, endedAt: ctx.clock.now(), dueAt: null };
}

/** Cancels a locked ride with no fee. Cancelling it again changes nothing. */
export function cancelFreely(
  ctx: RidesContext,
  tx: Transaction,
  ride: RideRow,
  cause: CancelCause,
  by: Canceller,
): RideRow {
  if (ride.status === 'CANCELLED') return ride;
  return saveRide(ctx, tx, ride, release(ctx, tx, ride, cause), { ...by, type: `CANCELLED_${cause}` });
}

function driverCause(ride: RideRow, reason: string | undefined, fixes: Fix[], now: number): CancelCause {
  if (reason === 'BREAKDOWN') return 'BREAKDOWN';
  checkNoShow(ride, fixes, now);
  return 'NO_SHOW';
}

function cancelAsRider(
  ctx: RidesContext,
  tx: Transaction,
  ride: RideRow,
  { reason, acceptFee }: CancelRequest,
  lastFix: Fix | undefined,
): Order | RideRow {
  const by: Canceller = { actor: 'RIDER', note: reason };
  if (!isBeforePickup(ride.status)) return cancelFreely(ctx, tx, ride, 'RIDER_CHOICE', by);
  const approach = approachOf(ride, lastFix);
  const cause = riderCancelCause(approach, ctx.clock.now());
  const feeMinor =
    cause === 'RIDER_LATE' && METHOD_RULES[ride.payment.method.type].paysFees ? ride.tariff.minimumMinor : 0;
  if (feeMinor === 0) return cancelFreely(ctx, tx, ride, cause, by);
  if (!acceptFee)
    throw new Refusal('CANCELLATION_FEE_APPLIES', { fee: toMajor(feeMinor, ride.tariff.currency) });

  const driverNetMinor = driverSharesFee(approach) ? driverNet(ride.tariff, feeMinor) : 0;
  return {
    command: { type: 'BILL', earnsReward: false },
    changes: { ...release(ctx, tx, ride, cause), feeMinor, driverNetMinor },
    event: { ...by, type: `CANCELLED_${cause}` },
  };
}

/** A cancellation by the rider or the driver. */
export async function cancelRide(
  ctx: RidesContext,
  userId: string,
  rideId: string,
  request: CancelRequest,
): Promise<RideRow> {
  const seen = rideOf({ userId }, await findRide(ctx.db, rideId));
  const lastFix = await lastFixOn(ctx, seen);
  const trace = userId === seen.driverId ? await traceOf(ctx, rideId) : [];
  const changed = await ctx.db.transaction((tx) =>
    changePayment(ctx, tx, rideId, (locked) => {
      const ride = rideOf({ userId }, locked);
      if (userId === ride.riderId) return cancelAsRider(ctx, tx, ride, request, lastFix);
      if (ride.status === 'CANCELLED') return ride;
      if (!isBeforePickup(ride.status)) throw new Refusal('WRONG_RIDE_STATUS');
      const cause = driverCause(ride, request.reason, lastFix ? [lastFix, ...trace] : trace, ctx.clock.now());
      return cancelFreely(ctx, tx, ride, cause, { actor: 'DRIVER', note: request.reason });
    }),
  );
  return collectCharge(ctx, changed);
}
