import { offerDeadline } from '@ride-hailing/domain/ride-rules';
import { sql } from 'drizzle-orm';
import { drivers } from '../fleet/tables';
import type { NearbyDriver } from '../fleet/position-index';
import type { Transaction } from '../platform/database/database';
import { statement } from '../platform/database/statement';
import type { RidesContext } from '../rides/context';
import { seats, type RideRow } from '../rides/tables';

export type OfferChanges = Pick<RideRow, 'offers' | 'dueAt'>;

const seatIfFree = statement({ driverId: seats.userId, rideId: seats.rideId }, (orm, { driverId, rideId }) =>
  orm
    .insert(seats)
    .select(
      sql`select user_id, ${rideId}::uuid, 'OFFERED' from ${drivers}
          where user_id = ${driverId} and online and verification_status = 'VERIFIED'`,
    )
    .onConflictDoNothing()
    .returning({ driverId: seats.userId }),
);

/** Holds a driver for a ride that has no open offer, unless they are busy or it is too late. The caller stores the result. */
export async function makeOffer(
  { clock }: Pick<RidesContext, 'clock'>,
  tx: Transaction,
  ride: RideRow,
  { driverId, distanceM }: NearbyDriver,
): Promise<OfferChanges | undefined> {
  const offeredAt = clock.now();
  const expiresAt = offerDeadline(ride.createdAt, offeredAt);
  if (expiresAt === null || (await seatIfFree(tx, { driverId, rideId: ride.id })).length === 0)
    return undefined;
  const offer = { driverId, pickupDistanceM: Math.round(distanceM), offeredAt, expiresAt, outcome: null };
  return { offers: [...ride.offers, offer], dueAt: expiresAt };
}
