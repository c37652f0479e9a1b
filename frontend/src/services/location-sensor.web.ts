import type { SensorListener } from './location-reading';

/** expo-location's browser watch reports no errors and mixes its ids with the browser's, which drops positions. */
export async function watchSensor(listener: SensorListener): Promise<void> {
  const watchId = navigator.geolocation.watchPosition(
    listener.onReading,
    (error) => {
      if (error.code !== error.PERMISSION_DENIED) return listener.onNoSignal();
      navigator.geolocation.clearWatch(watchId);
      listener.onRefused();
    },
    { enableHighAccuracy: true },
  );
}

/** A browser does not say. Its readings' accuracy does. */
export async function hasPreciseAccess(): Promise<boolean | null> {
  return null;
}
