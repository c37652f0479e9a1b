import type { Rating } from '@ride-hailing/domain/api/rides';
import { Refusal } from '@ride-hailing/domain/refusal';
import { repeated } from '../announce-again';
import type { RidesContext } from '../context';
import { lockRide, rideOf } from '../store/find-ride';
import { saveRide } from '../store/save-ride';

/** A later rating replaces an earlier one. */
export function rateRide(ctx: RidesContext, riderId: string, rideId: string, given: Rating): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const ride = rideOf({ userId: riderId, role: 'RIDER' }, await lockRide(tx, rideId));
    if (ride.status !== 'COMPLETED') throw new Refusal('WRONG_RIDE_STATUS');
    const rating = { stars: given.stars, comment: given.comment || null };
    if (rating.stars === ride.rating?.stars && rating.comment === ride.rating.comment)
      repeated(ctx, tx, ride);
    else saveRide(ctx, tx, ride, { rating }, { actor: 'RIDER', type: 'RATED' });
  });
}
