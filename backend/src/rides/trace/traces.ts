import type { Fix } from '@ride-hailing/domain/api/common';
import { eq, sql } from 'drizzle-orm';
import { drivers } from '../../fleet/tables';
import type { Executor } from '../../platform/database/database';
import { plain, statement } from '../../platform/database/statement';
import type { RidesContext } from '../context';
import { rides, rideTraces, type StoredFix } from '../tables';

const FLUSH_PAUSE_MS = 10_000;
/** A larger write would hold up the pings behind it. */
const RIDES_PER_WRITE = 200;

// Fixes still waiting when their ride's rider or driver deletes their account are not stored.
const insertBatches = statement({ batches: plain<string>() }, (orm, { batches }) =>
  orm.insert(rideTraces).select(
    sql`select ${rides.id}, batch.value, ${rides.createdAt}
        from jsonb_each(${batches}::text::jsonb) as batch
        join ${rides} on ${rides.id} = batch.key::uuid
        where ${rides.riderId} is not null and (select true from ${drivers} where ${drivers.userId} = ${rides.driverId})`,
  ),
);
const selectBatches = statement({ rideId: rideTraces.rideId }, (orm, { rideId }) =>
  orm.select({ fixes: rideTraces.fixes }).from(rideTraces).where(eq(rideTraces.rideId, rideId)),
);

/** Each text is a JSON object of fixes by ride. */
export async function storeBatches(executor: Executor, texts: string[]): Promise<void> {
  for (const batches of texts) await insertBatches(executor, { batches });
}

export function storeFixes(executor: Executor, batches: Map<string, StoredFix[]>): Promise<void> {
  return storeBatches(executor, [JSON.stringify(Object.fromEntries(batches))]);
}

/** A ride's stored fixes and those given, in time order. */
export async function storedTrace(
  executor: Executor,
  rideId: string,
  waiting: StoredFix[] = [],
): Promise<Fix[]> {
  const batches = await selectBatches(executor, { rideId });
  const byTime = new Map([...batches.flatMap(({ fixes }) => fixes), ...waiting].map((fix) => [fix[0], fix]));
  return [...byTime.values()]
    .sort(([a], [b]) => a - b)
    .map(([ts, lat, lng, accuracy]) => ({ ts, lat, lng, accuracy }));
}

/** A ride's fixes from acceptance on, stored or not. */
export async function traceOf(ctx: RidesContext, rideId: string): Promise<Fix[]> {
  // The buffer is read first: a fix leaves it only after it is stored, so none falls between the two reads.
  return storedTrace(ctx.db, rideId, await ctx.traces.peek(rideId));
}

export async function flushTraces({ traces, db }: RidesContext): Promise<void> {
  const rideIds = traces.waitingRides();
  while (rideIds.length > 0)
    await traces.flush(rideIds.splice(0, RIDES_PER_WRITE), (batches) => storeFixes(db, batches));
}

export function keepStoringTraces(ctx: RidesContext): void {
  ctx.jobs.every('store traces', FLUSH_PAUSE_MS, () => flushTraces(ctx));
}
