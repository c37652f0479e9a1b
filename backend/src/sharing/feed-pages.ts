import type { Namespace } from 'socket.io';
import { callsByAddress, spend } from '../platform/rate-limits';
import { addressOf, checkHandshakes } from '../platform/realtime';
import type { SharingContext } from './context';
import { sharedTrip } from './shared-trip';

const FEED_PAUSE_MS = 2000;

/** Pages are fed on a timer, once per link however many watch it, so sharing adds nothing to the cost of a ping. */
export function feedSharePages(ctx: SharingContext): void {
  const pages = ctx.io.of('/share') as unknown as Namespace;
  const tokenOf = (auth: Record<string, unknown>): string =>
    typeof auth.token === 'string' ? auth.token : '';
  checkHandshakes(ctx, pages, (page) => spend(ctx.counters, [callsByAddress(addressOf(ctx, page))]));

  ctx.jobs.every('feed share pages', FEED_PAUSE_MS, async () => {
    const trips = new Map<string, ReturnType<typeof sharedTrip>>();
    for (const page of [...pages.sockets.values()]) {
      const token = tokenOf(page.handshake.auth);
      if (!trips.has(token)) trips.set(token, sharedTrip(ctx, token));
      const trip = await trips.get(token)!;
      if (!trip.ended) {
        page.emit('share:trip', trip, ctx.clock.now());
        continue;
      }
      page.emit('share:ended', {});
      page.disconnect(true);
    }
  });
}
