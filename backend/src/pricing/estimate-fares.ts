import { isDeepStrictEqual } from 'node:util';
import type { Place, PlaceInput } from '@ride-hailing/domain/api/common';
import type { Estimate, EstimateRequest, FareOption } from '@ride-hailing/domain/api/pricing';
import { estimateRange, fareFor } from '@ride-hailing/domain/fare';
import { toMajor } from '@ride-hailing/domain/money';
import { breakdownOf } from '@ride-hailing/domain/receipt';
import { cityOfTrip } from '@ride-hailing/domain/city-of-trip';
import { ratesOf } from '@ride-hailing/domain/tariff';
import { QUOTE_LIFE_MS } from '@ride-hailing/domain/timings';
import type { CityRow } from '../areas/tables';
import { isoTime } from '../platform/clock';
import type { PricingContext } from './context';
import { pickupEtaS } from './pickup-etas';
import { quoteRoute } from './plan-route';
import { sealQuote } from './quote';
import type { FareRuleRow } from './tables';
import { tariffOf } from './tariff-book';

export async function labelled(
  ctx: PricingContext,
  city: CityRow,
  { lat, lng, label }: PlaceInput,
): Promise<Place> {
  return { lat, lng, label: label || (await ctx.atlas.describe(city, { lat, lng }, 'fr')) };
}

export async function estimateFares(
  ctx: PricingContext,
  riderId: string,
  trip: EstimateRequest,
): Promise<Estimate> {
  const city = cityOfTrip(ctx.cities.active(), trip.pickup, trip.destination);
  const now = ctx.clock.now();
  const rules = ctx.tariffs.offeredIn(city);
  const [routes, pickup, destination] = await Promise.all([
    Promise.all(
      rules.map(({ kind }) => quoteRoute(ctx, city, { from: trip.pickup, to: trip.destination, kind }, now)),
    ),
    labelled(ctx, city, trip.pickup),
    labelled(ctx, city, trip.destination),
  ]);
  const firstRoute = routes[0]!.route;
  const expiresAt = now + QUOTE_LIFE_MS;

  async function optionFor(rule: FareRuleRow, index: number): Promise<FareOption> {
    const { kind, capacity } = rule;
    const tariff = tariffOf(city, rule, now, trip);
    const { route, survey } = routes[index]!;
    const { lowMinor, highMinor } = estimateRange(tariff, route);
    return {
      quoteId: sealQuote(ctx, riderId, {
        cityId: city.id,
        kind,
        pickup,
        destination,
        route,
        survey,
        tariff,
        expiresAt,
      }),
      kind,
      estimateLow: toMajor(lowMinor, city.currency),
      estimateHigh: toMajor(highMinor, city.currency),
      pickupEtaS: await pickupEtaS(ctx, city, riderId, pickup, kind),
      capacity,
      route: isDeepStrictEqual(route, firstRoute) ? undefined : route,
      rates: ratesOf(tariff),
      lines: breakdownOf(fareFor(tariff, route, highMinor), city.currency),
    };
  }

  const options = await Promise.all(rules.map(optionFor));
  return { ...firstRoute, cityId: city.id, currency: city.currency, expiresAt: isoTime(expiresAt), options };
}
