import type { Offer } from '@ride-hailing/domain/api/drivers';
import { driverNet } from '@ride-hailing/domain/fare';
import type { Point } from '@ride-hailing/domain/geo';
import { toMajor } from '@ride-hailing/domain/money';
import { driverPhoneRoom } from '../fleet/drivers';
import type { Transaction } from '../platform/database/database';
import type { RideWriter } from './context';
import { offerIdOf, openOfferOf } from './offers';
import type { RideRow } from './tables';

export function offerView(ride: RideRow, now: number): Offer | undefined {
  const offer = openOfferOf(ride);
  if (!offer || offer.expiresAt <= now) return undefined;
  const { tariff, kind, pickup, destination, distanceM, durationS } = ride;
  const { currency } = tariff;
  return {
    offerId: offerIdOf(ride.id, ride.offers.length - 1),
    rideId: ride.id,
    expiresInMs: offer.expiresAt - now,
    pickupDistanceM: offer.pickupDistanceM,
    estimateLow: toMajor(ride.estimateLowMinor, currency),
    estimateHigh: toMajor(ride.estimateHighMinor, currency),
    netLow: toMajor(driverNet(tariff, ride.estimateLowMinor), currency),
    netHigh: toMajor(driverNet(tariff, ride.estimateHighMinor), currency),
    kind,
    pickup,
    destination,
    distanceM,
    durationS,
    currency,
    paymentType: ride.payment.method.type,
  };
}

/** What matching needs of a REQUESTED ride. */
export type Search = Pick<RideRow, 'id' | 'riderId' | 'cityId' | 'kind' | 'createdAt' | 'offers'> & {
  pickup: Point;
};

function searchOf({ id, riderId, cityId, kind, createdAt, offers, pickup }: RideRow): Search {
  return { id, riderId, cityId, kind, createdAt, offers, pickup: { lat: pickup.lat, lng: pickup.lng } };
}

/** Tells every node where a search stands, and its driver of the open offer. Returns that driver, if there is one. */
export function tellOfSearch(ctx: RideWriter, ride: RideRow): string | undefined {
  if (ride.status !== 'REQUESTED') return undefined;
  ctx.bus.publish('search-changed', searchOf(ride));
  const view = offerView(ride, ctx.clock.now());
  if (!view) return undefined;
  const { driverId } = openOfferOf(ride)!;
  ctx.io.to(driverPhoneRoom(driverId)).emit('ride:request', view);
  return driverId;
}

/** For a search that is new or whose offers have changed, once the transaction has committed. */
export function announceSearch(ctx: RideWriter, tx: Transaction, ride: RideRow): void {
  tx.afterCommit(() => {
    const driverId = tellOfSearch(ctx, ride);
    if (driverId) ctx.bus.publish('offer-made', { rideId: ride.id, driverId });
  });
}

declare module '../platform/bus' {
  interface BusEvents {
    'search-changed': Search;
    'offer-made': { rideId: string; driverId: string };
  }
}
