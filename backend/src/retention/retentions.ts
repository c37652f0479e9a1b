import { DAY_MS } from '@ride-hailing/domain/timings';
import { and, eq, exists, gt, inArray, isNotNull, lt, not, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { IDLE_SESSION_LIFE_MS } from '../accounts/sessions';
import { sessions, signInCodes, users } from '../accounts/tables';
import { unlinkDeleted } from '../erasure/anonymise-rides';
import { CONTACT_IS_NEEDED, EVIDENCE_IS_NEEDED, LONGEST_KEEP_MS } from '../erasure/kept';
import { keptContacts, keptEvidence } from '../erasure/tables';
import { balances } from '../ledger/tables';
import { operationsLog } from '../operations/tables';
import type { Orm } from '../platform/database/database';
import { HAS_OPEN_DISPUTE, IS_UNSETTLED, payments } from '../rides/money/tables';
import { paymentWhere } from '../rides/store/ride-columns';
import { HAS_OPEN_FLAGS, rides, rideTraces } from '../rides/tables';
import { shareLinks } from '../sharing/tables';

/** How long some rows are kept. `only` narrows them, and must repeat the condition of the index that finds them. */
export interface Retention {
  since: PgColumn;
  lifeMs: number;
  only?: SQL;
  /** What becomes of a batch that is due. Without it, the rows are deleted. */
  expire?(orm: Orm, isInBatch: SQL, now: number): Promise<unknown>;
}

const TRACE_LIFE_MS = 90 * DAY_MS;
const FLAGGED_TRACE_LIFE_MS = 365 * DAY_MS;
const TRACE_RECHECK_MS = 7 * DAY_MS;

/** A trace that is still needed is dated later, so that it does not stay at the head of every batch. */
async function expireTraces(orm: Orm, isInBatch: SQL, now: number): Promise<void> {
  const isFlagged = and(HAS_OPEN_FLAGS, gt(rides.createdAt, now - FLAGGED_TRACE_LIFE_MS));
  const needingRide = orm
    .select({ id: rides.id })
    .from(rides)
    .where(and(eq(rides.id, rideTraces.rideId), or(paymentWhere(HAS_OPEN_DISPUTE), isFlagged)));
  const dueBefore = now - TRACE_LIFE_MS;
  await orm
    .update(rideTraces)
    .set({ keptFrom: dueBefore + TRACE_RECHECK_MS })
    .where(and(isInBatch, exists(needingRide)));
  await orm.delete(rideTraces).where(and(isInBatch, lt(rideTraces.keptFrom, dueBefore)));
}

async function releaseEvidence(orm: Orm, isInBatch: SQL): Promise<void> {
  const released = await orm.delete(keptEvidence).where(isInBatch).returning({ id: keptEvidence.rideId });
  await unlinkDeleted(
    orm,
    inArray(
      rides.id,
      released.map(({ id }) => id),
    ),
  );
}

export const RETENTIONS: Record<string, Retention> = {
  traces: { since: rideTraces.keptFrom, lifeMs: TRACE_LIFE_MS, expire: expireTraces },
  // The row also holds the last day's wrong tries.
  'sign-in codes': { since: signInCodes.sentAt, lifeMs: 2 * DAY_MS },
  'idle sessions': { since: sessions.rotatedAt, lifeMs: IDLE_SESSION_LIFE_MS },
  'ended sessions': { since: sessions.endedAt, lifeMs: DAY_MS },
  'hashes of paid debtors': {
    since: users.deletedAt,
    lifeMs: 0,
    only: sql`${users.debtorHash} is not null
      and not exists (select from ${balances} where user_id = users.id and amount_minor < 0)
      and not exists (select from ${payments} where payer_id = users.id and ${IS_UNSETTLED})`,
    expire: (orm, isInBatch) => orm.update(users).set({ debtorHash: null }).where(isInBatch),
  },
  'contacts no longer needed': { since: keptContacts.keptFrom, lifeMs: 0, only: not(CONTACT_IS_NEEDED) },
  'contacts kept too long': { since: keptContacts.keptFrom, lifeMs: LONGEST_KEEP_MS },
  'evidence no longer needed': {
    since: keptEvidence.keptFrom,
    lifeMs: 0,
    only: not(EVIDENCE_IS_NEEDED),
    expire: releaseEvidence,
  },
  'evidence kept too long': { since: keptEvidence.keptFrom, lifeMs: LONGEST_KEEP_MS },
  'share links': { since: shareLinks.expiresAt, lifeMs: 0 },
  'ride keys': {
    since: rides.createdAt,
    lifeMs: DAY_MS,
    only: isNotNull(rides.idempotencyKey),
    expire: (orm, isInBatch) => orm.update(rides).set({ idempotencyKey: null }).where(isInBatch),
  },
  'settlement keys': {
    since: operationsLog.at,
    lifeMs: 90 * DAY_MS,
    only: isNotNull(operationsLog.idempotencyKey),
    expire: (orm, isInBatch) => orm.update(operationsLog).set({ idempotencyKey: null }).where(isInBatch),
  },
};
