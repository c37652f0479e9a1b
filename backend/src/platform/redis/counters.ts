import { outage } from '../outage';
import type { Counters } from '../rate-limits';
import type { RedisLink } from './link';

const ADD = `local count = redis.call('incrby', KEYS[1], ARGV[1])
redis.call('pexpire', KEYS[1], ARGV[2], 'NX')
return {count, redis.call('pttl', KEYS[1])}`;

export function createRedisCounters({ commands, prefix }: RedisLink): Counters {
  return {
    async add(name, amount, windowMs) {
      const reply = await commands.eval(ADD, 1, `${prefix}count:${name}`, amount, windowMs).catch(outage);
      const [count, leftMs] = reply as [number, number];
      return { count, leftMs };
    },
  };
}
