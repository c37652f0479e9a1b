import type { ActiveRide } from '@ride-hailing/domain/api/rides';
import { getTableColumns, sql } from 'drizzle-orm';
import type { Executor } from '../platform/database/database';
import { statement, value } from '../platform/database/statement';
import { blocksRequests, isUnsettled } from './money/standing';
import { rideView } from './ride-view';
import { rides, seats, type SeatRole } from './tables';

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

export async function activeRideOf(executor: Executor, userId: string): Promise<ActiveRide> {
  const open = await selectOpen(executor, { userId });
  const seated = open.find(({ seatRole }) => seatRole !== null);
  if (seated?.seatRole === 'COLLECTING') return { ride: null, awaitingPayment: rideView(seated, 'DRIVER') };
  if (seated?.seatRole && seated.seatRole !== 'OFFERED') return { ride: rideView(seated, seated.seatRole) };
  const unpaid = open.find((ride) => ride.payerId === userId && blocksRequests(ride));
  return { ride: null, awaitingPayment: unpaid && rideView(unpaid, 'RIDER') };
}
