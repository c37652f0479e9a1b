import { Refusal } from '@ride-hailing/domain/refusal';
import { brokenUniqueness } from '../../platform/database/database';
import type { RidesContext } from '../context';
import { lockRide, rideOf } from '../store/find-ride';
import { saveRide } from '../store/save-ride';
import type { RideRow } from '../tables';

/** A decided dispute cannot be opened again, or a debt could be suspended for ever. */
export function disputeRide(
  ctx: RidesContext,
  riderId: string,
  rideId: string,
  note: string,
): Promise<RideRow> {
  return ctx.db
    .transaction(async (tx) => {
      const ride = rideOf({ userId: riderId, role: 'RIDER' }, await lockRide(tx, rideId));
      if (ride.disputeStatus === 'OPEN') return ride;
      if (ride.paymentStatus === 'NONE') throw new Refusal('WRONG_RIDE_STATUS');
      if (ride.disputeStatus === 'DECIDED') throw new Refusal('DISPUTE_NOT_ALLOWED');
      return saveRide(ctx, tx, ride, { disputeStatus: 'OPEN' }, { actor: 'RIDER', type: 'DISPUTED', note });
    })
    .catch((error: unknown) => {
      throw brokenUniqueness(error) === 'one_open_dispute' ? new Refusal('DISPUTE_NOT_ALLOWED') : error;
    });
}
