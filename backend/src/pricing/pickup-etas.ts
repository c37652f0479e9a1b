import type { PickupEta, PickupEtaQuery } from '@ride-hailing/domain/api/pricing';
import { BLUR_M, blurred } from '@ride-hailing/domain/blur';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { CLOSEST_FEW, MATCH_RADIUS_M } from '@ride-hailing/domain/ride-rules';
import { MINUTE_MS } from '@ride-hailing/domain/timings';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import { LRUCache } from 'lru-cache';
import type { Way } from '../areas/context';
import type { CityRow } from '../areas/tables';
import type { PricingContext } from './context';
import { straightRoute, timed } from './plan-route';
import { wayIfSoon } from './way-if-soon';

// The app keeps asking while Fare options is open, mostly about the same squares and the same pickup.
const ways = new LRUCache<string, Promise<Way | undefined>>({ max: 20_000, ttl: 10 * MINUTE_MS });

/**
 * The squares that the closest few free drivers are in. Nothing after this sees an exact position, not even the test of
 * whether anyone is in reach, so asking from many points cannot find where a car is parked.
 */
async function closestSquares(
  { positions }: PricingContext,
  { countryCode }: CityRow,
  riderId: string,
  point: Point,
  kind: ServiceKind,
): Promise<Point[]> {
  const reachM = MATCH_RADIUS_M + BLUR_M;
  const near = await positions.nearest({
    point,
    kind,
    countryCode,
    // Blurring can change which drivers are the closest.
    limit: 2 * CLOSEST_FEW,
    withinM: reachM + BLUR_M,
    except: new Set([riderId]),
  });
  const cars = await Promise.all(near.map(({ driverId }) => positions.get(driverId)));
  return cars
    .flatMap((car) => (car ? [blurred(car)] : []))
    .filter((square) => metresBetween(square, point) <= reachM)
    .sort((one, other) => metresBetween(one, point) - metresBetween(other, point))
    .slice(0, CLOSEST_FEW);
}

async function timeFromS(ctx: PricingContext, city: CityRow, from: Point, to: Point): Promise<number> {
  if (!ctx.atlas.hasRoads(city)) return straightRoute(ctx, city, from, to).durationS;
  const key = [from.lat, from.lng, to.lat, to.lng].join();
  const asked = ways.get(key) ?? wayIfSoon(ctx, city, { from, to });
  ways.set(key, asked, { noUpdateTTL: true });
  const way = await asked;
  if (!way) ways.delete(key);
  return (way ? timed(ctx, city, way) : straightRoute(ctx, city, from, to)).durationS;
}

/** From the car that a request would go to, in whole minutes, and null with no driver in reach. */
export async function pickupEtaS(
  ctx: PricingContext,
  city: CityRow,
  riderId: string,
  point: Point,
  kind: ServiceKind,
): Promise<number | null> {
  const squares = await closestSquares(ctx, city, riderId, point, kind);
  if (squares.length === 0) return null;
  const timesS = await Promise.all(squares.map((square) => timeFromS(ctx, city, square, point)));
  return 60 * Math.max(1, Math.round(Math.min(...timesS) / 60));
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
