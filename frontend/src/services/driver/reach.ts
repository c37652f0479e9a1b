import { useDeviceLocation } from '../../store/device-location';
import { useReach } from '../../store/reach';
import { onForeground } from '../app-state';
import { hasPreciseAccess } from '../location-sensor';
import { allowAlerts } from '../push-notifications';
import { stopAll } from '../stop-all';
import { startBackgroundPositions, stopBackgroundPositions } from './background-positions';
import { isOnDuty, onDutyChange } from './on-duty';

/** With `mayAsk`, it opens the system's dialog for notifications if it still can. */
export async function checkSettings(mayAsk: boolean): Promise<void> {
  const [isPrecise, ringsInBackground] = await Promise.all([
    hasPreciseAccess().catch(() => null),
    allowAlerts(mayAsk).catch(() => false),
  ]);
  useReach.setState({ isPrecise, ringsInBackground });
}

function followDuty(): void {
  if (isOnDuty()) startBackgroundPositions();
  else stopBackgroundPositions();
}

function refresh(): void {
  void checkSettings(false);
  followDuty();
}

/** Keeps positions flowing in the background while on duty, and never otherwise. Returns the function that stops it. */
export function keepReachable(): () => void {
  refresh();
  return stopAll([
    onDutyChange(followDuty),
    onForeground(refresh),
    useDeviceLocation.subscribe((now, before) => {
      if (now.access === 'granted' && before.access !== 'granted') refresh();
    }),
    // The screens can close in mid-shift, and the task's next reading then starts the services again.
    (): void => void (isOnDuty() || stopBackgroundPositions()),
  ]);
}
