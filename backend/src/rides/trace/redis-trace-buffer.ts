import { HOUR_MS, LONGEST_TRIP_MS } from '@ride-hailing/domain/timings';
import { outage } from '../../platform/outage';
import { repliesTo, type RedisLink } from '../../platform/redis/link';
import { writeAll } from '../../platform/redis/write-all';
import type { StoredFix } from '../tables';
import type { TraceBuffer } from './trace-buffer';

const FIX_LIFE_MS = LONGEST_TRIP_MS + HOUR_MS;

const unpack = (fixes: string[]): StoredFix[] => fixes.map((fix) => JSON.parse(fix) as StoredFix);

/**
 * One set of fixes a ride. A node stores the sets that it has added to, so those of a node that dies are stored by
 * the one that the driver reconnects to, and meanwhile any node can bill them.
 */
export function createRedisTraceBuffer(redis: RedisLink): TraceBuffer {
  const { commands, prefix } = redis;
  const keyOf = (rideId: string): string => `${prefix}trace:${rideId}`;
  let unsent: [rideId: string, fix: StoredFix][] = [];
  let unstored = new Set<string>();

  redis.inEachBatch((batch) => {
    writeAll(
      batch,
      'sadd',
      unsent.map(([rideId, fix]) => [keyOf(rideId), fix]),
      FIX_LIFE_MS,
    );
    for (const [rideId] of unsent) unstored.add(rideId);
    unsent = [];
  });

  async function moveToStore(rideIds: string[], store: Parameters<TraceBuffer['flush']>[0]): Promise<void> {
    const sets = await repliesTo<string[][]>(commands.pipeline(rideIds.map((id) => ['smembers', keyOf(id)])));
    const held = rideIds
      .map((id, index) => ({ id, fixes: sets[index]! }))
      .filter(({ fixes }) => fixes.length);
    if (held.length === 0) return;
    await store(new Map(held.map(({ id, fixes }) => [id, unpack(fixes)])));
    await repliesTo(commands.pipeline(held.map(({ id, fixes }) => ['srem', keyOf(id), ...fixes])));
  }

  return {
    add: (rideId, fix) => void unsent.push([rideId, fix]),
    async peek(rideId) {
      void redis.sendBatch();
      return unpack(await commands.smembers(keyOf(rideId)).catch(outage));
    },
    async flush(store) {
      void redis.sendBatch();
      const rideIds = [...unstored];
      if (rideIds.length === 0) return;
      unstored = new Set();
      await moveToStore(rideIds, store).catch((error: unknown) => {
        for (const rideId of rideIds) unstored.add(rideId);
        throw error;
      });
    },
  };
}
