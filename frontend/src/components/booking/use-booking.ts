import type { City } from '@ride-hailing/domain/api/areas';
import type { NextRideTerms } from '@ride-hailing/domain/api/payments';
import type { Estimate, FareOption } from '@ride-hailing/domain/api/pricing';
import { haveSameRange } from '@ride-hailing/domain/fare';
import { cityAt } from '@ride-hailing/domain/service-area';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCity, usePaymentMethods, useNextRideTerms } from '../../hooks/server-data';
import { failedWith, isUnanswered } from '../../services/api-error';
import { refreshQueries } from '../../services/query-client';
import { requestRide } from '../../services/request-ride';
import { clearBookingDraft, useBookingDraft } from '../../store/booking-draft';
import { useIsOffline } from '../../store/connection';
import { useRideStore } from '../../store/ride';
import { ridePayment, type RidePayment } from './ride-payment';
import { useFreshEtas } from './use-fresh-etas';
import { useQuotes } from './use-quotes';
import { useServedCities } from './use-served-cities';

export interface Booking {
  city: City | undefined;
  estimate: Estimate | undefined;
  /** The chosen kind's quote. */
  option: FareOption | undefined;
  /** The range that was on screen, if a renewal changed it. */
  earlierPrice: FareOption | undefined;
  payment: RidePayment | undefined;
  nextRide: NextRideTerms | undefined;
  /** Why the estimate, or something else that a request needs, is missing. */
  loadError: Error | null;
  reload: () => void;
  /** Undefined while no request can be made. */
  request: (() => void) | undefined;
  isRequesting: boolean;
  requestError: Error | null;
}

/** Prices the draft and books it. */
export function useBooking(): Booking {
  const { pickup, destination, kind, paymentMethodId, splitCount, pickupNote } = useBookingDraft();
  const quotes = useQuotes(pickup && destination && { pickup, destination });
  const estimate = useFreshEtas(quotes.estimate, pickup);
  const cities = useServedCities();
  const city = useCity(estimate?.cityId) ?? (pickup ? cityAt(cities, pickup) : undefined);
  const methods = usePaymentMethods();
  const nextRide = useNextRideTerms(estimate?.currency ?? city?.currency);
  const isOffline = useIsOffline();

  const option = estimate?.options.find((offered) => offered.kind === kind) ?? estimate?.options[0];
  const earlier = quotes.earlierOptions.find((offered) => offered.kind === option?.kind);
  const terms = { cardsAllowed: city?.cardsAllowed ?? true, cashOnly: nextRide.data?.cashOnly ?? false };
  const payment = methods.data && ridePayment(methods.data, paymentMethodId, terms);

  const booking = useMutation({
    mutationFn: async ({ seen, methodId }: { seen: FareOption; methodId: string }): Promise<unknown> => {
      const book = ({ quoteId }: FareOption): Promise<unknown> =>
        requestRide({
          quoteId,
          paymentMethodId: methodId,
          splitCount,
          pickupNote: pickupNote.trim() || null,
        });
      try {
        return await book(seen);
      } catch (error) {
        if (!failedWith(error, 'QUOTE_EXPIRED')) throw error;
        // The tap stands for the same price. A different one is shown, and takes another tap.
        const renewed = (await quotes.renew()).options.find((offered) => offered.kind === seen.kind);
        return renewed && haveSameRange(renewed, seen) ? book(renewed) : null;
      }
    },
    onError: (error) => {
      if (!isUnanswered(error)) void refreshQueries('nextRideTerms', 'paymentMethods', 'cities');
    },
  });

  // A ride closes this screen, whether it came with the reply or later over the socket.
  useEffect(
    () => (): void => {
      if (useRideStore.getState().ride) clearBookingDraft();
    },
    [],
  );

  const canRequest = option && payment && nextRide.data && !nextRide.data.unpaidRideId && !isOffline;
  return {
    city,
    estimate,
    option,
    earlierPrice: option && earlier && !haveSameRange(option, earlier) ? earlier : undefined,
    payment,
    nextRide: nextRide.data,
    loadError:
      quotes.error ?? (methods.data ? null : methods.error) ?? (nextRide.data ? null : nextRide.error),
    reload: () => {
      void refreshQueries('nextRideTerms', 'paymentMethods');
      // A second failure shows as `loadError` again.
      if (!estimate) quotes.renew().catch(() => undefined);
    },
    request: canRequest ? () => booking.mutate({ seen: option, methodId: payment.method.id }) : undefined,
    isRequesting: booking.isPending,
    requestError: booking.error,
  };
}
