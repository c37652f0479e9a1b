import {
  Accuracy,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { readingOf, type SensorListener } from './location-reading';

/** Reports positions until the app closes. Without `mayAsk`, it opens none of the phone's dialogs. */
export async function watchSensor(listener: SensorListener, mayAsk: boolean): Promise<void> {
  if (mayAsk && !(await requestForegroundPermissionsAsync()).granted) return listener.onRefused();
  if (!mayAsk && !(await hasServicesEnabledAsync())) return listener.onLost();
  await watchPositionAsync(
    { accuracy: Accuracy.High, timeInterval: 1000, distanceInterval: 0, mayShowUserSettingsDialog: mayAsk },
    (location) => listener.onReading(readingOf(location)),
    // An iPhone ends the watch at its first error, as when location is switched off.
    listener.onLost,
  );
}
