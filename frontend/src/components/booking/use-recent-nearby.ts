import type { City } from '@ride-hailing/domain/api/areas';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { cityHolds, SAME_PLACE_M } from '@ride-hailing/domain/service-area';
import { useRecentPlaces, type RecentPlace } from '../../store/recent-places';

/** The recent places that a ride from `from` could go to. Without a city, those of every city. */
export function useRecentNearby(city: City | undefined, from: Point | null, most: number): RecentPlace[] {
  return useRecentPlaces(({ places }) => places)
    .filter(
      (place) => (!city || cityHolds(city, place)) && (!from || metresBetween(from, place) >= SAME_PLACE_M),
    )
    .slice(0, most);
}
