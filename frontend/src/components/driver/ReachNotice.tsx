import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useReach } from '../../store/reach';
import { Notice } from '../kit/Notice';

/** Says what a driver would miss behind another app, and how to mend it. */
export function ReachNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { runsInBackground, ringsInBackground, needsTap } = useReach();
  if (needsTap) return <Notice icon="volume-mute-outline" message={t('shift.needsTap')} />;
  if (runsInBackground !== false && ringsInBackground !== false) return null;
  const lack = runsInBackground === false ? 'foregroundOnly' : 'muted';
  return (
    <Notice
      icon={lack === 'muted' ? 'notifications-off-outline' : 'phone-portrait-outline'}
      title={t(`shift.${lack}.title`)}
      message={t(`shift.${lack}.message`)}
      action={{ label: t('shift.settings'), onPress: () => void Linking.openSettings() }}
    />
  );
}
