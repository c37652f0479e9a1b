import { Accuracy, requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import { readingOf, type SensorListener } from './location-reading';

/** Asks for permission and, once it is given, reports positions until the app closes. */
export async function watchSensor(listener: SensorListener): Promise<void> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return listener.onRefused();
  await watchPositionAsync({ accuracy: Accuracy.High, timeInterval: 1000, distanceInterval: 0 }, (location) =>
    listener.onReading(readingOf(location)),
  );
}
