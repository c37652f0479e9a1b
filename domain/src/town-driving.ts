/** The length of trip that a city's speeds are stated for. */
export const TYPICAL_TRIP_M = 5000;
export const TYPICAL_SPEED_KMH = 24;
export const TYPICAL_LENGTH_EXPONENT = 0.85;

/** The time that a distance would take in a city whose typical trip runs at 1 km/h. */
export function secondsAtOneKmh(distanceM: number, lengthExponent: number): number {
  return 3.6 * TYPICAL_TRIP_M * (distanceM / TYPICAL_TRIP_M) ** lengthExponent;
}
