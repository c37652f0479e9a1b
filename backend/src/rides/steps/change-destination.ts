import type { PlaceInput } from '@ride-hailing/domain/api/common';
import type { DestinationChange, DestinationPreview } from '@ride-hailing/domain/api/rides';
import { estimateRange } from '@ride-hailing/domain/fare';
import { metresBetween } from '@ride-hailing/domain/geo';
import { toMajor } from '@ride-hailing/domain/money';
import { invalidField, Refusal } from '@ride-hailing/domain/refusal';
import { isActive } from '@ride-hailing/domain/ride-rules';
import { cityHolds, SAME_PLACE_M } from '@ride-hailing/domain/service-area';
import { openQuote, sealQuote } from '../../pricing/quote';
import { repeated } from '../announce-again';
import { announceSearch } from '../announce-offer';
import type { RidesContext } from '../context';
import { renewOffer } from '../offers';
import { findRide, lockRide, rideOf } from '../store/find-ride';
import { saveRide, type RideChanges } from '../store/save-ride';
import type { RideRow } from '../tables';
import { termsOf } from './draft-ride';
import { quoteInForce, quoteTo, type RideQuote } from './requote';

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

function isHeadedTo(ride: RideRow, to: PlaceInput): boolean {
  return metresBetween(ride.destination, to) < SAME_PLACE_M;
}

export async function previewDestination(
  ctx: RidesContext,
  riderId: string,
  rideId: string,
  to: PlaceInput,
): Promise<DestinationPreview> {
  const ride = await activeRideTo(ctx, riderId, rideId, to);
  const isUnchanged = isHeadedTo(ride, to);
  const quote = isUnchanged ? quoteInForce(ctx, ride) : await quoteTo(ctx, ride, to);
  const { lowMinor, highMinor } = estimateRange(quote.tariff, quote.route);
  return {
    ...quote.route,
    estimateLow: toMajor(lowMinor, quote.tariff.currency),
    estimateHigh: toMajor(highMinor, quote.tariff.currency),
    quoteId:
      ride.status === 'IN_PROGRESS' ? null : sealQuote(ctx, riderId, { ...quote, onlyForRideId: ride.id }),
    isFlat: quote.tariff.flat !== undefined,
    isUnchanged,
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

/** The cap is lifted, unless a flat fare still holds. */
function rerouting(ride: RideRow, quote: RideQuote): RideChanges {
  // Another phone has meanwhile ended the flat fare that this quote would keep.
  if (quote.tariff.flat && !ride.tariff.flat) throw new Refusal('QUOTE_EXPIRED');
  return { ...termsOf(quote), lastLeg: quote.lastLeg ?? null, destinationChanged: !quote.tariff.flat };
}

export async function changeDestination(
  ctx: RidesContext,
  riderId: string,
  rideId: string,
  change: DestinationChange,
): Promise<RideRow> {
  const seen = await activeRideTo(ctx, riderId, rideId, change.destination);
  const isAfterStart =
    seen.status === 'IN_PROGRESS' && !change.quoteId && !isHeadedTo(seen, change.destination);
  const onTheWay = isAfterStart ? await quoteTo(ctx, seen, change.destination) : null;
  return ctx.db.transaction(async (tx) => {
    const ride = rideOf({ userId: riderId, role: 'RIDER' }, await lockRide(tx, rideId));
    if (isHeadedTo(ride, change.destination)) return repeated(ctx, tx, ride);
    // A rider who previewed before Start was promised a cap, and a change after Start would lift it.
    if (!isActive(ride.status) || (ride.status === 'IN_PROGRESS' && !onTheWay))
      throw new Refusal('WRONG_RIDE_STATUS');
    const changes = onTheWay
      ? rerouting(ride, onTheWay)
      : { ...requoted(ctx, ride, change), ...renewOffer(ctx, tx, ride) };
    const replacedCapMinor = ride.driverId
      ? Math.min(ride.replacedCapMinor ?? Infinity, ride.estimateHighMinor)
      : null;
    const changed = saveRide(
      ctx,
      tx,
      ride,
      { ...changes, replacedCapMinor },
      { actor: 'RIDER', type: 'DESTINATION_CHANGED' },
    );
    announceSearch(ctx, tx, changed);
    return changed;
  });
}
