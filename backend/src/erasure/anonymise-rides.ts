import { and, eq, inArray, isNotNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { NIL } from 'uuid';
import { users } from '../accounts/tables';
import type { Orm, Transaction } from '../platform/database/database';
import { HAS_OPEN_DISPUTE, IS_UNSETTLED, payments } from '../rides/money/tables';
import { paymentWhere } from '../rides/store/ride-columns';
import { OFFERED_DRIVERS, rideEvents, rides, rideTraces, WAS_PASSED_UP } from '../rides/tables';

/** A place with no label, to about a kilometre. */
function blurred(place: PgColumn): SQL {
  return sql`jsonb_build_object('label', '', 'lat', round((${place}->>'lat')::numeric, 2), 'lng', round((${place}->>'lng')::numeric, 2))`;
}

/** No ride is active by now. Saying so lets the database use its index of a driver's ended rides. */
function drivenBy(userId: string): SQL | undefined {
  return and(eq(rides.driverId, userId), isNotNull(rides.endedAt));
}

export function ridesOf(userId: string): SQL | undefined {
  return or(eq(rides.riderId, userId), drivenBy(userId));
}

/** Takes deleted accounts' ids off these rides, except where money can still move: a debt, or an open dispute. */
export async function unlinkDeleted(orm: Orm, chosen: SQL | undefined): Promise<void> {
  const isDeleted = (party: PgColumn): SQL =>
    sql`(select deleted_at is not null from ${users} where ${users.id} = ${party})`;
  const isClosed = sql`not (${IS_UNSETTLED} or ${HAS_OPEN_DISPUTE})`;
  const chosenIds = orm.select({ id: rides.id }).from(rides).where(chosen);
  // A ride is locked before its payment, as everywhere, and its payment is read only then.
  await orm.select({ id: rides.id }).from(rides).where(chosen).for('update');
  await orm
    .update(payments)
    .set({ payerId: null })
    .where(and(inArray(payments.rideId, chosenIds), isDeleted(payments.payerId), isClosed));
  await orm
    .update(rides)
    .set({ driverId: null })
    .where(and(chosen, isDeleted(rides.driverId), paymentWhere(isClosed)));
}

export async function anonymiseRides(tx: Transaction, userId: string): Promise<void> {
  const [asRider, asDriver] = [eq(rides.riderId, userId), drivenBy(userId)];
  const passedUp = and(WAS_PASSED_UP, sql`${OFFERED_DRIVERS} ? ${userId}`);
  const among = (rideId: PgColumn, chosen?: SQL): SQL =>
    inArray(rideId, tx.orm.select({ id: rides.id }).from(rides).where(chosen));
  const stripNotes = (chosen?: SQL): Promise<unknown> =>
    tx.orm
      .update(rideEvents)
      .set({ note: null })
      .where(and(isNotNull(rideEvents.note), chosen));

  await tx.orm.delete(rideTraces).where(among(rideTraces.rideId, ridesOf(userId)));
  await stripNotes(among(rideEvents.rideId, asRider));
  // What a rider wrote, such as a dispute's note, is not the driver's to erase.
  await stripNotes(and(among(rideEvents.rideId, asDriver), ne(rideEvents.actor, 'RIDER')));
  await tx.orm
    .update(rides)
    .set({ offers: sql`replace(${rides.offers}::text, ${userId}, ${NIL})::jsonb` })
    .where(or(asDriver, passedUp));
  await unlinkDeleted(tx.orm, ridesOf(userId));
  await tx.orm
    .update(payments)
    .set({ method: { type: 'CARD', card: null } })
    .where(and(among(payments.rideId, asRider), sql`method->>'type' = 'CARD'`));
  await tx.orm
    .update(rides)
    .set({
      riderId: null,
      idempotencyKey: null,
      pickup: blurred(rides.pickup),
      destination: blurred(rides.destination),
      pickupNote: null,
      polyline: '',
      startPoint: null,
      rating: sql`${rides.rating} - 'comment'`,
    })
    .where(asRider);
}
