import { Refusal } from '@ride-hailing/domain/refusal';
import { riderMayEndAt } from '@ride-hailing/domain/ride-rules';
import { PING_INTERVAL_MS } from '@ride-hailing/domain/timings';
import type { Transaction } from '../../platform/database/database';
import { qualifyReferral } from '../../referrals/rewards';
import { announceAgain } from '../announce-again';
import type { RideEvent, RidesContext } from '../context';
import { changePayment, type Order } from '../money/change-payment';
import { collectCharge } from '../money/collect-charge';
import { findRide, rideOf } from '../store/find-ride';
import { changeSeat, freeAllSeats, freeSeat } from '../store/seats';
import type { RideRow } from '../tables';
import { tripEndedByDriver, tripLeftOpen } from '../trace/driven-trip';
import type { ReadEnd } from '../trace/trace-work';
import { storeBatches } from '../trace/traces';
import { leastShownMinor, lowerToShownFare, priceTrip, type EndedTrip } from './trip-fare';

type MeasuredTrip = EndedTrip & { endedAt: number };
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
): Promise<Order> {
  const now = ctx.clock.now();
  const { fare, driverNetMinor, flags } = priceTrip(ride, trip);
  const city = ctx.cities.get(ride.cityId);
  const referrerId = await qualifyReferral(tx, now, { id: ride.id, refereeId: ride.riderId!, city });

  return {
    command: { type: 'BILL', earnsReward: referrerId !== undefined },
    changes: {
      status: 'COMPLETED',
      endedAt: trip.endedAt,
      actualDistanceM: trip.distanceM,
      actualDurationS: trip.durationS,
      fare,
      driverNetMinor,
      leastShownMinor: leastShownMinor(ride, trip),
      flags: referrerId === ride.driverId ? [...flags, 'REFERRER_DROVE'] : flags,
    },
    event,
  };
}

/** The driver gets no offers until the cash is answered. The rider is never kept waiting. */
function leaveSeats(tx: Transaction, ride: RideRow): void {
  if (ride.payment.state !== 'AWAITING_CASH') return freeAllSeats(tx, ride.id);
  freeSeat(tx, ride.riderId!, ride.id);
  changeSeat(tx, ride.driverId!, ride.id, 'COLLECTING');
}

/** The trip is measured beforehand, since that may call the router; so the status is checked again under the lock. */
async function finish(
  ctx: RidesContext,
  rideId: string,
  trip: MeasuredTrip,
  event: RideEvent,
  alongside?: Alongside,
): Promise<RideRow> {
  const ended = await ctx.db.transaction(async (tx) => {
    let isRepeat = false;
    const changed = await changePayment(ctx, tx, rideId, async (ride) => {
      isRepeat = ride.status === 'COMPLETED';
      if (isRepeat) return ride;
      await alongside?.(tx);
      return complete(ctx, tx, ride, trip, event);
    });
    if (!isRepeat) leaveSeats(tx, changed.ride);
    return changed;
  });
  return collectCharge(ctx, ended);
}

function isOver(ride: RideRow): boolean {
  if (ride.status !== 'IN_PROGRESS' && ride.status !== 'COMPLETED') throw new Refusal('WRONG_RIDE_STATUS');
  return ride.status === 'COMPLETED';
}

async function measureOpenTrip(ctx: RidesContext, ride: RideRow, asOf?: number): Promise<MeasuredTrip> {
  const driven = await tripLeftOpen(ctx, ride, asOf);
  return { ...(await ctx.measureTrip(ctx, driven)), endedAt: driven.endedAt };
}

/** What operations would bill by ending a trip at `asOf`. */
export async function previewOpenTrip(
  ctx: RidesContext,
  ride: RideRow,
  asOf: number,
): Promise<MeasuredTrip & { fareMinor: number }> {
  if (isOver(ride)) throw new Refusal('WRONG_RIDE_STATUS');
  const trip = await measureOpenTrip(ctx, ride, asOf);
  return { ...trip, fareMinor: priceTrip(ride, trip).fare.fareMinor };
}

/** Ends a trip in its driver's place, at its last movement up to `asOf`. `alongside` writes in the same transaction. */
export async function endOpenTrip(
  ctx: RidesContext,
  ride: RideRow,
  { actor, note, asOf }: { actor: keyof typeof FLAG_FOR_ENDER; note?: string; asOf?: number },
  alongside?: Alongside,
): Promise<RideRow> {
  if (isOver(ride)) return announceAgain(ctx, ride);
  const measured = await measureOpenTrip(ctx, ride, asOf);
  const trip = { ...measured, flags: [...measured.flags, FLAG_FOR_ENDER[actor]] };
  return finish(ctx, ride.id, trip, { actor, type: 'COMPLETED', note }, alongside);
}

async function endAsDriver(ctx: RidesContext, ride: RideRow, request: ReadEnd): Promise<RideRow> {
  if (isOver(ride)) return announceAgain(ctx, ride);
  const isLate = !!request.endedAt && ctx.clock.now() - Date.parse(request.endedAt) > PING_INTERVAL_MS;
  const { fillers, ...driven } = await tripEndedByDriver(ctx, ride, request);
  const { span, distanceM } = driven.reading;
  const trip = {
    ...(await ctx.measureTrip(ctx, driven)),
    endedAt: driven.endedAt,
    shownFare: request.shownFare,
    ...(isLate && request.shownFare === undefined && { tracedM: span ? distanceM : ride.distanceM }),
  };
  return finish(ctx, ride.id, trip, { actor: 'DRIVER', type: 'COMPLETED' }, (tx) =>
    storeBatches(tx, fillers),
  );
}

export async function endTrip(
  ctx: RidesContext,
  userId: string,
  rideId: string,
  request: ReadEnd,
): Promise<RideRow> {
  const ride = rideOf({ userId }, await findRide(ctx.db, rideId));
  if (userId === ride.driverId)
    return lowerToShownFare(ctx, await endAsDriver(ctx, ride, request), request.shownFare);
  if (!isOver(ride) && ctx.clock.now() < riderMayEndAt(ride.startedAt!, ride.durationS))
    throw new Refusal('TOO_EARLY_TO_END');
  return endOpenTrip(ctx, ride, { actor: 'RIDER' });
}
