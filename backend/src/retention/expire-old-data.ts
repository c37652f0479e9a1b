import { MINUTE_MS } from '@ride-hailing/domain/timings';
import { and, lt, sql } from 'drizzle-orm';
import type { PlatformContext } from '../platform/context';
import type { Transaction } from '../platform/database/database';
import { RETENTIONS, type Retention } from './retentions';

export const BATCH_ROWS = 1000;
/** With the pause, 28 million rows a day of each kind: the traces of 200,000 rides. */
const BATCHES_PER_SWEEP = 200;
export const SWEEP_PAUSE_MS = 10 * MINUTE_MS;

/** Expires the oldest rows that are due, and returns how many. Locked rows are skipped, so every node may run it. */
export async function expireBatch(tx: Transaction, retention: Retention, now: number): Promise<number> {
  const { since, lifeMs, only, expire } = retention;
  const due = await tx.orm
    .select({ address: sql<string>`ctid::text` })
    .from(since.table)
    .where(and(lt(since, now - lifeMs), only))
    .orderBy(since)
    .limit(BATCH_ROWS)
    .for('update', { skipLocked: true });
  if (due.length === 0) return 0;
  // Traces have no key, but a locked row keeps its physical address until the transaction ends.
  const addresses = `{${due.map(({ address }) => `"${address}"`).join()}}`;
  const isInBatch = sql`${since.table}.ctid = any(${addresses}::text::tid[])`;
  await (expire?.(tx.orm, isInBatch, now) ?? tx.orm.delete(since.table).where(isInBatch));
  return due.length;
}

export function keepExpiringOldData({ db, clock, jobs }: PlatformContext): void {
  for (const [name, retention] of Object.entries(RETENTIONS)) {
    jobs.every(`expire ${name}`, SWEEP_PAUSE_MS, async () => {
      for (let batch = 0; batch < BATCHES_PER_SWEEP; batch++) {
        if ((await db.transaction((tx) => expireBatch(tx, retention, clock.now()))) < BATCH_ROWS) return;
      }
    });
  }
}
