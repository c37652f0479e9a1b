import type { Ride } from '@ride-hailing/domain/api/rides';
import { lateCashDeadline } from '@ride-hailing/domain/cash';

export function awaitsBank({ paymentType, paymentStatus }: Ride): boolean {
  return paymentType === 'CARD' && paymentStatus === 'PENDING';
}

/** Whether the driver can take the rider's cash. */
export function isCashDueAt(ride: Ride, now: number): boolean {
  const isAwaited = ride.paymentType === 'CASH' && ride.paymentStatus === 'PENDING';
  return isAwaited || now < (lateCashDeadline(ride) ?? 0);
}

/** An open dispute suspends the debt. */
export function mustSettle({ paymentStatus, disputeStatus }: Ride): boolean {
  return paymentStatus === 'UNPAID' && disputeStatus !== 'OPEN';
}
