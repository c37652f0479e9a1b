import type { Person } from '@ride-hailing/domain/api/operations';
import { DAY_MS } from '@ride-hailing/domain/timings';
import { and, eq, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { LivingUser } from '../accounts/find-user';
import { users } from '../accounts/tables';
import { balances } from '../ledger/tables';
import { isoTime } from '../platform/clock';
import type { Executor, Transaction } from '../platform/database/database';
import { HAS_OPEN_DISPUTE, payments } from '../rides/money/tables';
import { rideEvents, rides } from '../rides/tables';
import { storedTrace } from '../rides/trace/traces';
import { keptContacts, keptEvidence, type Evidence } from './tables';

export const LONGEST_KEEP_MS = 365 * DAY_MS;

const isOn = (userId: SQLWrapper | string): SQL | undefined =>
  or(eq(payments.payerId, userId), eq(rides.driverId, userId));
const anyDisputed = (chosen: SQL | undefined): SQL =>
  sql`exists (select from ${payments} join ${rides} on rides.id = payments.ride_id where ${and(HAS_OPEN_DISPUTE, chosen)})`;

function needsContact(userId: SQLWrapper | string): SQL {
  const unsettled = and(
    eq(balances.userId, userId),
    sql`role = 'DRIVER' and (amount_minor <> 0 or held_minor <> 0)`,
  );
  return sql`(exists (select from ${balances} where ${unsettled}) or ${anyDisputed(isOn(userId))})`;
}

// Reads ask these too, so that nothing shows between the end of the matter and the sweep that deletes its rows.
export const CONTACT_IS_NEEDED: SQL = needsContact(keptContacts.userId);
export const EVIDENCE_IS_NEEDED: SQL = anyDisputed(eq(rides.id, keptEvidence.rideId));

/** Sets aside what an unsettled driver balance or an open dispute needs, before the account is emptied. */
export async function keepOpenMatters(tx: Transaction, user: LivingUser, keptFrom: number): Promise<void> {
  const { id: userId, firstName, phone } = user;
  const needing = await tx.orm
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), needsContact(userId)));
  if (needing.length === 0) return;
  await tx.orm.insert(keptContacts).values({ userId, firstName, phone, keptFrom });

  const { id, riderId, pickup, pickupNote, destination, polyline, rating } = rides;
  const disputed = await tx.orm
    .select({ rideId: id, riderId, pickup, pickupNote, destination, polyline, rating })
    .from(rides)
    .innerJoin(payments, eq(payments.rideId, rides.id))
    .where(and(HAS_OPEN_DISPUTE, isOn(userId)));
  for (const { rideId, ...ride } of disputed) {
    const events = await tx.orm.select().from(rideEvents).where(eq(rideEvents.rideId, rideId));
    const notes = Object.fromEntries(events.map(({ version, note }) => [version, note]));
    const evidence = { ride, notes, trace: await storedTrace(tx, rideId) };
    // If the other person left first, their copy is the whole one.
    await tx.orm.insert(keptEvidence).values({ rideId, evidence, keptFrom }).onConflictDoNothing();
  }
}

export async function keptPeople(executor: Executor, userIds: string[]): Promise<Person[]> {
  if (userIds.length === 0) return [];
  const kept = await executor.orm
    .select()
    .from(keptContacts)
    .where(and(inArray(keptContacts.userId, userIds), CONTACT_IS_NEEDED));
  return kept.map(({ userId: id, firstName, phone, keptFrom }) => ({
    id,
    firstName,
    phone,
    keptUntil: isoTime(keptFrom + LONGEST_KEEP_MS),
  }));
}

export async function evidenceOf(executor: Executor, rideId: string): Promise<Evidence | undefined> {
  const [kept] = await executor.orm
    .select()
    .from(keptEvidence)
    .where(and(eq(keptEvidence.rideId, rideId), EVIDENCE_IS_NEEDED));
  return kept?.evidence;
}
