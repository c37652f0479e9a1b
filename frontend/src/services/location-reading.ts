import type { Fix } from '@ride-hailing/domain/api/common';
import { Platform } from 'react-native';

export interface SensorReading extends Fix {
  speedMps?: number | null;
}

export interface SensorListener {
  onReading: (location: SensedLocation) => void;
  onRefused: () => void;
  /** The watch goes on, and may find a position again. */
  onNoSignal: () => void;
  /** The watch is over. */
  onLost: () => void;
}

/** What phones and browsers both report. */
export interface SensedLocation {
  coords: {
    latitude: number;
    longitude: number;
    heading: number | null;
    accuracy: number | null;
    speed: number | null;
  };
}

function ifKnown(value: number | null): number | null {
  // For what they do not know, a browser reports NaN or null, and an iPhone -1.
  return value !== null && value >= 0 ? value : null;
}

/** Every reading comes through here, from the watch or the background task. Null for one that holds no position. */
export function readingOf({ coords }: SensedLocation): SensorReading | null {
  const { latitude: lat, longitude: lng, accuracy, heading, speed } = coords;
  // An iPhone marks an invalid position by a negative accuracy, and a receiver with no signal reports (0, 0).
  const isPosition = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  if (!isPosition || (accuracy ?? 0) < 0) return null;
  return {
    lat,
    lng,
    // Android gives an unknown bearing or accuracy as 0.
    heading: Platform.OS === 'android' && heading === 0 ? null : ifKnown(heading),
    accuracy: accuracy || null,
    speedMps: ifKnown(speed),
    // Android may stamp a reading with satellite time, which a wrong phone clock cannot be compared with.
    ts: Date.now(),
  };
}
