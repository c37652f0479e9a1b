import { isOffline } from '../store/connection';
import { dispatchRide, useRideStore } from '../store/ride';
import { failedWith } from './api-error';
import { fetchActiveRide, fetchRide } from './api/rides';
import { applyRide } from './apply-ride';
import { retryDelayMs } from './backoff';

/** Catches up on whatever the socket missed, and resolves to whether that worked. */
export async function resyncRide(): Promise<boolean> {
  const outcomes = await Promise.allSettled([refreshShownRide(), adoptServersRide()]);
  return outcomes.every(({ status }) => status === 'fulfilled');
}

/** Resyncs on request, one at a time, and again with backoff until one works. */
export function createResyncer(): { request: () => void; stop: () => void } {
  let state: 'idle' | 'busy' | 'stopped' = 'idle';
  let isRequested = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function run(failures: number): Promise<void> {
    isRequested = false;
    const hasWorked = await resyncRide();
    if (state === 'stopped') return;
    // Offline there is no point: coming back asks again.
    if (isOffline() || (hasWorked && !isRequested)) state = 'idle';
    else timer = setTimeout(() => void run(failures + 1), retryDelayMs(failures));
  }

  return {
    request(): void {
      isRequested = true;
      if (state !== 'idle') return;
      state = 'busy';
      void run(0);
    },
    stop(): void {
      state = 'stopped';
      clearTimeout(timer);
    },
  };
}

async function refreshShownRide(): Promise<void> {
  const rideId = useRideStore.getState().ride?.id;
  if (!rideId) return;
  try {
    await fetchRide(rideId);
  } catch (error) {
    if (!failedWith(error, 'NOT_FOUND')) throw error;
    dispatchRide({ type: 'notFound', rideId });
  }
}

/** Finds a ride that this phone does not hold: booked on another, or by a request whose reply was lost. */
async function adoptServersRide(): Promise<void> {
  const { ride, awaitingPayment } = await fetchActiveRide();
  if (ride) applyRide(ride);
  if (awaitingPayment) applyRide(awaitingPayment, 'awaitingPayment');
}
