import type { Offer } from '@ride-hailing/domain/api/drivers';
import { driverNet } from '@ride-hailing/domain/fare';
import { toMajor } from '@ride-hailing/domain/money';
import { offerDeadline } from '@ride-hailing/domain/ride-rules';
import { SEARCH_MS } from '@ride-hailing/domain/timings';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { driverPhoneRoom } from '../fleet/drivers';
import type { NearbyDriver } from '../fleet/position-index';
import { drivers } from '../fleet/tables';
import type { Executor, Transaction } from '../platform/database/database';
import { statement, value } from '../platform/database/statement';
import type { RidesContext } from '../rides/context';
import { offerIdOf, openOfferOf } from '../rides/offers';
import { takeSeat } from '../rides/store/seats';
import { seats, type RideRow } from '../rides/tables';

const CANDIDATES_PER_ROUND = 16;
const MAX_ROUNDS = 20;

type Search = Pick<RideRow, 'id' | 'riderId' | 'pickup' | 'kind' | 'offers' | 'createdAt'>;

const selectFree = statement((orm) =>
  orm
    .select({ driverId: drivers.userId })
    .from(drivers)
    .leftJoin(seats, eq(seats.userId, drivers.userId))
    .where(
      and(
        sql`${drivers.userId} = any(string_to_array(${value('ids')}, ',')::uuid[])`,
        eq(drivers.online, true),
        eq(drivers.verificationStatus, 'VERIFIED'),
        isNull(seats.userId),
      ),
    ),
);

/** Eligible drivers, nearest first: the index says who is near, and the database who is free. */
export async function* eligibleDrivers(
  ctx: RidesContext,
  executor: Executor,
  ride: Search,
): AsyncGenerator<NearbyDriver> {
  const except = new Set([ride.riderId!, ...ride.offers.map((offer) => offer.driverId)]);
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const near = await ctx.positions.nearest({
      point: ride.pickup,
      kind: ride.kind,
      limit: CANDIDATES_PER_ROUND,
      except,
    });
    if (near.length === 0) return;
    const free = await selectFree(executor, { ids: near.map(({ driverId }) => driverId).join() });
    yield* near.filter((driver) => free.some(({ driverId }) => driverId === driver.driverId));
    if (near.length < CANDIDATES_PER_ROUND) return;
    for (const { driverId } of near) except.add(driverId);
  }
}

export function offerView(ride: RideRow, now: number): Offer | undefined {
  const offer = openOfferOf(ride);
  if (!offer || offer.expiresAt <= now) return undefined;
  const { tariff, kind, pickup, destination, distanceM, durationS, paymentType } = ride;
  const { currency } = tariff;
  return {
    offerId: offerIdOf(ride.id, ride.offers.length - 1),
    rideId: ride.id,
    expiresInMs: offer.expiresAt - now,
    pickupDistanceM: offer.pickupDistanceM,
    estimateLow: toMajor(ride.estimateLowMinor, currency),
    estimateHigh: toMajor(ride.estimateHighMinor, currency),
    netLow: toMajor(driverNet(tariff, ride.estimateLowMinor), currency),
    netHigh: toMajor(driverNet(tariff, ride.estimateHighMinor), currency),
    kind,
    pickup,
    destination,
    distanceM,
    durationS,
    currency,
    paymentType,
  };
}

/** Offers a ride with no open offer to the nearest eligible driver, if any. The caller stores what it returns. */
export async function offerNext(
  ctx: RidesContext,
  tx: Transaction,
  ride: RideRow,
): Promise<Pick<RideRow, 'offers' | 'dueAt'>> {
  const offeredAt = ctx.clock.now();
  const expiresAt = offerDeadline(ride.createdAt, offeredAt);
  const waiting = { offers: ride.offers, dueAt: ride.createdAt + SEARCH_MS };
  if (expiresAt === null) return waiting;

  for await (const { driverId, distanceM } of eligibleDrivers(ctx, tx, ride)) {
    if (!(await takeSeat(tx, driverId, ride.id, 'OFFERED'))) continue;
    const offer = { driverId, pickupDistanceM: Math.round(distanceM), offeredAt, expiresAt, outcome: null };
    const offers = [...ride.offers, offer];
    tx.afterCommit(() => {
      const view = offerView({ ...ride, offers }, ctx.clock.now());
      if (view) ctx.io.to(driverPhoneRoom(driverId)).emit('ride:request', view);
    });
    return { offers, dueAt: expiresAt };
  }
  return waiting;
}
