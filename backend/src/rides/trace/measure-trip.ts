import type { Fix } from '@ride-hailing/domain/api/common';
import type { TripSize } from '@ride-hailing/domain/fare';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { SAME_PLACE_M } from '@ride-hailing/domain/service-area';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import type { RideFlag } from '@ride-hailing/domain/vocabulary';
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

export const measureByMeter: TripMeasure = async (ctx, { ride, startedAt, endedAt, fixes, endPoint }) => {
  const durationS = Math.round((endedAt - startedAt) / SECOND_MS);
  const { distanceM, plausibleFixes } = await readMeter(ctx, fixes);
  if (plausibleFixes >= 2) return { distanceM, durationS, flags: [] };

  const startPoint = ride.startPoint ?? ride.pickup;
  const moved = metresBetween(startPoint, endPoint) >= SAME_PLACE_M;
  const route = moved ? await planRoute(ctx, ctx.cities.get(ride.cityId), startPoint, endPoint) : undefined;
  return { distanceM: route?.distanceM ?? 0, durationS, flags: ['NO_TRACE'] };
};
