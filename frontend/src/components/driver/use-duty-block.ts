import { isVague } from '@ride-hailing/domain/ride-rules';
import { useAccount } from '../../hooks/server-data';
import { useIsOffline } from '../../store/connection';
import { devicePosition, useDeviceLocation } from '../../store/device-location';
import { useReach } from '../../store/reach';

type DutyBlock = 'PENDING' | 'SUSPENDED' | 'refused' | 'locating' | 'approximate' | 'vague' | 'offline';

/** The first reason why the driver cannot go online, or null. */
export function useDutyBlock(): DutyBlock | null {
  const status = useAccount()?.driverStatus ?? 'PENDING';
  const isOffline = useIsOffline();
  const isApproximate = useReach((reach) => reach.isPrecise === false);
  const location = useDeviceLocation((state) => {
    if (isApproximate && !state.standIn) return 'approximate';
    const position = devicePosition(state);
    if (position) return isVague(position) ? 'vague' : null;
    return state.access === 'refused' ? 'refused' : 'locating';
  });
  if (status !== 'VERIFIED') return status;
  return location ?? (isOffline ? 'offline' : null);
}
