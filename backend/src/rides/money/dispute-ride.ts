import { Refusal } from '@ride-hailing/domain/refusal';
import { brokenUniqueness } from '../../platform/database/database';
import { rideOf } from '../store/find-ride';
import type { RideRow } from '../tables';
import { changePayment } from './change-payment';
import type { MoneyContext } from './context';

/** A rider has one open dispute at most, across all currencies, which the database sees to. */
export async function disputeRide(
  ctx: MoneyContext,
  riderId: string,
  rideId: string,
  note: string,
): Promise<RideRow> {
  const changed = await ctx.db
    .transaction((tx) =>
      changePayment(ctx, tx, rideId, (ride) => {
        rideOf({ userId: riderId, role: 'RIDER' }, ride);
        return { command: { type: 'DISPUTE' }, event: { note } };
      }),
    )
    .catch((error: unknown) => {
      throw brokenUniqueness(error) === 'one_open_dispute' ? new Refusal('DISPUTE_NOT_ALLOWED') : error;
    });
  return changed.ride;
}
