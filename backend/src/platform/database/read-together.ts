import DataLoader from 'dataloader';
import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from './database';
import type { Statement } from './statement';

const BATCH_PAUSE_MS = 20;
const MOST_IN_BATCH = 200;

/** The input of a statement that takes ids, which it reads with `idArray`. */
export const ID_LIST = { mapToDriverValue: (ids: readonly string[]): string => ids.join() };

/** As a subquery, it lets the planner keep one plan. */
export function idArray(ids: SQL): SQL {
  return sql`(select string_to_array(${ids}, ',')::uuid[])::uuid[]`;
}

/**
 * Reads one person's rows with a statement over many people. Lone reads leave at once. When a whole city reconnects,
 * its phones share queries, which leaves the connections free for rides and deadlines.
 */
export function readTogether<Row extends { userId: string }>(
  executor: Executor,
  select: Statement<{ ids: readonly string[] }, Row>,
): (userId: string) => Promise<Row[]> {
  let [running, wasShared] = [0, false];
  async function readBatch(userIds: readonly string[]): Promise<Row[][]> {
    running++;
    wasShared = userIds.length > 1;
    const found = await select(executor, { ids: userIds }).finally(() => running--);
    const rows = new Map(userIds.map((userId): [string, Row[]] => [userId, []]));
    for (const row of found) rows.get(row.userId)!.push(row);
    return userIds.map((userId) => rows.get(userId)!);
  }
  const loader = new DataLoader(readBatch, {
    cache: false,
    maxBatchSize: MOST_IN_BATCH,
    // A slow database gets fewer and larger batches.
    batchScheduleFn: (read) =>
      running > 0 || wasShared
        ? setTimeout(read, BATCH_PAUSE_MS * Math.max(1, running ** 2))
        : setImmediate(read),
  });
  return (userId) => loader.load(userId);
}
