import DataLoader from 'dataloader';
import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from './database';
import { value, type Values } from './statement';

const BATCH_PAUSE_MS = 20;
const MOST_IN_BATCH = 200;

/** The `ids` of a statement, given with commas between. As a subquery, it lets the planner keep one plan. */
export const GIVEN_IDS: SQL = sql`(select string_to_array(${value('ids')}, ',')::uuid[])::uuid[]`;

/**
 * Reads one person's row with a statement over `GIVEN_IDS`. A lone read leaves at once; when a whole city reconnects,
 * its phones share queries.
 */
export function readTogether<Row extends { userId: string }>(
  executor: Executor,
  select: (executor: Executor, values: Values) => Promise<Row[]>,
): (userId: string) => Promise<Row | undefined> {
  let nextBatchAt = 0;
  async function readBatch(userIds: readonly string[]): Promise<(Row | undefined)[]> {
    nextBatchAt = performance.now() + BATCH_PAUSE_MS;
    const rows = new Map((await select(executor, { ids: userIds.join() })).map((row) => [row.userId, row]));
    return userIds.map((userId) => rows.get(userId));
  }
  const loader = new DataLoader(readBatch, {
    cache: false,
    maxBatchSize: MOST_IN_BATCH,
    batchScheduleFn: (read) => setTimeout(read, Math.max(0, nextBatchAt - performance.now())),
  });
  return (userId) => loader.load(userId);
}
