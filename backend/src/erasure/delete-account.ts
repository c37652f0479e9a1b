import { Refusal } from '@ride-hailing/domain/refusal';
import { and, eq, inArray, isNotNull, ne, not, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { NIL } from 'uuid';
import { endSessionsOf } from '../accounts/end-sessions';
import { livingUser } from '../accounts/find-user';
import { phoneHash } from '../accounts/phone-hash';
import { savedPlaces, users } from '../accounts/tables';
import { withdrawOffer } from '../dispatch/continue-search';
import { drivers } from '../fleet/tables';
import { balances } from '../ledger/tables';
import { lockPayer } from '../payments/payer-lock';
import { cards } from '../payments/tables';
import type { Transaction } from '../platform/database/database';
import { referrals } from '../referrals/tables';
import type { RidesContext } from '../rides/context';
import { isUnsettled, unsettledRides } from '../rides/money/standing';
import { seatedRide } from '../rides/store/seats';
import { rideEvents, rides, rideTraces } from '../rides/tables';
import { deleteLinks } from '../sharing/links';

/** A place with no label, to about a kilometre. */
function blurred(place: PgColumn): SQL {
  return sql`jsonb_build_object('label', '', 'lat', round((${place}->>'lat')::numeric, 2), 'lng', round((${place}->>'lng')::numeric, 2))`;
}

async function anonymiseRides(tx: Transaction, userId: string): Promise<void> {
  const asRider = eq(rides.riderId, userId);
  // No ride is active by now. Saying so lets the database use its index of a driver's ended rides.
  const asDriver = and(eq(rides.driverId, userId), isNotNull(rides.endedAt));
  const among = (rideId: PgColumn, chosen?: SQL): SQL =>
    inArray(rideId, tx.orm.select({ id: rides.id }).from(rides).where(chosen));
  const stripNotes = (chosen?: SQL): Promise<unknown> =>
    tx.orm
      .update(rideEvents)
      .set({ note: null })
      .where(and(isNotNull(rideEvents.note), chosen));

  await tx.orm.delete(rideTraces).where(among(rideTraces.rideId, or(asRider, asDriver)));
  await stripNotes(among(rideEvents.rideId, asRider));
  // What a rider wrote, such as a dispute's note, is not the driver's to erase.
  await stripNotes(and(among(rideEvents.rideId, asDriver), ne(rideEvents.actor, 'RIDER')));
  await tx.orm
    .update(rides)
    .set({ offers: sql`replace(${rides.offers}::text, ${userId}, ${NIL})::jsonb` })
    .where(asDriver);
  // A ride that is still owed keeps the emptied account's id, since its money can still move.
  await tx.orm
    .update(rides)
    .set({ payerId: null })
    .where(and(asRider, not(isUnsettled)));
  await tx.orm
    .update(rides)
    .set({ driverId: null })
    .where(and(asDriver, not(isUnsettled)));
  await tx.orm
    .update(rides)
    .set({
      riderId: null,
      idempotencyKey: null,
      paymentMethodId: null,
      card: null,
      pickup: blurred(rides.pickup),
      destination: blurred(rides.destination),
      pickupNote: null,
      polyline: '',
      startPoint: null,
      rating: sql`${rides.rating} - 'comment'`,
    })
    .where(asRider);
}

export async function deleteAccount(ctx: RidesContext, tx: Transaction, userId: string): Promise<void> {
  lockPayer(tx, userId);
  const { phone } = await livingUser(tx, userId);
  await withdrawOffer(ctx, tx, userId);
  const seated = await seatedRide(tx, userId);
  if (seated) throw new Refusal('RIDE_ALREADY_ACTIVE', { rideId: seated.id });

  const held = await tx.orm.select().from(balances).where(eq(balances.userId, userId));
  const owes =
    held.some(({ amountMinor }) => amountMinor < 0) || (await unsettledRides(tx, userId)).length > 0;
  await deleteLinks(tx, userId);
  await anonymiseRides(tx, userId);
  await tx.orm.delete(savedPlaces).where(eq(savedPlaces.userId, userId));
  await tx.orm.delete(cards).where(eq(cards.userId, userId));
  await tx.orm.delete(drivers).where(eq(drivers.userId, userId));
  await tx.orm.delete(referrals).where(and(eq(referrals.refereeId, userId), eq(referrals.status, 'PENDING')));
  await tx.orm.update(referrals).set({ refereeId: null }).where(eq(referrals.refereeId, userId));
  const emptied = { phone: null, firstName: null, referralCode: null, deletedAt: ctx.clock.now() };
  await tx.orm
    .update(users)
    .set({ ...emptied, debtorHash: owes ? phoneHash(ctx, phone) : null })
    .where(eq(users.id, userId));
  await endSessionsOf(ctx, tx, userId);
  tx.afterCommit(() => ctx.positions.forget(userId));
}
