import type { Ride } from '@ride-hailing/domain/api/rides';
import { coinParts, sharePerPerson } from '@ride-hailing/domain/cash';
import { toMajor } from '@ride-hailing/domain/money';
import { receiptOf } from '@ride-hailing/domain/receipt';
import { cancellerOf } from '@ride-hailing/domain/ride-rules';
import { ratesOf } from '@ride-hailing/domain/tariff';
import type { Role } from '@ride-hailing/domain/vocabulary';
import { isoTime } from '../platform/clock';
import type { RideRow } from './tables';

function partsUnlikeShare(ride: RideRow, shareMinor: number | null): number[] | null {
  if (shareMinor === null || !ride.cashDueMinor || ride.splitCount === 1) return null;
  const parts = coinParts(
    ride.cashDueMinor,
    ride.splitCount,
    ride.cashStepMinor,
    ride.bill?.carriedDebtMinor,
  );
  return parts.every((part) => part === shareMinor) ? null : parts;
}

/** The ride as its rider, its driver or operations may see it. */
export function rideView(ride: RideRow, viewer: Role | 'OPERATIONS'): Ride {
  const { currency } = ride.tariff;
  const major = (amountMinor: number): number => toMajor(amountMinor, currency);
  const majorOrNull = (amountMinor: number | null): number | null =>
    amountMinor === null ? null : major(amountMinor);
  const shareMinor = ride.fare && sharePerPerson(ride.fare.fareMinor, ride.splitCount, currency);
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
    receipt: ride.bill && receiptOf(ride.fare, ride.feeMinor, ride.bill, currency),
    paymentMethodId: ride.paymentMethodId,
    paymentType: ride.paymentType,
    card: forRider ? ride.card : null,
    paymentStatus: ride.paymentStatus,
    splitCount: ride.splitCount,
    sharePerPerson: majorOrNull(shareMinor),
    cashDue: majorOrNull(ride.cashDueMinor),
    cashParts: partsUnlikeShare(ride, shareMinor)?.map(major) ?? null,
    cashReceived: majorOrNull(ride.cashReceivedMinor),
    outstanding: major(ride.outstandingMinor),
    canSwitchToCash: !ride.bill?.carriedDebtMinor,
    disputeStatus: ride.disputeStatus,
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
    view.standing = {
      credit: major(ride.standing.creditMinor),
      carriedDebt: major(ride.standing.carriedDebtMinor),
    };
  }
  return view;
}
