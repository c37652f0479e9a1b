import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goOnline } from '../../services/driver/availability';
import { useDriver, useSilence } from '../../store/driver';
import { useReach } from '../../store/reach';
import { Notice } from '../kit/Notice';
import { showErrorToast } from '../kit/Toast';
import { useLocationRemedy } from './use-location-remedy';

/** Says when riders cannot see this phone: another took over, or its positions are not getting through. */
export function DutyNotices(): ReactElement | null {
  const { t } = useTranslation();
  const isDisplaced = useDriver((state) => state.stoppedBy === 'ONLINE_ELSEWHERE');
  const silence = useSilence((state) => state.cause);
  const remedy = useLocationRemedy();
  const isApproximate = useReach((reach) => reach.isPrecise === false);
  const vagueHelp = `driver.blocked.${isApproximate ? 'approximate' : 'vague'}.message` as const;
  const takeOver = useMutation({ mutationFn: goOnline, onError: showErrorToast });

  if (isDisplaced) {
    return (
      <Notice
        icon="phone-portrait-outline"
        message={t('driver.notices.elsewhere')}
        action={{ label: t('driver.notices.useThisPhone'), onPress: takeOver.mutate }}
      />
    );
  }
  if (!silence) return null;
  return (
    <Notice
      tone="red"
      title={t('driver.notices.silent')}
      message={silence === 'vague' ? t(vagueHelp) : t(`driver.notices.${silence}`)}
      action={silence === 'connection' ? undefined : remedy}
    />
  );
}
