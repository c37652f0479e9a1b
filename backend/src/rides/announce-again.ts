import type { Transaction } from '../platform/database/database';
import { tellOfSearch } from './announce-offer';
import type { RideWriter } from './context';
import { tellOfWithdrawal } from './offers';
import { announceRide } from './store/save-ride';
import type { RideRow } from './tables';

/** Tells everyone where a ride stands. A step that is sent again may have been committed and never announced. */
export function announceAgain(ctx: RideWriter, ride: RideRow): RideRow {
  announceRide(ctx, ride);
  tellOfSearch(ctx, ride);
  const offer = ride.offers.at(-1);
  if (offer?.outcome === 'WITHDRAWN' && offer.expiresAt > ctx.clock.now()) tellOfWithdrawal(ctx, ride);
  return ride;
}

/** The answer to a step that finds itself made already, on a locked ride. */
export function repeated(ctx: RideWriter, tx: Transaction, ride: RideRow): RideRow {
  tx.afterCommit(() => announceAgain(ctx, ride));
  return ride;
}
