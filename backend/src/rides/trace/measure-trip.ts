import type { TripSize } from '@ride-hailing/domain/fare';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import type { Reading } from '@ride-hailing/domain/meter/meter-trace';
import { silentEnds } from '@ride-hailing/domain/meter/silent-ends';
import { SAME_PLACE_M } from '@ride-hailing/domain/service-area';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import type { RideFlag } from '@ride-hailing/domain/vocabulary';
import { carAt } from '../../areas/roads/journey';
import { bridgeGaps } from '../../pricing/bridge-gaps';
import type { PricingContext } from '../../pricing/context';
import { planRoute } from '../../pricing/plan-route';
import type { RideRow } from '../tables';

export interface DrivenTrip {
  ride: RideRow;
  startedAt: number;
  endedAt: number;
  /** Of the fixes from Start to End. */
  reading: Reading;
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
  const { ride, startedAt, endedAt, reading, endPoint, untracedMostM = Infinity } = trip;
  const durationS = Math.round((endedAt - startedAt) / SECOND_MS);
  const { distanceM, span, discardedMuch } = await bridgeGaps(ctx, reading, ride.kind);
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
