import { found, Refusal } from '@ride-hailing/domain/refusal';
import type { Role } from '@ride-hailing/domain/vocabulary';
import { and, eq } from 'drizzle-orm';
import { holdingPayerLock } from '../../payments/payer-lock';
import type { Executor, Transaction } from '../../platform/database/database';
import { statement, value } from '../../platform/database/statement';
import { isId } from '../../platform/ids';
import type { Party } from '../context';
import { rides, type RideRow } from '../tables';

const thisRide = eq(rides.id, value('id'));
const selectRide = statement((orm) => orm.select().from(rides).where(thisRide));
const selectRideLocked = statement((orm) =>
  orm
    .select()
    .from(rides)
    .where(and(thisRide, holdingPayerLock(rides.payerId)))
    .for('update'),
);

export async function findRide(executor: Executor, id: string): Promise<RideRow | undefined> {
  return isId(id) ? (await selectRide(executor, { id }))[0] : undefined;
}

/** Locks the ride's payer and then its row, until the transaction ends. Every change starts here. */
export async function lockRide(tx: Transaction, id: string): Promise<RideRow | undefined> {
  return isId(id) ? (await selectRideLocked(tx, { id }))[0] : undefined;
}

export function roleOn(ride: RideRow, userId: string): Role | undefined {
  if (ride.riderId === userId) return 'RIDER';
  return ride.driverId === userId ? 'DRIVER' : undefined;
}

/** Someone else's ride does not exist, and nor does one's own for an action of the other role. */
export function rideOf(party: Party, ride: RideRow | undefined): RideRow {
  const role = roleOn(found(ride), party.userId);
  if (!role || role !== (party.role ?? role)) throw new Refusal('NOT_FOUND');
  return ride!;
}
