export const HOURS_PER_WEEK = 7 * 24;
/** The length of trip that a city's speeds are stated for. */
export const TYPICAL_TRIP_M = 5000;

/** How long trips take in a city, and how far its roads wind. */
export interface CityPace {
  /** Of a typical trip, by local hour of the week from Monday 00:00. */
  speedsKmh: number[];
  /** Time grows as distance to this power: longer trips use faster roads. */
  lengthExponent: number;
  /** Distance by road over the straight line. */
  detourFactor: number;
}

export const STARTING_SPEED_KMH = 24;
export const STARTING_PACE: CityPace = {
  speedsKmh: Array.from({ length: HOURS_PER_WEEK }, () => STARTING_SPEED_KMH),
  lengthExponent: 0.85,
  detourFactor: 1.4,
};

/** The time that a distance would take in a city whose typical trip runs at 1 km/h. */
export function secondsAtOneKmh(distanceM: number, lengthExponent: number): number {
  return 3.6 * TYPICAL_TRIP_M * (distanceM / TYPICAL_TRIP_M) ** lengthExponent;
}

export function expectedDurationS(pace: CityPace, distanceM: number, hourOfWeek: number): number {
  return Math.round(secondsAtOneKmh(distanceM, pace.lengthExponent) / pace.speedsKmh[hourOfWeek]!);
}
