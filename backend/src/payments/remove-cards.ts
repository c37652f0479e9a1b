import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../platform/database/database';
import type { VaultContext } from './context';
import { letUnusedHoldGo } from './holds';
import { cards, IS_OPEN_CALL, vaultCalls } from './tables';
import { openCall } from './vault-calls';

export type Remover = Pick<VaultContext, 'vault' | 'clock'>;

export function removeAtProvider({ vault, clock }: Remover, tx: Transaction, providerRef: string): void {
  const now = clock.now();
  if (vault?.removeCard) openCall(tx, now, { type: 'REMOVE_CARD', providerRef, retryAt: now });
}

/** A provider may give the same reference each time that a card is saved. */
export async function isSaved(executor: Executor, providerRef: string): Promise<boolean> {
  return (await executor.orm.$count(cards, eq(cards.providerRef, providerRef))) > 0;
}

/** A removal waits for the calls that may have to be sent to the card again. */
export async function isStillNeeded(executor: Executor, providerRef: string): Promise<boolean> {
  const using = and(
    IS_OPEN_CALL,
    eq(vaultCalls.providerRef, providerRef),
    ne(vaultCalls.type, 'REMOVE_CARD'),
  );
  return (await executor.orm.$count(vaultCalls, using)) > 0;
}

export async function removeCards(ctx: Remover, tx: Transaction, chosen: SQL): Promise<void> {
  for (const { providerRef } of await tx.orm.delete(cards).where(chosen).returning())
    removeAtProvider(ctx, tx, providerRef);
}

/** For an account that is being deleted. */
export async function forgetPayer(ctx: Remover, tx: Transaction, userId: string): Promise<void> {
  await removeCards(ctx, tx, eq(cards.userId, userId));
  await letUnusedHoldGo(tx, ctx.clock.now(), userId);
  await tx.orm.update(vaultCalls).set({ payerId: null, saved: null }).where(eq(vaultCalls.payerId, userId));
}
