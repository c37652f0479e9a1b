import type { Route } from '@ride-hailing/domain/api/areas';
import type { Place } from '@ride-hailing/domain/api/common';
import type { Ride } from '@ride-hailing/domain/api/rides';

/** Where the driver is headed next. The way to the pickup is null until the server has worked it out. */
export function legOf(ride: Ride): { to: Place; route: Route | null } {
  return ride.status === 'ACCEPTED'
    ? { to: ride.pickup, route: ride.approach }
    : { to: ride.destination, route: ride };
}
