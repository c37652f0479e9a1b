import type { Position } from '@ride-hailing/domain/api/common';
import { FIX_STALE_MS } from '@ride-hailing/domain/timings';
import type { NodeContext } from '../platform/context';
import { outage } from '../platform/outage';
import type { RedisLink } from '../platform/redis/link';
import { createMemoryIndex } from './memory-index';
import { POSITION_LIFE_MS, type MoveDriver, type PositionIndex } from './position-index';

type Placing = Parameters<PositionIndex['place']>;

/** Takes the hash; the latest believable time; then a driver, a time and a placing, as often as there are. */
const STORE_UNLESS_OLDER = `
  for at = 2, #ARGV, 3 do
    local storedTs = tonumber(string.match(redis.call('hget', KEYS[1], ARGV[at]) or '', '"ts":(%d+)') or 0)
    if storedTs <= tonumber(ARGV[at + 1]) or storedTs > tonumber(ARGV[1]) then
      redis.call('hset', KEYS[1], ARGV[at], ARGV[at + 2])
    end
  end`;

/**
 * Redis holds every driver's last position. Each node searches its own copy, which it loads once and then keeps up to date.
 * A driver's fixes can pass through several nodes and arrive in any order, so everywhere the newest stays.
 */
export function createRedisIndex(
  redis: RedisLink,
  { clock, jobs, bus }: Pick<NodeContext, 'clock' | 'jobs' | 'bus'>,
): PositionIndex {
  const { commands, prefix } = redis;
  const copy = createMemoryIndex({ clock, jobs });
  const waiting = new Map<string, Placing>();
  let loading: Promise<void> | undefined;

  // Redis 7 cannot expire a hash's fields, so each span of time has a hash of its own.
  const keyAt = (time: number): string => `${prefix}positions:${Math.floor(time / POSITION_LIFE_MS)}`;
  const liveKeys = (): string[] => [keyAt(clock.now() - POSITION_LIFE_MS), keyAt(clock.now())];

  // Nodes' clocks differ a little. A position further ahead is from before the clock was set back.
  const latestBelievable = (): number => clock.now() + FIX_STALE_MS;

  function newerThan([driverId, { ts }]: Placing): Position | undefined {
    const held = copy.placed(driverId);
    return held && held.ts > ts && held.ts <= latestBelievable() ? held : undefined;
  }

  function hear(placing: Placing): void {
    if (!newerThan(placing)) copy.place(...placing);
  }

  async function load(): Promise<void> {
    const spans = await Promise.all(liveKeys().map((key) => commands.hvals(key))).catch(outage);
    for (const stored of spans.flat()) hear(JSON.parse(stored) as Placing);
  }

  async function loaded(): Promise<void> {
    if (!redis.isUp()) outage('Redis');
    return (loading ??= load().catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
  }
  redis.onChange(() => (loading = undefined));

  redis.inEachBatch(async () => {
    if (waiting.size === 0) return;
    const [key, placings] = [keyAt(clock.now()), [...waiting.values()]];
    waiting.clear();
    const fields = placings.flatMap((placing) => [placing[0], placing[1].ts, JSON.stringify(placing)]);
    bus.publish('drivers-placed', placings);
    await Promise.all([
      commands.call('eval', [STORE_UNLESS_OLDER, 1, key, latestBelievable(), ...fields]),
      commands.pexpire(key, POSITION_LIFE_MS),
    ]);
  });
  bus.subscribe('drivers-placed', (placings, isOwn) => {
    if (!isOwn) for (const placing of placings) hear(placing);
  });
  bus.subscribe('position-forgotten', ({ driverId }) => {
    waiting.delete(driverId);
    copy.forget(driverId);
    void Promise.allSettled(liveKeys().map((key) => commands.hdel(key, driverId)));
  });

  return {
    place(...placing) {
      const [driverId, , ...offers] = placing;
      let moveHere: MoveDriver | undefined;
      function move(): void {
        // What the driver can be offered is this node's to say, even where another knows better where they are.
        const newer = newerThan(placing);
        const latest: Placing = newer ? [driverId, newer, ...offers] : placing;
        if (newer) copy.place(...latest);
        else if (moveHere) moveHere();
        else moveHere = copy.place(...placing);
        waiting.set(driverId, latest);
      }
      move();
      void redis.sendBatch();
      return move;
    },
    get: (driverId) => loaded().then(() => copy.get(driverId)),
    nearest: (query) => loaded().then(() => copy.nearest(query)),
    listed: (countryCode) => loaded().then(() => copy.listed(countryCode)),
    forget: (driverId) => bus.publish('position-forgotten', { driverId }),
  };
}

declare module '../platform/bus' {
  interface BusEvents {
    'drivers-placed': Placing[];
    'position-forgotten': { driverId: string };
  }
}
