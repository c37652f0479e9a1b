import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, Platform } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { startLocating } from '../../services/location';
import { Notice } from '../kit/Notice';
import { showToast } from '../kit/Toast';

function openSettings(): void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    subscription.remove();
    startLocating();
  });
  void Linking.openSettings();
}

/** After a refusal the app may not ask again, so this leads to where access is given. */
export function turnLocationOn(): void {
  if (Platform.OS !== 'web') return openSettings();
  startLocating();
  showToast(i18n.t('booking.home.allowInBrowser'), 'info');
}

/** Says why there is no position, and leads to where that is mended. */
export function LocationStrip({ access }: { access: 'refused' | 'no-signal' }): ReactElement {
  const { t } = useTranslation();
  if (access === 'no-signal') {
    const retry = { label: t('common.retry'), onPress: startLocating };
    return <Notice icon="location-outline" message={t('booking.home.noSignal')} action={retry} />;
  }
  return (
    <Notice
      icon="location-outline"
      message={t('booking.home.refused')}
      action={{ label: t('booking.home.turnOn'), onPress: turnLocationOn }}
    />
  );
}
