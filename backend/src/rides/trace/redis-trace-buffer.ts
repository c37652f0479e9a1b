import { HOUR_MS, LONGEST_TRIP_MS } from '@ride-hailing/domain/timings';
import { outage } from '../../platform/outage';
import type { RedisLink } from '../../platform/redis/link';
import type { StoredFix } from '../tables';
import type { TraceBuffer } from './trace-buffer';

const FIX_LIFE_MS = LONGEST_TRIP_MS + HOUR_MS;
// One command for many rides, since the client's cost is by the command.
const ADD_FIXES = `for i, key in ipairs(KEYS) do
  redis.call('sadd', key, ARGV[i])
  redis.call('pexpire', key, '${FIX_LIFE_MS}')
end`;
const READ_FIXES = `local sets = {}
for i, key in ipairs(KEYS) do sets[i] = redis.call('smembers', key) end
return sets`;
const DROP_FIXES = `for i, key in ipairs(KEYS) do redis.call('srem', key, ARGV[i]) end`;

const unpack = (fixes: string[]): StoredFix[] => JSON.parse(`[${fixes.join()}]`) as StoredFix[];

/**
 * One set of fixes a ride. A node stores the sets that it has added to, so those of a node that dies are stored by
 * the one that the driver reconnects to, and meanwhile any node can bill them.
 */
export function createRedisTraceBuffer(redis: RedisLink): TraceBuffer {
  const { commands, prefix } = redis;
  const keyOf = (rideId: string): string => `${prefix}trace:${rideId}`;
  const unsent = { rideIds: [] as string[], fixes: [] as string[] };
  const unstored = new Set<string>();

  const run = (script: string, rideIds: string[], fixes: string[] = []): Promise<unknown> =>
    commands.call('eval', [script, rideIds.length, ...rideIds.map(keyOf), ...fixes]).catch(outage);

  redis.inEachBatch(
    () => unsent.fixes.length > 0 && run(ADD_FIXES, unsent.rideIds.splice(0), unsent.fixes.splice(0)),
  );

  async function moveToStore(...[rideIds, store]: Parameters<TraceBuffer['flush']>): Promise<void> {
    const sets = (await run(READ_FIXES, rideIds)) as string[][];
    const held = rideIds
      .map((id, index) => ({ id, fixes: sets[index]! }))
      .filter(({ fixes }) => fixes.length);
    if (held.length === 0) return;
    await store(new Map(held.map(({ id, fixes }) => [id, unpack(fixes)])));
    const rideOfEachFix = held.flatMap(({ id, fixes }) => fixes.map(() => id));
    await run(DROP_FIXES, rideOfEachFix, sets.flat());
  }

  return {
    add(rideId, fix) {
      unsent.rideIds.push(rideId);
      unsent.fixes.push(JSON.stringify(fix));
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
