import { and, eq, gt, lte, ne } from 'drizzle-orm';
import type { Executor, Transaction } from '../platform/database/database';
import { statement } from '../platform/database/statement';
import type { VaultContext } from './context';
import { vaultCalls, type CallRow } from './tables';
import { nameOf, openCall } from './vault-calls';

const RELEASE_BATCH = 200;
const { id, payerId, rideId, releaseAt } = vaultCalls;

const lockUnused = statement({ payerId, now: releaseAt }, (orm, given) =>
  orm
    .select()
    .from(vaultCalls)
    .where(and(eq(payerId, given.payerId), gt(releaseAt, given.now)))
    .for('update'),
);
const setRelease = statement({ id, releaseAt }, (orm, given) =>
  orm.update(vaultCalls).set({ releaseAt: given.releaseAt, payerId: null }).where(eq(id, given.id)),
);
const setRide = statement({ id, rideId }, (orm, given) =>
  orm
    .update(vaultCalls)
    .set({ rideId: given.rideId, payerId: null, releaseAt: null })
    .where(eq(id, given.id)),
);

/** A payer has at most one hold that no ride uses yet. */
export async function unusedHoldOf(
  executor: Executor,
  now: number,
  userId: string,
): Promise<CallRow | undefined> {
  return (await lockUnused(executor, { payerId: userId, now }))[0];
}

export function keepHoldFor(tx: Transaction, hold: CallRow, ride: string): void {
  tx.queue(setRide.with({ id: hold.id, rideId: ride }));
}

export function letHoldGo(tx: Transaction, now: number, holdId: string): void {
  tx.queue(setRelease.with({ id: holdId, releaseAt: now }));
}

export async function letUnusedHoldGo(tx: Transaction, now: number, userId: string): Promise<void> {
  const hold = await unusedHoldOf(tx, now, userId);
  if (hold) letHoldGo(tx, now, hold.id);
}

/** Opens a release for each hold whose time has come. One whose own outcome is unknown waits until it is known. */
export function openDueReleases({ db, clock }: VaultContext): Promise<void> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const due = await tx.orm
      .select()
      .from(vaultCalls)
      .where(and(lte(releaseAt, now), ne(vaultCalls.state, 'PENDING')))
      .limit(RELEASE_BATCH)
      .for('update', { skipLocked: true });
    for (const hold of due) {
      const state = hold.state === 'NEEDS_PAYER' ? 'EXPIRED' : hold.state;
      await tx.orm.update(vaultCalls).set({ state, releaseAt: null, payerId: null }).where(eq(id, hold.id));
      // A challenge that is left open could still be passed.
      const mayHoldMoney = state === 'SUCCEEDED' || (state === 'EXPIRED' && hold.actionUrl !== null);
      const { providerRef, amountMinor, currency } = hold;
      const release = {
        rideId: hold.rideId,
        providerRef,
        amountMinor,
        currency,
        about: nameOf(hold),
        retryAt: now,
      };
      if (mayHoldMoney) openCall(tx, now, { ...release, type: 'RELEASE' });
    }
  });
}
