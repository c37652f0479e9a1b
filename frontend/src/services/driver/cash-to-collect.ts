import type { Ride } from '@ride-hailing/domain/api/rides';
import { LATE_CASH_MS } from '@ride-hailing/domain/timings';
import { useUnpaidRides } from '../../store/driver';
import { roleIn, useRideStore } from '../../store/ride';
import { fetchRide } from '../api/rides';
import { serverNow } from '../server-clock';
import { onSocketConnect } from '../socket';
import { stopAll } from '../stop-all';

function unpaidRides(): { id: string; until: number }[] {
  return useUnpaidRides.getState().rides.filter(({ until }) => serverNow() < until);
}

function noteIfUnpaid(ride: Ride | null): void {
  if (!ride?.endedAt || roleIn(ride) !== 'DRIVER') return;
  const others = unpaidRides().filter(({ id }) => id !== ride.id);
  const until = Date.parse(ride.endedAt) + LATE_CASH_MS;
  useUnpaidRides.setState({ rides: ride.outstanding > 0 ? [...others, { id: ride.id, until }] : others });
}

/**
 * Reloads the rides that the driver left unpaid whenever the socket comes back, since their rider may have switched to
 * cash meanwhile. Returns the function that stops it.
 */
export function watchForLateCash(): () => void {
  return stopAll([
    useRideStore.subscribe(({ ride }) => noteIfUnpaid(ride)),
    onSocketConnect(() => void Promise.allSettled(unpaidRides().map(({ id }) => fetchRide(id)))),
  ]);
}
