import { Linking, Platform } from 'react-native';
import { showToast } from '../components/kit/Toast';
import { i18n } from '../i18n/i18n';
import { useDeviceLocation } from '../store/device-location';
import { onForeground } from './app-state';
import { readingOf, type SensedLocation } from './location-reading';
import { watchSensor } from './location-sensor';

let watching = false;
let stopAwaiting: (() => void) | undefined;

function onReturnToApp(act: () => void): void {
  stopAwaiting?.();
  stopAwaiting = onForeground(() => {
    stopAwaiting?.();
    act();
  });
}

export function takeReading(location: SensedLocation): void {
  const fix = readingOf(location);
  if (fix) useDeviceLocation.setState({ access: 'granted', fix });
}

function locate(mayAsk: boolean): void {
  if (watching) return;
  watching = true;
  const giveUp = (access: 'refused' | 'no-signal'): void => {
    watching = false;
    useDeviceLocation.setState({ access, fix: null });
  };
  const onLost = (): void => {
    giveUp('no-signal');
    // Closing one of Android's dialogs counts as a return, so asking here would never end.
    onReturnToApp(() => locate(false));
  };
  watchSensor(
    {
      onReading: takeReading,
      onRefused: () => giveUp('refused'),
      onNoSignal: () => useDeviceLocation.setState({ access: 'no-signal' }),
      onLost,
    },
    mayAsk,
  ).catch(onLost);
}

/**
 * Feeds the device-location store for as long as the app is open. It can be called at any time: it does nothing
 * while a watch runs, and asks again after a refusal.
 */
export function startLocating(): void {
  locate(true);
}

/** After a refusal the app may not ask again, so this leads to where access is given. */
export function turnLocationOn(): void {
  if (Platform.OS === 'web') {
    startLocating();
    showToast(i18n.t('booking.home.allowInBrowser'), 'info');
  } else {
    onReturnToApp(startLocating);
    void Linking.openSettings();
  }
}
