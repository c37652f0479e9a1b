import type { Route } from '@ride-hailing/domain/api/areas';
import type { TripSize } from '@ride-hailing/domain/fare';
import { devicePosition, useDeviceLocation } from '../../store/device-location';
import { useEtaS } from '../ride/use-eta';

/** What the driver's own car has left of a route. */
export function useWayLeft(route: Route | null): TripSize | null {
  const etaS = useEtaS(route, useDeviceLocation(devicePosition));
  if (!route || etaS === null) return null;
  return {
    durationS: etaS,
    distanceM: route.durationS === 0 ? 0 : (route.distanceM * etaS) / route.durationS,
  };
}
