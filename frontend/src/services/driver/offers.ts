import { rideBeingDriven, useOffer } from '../../store/driver';
import { useRideStore } from '../../store/ride';
import { isUnanswered } from '../api-error';
import { resyncRide } from '../resync';
import { acceptOffer, declineOffer, onServerEvent, onSocketConnect } from '../socket';
import { stopAll } from '../stop-all';

/** The server greets a new connection with the open offer. One that has not come by then is dead. */
const GREETING_MS = 3000;

/** Keeps the open offer in its store for exactly as long as it can be won. Returns the function that stops it. */
export function followOffers(): () => void {
  let expiry: ReturnType<typeof setTimeout> | undefined;
  function closeAfter(delayMs: number): void {
    clearTimeout(expiry);
    expiry = setTimeout(() => useOffer.setState({ offer: null }), delayMs);
  }
  return stopAll([
    onServerEvent('ride:request', (offer) => {
      useOffer.setState({ offer: { ...offer, closesAt: performance.now() + offer.expiresInMs } });
      closeAfter(offer.expiresInMs);
    }),
    onSocketConnect(() => {
      const { offer } = useOffer.getState();
      if (offer) closeAfter(Math.min(GREETING_MS, offer.closesAt - performance.now()));
    }),
    onServerEvent('request:withdrawn', ({ offerId }) => closeOffer(offerId)),
    useRideStore.subscribe((state) => {
      if (rideBeingDriven(state)) useOffer.setState({ offer: null });
    }),
    (): void => clearTimeout(expiry),
  ]);
}

function closeOffer(offerId: string): void {
  if (useOffer.getState().offer?.offerId === offerId) useOffer.setState({ offer: null });
}

/** Without a connection it fails at once and is never sent later; the driver may tap again while the offer lasts. */
export async function takeOffer(offerId: string): Promise<void> {
  try {
    await acceptOffer(offerId);
  } catch (error) {
    // Only the reply may have been lost, in which case the ride is this driver's.
    if (isUnanswered(error)) void resyncRide();
    else closeOffer(offerId);
    throw error;
  }
}

export function passOffer(offerId: string): void {
  closeOffer(offerId);
  // A decline that is lost ends the same way, by the offer's deadline.
  declineOffer(offerId).catch(() => undefined);
}
