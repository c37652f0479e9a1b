import { useTranslation } from 'react-i18next';
import { startLocating, turnLocationOn } from '../../services/location';
import { useDeviceLocation } from '../../store/device-location';
import { useReach } from '../../store/reach';

/** The action of a notice about a missing or vague position, if there is anything to do but wait. */
export function useLocationRemedy(): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const access = useDeviceLocation((location) => location.access);
  const isApproximate = useReach((reach) => reach.isPrecise === false);
  if (isApproximate) return { label: t('shift.settings'), onPress: turnLocationOn };
  if (access === 'refused') return { label: t('driver.home.allowLocation'), onPress: turnLocationOn };
  return access === 'no-signal' ? { label: t('common.retry'), onPress: startLocating } : undefined;
}
