import { scheduleExpectedArrival } from './expected-arrival';
import { haptic } from './haptics';
import type { PushGateway } from './push-gateway';
import { registerDevice } from './register-device';
import { stopAll } from './stop-all';

/** Tells a rider of each turn that their ride takes. Returns the function that stops it. */
export function runRideAlerts(gateway: PushGateway): () => void {
  return stopAll([
    registerDevice(gateway),
    scheduleExpectedArrival(),
    gateway.onMessage(({ status }) =>
      haptic(status === 'ACCEPTED' || status === 'COMPLETED' ? 'success' : 'warning'),
    ),
  ]);
}
