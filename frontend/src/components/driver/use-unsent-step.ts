import type { Ride } from '@ride-hailing/domain/api/rides';
import { useSyncExternalStore } from 'react';
import { stopAll } from '../../services/stop-all';
import { unsentStep, useFirstTry, useTripLog, type TripStep } from '../../store/trip-log';

function subscribe(listener: () => void): () => void {
  return stopAll([useTripLog.subscribe(listener), useFirstTry.subscribe(listener)]);
}

export function useUnsentStep(ride: Ride): TripStep | null {
  return useSyncExternalStore(subscribe, () => unsentStep(ride));
}
