import type { City } from '@ride-hailing/domain/api/areas';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { cityAt } from '@ride-hailing/domain/service-area';
import { useEffect, useState } from 'react';
import { useConfig } from '../../hooks/server-data';
import { startLocating } from '../../services/location';
import { devicePosition, standAt, useDeviceLocation, type DeviceLocation } from '../../store/device-location';
import { useServedCities } from './use-served-cities';

/** GPS wanders by this much while the phone lies still. */
const JITTER_M = 20;
/** A fix vaguer than this does not say at which door the rider stands. */
const VAGUEST_PICKUP_M = 100;

export interface Whereabouts {
  access: DeviceLocation['access'];
  /** Changes only when the device really moves. */
  position: Point | null;
  isVague: boolean;
  city: City | undefined;
}

function steadied(shown: Point | null): Point | null {
  const now = devicePosition(useDeviceLocation.getState());
  if (shown && now && metresBetween(shown, now) < JITTER_M) return shown;
  return now && { lat: now.lat, lng: now.lng };
}

/** Where the device is and in which city. The first use asks for location access. */
export function useWhereabouts(): Whereabouts {
  const cities = useServedCities();
  const access = useDeviceLocation((location) => location.access);
  const isVague = useDeviceLocation(
    (location) => (devicePosition(location)?.accuracy ?? 0) > VAGUEST_PICKUP_M,
  );
  const { data: config } = useConfig();
  const [position, setPosition] = useState(() => steadied(null));

  useEffect(() => {
    if (useDeviceLocation.getState().access === 'asking') startLocating();
    const update = (): void => setPosition(steadied);
    update();
    return useDeviceLocation.subscribe(update);
  }, []);

  // The real service may later answer at the address where the demo ran.
  useEffect(() => {
    if (config && !config.demo) standAt(null);
  }, [config]);

  return { access, position, isVague, city: position ? cityAt(cities, position) : undefined };
}
