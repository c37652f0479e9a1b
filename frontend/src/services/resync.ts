import { roleIn, seenVersion, showRide, useRideStore } from '../store/ride';
import { failedWith } from './api-error';
import { fetchActiveRide, fetchRide } from './api/rides';
import { applyRide } from './apply-ride';

/** Catches up on whatever the socket missed. It never rejects: the next reconnect tries again. */
export async function resyncRide(): Promise<void> {
  await Promise.allSettled([refreshShownRide(), adoptServersRide()]);
}

async function refreshShownRide(): Promise<void> {
  const rideId = useRideStore.getState().ride?.id;
  if (!rideId) return;
  try {
    await fetchRide(rideId);
  } catch (error) {
    const isGone = failedWith(error, 'NOT_FOUND') && useRideStore.getState().ride?.id === rideId;
    if (isGone) useRideStore.setState({ ride: null });
  }
}

/** Finds a ride that this phone does not hold: booked on another, or by a request whose reply was lost. */
async function adoptServersRide(): Promise<void> {
  const { ride, awaitingPayment } = await fetchActiveRide();
  if (ride) applyRide(ride);
  if (!awaitingPayment) return;
  // A driver must answer for the cash. A rider who has left the summary is not sent back to it.
  const isNew = seenVersion(awaitingPayment.id) === undefined;
  const isNewest = applyRide(awaitingPayment) === awaitingPayment;
  if (isNewest && (isNew || roleIn(awaitingPayment) === 'DRIVER')) showRide(awaitingPayment);
}
