import { PING_INTERVAL_MS } from '@ride-hailing/domain/timings';
import * as Location from 'expo-location';
import { i18n } from '../../i18n/i18n';
import { useReach } from '../../store/reach';
import { colors } from '../../theme/theme';
import { isAway } from '../app-state';
import { createQueue } from '../in-order';

export const SHIFT_TASK = 'driver-shift';

const inOrder = createQueue();

function shiftOptions(): Location.LocationTaskOptions {
  return {
    accuracy: Location.Accuracy.Highest,
    timeInterval: PING_INTERVAL_MS,
    distanceInterval: 0,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // An iPhone would stop for good once the car has stood a while.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('driver.home.online'),
      notificationBody: i18n.t('shift.service'),
      notificationColor: colors.action,
    },
  };
}

/** Under the while-in-use permission, both systems let this begin only with the app in front. */
export function startBackgroundPositions(): void {
  inOrder(async () => {
    if (!isAway())
      await Location.startLocationUpdatesAsync(SHIFT_TASK, shiftOptions()).catch(() => undefined);
    useReach.setState({ runsInBackground: await Location.hasStartedLocationUpdatesAsync(SHIFT_TASK) });
  });
}

export function stopBackgroundPositions(): void {
  inOrder(async () => {
    useReach.setState({ runsInBackground: null });
    if (await Location.hasStartedLocationUpdatesAsync(SHIFT_TASK))
      await Location.stopLocationUpdatesAsync(SHIFT_TASK);
  });
}
