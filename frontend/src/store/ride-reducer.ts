import type { Ride } from '@ride-hailing/domain/api/rides';
import { isActive } from '@ride-hailing/domain/ride-rules';
import type { Role } from '@ride-hailing/domain/vocabulary';
import { cashToCollect } from './cash-to-collect';

const REMEMBERED_RIDES = 20;

export interface ShownRide {
  /** The ride on screen, in either role: active, or over and not yet dismissed. */
  ride: Ride | null;
  /** The highest version seen of the latest rides, so that a late copy cannot bring a dismissed one back. */
  versions: [rideId: string, version: number][];
}

/** `booking` is the reply to Request, and `awaitingPayment` the ride that the server says is still to be paid. */
export type CopySource = 'update' | 'booking' | 'awaitingPayment';

interface Copy {
  type: 'copy';
  ride: Ride;
  role: Role;
  source: CopySource;
  now: number;
}

export type RideEvent = Copy | { type: 'dismissed' } | { type: 'notFound'; rideId: string };

/** The one place that decides which ride is on screen. It returns `state` itself for an event that it ignores. */
export function reduceRide(state: ShownRide, event: RideEvent): ShownRide {
  switch (event.type) {
    case 'copy':
      return withCopy(state, event);
    case 'dismissed':
      return state.ride && !isActive(state.ride.status) ? { ...state, ride: null } : state;
    case 'notFound':
      return state.ride?.id === event.rideId ? { ...state, ride: null } : state;
  }
}

export function versionSeen({ versions }: ShownRide, rideId: string): number | undefined {
  return versions.find(([id]) => id === rideId)?.[1];
}

function withCopy(state: ShownRide, copy: Copy): ShownRide {
  const { id, version } = copy.ride;
  const seen = versionSeen(state, id);
  if (version < (seen ?? 0)) return state;
  const versions: ShownRide['versions'] = [
    [id, version],
    ...state.versions.filter(([other]) => other !== id),
  ];
  return {
    ride: takesScreen(copy, state.ride, seen) ? copy.ride : state.ride,
    versions: versions.slice(0, REMEMBERED_RIDES),
  };
}

function takesScreen(copy: Copy, shown: Ride | null, seen: number | undefined): boolean {
  const { ride, role, source, now } = copy;
  if (ride.id === shown?.id) return true;
  if (shown && isActive(shown.status)) return isActive(ride.status) && !startsLater(shown, ride);
  if (isActive(ride.status) || source === 'booking') return true;
  // A rider who has left the summary is not sent back to it.
  if (role === 'RIDER') return source === 'awaitingPayment' && seen === undefined;
  if (source === 'awaitingPayment') return true;
  // Only a change brings late cash back, so "The rider has left" holds across reconnects. It never hides other cash.
  const isCollecting = shown?.driverId === ride.driverId && shown && cashToCollect(shown, now) !== null;
  return ride.version !== seen && cashToCollect(ride, now) !== null && !isCollecting;
}

// A driver may accept a ride that was requested before their last one, so acceptance counts first.
function startsLater(ride: Ride, other: Ride): boolean {
  return Date.parse(ride.acceptedAt ?? ride.createdAt) > Date.parse(other.acceptedAt ?? other.createdAt);
}
