import type { Ride, RideRequest } from '@ride-hailing/domain/api/rides';
import { isActive } from '@ride-hailing/domain/ride-rules';
import type { Role } from '@ride-hailing/domain/vocabulary';
import { useSession } from './session';
import { createSavedStore } from './session-stores';

const REMEMBERED_RIDES = 20;

interface RideState {
  /** The ride on screen, in either role: active, or over and not yet dismissed. */
  ride: Ride | null;
  /** The highest version seen of the latest rides, so that a late copy cannot bring a dismissed one back. */
  versions: [rideId: string, version: number][];
  /** A booking that was sent and has had no verdict. */
  unanswered: { key: string; request: RideRequest } | null;
}

export const useRideStore = createSavedStore<RideState>('ride', {
  ride: null,
  versions: [],
  unanswered: null,
});

export function useCurrentRide(): Ride | null {
  return useRideStore((state) => state.ride);
}

/** The signed-in person's part in a ride, or null if it is not theirs. */
export function roleIn(ride: Ride): Role | null {
  const userId = useSession.getState().user?.id;
  if (ride.riderId === userId) return 'RIDER';
  return ride.driverId === userId ? 'DRIVER' : null;
}

export function seenVersion(rideId: string): number | undefined {
  return useRideStore.getState().versions.find(([id]) => id === rideId)?.[1];
}

/** Records a copy of a ride, and returns false if it is out of date or belongs to an ended session. */
export function takeRide(copy: Ride): boolean {
  if (!roleIn(copy) || copy.version < (seenVersion(copy.id) ?? 0)) return false;
  useRideStore.setState(({ ride, versions, unanswered }) => {
    const supersedes = isActive(copy.status) && !(ride && isActive(ride.status) && startsLater(ride, copy));
    const others = versions.filter(([id]) => id !== copy.id);
    return {
      ride: copy.id === ride?.id || supersedes ? copy : ride,
      versions: [[copy.id, copy.version] as [string, number], ...others].slice(0, REMEMBERED_RIDES),
      unanswered: supersedes ? null : unanswered,
    };
  });
  return true;
}

// A driver may accept a ride that was requested before their last one, so acceptance counts first.
function startsLater(ride: Ride, other: Ride): boolean {
  return Date.parse(ride.acceptedAt ?? ride.createdAt) > Date.parse(other.acceptedAt ?? other.createdAt);
}

/** Puts a ride that is over on screen, unless one is active. */
export function showRide(finished: Ride): void {
  const { ride } = useRideStore.getState();
  if (ride?.id === finished.id || (ride && isActive(ride.status)) || !roleIn(finished)) return;
  useRideStore.setState({ ride: finished });
}

/** Leaves the screen of a ride that is over. An active ride cannot be dismissed. */
export function dismissRide(): void {
  useRideStore.setState(({ ride }) => ({ ride: ride && isActive(ride.status) ? ride : null }));
}
