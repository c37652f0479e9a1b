import { movesForward, type VaultCallState } from '@ride-hailing/domain/payment/vault-calls';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { and, eq, getTableColumns, lte } from 'drizzle-orm';
import type { Executor, Transaction } from '../platform/database/database';
import { statement } from '../platform/database/statement';
import { isId, newId } from '../platform/ids';
import type { CardVault, Earlier, SavedCard } from './card-vault';
import type { VaultContext } from './context';
import { IS_OPEN_CALL, vaultCalls, type CallRow } from './tables';

const FIRST_RETRY_MS = 10 * SECOND_MS;
const RETRY_BATCH = 200;
/** How long a payer has for a page. */
const PAGE_LIFE_MS: Partial<Record<CallRow['type'], number>> = {
  SAVE_CARD: 30 * MINUTE_MS,
  HOLD: 10 * MINUTE_MS,
};
/** The last resend leaves in time to arrive within the key's life. */
const USABLE_KEY_LIFE = 0.95;

/** What has been learned of a call. */
export interface CallReport {
  status: VaultCallState;
  reference?: string;
  actionUrl?: string;
  expiresAt?: number;
  card?: SavedCard;
}

const COLUMNS = getTableColumns(vaultCalls);
const { id, state, reference, actionUrl, expiresAt, releaseAt } = COLUMNS;
const insertCall = statement(COLUMNS, (orm, call) => orm.insert(vaultCalls).values(call));
const selectCall = statement({ id }, (orm, given) => orm.select().from(vaultCalls).where(eq(id, given.id)));
const selectLocked = statement({ id }, (orm, given) =>
  orm.select().from(vaultCalls).where(eq(id, given.id)).for('update'),
);
const updateCall = statement(
  { id, state, reference, actionUrl, expiresAt, releaseAt },
  (orm, { id: callId, ...learned }) => orm.update(vaultCalls).set(learned).where(eq(id, callId)),
);

const UNSET = {
  payerId: null,
  rideId: null,
  providerRef: null,
  amountMinor: null,
  currency: null,
  about: null,
  page: null,
  actionUrl: null,
  reference: null,
  saved: null,
};

/** Stores a call with the change that makes it necessary, so that no crash can lose it. */
export function openCall(
  tx: Transaction,
  now: number,
  given: Pick<CallRow, 'type'> & Partial<CallRow>,
): CallRow {
  const lifeMs = PAGE_LIFE_MS[given.type];
  const endsAt = lifeMs ? now + lifeMs : null;
  const call: CallRow = {
    ...UNSET,
    id: newId(),
    state: 'PENDING',
    createdAt: now,
    retryAt: now + FIRST_RETRY_MS,
    expiresAt: endsAt,
    releaseAt: given.type === 'HOLD' ? endsAt : null,
    ...given,
  };
  tx.queue(insertCall.with(call));
  return call;
}

export async function findCall(executor: Executor, callId: string): Promise<CallRow | undefined> {
  return isId(callId) ? (await selectCall(executor, { id: callId }))[0] : undefined;
}

export function callsOfRide(executor: Executor, rideId: string): Promise<CallRow[]> {
  return executor.orm.select().from(vaultCalls).where(eq(vaultCalls.rideId, rideId)).orderBy(id);
}

export function nameOf(call: CallRow): Earlier {
  return { idempotencyKey: call.id, reference: call.reference ?? call.about?.reference };
}

/** Until when a call may be sent again. A release and a removal have no key, and do no harm if repeated. */
export function resendsUntil(call: CallRow, vault: CardVault | undefined): number {
  if (call.type === 'RELEASE' || call.type === 'REMOVE_CARD') return Infinity;
  return Math.min(
    call.expiresAt ?? Infinity,
    call.createdAt + (vault?.keyLifeMs ?? DAY_MS) * USABLE_KEY_LIFE,
  );
}

/** Writes a report on a call, and returns the call as it was before, or nothing if this was known already. */
export async function noteReport(
  tx: Transaction,
  now: number,
  callId: string,
  report: CallReport,
): Promise<CallRow | undefined> {
  const known = (await selectLocked(tx, { id: callId }))[0]!;
  const moves = movesForward(known.state, report.status);
  const learned = { ...known, reference: known.reference ?? report.reference ?? null };
  if (moves) {
    learned.state = report.status;
    learned.actionUrl ??= report.actionUrl ?? null;
    learned.expiresAt &&= Math.min(learned.expiresAt, report.expiresAt ?? Infinity);
    // A hold that comes to stand after it was given up is of use to nobody.
    if (known.type === 'HOLD') learned.releaseAt ??= now;
  }
  if (moves || learned.reference !== known.reference) tx.queue(updateCall.with(learned));
  return moves ? known : undefined;
}

/** Takes the open calls whose turn has come, and puts off the next one by as long as each has waited so far. */
export function takeDueCalls({ db, clock }: VaultContext): Promise<CallRow[]> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const due = await tx.orm
      .select()
      .from(vaultCalls)
      .where(and(IS_OPEN_CALL, lte(vaultCalls.retryAt, now)))
      .limit(RETRY_BATCH)
      .for('update', { skipLocked: true });
    for (const call of due) {
      const retryAt = now + Math.min(Math.max(now - call.createdAt, FIRST_RETRY_MS), HOUR_MS);
      await tx.orm.update(vaultCalls).set({ retryAt }).where(eq(id, call.id));
    }
    return due;
  });
}
