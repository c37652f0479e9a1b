import type { Place } from '@ride-hailing/domain/api/common';
import type { DeletedTrip } from '@ride-hailing/domain/api/saved-places';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { SAME_PLACE_M } from '@ride-hailing/domain/service-area';
import { array, nullable, string, type } from 'superstruct';
import { PLACE } from './saved-format';
import { createSavedStore } from './session-stores';

const MAX_RECENT_PLACES = 20;

export interface RecentPlace extends Place {
  district?: string | null;
  /** Its pin has yet to be confirmed. */
  approximate?: boolean;
}

interface RecentPlaces {
  /** Newest first, kept on this phone only. */
  places: RecentPlace[];
  lastCityId: string | null;
  /** A deleted trip clears its ends once, so that a place chosen again afterwards stays. */
  forgottenTripIds: string[];
}

export const useRecentPlaces = createSavedStore<RecentPlaces>(
  'recent-places',
  { places: [], lastCityId: null, forgottenTripIds: [] },
  { places: array(type(PLACE)), lastCityId: nullable(string()), forgottenTripIds: array(string()) },
  // Version 0 kept the one point of a whole street or town as if it were a door.
  ({ places }: { places: RecentPlace[] }) => ({
    places: places.map((place) => ({ ...place, approximate: true })),
  }),
);

/** Where to search when the phone's position is unknown. */
export function rememberCity(lastCityId: string): void {
  useRecentPlaces.setState({ lastCityId });
}

export function forgetPlaces(...points: Point[]): void {
  useRecentPlaces.setState(({ places }) => ({
    places: places.filter((place) => points.every((point) => metresBetween(place, point) >= SAME_PLACE_M)),
  }));
}

export function forgetTrip({ id, pickup, destination }: DeletedTrip): void {
  const { forgottenTripIds } = useRecentPlaces.getState();
  if (forgottenTripIds.includes(id)) return;
  forgetPlaces(pickup, destination);
  useRecentPlaces.setState({ forgottenTripIds: [...forgottenTripIds, id] });
}

export function rememberPlace({ lat, lng, label, district }: RecentPlace): void {
  const place = { lat, lng, label, district };
  forgetPlaces(place);
  useRecentPlaces.setState(({ places }) => ({ places: [place, ...places].slice(0, MAX_RECENT_PLACES) }));
}
