import { HOUR_MS, LONGEST_TRIP_MS } from '@ride-hailing/domain/timings';
import { outage } from '../../platform/outage';
import { repliesTo, type RedisLink } from '../../platform/redis/link';
import type { StoredFix } from '../tables';
import type { TraceBuffer } from './trace-buffer';

const FIX_LIFE_MS = LONGEST_TRIP_MS + HOUR_MS;
/** One command for many rides, since the client's cost is by the command. */
const ADD_FIXES = `for i, key in ipairs(KEYS) do
  redis.call('sadd', key, ARGV[i])
  redis.call('pexpire', key, '${FIX_LIFE_MS}')
end`;

const unpack = (fixes: string[]): StoredFix[] => JSON.parse(`[${fixes.join()}]`) as StoredFix[];

/**
 * One set of fixes a ride. A node stores the sets that it has added to, so those of a node that dies are stored by
 * the one that the driver reconnects to, and meanwhile any node can bill them.
 */
export function createRedisTraceBuffer(redis: RedisLink): TraceBuffer {
  const { commands, prefix } = redis;
  const keyOf = (rideId: string): string => `${prefix}trace:${rideId}`;
  const unsent: [rideId: string, fix: StoredFix][] = [];
  const unstored = new Set<string>();

  redis.inEachBatch((batch) => {
    const keys = unsent.map(([rideId]) => keyOf(rideId));
    const fixes = unsent.splice(0).map(([, fix]) => JSON.stringify(fix));
    if (keys.length > 0) batch.call('eval', [ADD_FIXES, keys.length, ...keys, ...fixes]);
  });

  async function moveToStore(...[rideIds, store]: Parameters<TraceBuffer['flush']>): Promise<void> {
    const sets = await repliesTo<string[][]>(commands.pipeline(rideIds.map((id) => ['smembers', keyOf(id)])));
    const held = rideIds
      .map((id, index) => ({ id, fixes: sets[index]! }))
      .filter(({ fixes }) => fixes.length);
    if (held.length === 0) return;
    await store(new Map(held.map(({ id, fixes }) => [id, unpack(fixes)])));
    await repliesTo(commands.pipeline(held.map(({ id, fixes }) => ['srem', keyOf(id), ...fixes])));
  }

  return {
    add(rideId, fix) {
      unsent.push([rideId, fix]);
      unstored.add(rideId);
    },
    async peek(rideId) {
      void redis.sendBatch();
      return unpack(await commands.smembers(keyOf(rideId)).catch(outage));
    },
    waitingRides: () => [...unstored],
    async flush(rideIds, store) {
      void redis.sendBatch();
      for (const rideId of rideIds) unstored.delete(rideId);
      await moveToStore(rideIds, store).catch((error: unknown) => {
        for (const rideId of rideIds) unstored.add(rideId);
        throw error;
      });
    },
  };
}
