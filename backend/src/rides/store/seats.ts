import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../../platform/database/database';
import { ID_LIST, idArray } from '../../platform/database/read-together';
import { statement } from '../../platform/database/statement';
import { rides, seats, type RideRow, type SeatRole } from '../tables';
import { lockRide } from './find-ride';
import { RIDE_COLUMNS } from './ride-columns';

const SEAT = getTableColumns(seats);
const isSeat = ({ rideId, userId }: Record<'rideId' | 'userId', SQL>): SQL | undefined =>
  and(eq(seats.rideId, rideId), eq(seats.userId, userId));

const insertSeat = statement(SEAT, (orm, seat) =>
  orm.insert(seats).values(seat).onConflictDoNothing().returning({ userId: seats.userId }),
);
const updateSeat = statement(SEAT, (orm, seat) =>
  orm.update(seats).set({ role: seat.role }).where(isSeat(seat)),
);
const deleteSeat = statement({ userId: seats.userId, rideId: seats.rideId }, (orm, seat) =>
  orm.delete(seats).where(isSeat(seat)),
);
const deleteSeats = statement({ rideId: seats.rideId }, (orm, { rideId }) =>
  orm.delete(seats).where(eq(seats.rideId, rideId)),
);
export const selectSeatedRides = statement({ ids: ID_LIST }, (orm, { ids }) =>
  orm
    .select({ ...RIDE_COLUMNS, seatRole: seats.role, userId: seats.userId })
    .from(seats)
    .innerJoin(rides, eq(rides.id, seats.rideId))
    .where(sql`${seats.userId} = any(${idArray(ids)})`),
);

/** False if the person is busy. */
export async function seatRider(tx: Transaction, userId: string, rideId: string): Promise<boolean> {
  return (await insertSeat(tx, { userId, rideId, role: 'RIDER' })).length > 0;
}

export function changeSeat(tx: Transaction, userId: string, rideId: string, role: SeatRole): void {
  tx.queue(updateSeat.with({ userId, rideId, role }));
}

export function freeSeat(tx: Transaction, userId: string, rideId: string): void {
  tx.queue(deleteSeat.with({ userId, rideId }));
}

export function freeAllSeats(tx: Transaction, rideId: string): void {
  tx.queue(deleteSeats.with({ rideId }));
}

export type SeatedRide = RideRow & { seatRole: SeatRole };

/** The ride that a person is busy with, if any. */
export async function seatedRide(executor: Executor, userId: string): Promise<SeatedRide | undefined> {
  return (await selectSeatedRides(executor, { ids: [userId] }))[0];
}

/** Locks the ride on which a person has that seat, if any. It may have moved on while the lock was awaited. */
export async function lockSeatedRide(
  tx: Transaction,
  userId: string,
  role: SeatRole,
): Promise<RideRow | undefined> {
  const seated = await seatedRide(tx, userId);
  return seated?.seatRole === role ? lockRide(tx, seated.id) : undefined;
}
