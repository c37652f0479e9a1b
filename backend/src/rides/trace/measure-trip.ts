import type { Fix } from '@ride-hailing/domain/api/common';
import type { TripSize } from '@ride-hailing/domain/fare';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { silentEnds } from '@ride-hailing/domain/meter/silent-ends';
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
  /** The most to bill by route if there is no trace. */
  untracedMostM?: number;
}

export type TripMeasure = (
  ctx: PricingContext,
  trip: DrivenTrip,
) => Promise<TripSize & { flags: RideFlag[] }>;

async function routedM(ctx: PricingContext, ride: RideRow, from: Point, to: Point): Promise<number> {
  if (metresBetween(from, to) < SAME_PLACE_M) return 0;
  return (await planRoute(ctx, ctx.cities.get(ride.cityId), carAt(from), carAt(to), ride.kind)).distanceM;
}

export const measureByMeter: TripMeasure = async (ctx, trip) => {
  const { ride, startedAt, endedAt, fixes, endPoint, untracedMostM = Infinity } = trip;
  const durationS = Math.round((endedAt - startedAt) / SECOND_MS);
  const { distanceM, span, discardedMuch } = await readMeter(ctx, fixes, ride.kind);
  const silences = span
    ? silentEnds(ride, span, trip)
    : [{ from: ride.startPoint ?? ride.pickup, to: endPoint, mostM: untracedMostM }];
  let unheardM = 0;
  for (const { from, to, mostM } of silences) unheardM += Math.min(mostM, await routedM(ctx, ride, from, to));

  const flags: RideFlag[] = [];
  if (!span || unheardM > 0) flags.push('NO_TRACE');
  if (discardedMuch) flags.push('FIXES_DISCARDED');
  return { distanceM: distanceM + unheardM, durationS, flags };
};
