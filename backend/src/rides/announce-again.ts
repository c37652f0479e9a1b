import { MINUTE_MS } from '@ride-hailing/domain/timings';
import type { Transaction } from '../platform/database/database';
import { tellOfSearch } from './announce-offer';
import type { RideAnnouncement, RideWriter } from './context';
import { tellOfWithdrawal } from './offers';
import { announcementOf, announceRide } from './store/save-ride';
import type { RideRow } from './tables';

/** The event that gave a ride its status, unless that is too old to alert anyone to. */
function recentEvent(ride: RideRow, now: number): string | undefined {
  const at = ride.endedAt ?? ride.startedAt ?? ride.arrivedAt ?? ride.acceptedAt;
  if (at === null || now - at > 2 * MINUTE_MS) return undefined;
  return ride.cancelCause ? `CANCELLED_${ride.cancelCause}` : ride.status;
}

/** Tells everyone where a ride stands. A step that is sent again may have been committed and never announced. */
export function announceAgain(ctx: RideWriter, ride: RideRow): RideRow {
  announceRide(ctx, ride);
  const event = recentEvent(ride, ctx.clock.now());
  if (event) ctx.bus.publish('step-repeated', { ...announcementOf(ride), event });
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

declare module '../platform/bus' {
  interface BusEvents {
    'step-repeated': RideAnnouncement;
  }
}
