import type { Ride } from '@ride-hailing/domain/api/rides';
import type { RideStatus } from '@ride-hailing/domain/vocabulary';
import { useBankStep } from '../store/bank-step';
import { roleIn, useRideStore } from '../store/ride';
import { useSession } from '../store/session';

/** Which set of screens exists. It comes from the saved stores, so a killed app reopens where it was. */
export type Stage = 'signedOut' | 'profile' | 'atBank' | 'riding' | 'summary' | 'driving' | 'tabs';

const RIDER_STAGES: Record<RideStatus, Stage> = {
  REQUESTED: 'riding',
  ACCEPTED: 'riding',
  ARRIVED: 'riding',
  IN_PROGRESS: 'riding',
  COMPLETED: 'summary',
  CANCELLED: 'riding',
  NO_DRIVER: 'riding',
};

function stageOfRide(ride: Ride | null): Stage {
  if (!ride) return 'tabs';
  return roleIn(ride) === 'DRIVER' ? 'driving' : RIDER_STAGES[ride.status];
}

export function useStage(): Stage {
  const user = useSession((state) => state.user);
  const rideStage = useRideStore((state) => stageOfRide(state.ride));
  const isAtBank = useBankStep((state) => state.step !== null);
  if (!user) return 'signedOut';
  if (!user.firstName) return 'profile';
  return isAtBank ? 'atBank' : rideStage;
}
