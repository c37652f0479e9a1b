import { isDeepStrictEqual } from 'node:util';
import type { PlaceInput } from '@ride-hailing/domain/api/common';
import { flatPriceOf, type Tariff } from '@ride-hailing/domain/tariff';
import { QUOTE_LIFE_MS } from '@ride-hailing/domain/timings';
import { rerouted, type LastLeg } from '@ride-hailing/domain/way-left';
import { carAt } from '../../areas/roads/journey';
import { labelled } from '../../pricing/estimate-fares';
import { quoteRoute } from '../../pricing/plan-route';
import type { Quote } from '../../pricing/quote';
import type { RidesContext } from '../context';
import type { RideRow } from '../tables';
import { tripSoFar } from '../trace/driven-trip';

export type RideQuote = Quote & { lastLeg?: LastLeg };

export function quoteInForce({ clock }: Pick<RidesContext, 'clock'>, ride: RideRow): RideQuote {
  const { cityId, kind, pickup, destination, tariff, distanceM, durationS, polyline, approximate } = ride;
  const route = { distanceM, durationS, polyline, approximate };
  return { cityId, kind, pickup, destination, route, tariff, expiresAt: clock.now() + QUOTE_LIFE_MS };
}

/** After Start a flat fare can only be kept: otherwise a long way round could end in a flat fare's zone, and cost that. */
function tariffTo({ tariff, status, pickup }: RideRow, to: PlaceInput): Tariff {
  const flat = flatPriceOf(tariff.flatFares ?? [], pickup, to);
  const holds = status !== 'IN_PROGRESS' || isDeepStrictEqual(flat, tariff.flat);
  return { ...tariff, flat: holds ? flat : undefined };
}

async function wayTo(
  ctx: RidesContext,
  ride: RideRow,
  to: PlaceInput,
): Promise<Pick<RideQuote, 'route' | 'survey' | 'lastLeg'>> {
  const city = ctx.cities.get(ride.cityId);
  if (ride.status !== 'IN_PROGRESS') return quoteRoute(ctx, city, { from: ride.pickup, to, kind: ride.kind });
  const soFar = await tripSoFar(ctx, ride);
  const ahead = await quoteRoute(ctx, city, { from: carAt(soFar.endPoint), to, kind: ride.kind });
  return rerouted(ride, await ctx.measureTrip(ctx, soFar), soFar.endPoint, ahead.route);
}

/** The whole trip on the ride's own tariff. After Start, that is the meter so far and the way left. */
export async function quoteTo(ctx: RidesContext, ride: RideRow, to: PlaceInput): Promise<RideQuote> {
  const [destination, way] = await Promise.all([
    labelled(ctx, ctx.cities.get(ride.cityId), to),
    wayTo(ctx, ride, to),
  ]);
  return { ...quoteInForce(ctx, ride), ...way, destination, tariff: tariffTo(ride, to) };
}
