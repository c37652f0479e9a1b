import type { Ride } from '@ride-hailing/domain/api/rides';
import { awaitsCash, lateCashDeadline } from '@ride-hailing/domain/cash';

/** What the driver is to collect and answer for now, or null. */
export function cashToCollect(ride: Ride, now: number): number | null {
  if (ride.status !== 'COMPLETED') return null;
  const isLate = now < (lateCashDeadline(ride) ?? 0);
  return awaitsCash(ride) || (isLate && ride.cashDue) ? ride.cashDue : null;
}
