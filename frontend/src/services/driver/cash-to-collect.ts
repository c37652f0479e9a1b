import type { Ride } from '@ride-hailing/domain/api/rides';
import { roundDownTo, toMajor, toMinor } from '@ride-hailing/domain/money';
import { LATE_CASH_MS } from '@ride-hailing/domain/timings';
import { roleIn, seenVersion, showRide } from '../../store/ride';
import { serverNow } from '../server-clock';
import { onServerEvent } from '../socket';

/** Until when the driver may take the cash of a rider who switched to it after the trip, or null. */
export function lateCashDeadline(ride: Ride): number | null {
  const isCarried = ride.status === 'COMPLETED' && ride.paymentStatus === 'CARRIED';
  return isCarried && ride.endedAt ? Date.parse(ride.endedAt) + LATE_CASH_MS : null;
}

/** What the driver is to collect and answer for now, or null. */
export function cashToCollect(ride: Ride): number | null {
  const { currency, status, paymentType, paymentStatus } = ride;
  if (status === 'COMPLETED' && paymentType === 'CASH' && paymentStatus === 'PENDING') return ride.cashDue;
  if (serverNow() >= (lateCashDeadline(ride) ?? 0)) return null;
  const dueMinor = roundDownTo(toMinor(ride.outstanding, currency), toMinor(ride.cashStep, currency));
  return dueMinor > 0 ? toMajor(dueMinor, currency) : null;
}

/** Brings a ride that the driver has left back on screen when its rider switches to cash. */
export function watchForLateCash(): () => void {
  return onServerEvent('ride:status', (ride) => {
    const isNewest = ride.version >= (seenVersion(ride.id) ?? 0);
    if (isNewest && roleIn(ride) === 'DRIVER' && cashToCollect(ride) !== null) showRide(ride);
  });
}
