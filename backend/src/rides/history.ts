import type { RidePage } from '@ride-hailing/domain/api/rides';
import { Refusal } from '@ride-hailing/domain/refusal';
import { isActive } from '@ride-hailing/domain/ride-rules';
import { and, desc, eq, lt, not } from 'drizzle-orm';
import { MAX } from 'uuid';
import type { Executor } from '../platform/database/database';
import { statement } from '../platform/database/statement';
import type { RiderViewContext, RidesContext } from './context';
import { riderView } from './ride-view';
import { lockRide, rideOf } from './store/find-ride';
import { RIDE_COLUMNS } from './store/ride-columns';
import { noteOnRide } from './store/save-ride';
import { rides } from './tables';

const PAGE_SIZE = 20;

const selectPage = statement({ riderId: rides.riderId, cursor: rides.id }, (orm, { riderId, cursor }) =>
  orm
    .select(RIDE_COLUMNS)
    .from(rides)
    .where(and(eq(rides.riderId, riderId), lt(rides.id, cursor), not(rides.hiddenForRider)))
    .orderBy(desc(rides.id))
    .limit(PAGE_SIZE + 1),
);

export async function historyOf(
  ctx: RiderViewContext & { db: Executor },
  riderId: string,
  cursor: string = MAX,
): Promise<RidePage> {
  const rows = await selectPage(ctx.db, { riderId, cursor });
  const items = rows.slice(0, PAGE_SIZE).map((ride) => riderView(ctx, ride));
  return { items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1)!.id : null };
}

/** Takes a finished ride out of the rider's history. The driver and operations still see it. */
export function hideRide(ctx: RidesContext, riderId: string, rideId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const ride = rideOf({ userId: riderId, role: 'RIDER' }, await lockRide(tx, rideId));
    if (isActive(ride.status)) throw new Refusal('WRONG_RIDE_STATUS');
    noteOnRide(tx, ride, { hiddenForRider: true });
  });
}
