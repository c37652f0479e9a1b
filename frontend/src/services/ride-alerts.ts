import type { Ride } from '@ride-hailing/domain/api/rides';
import { isActive } from '@ride-hailing/domain/ride-rules';
import { roleIn, useRideStore } from '../store/ride';
import { scheduleExpectedArrival } from './expected-arrival';
import { haptic } from './haptics';
import type { PushGateway } from './push-gateway';
import { stopAll } from './stop-all';

/** Tells a rider of each turn that their ride takes. Returns the function that stops it. */
export function runRideAlerts(gateway: PushGateway): () => void {
  let hasRegistered = false;

  // Asked with the first ride, when the reason for the permission is plain.
  function registerFor({ ride }: { ride: Ride | null }): void {
    if (hasRegistered || !ride || !isActive(ride.status) || roleIn(ride) !== 'RIDER') return;
    hasRegistered = true;
    void gateway.register();
  }

  registerFor(useRideStore.getState());
  return stopAll([
    useRideStore.subscribe(registerFor),
    scheduleExpectedArrival(),
    gateway.onMessage(({ status }) =>
      haptic(status === 'ACCEPTED' || status === 'COMPLETED' ? 'success' : 'warning'),
    ),
  ]);
}
