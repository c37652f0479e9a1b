import type { ChainableCommander } from 'ioredis';

const WRITE_ALL = `for i, key in ipairs(KEYS) do
  redis.call(ARGV[1], key, ARGV[i + 2])
  redis.call('pexpire', key, ARGV[2])
end`;

/** Writes many expiring keys with one command, since the client's cost is by the command. */
export function writeAll(
  batch: ChainableCommander,
  command: 'set' | 'sadd',
  entries: [key: string, value: unknown][],
  lifeMs: number,
): void {
  if (entries.length === 0) return;
  const [keys, values] = [entries.map(([key]) => key), entries.map(([, value]) => JSON.stringify(value))];
  batch.call('eval', [WRITE_ALL, keys.length, ...keys, command, lifeMs, ...values] as never);
}
