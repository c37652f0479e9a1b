import type { Position } from '@ride-hailing/domain/api/common';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { metresBetween } from '@ride-hailing/domain/geo';
import { METHOD_RULES } from '@ride-hailing/domain/payment/methods';
import { riderCancelCause } from '@ride-hailing/domain/ride-rules';

/** `logged` is a late cancellation of a cash ride, which has no fee. */
export type CancelTerms = 'free' | 'delayed' | 'fee' | 'logged';

/** What cancelling would mean, from what this phone knows. The server decides, and refuses a fee that was not agreed. */
export function cancelTerms(ride: Ride, car: Position | null, now: number): CancelTerms {
  if (!ride.acceptedAt) return 'free';
  const acceptedAt = Date.parse(ride.acceptedAt);
  const distanceM = car ? metresBetween(car, ride.pickup) : 0;
  const cause = riderCancelCause(
    {
      acceptedAt,
      hasArrived: ride.arrivedAt !== null,
      firstEtaS: ride.approach?.durationS ?? 0,
      lastHeardAt: Math.max(car?.ts ?? 0, Date.parse(ride.arrivedAt ?? ride.acceptedAt)),
      distanceM,
      firstDistanceM: ride.approach?.distanceM ?? distanceM,
    },
    now,
  );
  if (cause === 'RIDER_CHOICE') return 'free';
  if (cause !== 'RIDER_LATE') return 'delayed';
  return METHOD_RULES[ride.paymentType].paysFees ? 'fee' : 'logged';
}
