import { offerDeadline } from '@ride-hailing/domain/ride-rules';
import { SEARCH_MS } from '@ride-hailing/domain/timings';
import type { OfferOutcome } from '@ride-hailing/domain/vocabulary';
import { driverPhoneRoom } from '../fleet/drivers';
import type { Transaction } from '../platform/database/database';
import type { RidesContext } from './context';
import { freeSeat } from './store/seats';
import type { RideOffer, RideRow } from './tables';

/** An offer is named by its ride and its place in that ride's list. */
export function offerIdOf(rideId: string, index: number): string {
  return `${rideId}.${index}`;
}

export function readOfferId(offerId: string): { rideId: string; index: number } {
  const [rideId = '', index] = offerId.split('.');
  return { rideId, index: Number(index) };
}

export function openOfferOf({ offers }: Pick<RideRow, 'offers'>): RideOffer | undefined {
  const last = offers.at(-1);
  return last?.outcome === null ? last : undefined;
}

/** Takes a ride's last offer off its driver's screen. */
export function tellOfWithdrawal({ io }: Pick<RidesContext, 'io'>, { id, offers }: RideRow): void {
  const offerId = offerIdOf(id, offers.length - 1);
  io.to(driverPhoneRoom(offers.at(-1)!.driverId)).emit('request:withdrawn', { offerId });
}

/** Gives the open offer its outcome, if there is one, and returns the list for the caller to save. */
export function closeOffer(
  ctx: RidesContext,
  tx: Transaction,
  ride: RideRow,
  outcome: OfferOutcome,
): RideOffer[] {
  const offer = openOfferOf(ride);
  if (!offer) return ride.offers;
  if (outcome !== 'ACCEPTED') freeSeat(tx, offer.driverId, ride.id);
  if (outcome === 'TIMED_OUT' || outcome === 'WITHDRAWN') tx.afterCommit(() => tellOfWithdrawal(ctx, ride));
  return ride.offers.with(-1, { ...offer, outcome });
}

/** For a ride whose terms change: its open offer, if any, is made afresh, so that an accept of the old one wins nothing. */
export function renewOffer(
  ctx: RidesContext,
  tx: Transaction,
  ride: RideRow,
): Partial<Pick<RideRow, 'offers' | 'dueAt'>> {
  const offer = openOfferOf(ride);
  if (!offer) return {};
  const offeredAt = ctx.clock.now();
  const expiresAt = offerDeadline(ride.createdAt, offeredAt);
  if (expiresAt === null)
    return { offers: closeOffer(ctx, tx, ride, 'WITHDRAWN'), dueAt: ride.createdAt + SEARCH_MS };
  tx.afterCommit(() => tellOfWithdrawal(ctx, ride));
  const earlier = ride.offers.with(-1, { ...offer, outcome: 'WITHDRAWN' });
  return { offers: [...earlier, { ...offer, offeredAt, expiresAt }], dueAt: expiresAt };
}
