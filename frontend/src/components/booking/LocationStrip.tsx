import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { startLocating, turnLocationOn } from '../../services/location';
import { Notice } from '../kit/Notice';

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
