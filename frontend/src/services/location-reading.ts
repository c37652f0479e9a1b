import type { Fix } from '@ride-hailing/domain/api/common';

export interface SensorReading extends Fix {
  speedMps?: number | null;
}

export interface SensorListener {
  onReading: (fix: SensorReading) => void;
  onRefused: () => void;
  /** The watch goes on, and may find a position again. */
  onNoSignal: () => void;
  /** The watch is over. */
  onLost: () => void;
}

/** What phones and browsers both report. */
interface SensedLocation {
  coords: {
    latitude: number;
    longitude: number;
    heading: number | null;
    accuracy: number | null;
    speed: number | null;
  };
}

export function readingOf({ coords }: SensedLocation): SensorReading {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // At rest a browser reports NaN and an iPhone -1.
    heading: coords.heading !== null && coords.heading >= 0 ? coords.heading : null,
    accuracy: coords.accuracy,
    speedMps: coords.speed,
    // Android may stamp a reading with satellite time, which a wrong phone clock cannot be compared with.
    ts: Date.now(),
  };
}
