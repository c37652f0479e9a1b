import type { EndRequest } from '@ride-hailing/domain/api/rides';
import { awaitsCash } from '@ride-hailing/domain/cash';
import { driverNet, fareLines, type TripSize } from '@ride-hailing/domain/fare';
import { found, Refusal } from '@ride-hailing/domain/refusal';
import { riderMayEndAt } from '@ride-hailing/domain/ride-rules';
import { CASH_ANSWER_MS } from '@ride-hailing/domain/timings';
import type { RideFlag } from '@ride-hailing/domain/vocabulary';
import type { Transaction } from '../../platform/database/database';
import { qualifyReferral } from '../../referrals/rewards';
import type { RideEvent, RidesContext } from '../context';
import { billRide, type Billed } from '../money/bill-ride';
import { collectCharge } from '../money/collect-charge';
import { findRide, lockRide, rideOf } from '../store/find-ride';
import { changeSeat, freeAllSeats, freeSeat } from '../store/seats';
import type { RideRow } from '../tables';
import { tripEndedByDriver, tripLeftOpen } from '../trace/driven-trip';
import { packFix, storeFixes } from '../trace/traces';

type MeasuredTrip = TripSize & { endedAt: number; flags: RideFlag[] };
type Alongside = (tx: Transaction) => Promise<unknown>;

const FLAG_FOR_ENDER = {
  SYSTEM: 'NEVER_ENDED',
  RIDER: 'ENDED_BY_RIDER',
  OPERATIONS: 'ENDED_BY_OPERATIONS',
} as const;

async function complete(
  ctx: RidesContext,
  tx: Transaction,
  ride: RideRow,
  trip: MeasuredTrip,
  event: RideEvent,
): Promise<Billed> {
  const now = ctx.clock.now();
  const uncapped = ride.destinationChanged && event.actor !== 'SYSTEM';
  const lines = fareLines(ride.tariff, trip, uncapped ? null : ride.estimateHighMinor);
  const city = ctx.cities.get(ride.cityId);
  const referrerId = await qualifyReferral(tx, now, { id: ride.id, refereeId: ride.riderId!, city });

  const billed = await billRide(
    ctx,
    tx,
    ride,
    { reason: 'FARE', amountMinor: lines.fareMinor, driverNetMinor: driverNet(ride.tariff, lines.fareMinor) },
    {
      status: 'COMPLETED',
      endedAt: trip.endedAt,
      dueAt: now + CASH_ANSWER_MS,
      actualDistanceM: trip.distanceM,
      actualDurationS: trip.durationS,
      lines,
      rewardPending: referrerId !== undefined,
      flags: [
        ...ride.flags,
        ...trip.flags,
        ...(referrerId === ride.driverId ? ['REFERRER_DROVE' as const] : []),
      ],
    },
    event,
  );
  if (awaitsCash(billed.ride)) {
    freeSeat(tx, ride.riderId!, ride.id);
    changeSeat(tx, ride.driverId!, ride.id, 'COLLECTING');
  } else {
    freeAllSeats(tx, ride.id);
  }
  return billed;
}

/** The trip is measured beforehand, since that may call the router; so the status is checked again under the lock. */
async function finish(
  ctx: RidesContext,
  rideId: string,
  trip: MeasuredTrip,
  event: RideEvent,
  alongside?: Alongside,
): Promise<RideRow> {
  const billed = await ctx.db.transaction(async (tx) => {
    const ride = found(await lockRide(tx, rideId));
    if (ride.status === 'COMPLETED') return { ride };
    await alongside?.(tx);
    return complete(ctx, tx, ride, trip, event);
  });
  return collectCharge(ctx, billed);
}

function isOver(ride: RideRow): boolean {
  if (ride.status !== 'IN_PROGRESS' && ride.status !== 'COMPLETED') throw new Refusal('WRONG_RIDE_STATUS');
  return ride.status === 'COMPLETED';
}

/** Ends a trip in its driver's place, at its last movement. `alongside` writes in the same transaction. */
export async function endOpenTrip(
  ctx: RidesContext,
  ride: RideRow,
  { actor, note }: { actor: keyof typeof FLAG_FOR_ENDER; note?: string },
  alongside?: Alongside,
): Promise<RideRow> {
  if (isOver(ride)) return ride;
  const driven = await tripLeftOpen(ctx, ride);
  const size = await ctx.measureTrip(ctx, driven);
  const trip = { ...size, endedAt: driven.endedAt, flags: [...size.flags, FLAG_FOR_ENDER[actor]] };
  return finish(ctx, ride.id, trip, { actor, type: 'COMPLETED', note }, alongside);
}

export async function endTrip(
  ctx: RidesContext,
  userId: string,
  rideId: string,
  request: EndRequest,
): Promise<RideRow> {
  const ride = rideOf({ userId }, await findRide(ctx.db, rideId));
  if (isOver(ride)) return ride;
  if (userId === ride.riderId) {
    if (ctx.clock.now() < riderMayEndAt(ride.startedAt!, ride.durationS))
      throw new Refusal('TOO_EARLY_TO_END');
    return endOpenTrip(ctx, ride, { actor: 'RIDER' });
  }

  const { fillers, ...driven } = await tripEndedByDriver(ctx, ride, request);
  const trip = { ...(await ctx.measureTrip(ctx, driven)), endedAt: driven.endedAt };
  const storeFillers: Alongside = (tx) =>
    storeFixes(tx, new Map([[ride.id, fillers.map((fix) => packFix(fix, fix.ts))]]));
  return finish(
    ctx,
    ride.id,
    trip,
    { actor: 'DRIVER', type: 'COMPLETED' },
    fillers.length ? storeFillers : undefined,
  );
}
