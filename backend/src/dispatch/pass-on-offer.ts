import { SEARCH_MS } from '@ride-hailing/domain/timings';
import type { OfferOutcome } from '@ride-hailing/domain/vocabulary';
import type { Transaction } from '../platform/database/database';
import { announceSearch } from '../rides/announce-offer';
import type { RidesContext } from '../rides/context';
import { closeOffer, openOfferOf } from '../rides/offers';
import { noteOnRide, saveRide } from '../rides/store/save-ride';
import { freeAllSeats, lockSeatedRide } from '../rides/store/seats';
import type { RideRow } from '../rides/tables';

/** Closes a locked ride's open offer, if it has one, and leaves it to the next round or ends its search. */
export function passOnOffer(ctx: RidesContext, tx: Transaction, ride: RideRow, outcome: OfferOutcome): void {
  const now = ctx.clock.now();
  const offers = closeOffer(ctx, tx, ride, outcome);
  const dueAt = ride.createdAt + SEARCH_MS;
  if (now < dueAt) {
    announceSearch(ctx, tx, noteOnRide(tx, ride, { offers, dueAt }));
    return;
  }
  freeAllSeats(tx, ride.id);
  saveRide(
    ctx,
    tx,
    ride,
    { status: 'NO_DRIVER', offers, endedAt: now, dueAt: null },
    { actor: 'SYSTEM', type: 'NO_DRIVER' },
  );
}

/** Takes back a driver's open offer, if they have one, and returns its ride. */
export async function withdrawOffer(
  ctx: RidesContext,
  tx: Transaction,
  driverId: string,
): Promise<RideRow | undefined> {
  const ride = await lockSeatedRide(tx, driverId, 'OFFERED');
  if (!ride || openOfferOf(ride)?.driverId !== driverId) return undefined;
  passOnOffer(ctx, tx, ride, 'WITHDRAWN');
  return ride;
}
