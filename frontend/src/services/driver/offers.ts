import type { Offer } from '@ride-hailing/domain/api/drivers';
import { rideBeingDriven, useOffer } from '../../store/driver';
import { useRideStore } from '../../store/ride';
import { isUnanswered } from '../api-error';
import { postAccept, postDecline } from '../api/duty';
import { resyncRide } from '../resync';
import { acceptOffer, declineOffer, onServerEvent, onSocketConnect, socket } from '../socket';
import { stopAll } from '../stop-all';

/** The server greets a new connection with the open offer. One that has not come by then is dead. */
const GREETING_MS = 3000;

let expiry: ReturnType<typeof setTimeout> | undefined;
/** Until its decline has been heard, the server repeats it. */
let declinedId: string | undefined;

function closeAfter(delayMs: number): void {
  clearTimeout(expiry);
  expiry = setTimeout(() => closeOffer(), delayMs);
}

export function openOffer(offer: Offer): void {
  if (offer.offerId === declinedId || rideBeingDriven()?.id === offer.rideId) return;
  useOffer.setState({ offer: { ...offer, closesAt: performance.now() + offer.expiresInMs } });
  closeAfter(offer.expiresInMs);
}

/** Without an id, whichever is open. */
export function closeOffer(offerId?: string): void {
  const { offer } = useOffer.getState();
  if (offer && offer.offerId === (offerId ?? offer.offerId)) useOffer.setState({ offer: null });
}

/** Keeps the open offer in its store for exactly as long as it can be won. Returns the function that stops it. */
export function followOffers(): () => void {
  declinedId = undefined;
  return stopAll([
    onServerEvent('ride:request', openOffer),
    onSocketConnect(() => {
      const { offer } = useOffer.getState();
      if (offer) closeAfter(Math.min(GREETING_MS, offer.closesAt - performance.now()));
    }),
    onServerEvent('request:withdrawn', ({ offerId }) => closeOffer(offerId)),
    useRideStore.subscribe((state) => {
      if (rideBeingDriven(state)) closeOffer();
    }),
    (): void => clearTimeout(expiry),
  ]);
}

/** Without a connection it fails at once and is never sent later; the driver may tap again while the offer lasts. */
export async function takeOffer(offerId: string): Promise<void> {
  try {
    await (socket.connected ? acceptOffer : postAccept)(offerId);
  } catch (error) {
    // Only the reply may have been lost, in which case the ride is this driver's.
    if (isUnanswered(error)) void resyncRide();
    else closeOffer(offerId);
    throw error;
  }
}

export function passOffer(offerId: string): void {
  declinedId = offerId;
  closeOffer(offerId);
  // A decline that is lost ends the same way, by the offer's deadline.
  (socket.connected ? declineOffer : postDecline)(offerId).catch(() => undefined);
}
