import type { PickupEta, PickupEtaQuery } from '@ride-hailing/domain/api/pricing';
import { BLUR_M, blurred } from '@ride-hailing/domain/blur';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { Refusal } from '@ride-hailing/domain/refusal';
import { MATCH_RADIUS_M } from '@ride-hailing/domain/ride-rules';
import { MINUTE_MS } from '@ride-hailing/domain/timings';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import { LRUCache } from 'lru-cache';
import type { Way } from '../areas/context';
import { straightWay } from '../areas/straight-way';
import type { CityRow } from '../areas/tables';
import type { PricingContext } from './context';
import { timed } from './plan-route';

/** Blurring can change which of the closest drivers is the nearest. */
const CLOSEST_FEW = 4;

// The app keeps asking while Fare options is open, mostly about the same square and the same pickup.
const ways = new LRUCache<string, Way>({ max: 5000, ttl: 10 * MINUTE_MS });

/**
 * The square that the nearest free driver is in. Nothing after this sees an exact position, not even the test of whether
 * anyone is in reach, so asking from many points cannot find where a car is parked.
 */
async function nearestSquare(
  { positions }: PricingContext,
  riderId: string,
  point: Point,
  kind: ServiceKind,
): Promise<Point | undefined> {
  const reachM = MATCH_RADIUS_M + BLUR_M;
  const query = { point, kind, limit: CLOSEST_FEW, withinM: reachM + BLUR_M, except: new Set([riderId]) };
  const cars = await Promise.all(
    (await positions.nearest(query)).map(({ driverId }) => positions.get(driverId)),
  );
  return cars
    .flatMap((car) => (car ? [blurred(car)] : []))
    .sort((one, other) => metresBetween(one, point) - metresBetween(other, point))
    .find((square) => metresBetween(square, point) <= reachM);
}

async function wayFrom(ctx: PricingContext, city: CityRow, from: Point, to: Point): Promise<Way> {
  const detourFactor = ctx.pace.detourFactor(city);
  if (!ctx.atlas.hasRoads(city)) return straightWay(from, to, detourFactor);
  const key = [from.lat, from.lng, to.lat, to.lng].join();
  try {
    const way = ways.get(key) ?? (await ctx.atlas.route(city, { from, to }, detourFactor, 'ETA'));
    ways.set(key, { ...way, polyline: '' }, { noUpdateTTL: true });
    return way;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return straightWay(from, to, detourFactor);
  }
}

/** In whole minutes, and null with no driver in reach. */
export async function pickupEtaS(
  ctx: PricingContext,
  city: CityRow,
  riderId: string,
  point: Point,
  kind: ServiceKind,
): Promise<number | null> {
  const square = await nearestSquare(ctx, riderId, point, kind);
  if (!square) return null;
  const { durationS } = timed(ctx, city, await wayFrom(ctx, city, square, point));
  return 60 * Math.max(1, Math.round(durationS / 60));
}

/** It makes no query, so that the app can keep asking. */
export function pickupEtas(
  ctx: PricingContext,
  riderId: string,
  { cityId, ...point }: PickupEtaQuery,
): Promise<PickupEta[]> {
  const city = ctx.cities.get(cityId);
  return Promise.all(
    ctx.tariffs
      .offeredIn(city)
      .map(async ({ kind }) => ({ kind, pickupEtaS: await pickupEtaS(ctx, city, riderId, point, kind) })),
  );
}
