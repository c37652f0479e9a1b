import type { NodeContext } from '../platform/context';
import { outage } from '../platform/outage';
import type { RedisLink } from '../platform/redis/link';
import { createMemoryIndex } from './memory-index';
import { POSITION_LIFE_MS, type PositionIndex } from './position-index';

type Placing = Parameters<PositionIndex['place']>;

/** Redis holds every driver's last position. Each node searches its own copy, which it loads once and then keeps up to date. */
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

  async function load(): Promise<void> {
    const spans = await Promise.all(liveKeys().map((key) => commands.hvals(key))).catch(outage);
    for (const stored of spans.flat()) {
      const placing = JSON.parse(stored) as Placing;
      const [driverId, position] = placing;
      if (position.ts >= ((await copy.get(driverId))?.ts ?? 0)) copy.place(...placing);
    }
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
    const fields = placings.flatMap((placing) => [placing[0], JSON.stringify(placing)]);
    bus.publish('drivers-placed', placings);
    await Promise.all([commands.call('hset', [key, ...fields]), commands.pexpire(key, POSITION_LIFE_MS)]);
  });
  bus.subscribe('drivers-placed', (placings, isOwn) => {
    if (!isOwn) for (const placing of placings) copy.place(...placing);
  });
  bus.subscribe('position-forgotten', ({ driverId }) => {
    waiting.delete(driverId);
    copy.forget(driverId);
    void Promise.allSettled(liveKeys().map((key) => commands.hdel(key, driverId)));
  });

  return {
    place(...placing) {
      const moveHere = copy.place(...placing);
      function move(): void {
        moveHere();
        waiting.set(placing[0], placing);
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
