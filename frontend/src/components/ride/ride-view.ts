import type { Ride } from '@ride-hailing/domain/api/rides';
import { routeToFollow } from '@ride-hailing/domain/way-left';
import { useLivePosition } from '../../store/live-position';
import { carFeedOf } from '../map/car-feed';
import type { RideMapProps } from '../map/RideMap';

const feed = carFeedOf(useLivePosition, (state) => state.position);

/** What the map shows at each step of a ride: the pair that matters, and the way between them. */
export function mapViewOf(ride: Ride, isStale: boolean): RideMapProps {
  const { pickup, destination, polyline } = ride;
  switch (ride.status) {
    case 'REQUESTED':
      return { focus: [pickup], pickup, destination, route: polyline, searching: true };
    case 'ACCEPTED':
    case 'ARRIVED': {
      const route = ride.status === 'ACCEPTED' ? ride.approach?.polyline : null;
      return {
        focus: [pickup],
        pickup,
        route,
        car: { feed, tone: isStale ? 'grey' : 'green' },
        showDevice: true,
      };
    }
    case 'IN_PROGRESS':
      return {
        focus: [destination],
        destination,
        route: routeToFollow(ride).polyline,
        car: { feed, tone: isStale ? 'grey' : 'blue' },
      };
    case 'COMPLETED':
    case 'CANCELLED':
    case 'NO_DRIVER':
      return { focus: [pickup, destination], pickup, destination, route: polyline };
  }
}
