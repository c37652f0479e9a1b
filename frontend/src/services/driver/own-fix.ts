import type { Fix } from '@ride-hailing/domain/api/common';
import { roundedPoint } from '@ride-hailing/domain/geo';
import { FIX_STALE_MS, PING_INTERVAL_MS } from '@ride-hailing/domain/timings';
import { Platform } from 'react-native';
import { useDeviceLocation } from '../../store/device-location';
import type { SensorReading } from '../location-reading';
import { serverNow } from '../server-clock';

const DRIVING_MPS = 3;
const RECENT_MS = PING_INTERVAL_MS;
/** How long the sensor gets to report again after the app has slept. */
const WARM_UP_MS = 3 * PING_INTERVAL_MS;

let lastAskedAt: number | null = null;
let wokeAt = -Infinity;

/**
 * Where the car is now, stamped with the server's time, or null if the phone does not know. The ping timer asks all
 * the time, so a long pause between calls means that the app was asleep.
 */
export function ownFix(): Fix | null {
  const now = Date.now();
  if (now - (lastAskedAt ?? now) > FIX_STALE_MS) wokeAt = now;
  lastAskedAt = now;

  const { standIn, fix, access } = useDeviceLocation.getState();
  const place = standIn ?? (fix && stillHolds(fix, now, access === 'no-signal') ? fix : null);
  if (!place) return null;
  const { heading, accuracy } = place;
  return { ...roundedPoint(place), heading: heading && Math.round(heading), accuracy, ts: serverNow() };
}

/**
 * A parked iPhone or browser reports nothing, so its last reading stands until the sensor fails. That of a car that
 * drove into a tunnel does not. Android reports at rest too, so a long silence there is a failure.
 */
function stillHolds(reading: SensorReading, now: number, hasSensorFailed: boolean): boolean {
  const ageMs = now - reading.ts;
  if (ageMs <= RECENT_MS) return true;
  if (hasSensorFailed || (Platform.OS === 'android' && ageMs > FIX_STALE_MS)) return false;
  return (reading.speedMps ?? 0) < DRIVING_MPS && Math.abs(now - wokeAt) >= WARM_UP_MS;
}
