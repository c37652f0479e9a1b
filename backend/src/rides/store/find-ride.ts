import { found, Refusal } from '@ride-hailing/domain/refusal';
import type { Role } from '@ride-hailing/domain/vocabulary';
import { eq } from 'drizzle-orm';
import { payerLock } from '../../payments/payer-lock';
import type { Executor, Transaction } from '../../platform/database/database';
import { statement } from '../../platform/database/statement';
import { isId } from '../../platform/ids';
import type { Party } from '../context';
import { rides, type RideRow } from '../tables';

const BY_ID = { id: rides.id };
const selectRide = statement(BY_ID, (orm, { id }) => orm.select().from(rides).where(eq(rides.id, id)));
const lockPayerOfRide = statement(BY_ID, (orm, { id }) =>
  orm
    .select({ locked: payerLock(rides.payerId) })
    .from(rides)
    .where(eq(rides.id, id)),
);
const selectRideLocked = statement(BY_ID, (orm, { id }) =>
  orm.select().from(rides).where(eq(rides.id, id)).for('update'),
);

export async function findRide(executor: Executor, id: string): Promise<RideRow | undefined> {
  return isId(id) ? (await selectRide(executor, { id }))[0] : undefined;
}

/** Locks the ride's payer and then its row, until the transaction ends. Every change starts here. */
export async function lockRide(tx: Transaction, id: string): Promise<RideRow | undefined> {
  if (!isId(id)) return undefined;
  tx.queue(lockPayerOfRide.with({ id }));
  return (await selectRideLocked(tx, { id }))[0];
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
