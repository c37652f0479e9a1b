import type { Ride, RideRequest } from '@ride-hailing/domain/api/rides';
import { isActive } from '@ride-hailing/domain/ride-rules';
import type { Role } from '@ride-hailing/domain/vocabulary';
import { array, nullable, number, string, tuple, type } from 'superstruct';
import { migrateRide } from './migrate-ride';
import { reduceRide, versionSeen, type RideEvent, type ShownRide } from './ride-reducer';
import { migrated, SAVED_RIDE } from './saved-format';
import { useSession } from './session';
import { createSavedStore } from './session-stores';

interface RideState extends ShownRide {
  /** A booking that was sent and has had no verdict. */
  unanswered: { key: string; request: RideRequest } | null;
}

const REQUEST = type({ quoteId: string(), paymentMethodId: string(), splitCount: number() });

/** `ride` and `versions` change only through `dispatchRide`. */
export const useRideStore = createSavedStore<RideState>(
  'ride',
  { ride: null, versions: [], unanswered: null },
  {
    ride: nullable(SAVED_RIDE),
    versions: array(tuple([string(), number()])),
    unanswered: nullable(type({ key: string(), request: REQUEST })),
  },
  (saved: { ride: unknown }, version) => ({
    ...saved,
    ride: saved.ride && migrated(saved.ride, version, migrateRide),
  }),
);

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
  return versionSeen(useRideStore.getState(), rideId);
}

/** Returns false for an event that was ignored, such as an outdated copy. */
export function dispatchRide(event: RideEvent): boolean {
  const before = useRideStore.getState();
  const after = reduceRide(before, event);
  if (after === before) return false;
  // An active ride is the verdict on a booking whose reply was lost.
  const isAnswered = after.ride !== before.ride && after.ride && isActive(after.ride.status);
  useRideStore.setState(isAnswered ? { ...after, unanswered: null } : after);
  return true;
}

/** Leaves the screen of a ride that is over. An active ride cannot be dismissed. */
export function dismissRide(): void {
  dispatchRide({ type: 'dismissed' });
}
