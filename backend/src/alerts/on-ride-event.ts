import { MINUTE_MS } from '@ride-hailing/domain/timings';
import { LRUCache } from 'lru-cache';
import type { Bus } from '../platform/bus';
import type { RideAnnouncement } from '../rides/context';

const keyOf = ({ rideId, event }: RideAnnouncement): string => `${rideId} ${event}`;

/** Calls a listener on one node for each event of a ride. A repeated step counts only if the first went unheard. */
export function onRideEvent(bus: Bus, listener: (ride: RideAnnouncement) => void): void {
  const heard = new LRUCache<string, true>({ max: 50_000, ttl: 5 * MINUTE_MS });
  function hear(ride: RideAnnouncement, isOwn: boolean): void {
    heard.set(keyOf(ride), true);
    if (isOwn) listener(ride);
  }
  bus.subscribe('ride-changed', hear);
  bus.subscribe('step-repeated', (ride, isOwn) => heard.has(keyOf(ride)) || hear(ride, isOwn));
}
