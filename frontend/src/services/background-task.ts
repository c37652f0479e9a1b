import { MINUTE_MS, PING_INTERVAL_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { useConnection } from '../store/connection';
import { useDeviceLocation } from '../store/device-location';
import { holdServices } from './app-services';
import { SHIFT_TASK, stopBackgroundPositions } from './driver/background-positions';
import { isOnDuty, onDutyChange } from './driver/on-duty';
import { pingNow } from './driver/pings';
import { takeReading } from './location';
import { refreshNetwork } from './network';

// The entry file imports this, so that the task exists when the system starts the app with no screen.

/** expo-task-manager keeps Android's timers running for ten minutes at most, counted from a moment with no call pending. */
const RENEW_AFTER_MS = 5 * MINUTE_MS;
const LONGEST_VIGIL_MS = 9 * MINUTE_MS;

let shift: ReturnType<typeof holdServices> | undefined;
let vigil: { since: number; end: () => void } | undefined;

/**
 * Behind another app, Android runs timers only while one of the task's calls is pending, and closes an app that has
 * no screen 2 s after the last. So one call stays pending, and gives way just before a reading that will renew it.
 */
async function keepVigil(): Promise<void> {
  if (vigil) {
    const isDue = performance.now() - vigil.since > RENEW_AFTER_MS;
    if (isDue) setTimeout(vigil.end, PING_INTERVAL_MS - SECOND_MS);
    return;
  }
  await new Promise<void>((end) => {
    vigil = { since: performance.now(), end };
    setTimeout(end, LONGEST_VIGIL_MS);
  });
  vigil = undefined;
}

function endShift(): void {
  vigil?.end();
  shift?.release();
  shift = undefined;
}

defineTask<{ locations?: LocationObject[] } | null>(SHIFT_TASK, async ({ data }) => {
  shift ??= holdServices();
  await shift.ready;
  if (!isOnDuty()) {
    stopBackgroundPositions();
    return endShift();
  }
  const location = data?.locations?.at(-1);
  if (location) takeReading(location);
  else useDeviceLocation.setState({ access: 'no-signal' });
  // iOS tells an app in the background nothing of the network.
  if (!useConnection.getState().hasNetwork) refreshNetwork();
  if (Platform.OS !== 'android') return;
  pingNow();
  await keepVigil();
});

// The wait lets the server hear of Go offline first.
onDutyChange(() => setTimeout(() => isOnDuty() || endShift(), PING_INTERVAL_MS));
