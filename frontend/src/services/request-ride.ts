import type { Ride, RideRequest } from '@ride-hailing/domain/api/rides';
import { isActive } from '@ride-hailing/domain/ride-rules';
import { useRideStore } from '../store/ride';
import { failedWith, isUnanswered } from './api-error';
import { createRide } from './api/rides';
import { retryWhileBusy } from './busy-retry';
import { resyncRide } from './resync';

/**
 * Books a ride and puts it on screen. When no answer comes, the booking may still have been made: the socket or the
 * resync after reconnecting brings it, and a second try sends the same key, so it is never made twice.
 */
export async function requestRide(request: RideRequest): Promise<Ride> {
  const { unanswered } = useRideStore.getState();
  const isRetry = unanswered && JSON.stringify(unanswered.request) === JSON.stringify(request);
  const key = isRetry ? unanswered.key : newKey();
  await useRideStore.setState({ unanswered: { key, request } });
  try {
    const ride = await retryWhileBusy(() => createRide(request, key));
    useRideStore.setState({ unanswered: null });
    return ride;
  } catch (error) {
    // Neither a busy server nor a wait for the bank is a verdict on this key.
    const isUndecided =
      isUnanswered(error) || failedWith(error, 'BUSY', 'CARD_NEEDS_ACTION', 'BANK_UNAVAILABLE');
    if (!isUndecided) useRideStore.setState({ unanswered: null });
    if (failedWith(error, 'RIDE_ALREADY_ACTIVE')) await resyncRide();
    const { ride } = useRideStore.getState();
    if (ride && isActive(ride.status)) return ride;
    throw error;
  }
}

/** Only has to differ from this rider's other keys; it is no secret. */
function newKey(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
