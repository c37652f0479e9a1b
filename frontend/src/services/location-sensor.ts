import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import type { SensorListener } from './location-reading';

/** Reports positions until the app closes. Without `mayAsk`, it opens none of the phone's dialogs. */
export async function watchSensor(listener: SensorListener, mayAsk: boolean): Promise<void> {
  if (mayAsk && !(await requestForegroundPermissionsAsync()).granted) return listener.onRefused();
  if (!mayAsk && !(await hasServicesEnabledAsync())) return listener.onLost();
  await watchPositionAsync(
    { accuracy: Accuracy.High, timeInterval: 1000, distanceInterval: 0, mayShowUserSettingsDialog: mayAsk },
    listener.onReading,
    // An iPhone ends the watch at its first error, as when location is switched off.
    listener.onLost,
  );
}

/** A permission that is granted can still be for an approximate position, which is kilometres off. Null if refused. */
export async function hasPreciseAccess(): Promise<boolean | null> {
  const { granted, android, ios } = await getForegroundPermissionsAsync();
  return granted ? android?.accuracy !== 'coarse' && ios?.accuracy !== 'reduced' : null;
}
