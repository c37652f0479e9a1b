import type { ActiveRide, Rating, RidePage } from '@ride-hailing/domain/api/rides';
import { Refusal } from '@ride-hailing/domain/refusal';
import { isActive } from '@ride-hailing/domain/ride-rules';
import { and, desc, eq, getTableColumns, lt, not, sql } from 'drizzle-orm';
import { MAX } from 'uuid';
import type { Executor } from '../platform/database/database';
import { statement, value } from '../platform/database/statement';
import type { RidesContext } from './context';
import { blocksRequests, isUnsettled } from './money/standing';
import { rideView } from './ride-view';
import { lockRide, rideOf } from './store/find-ride';
import { noteOnRide, saveRide } from './store/save-ride';
import { rides, seats, type SeatRole } from './tables';

const PAGE_SIZE = 20;

const selectPage = statement((orm) =>
  orm
    .select()
    .from(rides)
    .where(and(eq(rides.riderId, value('riderId')), lt(rides.id, value('cursor')), not(rides.hiddenForRider)))
    .orderBy(desc(rides.id))
    .limit(PAGE_SIZE + 1),
);

// Every reconnection asks for this, so the ride that a person is busy with and those that they owe come in one query.
const ownSeat = sql`from ${seats} where user_id = ${value('userId')}`;
const selectOpen = statement((orm) =>
  orm
    .select({
      ...getTableColumns(rides),
      seatRole: sql<SeatRole | null>`(select role ${ownSeat} and ride_id = rides.id)`,
    })
    .from(rides)
    .where(
      sql`id = any(array(select ride_id ${ownSeat} union all select id from ${rides} where payer_id = ${value('userId')} and ${isUnsettled}))`,
    )
    .orderBy(rides.createdAt),
);

export async function historyOf(
  executor: Executor,
  riderId: string,
  cursor: string = MAX,
): Promise<RidePage> {
  const rows = await selectPage(executor, { riderId, cursor });
  const items = rows.slice(0, PAGE_SIZE).map((ride) => rideView(ride, 'RIDER'));
  return { items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1)!.id : null };
}

export async function activeRideOf(executor: Executor, userId: string): Promise<ActiveRide> {
  const open = await selectOpen(executor, { userId });
  const seated = open.find(({ seatRole }) => seatRole !== null);
  if (seated?.seatRole === 'COLLECTING') return { ride: null, awaitingPayment: rideView(seated, 'DRIVER') };
  if (seated?.seatRole && seated.seatRole !== 'OFFERED') return { ride: rideView(seated, seated.seatRole) };
  const unpaid = open.find((ride) => ride.payerId === userId && blocksRequests(ride));
  return { ride: null, awaitingPayment: unpaid && rideView(unpaid, 'RIDER') };
}

/** Takes a finished ride out of the rider's history. The driver and operations still see it. */
export function hideRide(ctx: RidesContext, riderId: string, rideId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const ride = rideOf({ userId: riderId, role: 'RIDER' }, await lockRide(tx, rideId));
    if (isActive(ride.status)) throw new Refusal('WRONG_RIDE_STATUS');
    noteOnRide(tx, ride, { hiddenForRider: true });
  });
}

/** A later rating replaces an earlier one. */
export function rateRide(ctx: RidesContext, riderId: string, rideId: string, given: Rating): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const ride = rideOf({ userId: riderId, role: 'RIDER' }, await lockRide(tx, rideId));
    if (ride.status !== 'COMPLETED') throw new Refusal('WRONG_RIDE_STATUS');
    const rating = { stars: given.stars, comment: given.comment || null };
    if (rating.stars === ride.rating?.stars && rating.comment === ride.rating.comment) return;
    saveRide(ctx, tx, ride, { rating }, { actor: 'RIDER', type: 'RATED' });
  });
}
