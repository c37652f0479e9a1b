import type { Ride } from '@ride-hailing/domain/api/rides';
import { allows } from '@ride-hailing/domain/ride-actions';

/** What the driver is to collect and answer for now, or null. */
export function cashToCollect(ride: Ride, now: number): number | null {
  return allows(ride, 'STATE_CASH', now) ? ride.cashDue : null;
}
