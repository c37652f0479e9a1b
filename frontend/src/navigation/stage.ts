import type { Ride } from '@ride-hailing/domain/api/rides';
import { roleIn, useRideStore } from '../store/ride';
import { useSession } from '../store/session';

/** Which set of screens exists. It comes from the saved stores, so a killed app reopens where it was. */
export type Stage = 'signedOut' | 'profile' | 'riding' | 'summary' | 'driving' | 'tabs';

function stageOfRide(ride: Ride | null): Stage {
  if (!ride) return 'tabs';
  if (roleIn(ride) === 'DRIVER') return 'driving';
  return ride.status === 'COMPLETED' ? 'summary' : 'riding';
}

export function useStage(): Stage {
  const user = useSession((state) => state.user);
  const rideStage = useRideStore((state) => stageOfRide(state.ride));
  if (!user) return 'signedOut';
  return user.firstName ? rideStage : 'profile';
}
