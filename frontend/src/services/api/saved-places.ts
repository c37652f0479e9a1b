import type { DeletedTrip, PlaceToSave, SavedPlace } from '@ride-hailing/domain/api/saved-places';
import type { SavedPlaceKind } from '@ride-hailing/domain/vocabulary';
import { QUERY_KEYS, queryClient } from '../query-client';
import { signedCall } from '../signed-call';

export function fetchSavedPlaces(): Promise<SavedPlace[]> {
  return signedCall('GET /account/places');
}

export function fetchDeletedTrips(): Promise<DeletedTrip[]> {
  return signedCall('GET /account/deleted-trips');
}

export async function savePlace(kind: SavedPlaceKind, body: PlaceToSave): Promise<void> {
  const places = await signedCall('PUT /account/places/:kind', { params: { kind }, body });
  queryClient.setQueryData(QUERY_KEYS.savedPlaces, places);
}

export async function removeSavedPlace(kind: SavedPlaceKind): Promise<void> {
  const places = await signedCall('DELETE /account/places/:kind', { params: { kind } });
  queryClient.setQueryData(QUERY_KEYS.savedPlaces, places);
}
