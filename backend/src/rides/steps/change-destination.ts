import { isDeepStrictEqual } from 'node:util';
import type { PlaceInput } from '@ride-hailing/domain/api/common';
import type { DestinationChange, DestinationPreview } from '@ride-hailing/domain/api/rides';
import { estimateRange } from '@ride-hailing/domain/fare';
import { metresBetween } from '@ride-hailing/domain/geo';
import { toMajor } from '@ride-hailing/domain/money';
import { invalidField, Refusal } from '@ride-hailing/domain/refusal';
import { isActive } from '@ride-hailing/domain/ride-rules';
import { cityHolds, SAME_PLACE_M } from '@ride-hailing/domain/service-area';
import { flatPriceOf, type Tariff } from '@ride-hailing/domain/tariff';
import { QUOTE_LIFE_MS } from '@ride-hailing/domain/timings';
import { carAt } from '../../areas/roads/journey';
import { labelled } from '../../pricing/estimate-fares';
import { joinRoutes, planRoute } from '../../pricing/plan-route';
import { openQuote, sealQuote, type Quote } from '../../pricing/quote';
import { announceOffer } from '../announce-offer';
import type { RidesContext } from '../context';
import { findRide, lockRide, rideOf } from '../store/find-ride';
import { saveRide, type RideChanges } from '../store/save-ride';
import type { RideRow } from '../tables';
import { termsOf } from './draft-ride';

async function activeRideTo(
  ctx: RidesContext,
  riderId: string,
  rideId: string,
  to: PlaceInput,
): Promise<RideRow> {
  const ride = rideOf({ userId: riderId, role: 'RIDER' }, await findRide(ctx.db, rideId));
  if (!isActive(ride.status)) throw new Refusal('WRONG_RIDE_STATUS');
  if (!cityHolds(ctx.cities.get(ride.cityId), to))
    throw new Refusal('DESTINATION_OUTSIDE_AREA', { cityId: ride.cityId });
  if (ride.status !== 'IN_PROGRESS' && metresBetween(ride.pickup, to) < SAME_PLACE_M)
    throw new Refusal('TRIP_TOO_SHORT');
  return ride;
}

/** After Start a flat fare can only be kept: otherwise a long way round could end at a flat fare's zone, and cost that. */
function tariffTo({ tariff, status, pickup }: RideRow, to: PlaceInput): Tariff {
  const flat = flatPriceOf(tariff.flatFares ?? [], pickup, to);
  const holds = status !== 'IN_PROGRESS' || isDeepStrictEqual(flat, tariff.flat);
  return { ...tariff, flat: holds ? flat : undefined };
}

/** The whole trip on the ride's own tariff. After Start it passes through where the car is now. */
async function quoteTo(ctx: RidesContext, ride: RideRow, to: PlaceInput): Promise<Quote> {
  const city = ctx.cities.get(ride.cityId);
  const car = ride.status === 'IN_PROGRESS' ? await ctx.positions.get(ride.driverId!) : null;
  const via = car && cityHolds(city, car) && metresBetween(car, ride.pickup) >= SAME_PLACE_M ? car : null;
  const [destination, ahead, behind] = await Promise.all([
    labelled(ctx, city, to),
    planRoute(ctx, city, via ? carAt(via) : ride.pickup, to, ride.kind),
    via && planRoute(ctx, city, ride.pickup, carAt(via), ride.kind),
  ]);
  const { cityId, kind, pickup } = ride;
  const tariff = tariffTo(ride, to);
  const route = behind ? joinRoutes(behind, ahead) : ahead;
  return { cityId, kind, pickup, destination, route, tariff, expiresAt: ctx.clock.now() + QUOTE_LIFE_MS };
}

export async function previewDestination(
  ctx: RidesContext,
  riderId: string,
  rideId: string,
  to: PlaceInput,
): Promise<DestinationPreview> {
  const ride = await activeRideTo(ctx, riderId, rideId, to);
  const quote = await quoteTo(ctx, ride, to);
  const { lowMinor, highMinor } = estimateRange(quote.tariff, quote.route);
  return {
    ...quote.route,
    estimateLow: toMajor(lowMinor, quote.tariff.currency),
    estimateHigh: toMajor(highMinor, quote.tariff.currency),
    quoteId:
      ride.status === 'IN_PROGRESS' ? null : sealQuote(ctx, riderId, { ...quote, onlyForRideId: ride.id }),
  };
}

/** The terms of a change before Start, which are those of the quote that the rider previewed. */
function requoted(
  ctx: RidesContext,
  ride: RideRow,
  { destination, quoteId }: DestinationChange,
): RideChanges {
  if (!quoteId) throw invalidField('quoteId', { type: 'QUOTE_NEEDED' });
  const quote = openQuote(ctx, ride.riderId!, quoteId, ride.id);
  const apartM = Math.max(
    metresBetween(quote.pickup, ride.pickup),
    metresBetween(quote.destination, destination),
  );
  if (quote.kind !== ride.kind || quote.cityId !== ride.cityId || apartM >= SAME_PLACE_M) {
    throw invalidField('quoteId', { type: 'QUOTE_OF_OTHER_TRIP' });
  }
  return termsOf(quote);
}

export async function changeDestination(
  ctx: RidesContext,
  riderId: string,
  rideId: string,
  change: DestinationChange,
): Promise<RideRow> {
  const seen = await activeRideTo(ctx, riderId, rideId, change.destination);
  const uncapped =
    seen.status === 'IN_PROGRESS' && !change.quoteId ? await quoteTo(ctx, seen, change.destination) : null;
  return ctx.db.transaction(async (tx) => {
    const ride = rideOf({ userId: riderId, role: 'RIDER' }, await lockRide(tx, rideId));
    if (metresBetween(ride.destination, change.destination) < SAME_PLACE_M) return ride;
    // A rider who previewed before Start was promised a cap, and a change after Start would lift it.
    if (!isActive(ride.status) || (ride.status === 'IN_PROGRESS' && !uncapped))
      throw new Refusal('WRONG_RIDE_STATUS');
    const changes = uncapped
      ? { ...termsOf(uncapped), destinationChanged: true }
      : requoted(ctx, ride, change);
    const changed = saveRide(ctx, tx, ride, changes, { actor: 'RIDER', type: 'DESTINATION_CHANGED' });
    announceOffer(ctx, tx, changed);
    return changed;
  });
}
