import type { Position } from '@ride-hailing/domain/api/common';
import { metresBetween } from '@ride-hailing/domain/geo';
import { MATCH_RADIUS_M } from '@ride-hailing/domain/ride-rules';
import { FIX_STALE_MS } from '@ride-hailing/domain/timings';
import { SERVICE_KINDS, type ServiceKind } from '@ride-hailing/domain/vocabulary';
import type { Clock } from '../platform/clock';
import { outage } from '../platform/outage';
import type { RedisLink } from '../platform/redis/link';
import { writeAll } from '../platform/redis/write-all';
import { POSITION_LIFE_MS, type NearbyDriver, type NearbyQuery, type PositionIndex } from './position-index';

/** A search costs by the drivers in its circle, so it widens. The last allows for Redis's slightly larger Earth. */
const RADII_M = [400, 1500, MATCH_RADIUS_M * 1.01];
/** Redis refuses a whole batch for one point nearer the poles. */
const MAX_LATITUDE = 85;
const MAX_ROUNDS = 20;

/** Each driver's last position under a key of its own, and the free drivers of each kind in a geo set. */
export function createRedisIndex(redis: RedisLink, clock: Clock): PositionIndex {
  const { commands, prefix } = redis;
  const positionKey = (driverId: string): string => `${prefix}position:${driverId}`;
  const freeKey = (kind: ServiceKind): string => `${prefix}free:${kind}`;
  const read = (stored: string | null): Position | null => JSON.parse(stored ?? 'null') as Position | null;
  const waiting = new Map<string, { position: Position; kinds: readonly ServiceKind[] }>();

  redis.inEachBatch((batch) => {
    const moved = [...waiting].map(([driverId, { position }]): [string, Position] => [
      positionKey(driverId),
      position,
    ]);
    writeAll(batch, 'set', moved, POSITION_LIFE_MS);
    for (const kind of SERVICE_KINDS) {
      const members: (string | number)[] = [];
      for (const [driverId, { position, kinds }] of waiting)
        if (kinds.includes(kind) && Math.abs(position.lat) < MAX_LATITUDE)
          members.push(position.lng, position.lat, driverId);
      if (members.length > 0) batch.call('geoadd', freeKey(kind), members as never);
    }
    waiting.clear();
  });

  function unlist(driverId: string, kinds: readonly ServiceKind[]): void {
    void Promise.allSettled(kinds.map((kind) => commands.zrem(freeKey(kind), driverId)));
  }

  async function listedNear({ point, kind }: NearbyQuery, count: number): Promise<string[]> {
    let driverIds: string[] = [];
    for (const radiusM of RADII_M) {
      const circle = ['FROMLONLAT', point.lng, point.lat, 'BYRADIUS', radiusM, 'm'];
      driverIds = (await commands.geosearch(freeKey(kind), ...circle, 'ASC', 'COUNT', count)) as string[];
      if (driverIds.length === count) break;
    }
    return driverIds;
  }

  async function nearest(query: NearbyQuery): Promise<NearbyDriver[]> {
    const { point, kind, limit, except } = query;
    let found: NearbyDriver[] = [];
    for (let round = 0, count = limit + (except?.size ?? 0); round < MAX_ROUNDS; round++, count *= 2) {
      const listed = await listedNear(query, count);
      if (listed.length === 0) return [];
      const positions = (await commands.mget(listed.map(positionKey))).map(read);
      const staleAt = clock.now() - FIX_STALE_MS;
      const silent = listed.filter((_, index) => (positions[index]?.ts ?? 0) <= staleAt);
      // A silent driver's next ping lists them again.
      if (silent.length > 0) await commands.zrem(freeKey(kind), silent);
      found = listed.flatMap((driverId, index) => {
        const position = positions[index];
        if (!position || position.ts <= staleAt || except?.has(driverId)) return [];
        const distanceM = metresBetween(point, position);
        return distanceM <= MATCH_RADIUS_M ? { driverId, distanceM } : [];
      });
      if (found.length >= limit || listed.length < count) break;
    }
    return found.sort((a, b) => a.distanceM - b.distanceM).slice(0, limit);
  }

  return {
    place(driverId, position, kinds) {
      const entry = { position, kinds };
      const move = (): void => void waiting.set(driverId, entry);
      move();
      void redis.sendBatch();
      unlist(
        driverId,
        SERVICE_KINDS.filter((kind) => !kinds.includes(kind)),
      );
      return move;
    },
    async get(driverId) {
      const entry = waiting.get(driverId);
      return entry ? { ...entry.position } : read(await commands.get(positionKey(driverId)).catch(outage));
    },
    nearest: (query) => nearest(query).catch(outage),
    forget(driverId) {
      waiting.delete(driverId);
      unlist(driverId, SERVICE_KINDS);
      void Promise.allSettled([commands.del(positionKey(driverId))]);
    },
  };
}
