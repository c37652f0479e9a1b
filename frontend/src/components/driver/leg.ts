import type { Route } from '@ride-hailing/domain/api/areas';
import type { Place } from '@ride-hailing/domain/api/common';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { routeToFollow } from '@ride-hailing/domain/way-left';

/** Where the driver is headed or waits. The route is null while waiting, and until the server has worked it out. */
export function legOf(ride: Ride): { to: Place; route: Route | null } {
  if (ride.status === 'IN_PROGRESS')
    return { to: ride.destination, route: { ...ride, ...routeToFollow(ride) } };
  return { to: ride.pickup, route: ride.status === 'ACCEPTED' ? ride.approach : null };
}
