import { isBeforePickup } from '@ride-hailing/domain/ride-rules';
import type { Transaction } from '../platform/database/database';
import type { RidesContext } from '../rides/context';
import { cancelFreely } from '../rides/steps/cancel-ride';
import { lockSeatedRide } from '../rides/store/seats';
import { withdrawOffer } from './pass-on-offer';

/** For a driver who is no longer VERIFIED: withdraws an offer, cancels a ride before pickup, and lets a trip finish. */
export async function applySuspension(ctx: RidesContext, tx: Transaction, driverId: string): Promise<void> {
  await withdrawOffer(ctx, tx, driverId);
  const ride = await lockSeatedRide(tx, driverId, 'DRIVER');
  if (ride && isBeforePickup(ride.status))
    cancelFreely(ctx, tx, ride, 'DRIVER_SUSPENDED', { actor: 'OPERATIONS' });
}
