import type { Fix } from '@ride-hailing/domain/api/common';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { atPickupOf } from '@ride-hailing/domain/at-pickup';
import { nullable, number, string } from 'superstruct';
import { createSavedStore } from './session-stores';

interface PickupWait {
  rideId: string | null;
  /** On the server's clock. Null while the car is still away, and 0 if this phone never saw it away. */
  reachedAt: number | null;
}

/** The server counts a no-show's wait from when the car reached the pickup, if that came after Arrived. */
export const usePickupWait = createSavedStore<PickupWait>(
  'pickup-wait',
  { rideId: null, reachedAt: null },
  { rideId: nullable(string()), reachedAt: nullable(number()) },
);

/** For each fix that the server is sent from the tap on Arrived until Start. */
export function noteWaitingAt(ride: Ride, fix: Fix): void {
  const { rideId, reachedAt } = usePickupWait.getState();
  const isFirst = rideId !== ride.id;
  if (!isFirst && reachedAt !== null) return;
  const isThere = atPickupOf(ride)(fix);
  if (isFirst) usePickupWait.setState({ rideId: ride.id, reachedAt: isThere ? 0 : null });
  else if (isThere) usePickupWait.setState({ reachedAt: fix.ts });
}
