import type { Receipt, Ride } from '@ride-hailing/domain/api/rides';
import { withPayment } from './migrate-payment';

export type ReceiptOfVersion0 = Omit<Receipt, 'items' | 'adjustments'>;

/** What release 1.0.0 saved of a ride. A field that `Ride` gains fails to compile below until it is worked out from these. */
export type RideOfVersion0 = Pick<
  Ride,
  | 'id'
  | 'version'
  | 'riderId'
  | 'driverId'
  | 'cityId'
  | 'kind'
  | 'status'
  | 'pickup'
  | 'pickupNote'
  | 'destination'
  | 'destinationChanged'
  | 'distanceM'
  | 'durationS'
  | 'polyline'
  | 'approximate'
  | 'approach'
  | 'actualDistanceM'
  | 'actualDurationS'
  | 'currency'
  | 'rates'
  | 'cashStep'
  | 'estimateLow'
  | 'estimateHigh'
  | 'finalFare'
  | 'cancellationFee'
  | 'paymentMethodId'
  | 'paymentType'
  | 'card'
  | 'paymentStatus'
  | 'splitCount'
  | 'sharePerPerson'
  | 'cashDue'
  | 'cashParts'
  | 'cashReceived'
  | 'outstanding'
  | 'canSwitchToCash'
  | 'disputeStatus'
  | 'createdAt'
  | 'acceptedAt'
  | 'arrivedAt'
  | 'startedAt'
  | 'endedAt'
  | 'cancelledBy'
  | 'cancelCause'
  | 'hiddenForRider'
  | 'driver'
  | 'rating'
  | 'rider'
  | 'driverNet'
  | 'standing'
> & { receipt: ReceiptOfVersion0 | null };

function unlessZero<Kind extends string>(
  amounts: Partial<Record<Kind, number>>,
): { kind: Kind; amount: number }[] {
  return (Object.entries(amounts) as [Kind, number][]).flatMap(([kind, amount]) =>
    amount ? { kind, amount } : [],
  );
}

export function migrateReceipt(saved: ReceiptOfVersion0): Receipt {
  const { base, distance, time, minimumTopUp, capSaving, cancellationFee, carriedDebt, credit, rounding } =
    saved;
  return {
    ...saved,
    items: unlessZero({
      BASE: base,
      DISTANCE: distance,
      TIME: time,
      MINIMUM_TOP_UP: minimumTopUp,
      CAP_SAVING: -capSaving,
    }),
    adjustments: unlessZero({
      CANCELLATION_FEE: cancellationFee,
      CARRIED_DEBT: carriedDebt,
      CREDIT: -credit,
      ROUNDING: -rounding,
    }),
  };
}

/** Good enough to show and to end a trip without signal. The server's copy replaces it at the first contact. */
export function migrateRide(saved: RideOfVersion0): Ride {
  const receipt = saved.receipt && migrateReceipt(saved.receipt);
  // Only the driver's copy has `standing`.
  return withPayment({ ...saved, receipt }, saved.standing ? 'DRIVER' : 'RIDER');
}
