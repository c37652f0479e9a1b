import { useDeviceLocation } from '../store/device-location';
import { watchSensor } from './location-sensor';

let watching = false;

/**
 * Feeds the device-location store for as long as the app is open. It can be called at any time: it does nothing
 * while a watch runs, and asks again after a refusal.
 */
export function startLocating(): void {
  if (watching) return;
  watching = true;
  const giveUp = (access: 'refused' | 'no-signal'): void => {
    watching = false;
    useDeviceLocation.setState({ access, fix: null });
  };
  watchSensor({
    onReading: (fix) => useDeviceLocation.setState({ access: 'granted', fix }),
    onRefused: () => giveUp('refused'),
    onNoSignal: () => useDeviceLocation.setState({ access: 'no-signal' }),
  }).catch(() => giveUp('no-signal'));
}
