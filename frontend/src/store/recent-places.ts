import type { Place } from '@ride-hailing/domain/api/common';
import { metresBetween } from '@ride-hailing/domain/geo';
import { SAME_PLACE_M } from '@ride-hailing/domain/service-area';
import { array, type } from 'superstruct';
import { PLACE } from './saved-format';
import { createSavedStore } from './session-stores';

const MAX_RECENT_PLACES = 20;

export interface RecentPlace extends Place {
  district?: string | null;
}

/** Newest first, kept on this phone only. */
export const useRecentPlaces = createSavedStore<{ places: RecentPlace[] }>(
  'recent-places',
  { places: [] },
  { places: array(type(PLACE)) },
);

export function rememberPlace({ lat, lng, label, district }: RecentPlace): void {
  const place = { lat, lng, label, district };
  useRecentPlaces.setState(({ places }) => {
    const others = places.filter((other) => metresBetween(other, place) >= SAME_PLACE_M);
    return { places: [place, ...others].slice(0, MAX_RECENT_PLACES) };
  });
}
