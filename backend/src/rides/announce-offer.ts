import type { Offer } from '@ride-hailing/domain/api/drivers';
import { driverNet } from '@ride-hailing/domain/fare';
import { toMajor } from '@ride-hailing/domain/money';
import { driverPhoneRoom } from '../fleet/drivers';
import type { Transaction } from '../platform/database/database';
import type { RidesContext } from './context';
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

/** Sends a ride's open offer, if it has one, once the transaction has committed. */
export function announceOffer(ctx: RidesContext, tx: Transaction, ride: RideRow): void {
  tx.afterCommit(() => {
    const view = offerView(ride, ctx.clock.now());
    if (!view) return;
    const { driverId } = openOfferOf(ride)!;
    ctx.io.to(driverPhoneRoom(driverId)).emit('ride:request', view);
    ctx.bus.publish('offer-made', { rideId: ride.id, driverId });
  });
}

declare module '../platform/bus' {
  interface BusEvents {
    'offer-made': { rideId: string; driverId: string };
  }
}
