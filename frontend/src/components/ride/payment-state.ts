import type { Ride } from '@ride-hailing/domain/api/rides';
import { awaitsCash, lateCashDeadline } from '@ride-hailing/domain/cash';

export function awaitsBank({ paymentType, paymentStatus }: Ride): boolean {
  return paymentType === 'CARD' && paymentStatus === 'PENDING';
}

/** Whether the driver can take the rider's cash. */
export function isCashDueAt(ride: Ride, now: number): boolean {
  return awaitsCash(ride) || now < (lateCashDeadline(ride) ?? 0);
}

/** An open dispute suspends the debt. */
export function mustSettle({ paymentStatus, disputeStatus }: Ride): boolean {
  return paymentStatus === 'UNPAID' && disputeStatus !== 'OPEN';
}
