import type { Counters } from '../rate-limits';
import { repliesTo, type RedisLink } from './link';

export function createRedisCounters({ commands, prefix }: RedisLink): Counters {
  return {
    async add(name, amount, windowMs) {
      const key = `${prefix}count:${name}`;
      const batch = commands.pipeline().incrby(key, amount).pexpire(key, windowMs, 'NX').pttl(key);
      const [count, , leftMs] = await repliesTo<[number, number, number]>(batch);
      return { count, leftMs };
    },
  };
}
