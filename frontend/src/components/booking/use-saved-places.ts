import type { SavedPlace } from '@ride-hailing/domain/api/saved-places';
import { useQuery } from '@tanstack/react-query';
import { fetchSavedPlaces } from '../../services/api/saved-places';
import { QUERY_KEYS } from '../../services/query-client';

/** Undefined until they have loaded once. */
export function useSavedPlaces(): SavedPlace[] | undefined {
  return useQuery({ queryKey: QUERY_KEYS.savedPlaces, queryFn: fetchSavedPlaces }).data;
}
