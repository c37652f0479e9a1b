import type { Ride } from '@ride-hailing/domain/api/rides';
import { toMajor } from '@ride-hailing/domain/money';
import type { Viewer } from '@ride-hailing/domain/ride-actions';
import { cancellerOf } from '@ride-hailing/domain/ride-rules';
import { ratesOf } from '@ride-hailing/domain/tariff';
import { takesCards } from '../payments/methods';
import { isoTime } from '../platform/clock';
import type { RiderViewContext } from './context';
import { paymentFields } from './money/payment-view';
import { offeredActions } from './offered-actions';
import type { RideRow } from './tables';

/** The ride as its rider may see it. */
export function riderView(ctx: RiderViewContext, ride: RideRow): Ride {
  return viewOf(ride, 'RIDER', takesCards(ctx, ctx.cities.get(ride.cityId)));
}

/** The ride as its driver or operations may see it. */
export function rideView(ride: RideRow, viewer: Exclude<Viewer, 'RIDER'>): Ride {
  return viewOf(ride, viewer, false);
}

function viewOf(ride: RideRow, viewer: Viewer, mayPayByCard: boolean): Ride {
  const { currency } = ride.tariff;
  const major = (amountMinor: number): number => toMajor(amountMinor, currency);
  const majorOrNull = (amountMinor: number | null): number | null =>
    amountMinor === null ? null : major(amountMinor);
  const forRider = viewer !== 'DRIVER';

  const view: Ride = {
    id: ride.id,
    version: ride.version,
    riderId: ride.riderId,
    driverId: ride.driverId,
    cityId: ride.cityId,
    kind: ride.kind,
    status: ride.status,
    pickup: ride.pickup,
    pickupNote: ride.pickupNote,
    destination: ride.destination,
    destinationChanged: ride.destinationChanged,
    distanceM: ride.distanceM,
    durationS: ride.durationS,
    polyline: ride.polyline,
    approximate: ride.approximate,
    lastLeg: ride.lastLeg ?? undefined,
    approach: ride.approach,
    actualDistanceM: ride.actualDistanceM,
    actualDurationS: ride.actualDurationS,
    currency,
    rates: ratesOf(ride.tariff),
    cashStep: major(ride.cashStepMinor),
    estimateLow: major(ride.estimateLowMinor),
    estimateHigh: major(ride.estimateHighMinor),
    finalFare: ride.fare && major(ride.fare.fareMinor),
    cancellationFee: major(ride.feeMinor),
    splitCount: ride.splitCount,
    ...paymentFields(ride, viewer),
    actions: offeredActions(ride, viewer, mayPayByCard),
    createdAt: isoTime(ride.createdAt),
    acceptedAt: isoTime(ride.acceptedAt),
    arrivedAt: isoTime(ride.arrivedAt),
    startedAt: isoTime(ride.startedAt),
    endedAt: isoTime(ride.endedAt),
    cancelledBy: ride.cancelCause && cancellerOf(ride.cancelCause),
    cancelCause: ride.cancelCause,
    hiddenForRider: forRider && ride.hiddenForRider,
  };
  if (forRider) {
    view.driver = ride.driverContact;
    view.rating = ride.rating;
  }
  if (viewer !== 'RIDER') {
    view.rider = ride.riderContact;
    view.driverNet = majorOrNull(ride.driverNetMinor);
  }
  return view;
}
