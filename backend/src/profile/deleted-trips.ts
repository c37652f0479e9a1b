import type { DeletedTrip } from '@ride-hailing/domain/api/saved-places';
import type { Point } from '@ride-hailing/domain/geo';
import { and, desc, eq } from 'drizzle-orm';
import type { Executor } from '../platform/database/database';
import { statement } from '../platform/database/statement';
import { rides } from '../rides/tables';

/** More than the recent places that a phone keeps. */
const MOST_TRIPS = 30;

const selectDeleted = statement({ riderId: rides.riderId }, (orm, { riderId }) =>
  orm
    .select({ id: rides.id, pickup: rides.pickup, destination: rides.destination })
    .from(rides)
    .where(and(eq(rides.riderId, riderId), eq(rides.hiddenForRider, true)))
    .orderBy(desc(rides.id))
    .limit(MOST_TRIPS),
);

const unlabelled = ({ lat, lng }: Point): Point => ({ lat, lng });

export async function deletedTripsOf(executor: Executor, riderId: string): Promise<DeletedTrip[]> {
  return (await selectDeleted(executor, { riderId })).map(({ id, pickup, destination }) => ({
    id,
    pickup: unlabelled(pickup),
    destination: unlabelled(destination),
  }));
}
