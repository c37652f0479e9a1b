import type { Estimate, FareOption } from '@ride-hailing/domain/api/pricing';
import { SECOND_MS } from '@ride-hailing/domain/timings';

/** Unknown while no driver is near. */
export function arrivalOf({ pickupEtaS, route }: FareOption, estimate: Estimate, now: number): number | null {
  const { durationS } = route ?? estimate;
  return pickupEtaS === null ? null : now + (pickupEtaS + durationS) * SECOND_MS;
}
