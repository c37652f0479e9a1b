import { and, eq, ne } from 'drizzle-orm';
import type { Executor } from '../platform/database/database';
import { ledgerEntries, type LedgerEntryRow } from './tables';

const { id, rideId, holder, reason } = ledgerEntries;

/** What a ride put on its own rider's balance, oldest first. Its referral reward is another rider's. */
export function riderEntriesOn(executor: Executor, ride: { id: string }): Promise<LedgerEntryRow[]> {
  return executor.orm
    .select()
    .from(ledgerEntries)
    .where(and(eq(rideId, ride.id), eq(holder, 'RIDER'), ne(reason, 'REFERRAL_REWARD')))
    .orderBy(id);
}
