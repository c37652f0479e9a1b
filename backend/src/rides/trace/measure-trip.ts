import type { Fix } from '@ride-hailing/domain/api/common';
import type { TripSize } from '@ride-hailing/domain/fare';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { GAP_MS } from '@ride-hailing/domain/meter/track';
import { SAME_PLACE_M } from '@ride-hailing/domain/service-area';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import type { RideFlag } from '@ride-hailing/domain/vocabulary';
import { carAt } from '../../areas/roads/journey';
import type { PricingContext } from '../../pricing/context';
import { planRoute } from '../../pricing/plan-route';
import { readMeter } from '../../pricing/read-meter';
import type { RideRow } from '../tables';

export interface DrivenTrip {
  ride: RideRow;
  startedAt: number;
  endedAt: number;
  /** From Start to End, in time order. */
  fixes: Fix[];
  /** Where the driver was at End, as well as it is known. */
  endPoint: Point;
}

export type TripMeasure = (
  ctx: PricingContext,
  trip: DrivenTrip,
) => Promise<TripSize & { flags: RideFlag[] }>;

async function routedM(ctx: PricingContext, ride: RideRow, from: Point, to: Point): Promise<number> {
  if (metresBetween(from, to) < SAME_PLACE_M) return 0;
  return (await planRoute(ctx, ctx.cities.get(ride.cityId), carAt(from), carAt(to), ride.kind)).distanceM;
}

/** A silence that lasts until End has no fix to close it, so it counts for no more than the quoted pace could cover. */
async function unheardM(
  ctx: PricingContext,
  { ride, endedAt, fixes, endPoint }: DrivenTrip,
): Promise<number> {
  const lastFix = fixes.at(-1)!;
  const silentMs = endedAt - lastFix.ts;
  if (silentMs <= GAP_MS) return 0;
  const reachM = Math.round((ride.distanceM * silentMs) / SECOND_MS / Math.max(1, ride.durationS));
  return Math.min(reachM, await routedM(ctx, ride, lastFix, endPoint));
}

export const measureByMeter: TripMeasure = async (ctx, trip) => {
  const { ride, startedAt, endedAt, fixes, endPoint } = trip;
  const durationS = Math.round((endedAt - startedAt) / SECOND_MS);
  const { distanceM, plausibleFixes } = await readMeter(ctx, fixes, ride.kind);
  if (plausibleFixes < 2) {
    const startPoint = ride.startPoint ?? ride.pickup;
    return { distanceM: await routedM(ctx, ride, startPoint, endPoint), durationS, flags: ['NO_TRACE'] };
  }
  const restM = await unheardM(ctx, trip);
  return { distanceM: distanceM + restM, durationS, flags: restM > 0 ? ['NO_TRACE'] : [] };
};
