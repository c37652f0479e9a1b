import type { ActiveRide } from '@ride-hailing/domain/api/rides';
import { blocksBooking } from '@ride-hailing/domain/payment/payment';
import { sql } from 'drizzle-orm';
import type { Executor } from '../platform/database/database';
import { ID_LIST, idArray, readTogether } from '../platform/database/read-together';
import { statement } from '../platform/database/statement';
import type { RiderViewContext } from './context';
import { IS_UNSETTLED, payments } from './money/tables';
import { riderView, rideView } from './ride-view';
import { RIDE_COLUMNS } from './store/ride-columns';
import { rides, seats, type SeatRole } from './tables';

// Every reconnection asks for this, so the ride that a person is busy with and those that they owe come in one query.
const selectOpen = statement({ ids: ID_LIST }, (orm, { ids }) =>
  orm
    .select({
      ...RIDE_COLUMNS,
      userId: sql<string>`own.user_id`,
      seatRole: sql<SeatRole | null>`own.role`,
    })
    .from(rides)
    .innerJoin(
      sql`(select user_id, ride_id, role from ${seats} where user_id = any(${idArray(ids)})
           union all
           select payer_id, ride_id, null from ${payments} where payer_id = any(${idArray(ids)}) and ${IS_UNSETTLED}) as own`,
      sql`${rides.id} = own.ride_id`,
    )
    .orderBy(rides.createdAt),
);

export function activeRideReader(
  ctx: RiderViewContext & { db: Executor },
): (userId: string) => Promise<ActiveRide> {
  const openRidesOf = readTogether(ctx.db, selectOpen);
  return async (userId) => {
    const open = await openRidesOf(userId);
    const seated = open.find(({ seatRole }) => seatRole !== null);
    if (seated?.seatRole === 'COLLECTING') return { ride: null, awaitingPayment: rideView(seated, 'DRIVER') };
    if (seated?.seatRole === 'DRIVER') return { ride: rideView(seated, 'DRIVER') };
    if (seated?.seatRole === 'RIDER') return { ride: riderView(ctx, seated) };
    const unpaid = open.find(({ payment }) => payment.payerId === userId && blocksBooking(payment));
    return { ride: null, awaitingPayment: unpaid && riderView(ctx, unpaid) };
  };
}
