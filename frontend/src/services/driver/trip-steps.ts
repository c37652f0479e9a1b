import type { Ride } from '@ride-hailing/domain/api/rides';
import { rideBeingDriven } from '../../store/driver';
import { dismissRide, useRideStore } from '../../store/ride';
import { clearTripLog, logEnd, logFix, logOf, useTripLog } from '../../store/trip-log';
import { failedWith } from '../api-error';
import { endTrip, markArrived, startTrip, stateCash } from '../api/rides';
import { resyncRide } from '../resync';
import { serverNow } from '../server-clock';
import { ownFix } from './own-fix';

/** A step refused for the ride's status means that this phone missed a change, such as a cancellation. */
function catchUp(error: unknown): never {
  if (failedWith(error, 'WRONG_RIDE_STATUS', 'NOT_FOUND')) void resyncRide();
  throw error;
}

export function arrive(rideId: string): Promise<Ride> {
  return markArrived(rideId, ownFix() ?? undefined).catch(catchUp);
}

export async function start(rideId: string): Promise<Ride> {
  const fix = ownFix();
  const ride = await startTrip(rideId, fix ?? undefined).catch(catchUp);
  if (fix) logFix(rideId, { ...fix, ts: Date.parse(ride.startedAt ?? '') || fix.ts });
  return ride;
}

/** The first call fixes the time and the trace, which every retry sends again, also after a restart. */
export function end(rideId: string): Promise<Ride> {
  const tappedBefore = logOf(rideId).endTappedAt;
  const fix = tappedBefore === null ? ownFix() : null;
  const tappedAt = tappedBefore ?? serverNow();
  if (fix) logFix(rideId, fix);
  logEnd(rideId, tappedAt);
  const request = { endedAt: new Date(tappedAt).toISOString(), fixes: logOf(rideId).fixes };
  return endTrip(rideId, request).catch(catchUp);
}

export async function confirmCash(rideId: string, received: number): Promise<void> {
  await stateCash(rideId, received).catch(catchUp);
  dismissRide();
}

/** No position stays on the phone once its trip is over. Returns the function that stops it. */
export function forgetEndedTrips(): () => void {
  return useRideStore.subscribe((state) => {
    const { rideId } = useTripLog.getState();
    if (rideId !== null && rideId !== rideBeingDriven(state)?.id) clearTripLog();
  });
}
