import type { FareOption } from '@ride-hailing/domain/api/pricing';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { haveSameRange } from '@ride-hailing/domain/fare';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { leaveRideFor } from '../../navigation/leave-ride';
import { failedWith } from '../../services/api-error';
import { fetchEstimate } from '../../services/api/pricing';
import { draftAgain } from '../../store/booking-draft';
import { orderRide } from '../booking/order-ride';

interface Rebooking {
  rebook: () => void;
  isPending: boolean;
  error: Error | null;
  /** The range that the rider has yet to agree to, by asking again. */
  changedPrice: FareOption | null;
}

export function openFareOptionsFor(ride: Ride): void {
  draftAgain(ride);
  leaveRideFor('FareOptions');
}

/** Books the same trip again in one tap, but never at a price that the rider has not seen. */
export function useRebooking(ride: Ride): Rebooking {
  const [changedPrice, setChangedPrice] = useState<FareOption | null>(null);
  const { pickup, destination, cityId, kind, paymentMethodId, splitCount, pickupNote } = ride;

  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const { options } = await fetchEstimate({ pickup, destination });
      const option = options.find((offered) => offered.kind === kind);
      if (!option || !paymentMethodId) return openFareOptionsFor(ride);
      if (!haveSameRange(option, changedPrice ?? ride)) return setChangedPrice(option);
      const order = {
        pickup,
        destination,
        cityId,
        kind,
        quote: option,
        paymentMethodId,
        splitCount,
        pickupNote,
      };
      if (!(await orderRide(order))) openFareOptionsFor(ride);
    },
    onError: (refusal) => {
      const needsAnotherPayment = failedWith(refusal, 'CASH_REQUIRED', 'CARD_EXPIRED', 'CARDS_NOT_ALLOWED');
      if (needsAnotherPayment) openFareOptionsFor(ride);
    },
  });
  return { rebook: mutate, isPending, error, changedPrice };
}
