import type { Fix } from '@ride-hailing/domain/api/common';
import type { DutyState } from '@ride-hailing/domain/api/events';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { applyRide } from '../apply-ride';
import { signedCall } from '../signed-call';

// What a driver's socket does, for when there is none.

export function postFixes(fixes: Fix[]): Promise<DutyState> {
  return signedCall('POST /driver/locations', { body: { fixes } });
}

export async function postOffline(): Promise<void> {
  await signedCall('POST /driver/offline');
}

export function postAccept(offerId: string): Promise<Ride> {
  return signedCall('POST /driver/offers/:id/accept', { params: { id: offerId } }).then(applyRide);
}

export async function postDecline(offerId: string): Promise<void> {
  await signedCall('POST /driver/offers/:id/decline', { params: { id: offerId } });
}
