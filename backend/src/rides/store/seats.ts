import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../platform/database/database';
import { GIVEN_IDS } from '../../platform/database/read-together';
import { statement, value, valuesFor } from '../../platform/database/statement';
import { rides, seats, type RideRow, type SeatRole } from '../tables';
import { lockRide } from './find-ride';

const onRide = eq(seats.rideId, value('rideId'));
const thisSeat = and(onRide, eq(seats.userId, value('userId')));

const insertSeat = statement((orm) =>
  orm
    .insert(seats)
    .values(valuesFor(getTableColumns(seats)))
    .onConflictDoNothing()
    .returning({ userId: seats.userId }),
);
const updateSeat = statement((orm) =>
  orm
    .update(seats)
    .set({ role: value('role') })
    .where(thisSeat),
);
const deleteSeat = statement((orm) => orm.delete(seats).where(thisSeat));
const deleteSeats = statement((orm) => orm.delete(seats).where(onRide));
export const selectSeatedRides = statement((orm) =>
  orm
    .select({ ...getTableColumns(rides), seatRole: seats.role, userId: seats.userId })
    .from(seats)
    .innerJoin(rides, eq(rides.id, seats.rideId))
    .where(sql`${seats.userId} = any(${GIVEN_IDS})`),
);

/** False if the person is busy. */
export async function seatRider(tx: Transaction, userId: string, rideId: string): Promise<boolean> {
  return (await insertSeat(tx, { userId, rideId, role: 'RIDER' })).length > 0;
}

export function changeSeat(tx: Transaction, userId: string, rideId: string, role: SeatRole): void {
  tx.queue(updateSeat(tx, { userId, rideId, role }));
}

export function freeSeat(tx: Transaction, userId: string, rideId: string): void {
  tx.queue(deleteSeat(tx, { userId, rideId }));
}

export function freeAllSeats(tx: Transaction, rideId: string): void {
  tx.queue(deleteSeats(tx, { rideId }));
}

export type SeatedRide = RideRow & { seatRole: SeatRole };

/** The ride that a person is busy with, if any. */
export async function seatedRide(executor: Executor, userId: string): Promise<SeatedRide | undefined> {
  return (await selectSeatedRides(executor, { ids: userId }))[0];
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
