import type { Ride } from '@ride-hailing/domain/api/rides';
import { awaitsCash, lateCashDeadline } from '@ride-hailing/domain/cash';
import { LATE_CASH_MS } from '@ride-hailing/domain/timings';
import { useUnpaidRides } from '../../store/driver';
import { roleIn, seenVersion, showRide, useRideStore } from '../../store/ride';
import { fetchRide } from '../api/rides';
import { serverNow } from '../server-clock';
import { onServerEvent, onSocketConnect } from '../socket';
import { stopAll } from '../stop-all';

/** What the driver is to collect and answer for now, or null. */
export function cashToCollect(ride: Ride): number | null {
  if (ride.status !== 'COMPLETED') return null;
  const isLate = serverNow() < (lateCashDeadline(ride) ?? 0);
  return awaitsCash(ride) || (isLate && ride.cashDue) ? ride.cashDue : null;
}

function showIfCashIsDue(ride: Ride): void {
  const isNewest = ride.version >= (seenVersion(ride.id) ?? 0);
  if (isNewest && roleIn(ride) === 'DRIVER' && cashToCollect(ride) !== null) showRide(ride);
}

function unpaidRides(): { id: string; until: number }[] {
  return useUnpaidRides.getState().rides.filter(({ until }) => serverNow() < until);
}

function noteIfUnpaid(ride: Ride | null): void {
  if (!ride?.endedAt || roleIn(ride) !== 'DRIVER') return;
  const others = unpaidRides().filter(({ id }) => id !== ride.id);
  const until = Date.parse(ride.endedAt) + LATE_CASH_MS;
  useUnpaidRides.setState({ rides: ride.outstanding > 0 ? [...others, { id: ride.id, until }] : others });
}

/** Only a change brings a ride back, so "The rider has left" holds across reconnects. */
async function catchUpOn(rideId: string): Promise<void> {
  const versionBefore = seenVersion(rideId);
  const ride = await fetchRide(rideId);
  if (ride.version !== versionBefore) showIfCashIsDue(ride);
}

/**
 * Brings a ride that the driver has left back on screen when its rider switches to cash, also if the socket was down
 * at that moment. Returns the function that stops it.
 */
export function watchForLateCash(): () => void {
  return stopAll([
    onServerEvent('ride:status', showIfCashIsDue),
    useRideStore.subscribe(({ ride }) => noteIfUnpaid(ride)),
    onSocketConnect(() => void Promise.allSettled(unpaidRides().map(({ id }) => catchUpOn(id)))),
  ]);
}
