import { useAccount } from '../../hooks/server-data';
import { useIsOffline } from '../../store/connection';
import { devicePosition, useDeviceLocation } from '../../store/device-location';

type DutyBlock = 'PENDING' | 'SUSPENDED' | 'refused' | 'locating' | 'offline';

/** The first reason why the driver cannot go online, or null. */
export function useDutyBlock(): DutyBlock | null {
  const status = useAccount()?.driverStatus ?? 'PENDING';
  const isOffline = useIsOffline();
  const location = useDeviceLocation((state) => {
    if (devicePosition(state)) return null;
    return state.access === 'refused' ? 'refused' : 'locating';
  });
  if (status !== 'VERIFIED') return status;
  return location ?? (isOffline ? 'offline' : null);
}
