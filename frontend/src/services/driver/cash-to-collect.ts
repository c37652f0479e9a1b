import type { Ride } from '@ride-hailing/domain/api/rides';
import { LATE_CASH_MS } from '@ride-hailing/domain/timings';
import { roleIn, seenVersion, showRide } from '../../store/ride';
import { serverNow } from '../server-clock';
import { onServerEvent } from '../socket';

/** Until when the driver may take the cash of a rider who switched to it after the trip, or null. */
export function lateCashDeadline(ride: Ride): number | null {
  const isCarried = ride.status === 'COMPLETED' && ride.paymentStatus === 'CARRIED' && ride.outstanding > 0;
  return isCarried && ride.endedAt ? Date.parse(ride.endedAt) + LATE_CASH_MS : null;
}

/** What the driver is to collect and answer for now, or null. */
export function cashToCollect(ride: Ride): number | null {
  if (ride.status !== 'COMPLETED') return null;
  const isAwaited = ride.paymentType === 'CASH' && ride.paymentStatus === 'PENDING';
  const isLate = serverNow() < (lateCashDeadline(ride) ?? 0);
  return isAwaited || (isLate && ride.cashDue) ? ride.cashDue : null;
}

/** Brings a ride that the driver has left back on screen when its rider switches to cash. */
export function watchForLateCash(): () => void {
  return onServerEvent('ride:status', (ride) => {
    const isNewest = ride.version >= (seenVersion(ride.id) ?? 0);
    if (isNewest && roleIn(ride) === 'DRIVER' && cashToCollect(ride) !== null) showRide(ride);
  });
}
