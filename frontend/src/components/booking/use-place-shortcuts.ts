import type { City, FoundPlace } from '@ride-hailing/domain/api/areas';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { cityHolds, SAME_PLACE_M } from '@ride-hailing/domain/service-area';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchSuggestedPlaces } from '../../services/api/areas';
import { fetchDeletedTrips } from '../../services/api/saved-places';
import { forgetTrip, useRecentPlaces, type RecentPlace } from '../../store/recent-places';
import { useSavedPlaces } from './use-saved-places';

export type ListedPlace = FoundPlace | RecentPlace;

interface PlaceShortcuts {
  recent: RecentPlace[];
  /** The city's best-known places, in the room that the recent ones leave. */
  suggested: FoundPlace[];
  isLoading: boolean;
}

/** A trip may have been deleted on another phone. */
function useForgettingDeletedTrips(): void {
  const { data: trips } = useQuery({ queryKey: ['deleted-trips'], queryFn: fetchDeletedTrips });
  useEffect(() => trips?.forEach(forgetTrip), [trips]);
}

/** At most `most` places that a ride from `from` could go to. Without a city, the recent ones of every city. */
export function usePlaceShortcuts(city: City | undefined, from: Point | null, most: number): PlaceShortcuts {
  useForgettingDeletedTrips();
  const { data: known = [], isLoading } = useQuery({
    queryKey: ['suggested-places', city?.id],
    queryFn: city ? () => fetchSuggestedPlaces(city.id) : skipToken,
    staleTime: Infinity,
  });
  // Home and Work have shortcuts of their own.
  const taken = [from, ...(useSavedPlaces() ?? [])];
  const isElsewhere = (place: Point): boolean =>
    taken.every((other) => !other || metresBetween(other, place) >= SAME_PLACE_M);
  const recent = useRecentPlaces(({ places }) => places)
    .filter((place) => (!city || cityHolds(city, place)) && isElsewhere(place))
    .slice(0, most);
  const suggested = known
    .filter((place) => isElsewhere(place) && !recent.some(({ label }) => label === place.label))
    .slice(0, most - recent.length);
  return { recent, suggested, isLoading };
}
