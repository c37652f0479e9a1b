import { offerDeadline } from '@ride-hailing/domain/ride-rules';
import { SEARCH_MS } from '@ride-hailing/domain/timings';
import type { Transaction } from '../platform/database/database';
import type { RidesContext } from '../rides/context';
import type { RideRow } from '../rides/tables';
import { seatNearestDriver, type Search } from './free-driver';

/** Offers a ride with no open offer to the nearest eligible driver, if any. The caller stores and announces it. */
export async function offerNext(
  ctx: RidesContext,
  tx: Transaction,
  ride: Search & Pick<RideRow, 'createdAt'>,
): Promise<Pick<RideRow, 'offers' | 'dueAt'>> {
  const offeredAt = ctx.clock.now();
  const expiresAt = offerDeadline(ride.createdAt, offeredAt);
  const driver = expiresAt === null ? undefined : await seatNearestDriver(ctx, tx, ride);
  if (!driver || expiresAt === null) return { offers: ride.offers, dueAt: ride.createdAt + SEARCH_MS };

  const { driverId, distanceM } = driver;
  const offer = { driverId, pickupDistanceM: Math.round(distanceM), offeredAt, expiresAt, outcome: null };
  return { offers: [...ride.offers, offer], dueAt: expiresAt };
}
