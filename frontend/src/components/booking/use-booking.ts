import type { City } from '@ride-hailing/domain/api/areas';
import type { NextRideTerms } from '@ride-hailing/domain/api/payments';
import type { Estimate, FareOption } from '@ride-hailing/domain/api/pricing';
import { haveSameRange } from '@ride-hailing/domain/fare';
import { cityAt } from '@ride-hailing/domain/service-area';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCity, useConfig, usePaymentMethods, useNextRideTerms } from '../../hooks/server-data';
import { isUnanswered } from '../../services/api-error';
import { refreshQueries } from '../../services/query-client';
import type { RideOrder } from '../../store/bank-step';
import { clearBookingDraft, useBookingDraft } from '../../store/booking-draft';
import { useIsOffline } from '../../store/connection';
import { useRideStore } from '../../store/ride';
import { orderRide } from './order-ride';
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
  /** What Request will hold on the card, if anything. */
  hold: number | undefined;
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
  const cardHolds = useConfig().data?.cardHolds;
  const isOffline = useIsOffline();

  const option = estimate?.options.find((offered) => offered.kind === kind) ?? estimate?.options[0];
  const earlier = quotes.earlierOptions.find((offered) => offered.kind === option?.kind);
  const terms = { cardsAllowed: city?.cardsAllowed ?? true, cashOnly: nextRide.data?.cashOnly ?? false };
  const payment = methods.data && ridePayment(methods.data, paymentMethodId, terms);

  const booking = useMutation({
    mutationFn: (order: RideOrder) => orderRide(order, quotes.renew),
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

  const order = pickup &&
    destination &&
    estimate &&
    option &&
    payment && {
      pickup,
      destination,
      cityId: estimate.cityId,
      kind: option.kind,
      quote: option,
      paymentMethodId: payment.method.id,
      splitCount,
      pickupNote: pickupNote.trim() || null,
    };
  const canRequest = order && nextRide.data && !nextRide.data.unpaidRideId && !isOffline;
  return {
    city,
    estimate,
    option,
    earlierPrice: option && earlier && !haveSameRange(option, earlier) ? earlier : undefined,
    payment,
    hold: cardHolds && payment?.method.type === 'CARD' ? option?.estimateHigh : undefined,
    nextRide: nextRide.data,
    loadError:
      quotes.error ?? (methods.data ? null : methods.error) ?? (nextRide.data ? null : nextRide.error),
    reload: () => {
      void refreshQueries('nextRideTerms', 'paymentMethods');
      // A second failure shows as `loadError` again.
      if (!estimate) quotes.renew().catch(() => undefined);
    },
    request: canRequest ? () => booking.mutate(order) : undefined,
    isRequesting: booking.isPending,
    // A card's refusal does not hold for the next way to pay.
    requestError: booking.variables?.paymentMethodId === payment?.method.id ? booking.error : null,
  };
}
