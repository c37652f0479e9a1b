import { SEARCH_MS } from '@ride-hailing/domain/timings';
import type { OfferOutcome } from '@ride-hailing/domain/vocabulary';
import type { Transaction } from '../platform/database/database';
import { announceOffer } from '../rides/announce-offer';
import type { RidesContext } from '../rides/context';
import { closeOffer, openOfferOf } from '../rides/offers';
import { noteOnRide, saveRide } from '../rides/store/save-ride';
import { freeAllSeats, lockSeatedRide } from '../rides/store/seats';
import type { RideRow } from '../rides/tables';
import { offerNext } from './offer-next';

/** Closes a locked ride's open offer, if it has one, then tries the next driver or gives up. */
export async function continueSearch(
  ctx: RidesContext,
  tx: Transaction,
  ride: RideRow,
  outcome: OfferOutcome,
): Promise<void> {
  const now = ctx.clock.now();
  const offers = closeOffer(ctx, tx, ride, outcome);
  if (now < ride.createdAt + SEARCH_MS) {
    announceOffer(ctx, tx, noteOnRide(tx, ride, await offerNext(ctx, tx, { ...ride, offers })));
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

/** Takes back a driver's open offer, if they have one. */
export async function withdrawOffer(ctx: RidesContext, tx: Transaction, driverId: string): Promise<void> {
  const ride = await lockSeatedRide(tx, driverId, 'OFFERED');
  if (ride && openOfferOf(ride)?.driverId === driverId) await continueSearch(ctx, tx, ride, 'WITHDRAWN');
}
