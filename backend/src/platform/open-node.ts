import { Registry } from 'prom-client';
import { createLocalBus } from './bus';
import type { NodeContext } from './context';
import { createJobs } from './jobs';
import { createMemoryCounters } from './rate-limits';
import { createRedisCounters } from './redis/counters';
import { createSharedBus } from './redis/shared-bus';
import { connectRedis } from './redis/link';

/** What nodes share is in Redis; a node that is alone keeps it in memory. */
export async function openNode(
  given: Pick<NodeContext, 'settings' | 'clock' | 'log' | 'db'>,
): Promise<NodeContext> {
  const base = { ...given, jobs: createJobs(given.clock, given.log), metrics: new Registry() };
  const { redisUrl } = given.settings;
  if (!redisUrl) return { ...base, bus: createLocalBus(), counters: createMemoryCounters(base) };
  const redis = await connectRedis(redisUrl, base);
  return { ...base, redis, bus: await createSharedBus(redis), counters: createRedisCounters(redis) };
}
