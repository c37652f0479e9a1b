import { meterTrace } from '../src/meter/meter-trace';
import { quantile } from '../src/statistics';
import type { SimulatedTrip } from './town-trip';

/** The meter's constants were fitted on seeds under 1,000. */
export function unseenSeeds(count: number): number[] {
  return Array.from({ length: count }, (_, index) => 100_000 + index);
}

/** Positive when the meter overcharges, as a share of the true distance. */
export function meterError({ fixes, trueM }: SimulatedTrip): number {
  return meterTrace(fixes).distanceM / trueM - 1;
}

export function errorSpread(trips: readonly SimulatedTrip[]): { median: number; p95: number; worst: number } {
  const errors = trips.map((trip) => Math.abs(meterError(trip)));
  return { median: quantile(errors, 0.5), p95: quantile(errors, 0.95), worst: quantile(errors, 1) };
}

/** The share of trips that meter over a tenth short. */
export function shareWellShort(trips: readonly SimulatedTrip[]): number {
  return trips.filter((trip) => meterError(trip) < -0.1).length / trips.length;
}
