import type { Fix } from '@ride-hailing/domain/api/common';
import type { Point } from '@ride-hailing/domain/geo';
import { nullable, number, type } from 'superstruct';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { SensorReading } from '../services/location-reading';
import { POINT } from './saved-format';
import { savedAs } from './session-stores';

export interface DeviceLocation {
  /** `no-signal`: not refused, but location is switched off or finds nothing. */
  access: 'asking' | 'granted' | 'refused' | 'no-signal';
  /** The sensor's last reading, with `ts` on the phone's clock. */
  fix: SensorReading | null;
  /** Under the demo, a place that acts as the device's position. */
  standIn: Fix | null;
}

export const useDeviceLocation = create<DeviceLocation>()(
  persist((): DeviceLocation => ({ access: 'asking', fix: null, standIn: null }), {
    ...savedAs<DeviceLocation, Pick<DeviceLocation, 'standIn'>>('stand-in', {
      standIn: nullable(type({ ...POINT, ts: number() })),
    }),
    partialize: ({ standIn }) => ({ standIn }),
  }),
);

/** Where the device counts as being. Use it as a selector. */
export function devicePosition({ fix, standIn }: DeviceLocation): Fix | null {
  return standIn ?? fix;
}

/** Null goes back to the sensor. */
export function standAt(place: (Point & { heading?: number }) | null): void {
  const standIn = place && { lat: place.lat, lng: place.lng, heading: place.heading, ts: Date.now() };
  useDeviceLocation.setState({ standIn });
}
