import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';
import { startLocating } from '../../services/location';
import { rideBeingDriven, useDriver } from '../../store/driver';
import { useRideStore } from '../../store/ride';

/** What a driver at work needs of the screens. It draws nothing. */
export function DriverDuty(): ReactElement | null {
  const isOnline = useDriver((state) => state.online);
  const isDriving = useRideStore((state) => rideBeingDriven(state) !== null);
  return isOnline || isDriving ? <AtWork /> : null;
}

/** A phone on the dashboard should not lock by itself. */
function AtWork(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(startLocating, []);
  return null;
}
