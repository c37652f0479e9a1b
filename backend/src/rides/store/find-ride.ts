import { found, Refusal } from '@ride-hailing/domain/refusal';
import type { Role } from '@ride-hailing/domain/vocabulary';
import { eq } from 'drizzle-orm';
import { payerLock } from '../../payments/payer-lock';
import type { Executor, Transaction } from '../../platform/database/database';
import { statement } from '../../platform/database/statement';
import { isId } from '../../platform/ids';
import type { Party } from '../context';
import { payments } from '../money/tables';
import { rides, type RideRow } from '../tables';
import { JOINED_RIDE_COLUMNS, RIDE_COLUMNS } from './ride-columns';

const BY_ID = { id: rides.id };
const selectRide = statement(BY_ID, (orm, { id }) =>
  orm.select(RIDE_COLUMNS).from(rides).where(eq(rides.id, id)),
);
// Joined, because only a locked row is read again after a wait: a subquery would give the payment as it was before.
const selectRideLocked = statement(BY_ID, (orm, { id }) =>
  orm
    .select(JOINED_RIDE_COLUMNS)
    .from(rides)
    .innerJoin(payments, eq(payments.rideId, rides.id))
    .where(eq(rides.id, id))
    .for('update'),
);
const lockPayerOfRide = statement(BY_ID, (orm, { id }) =>
  orm
    .select({ payerId: payments.payerId, locked: payerLock(payments.payerId) })
    .from(payments)
    .where(eq(payments.rideId, id)),
);

export async function findRide(executor: Executor, id: string): Promise<RideRow | undefined> {
  return isId(id) ? (await selectRide(executor, { id }))[0] : undefined;
}

/** Locks the ride until the transaction ends. Every change starts here, or with `changePayment` if money may move. */
export async function lockRide(tx: Transaction, id: string): Promise<RideRow | undefined> {
  return isId(id) ? (await selectRideLocked(tx, { id }))[0] : undefined;
}

/** Locks the ride's payer, and then the ride. */
export async function lockRideAndPayer(tx: Transaction, id: string): Promise<RideRow | undefined> {
  if (!isId(id)) return undefined;
  const [[locked], ride] = await Promise.all([lockPayerOfRide(tx, { id }), lockRide(tx, id)]);
  // A deleted account's debt may have passed to a new one during the wait.
  return !ride || ride.payment.payerId === locked?.payerId ? ride : lockRideAndPayer(tx, id);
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
