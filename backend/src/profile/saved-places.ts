import type { PlaceToSave, SavedPlace } from '@ride-hailing/domain/api/saved-places';
import type { SavedPlaceKind } from '@ride-hailing/domain/vocabulary';
import { and, eq } from 'drizzle-orm';
import { livingUser } from '../accounts/find-user';
import { savedPlaces } from '../accounts/tables';
import { lockPayer } from '../payments/payer-lock';
import type { Executor, Transaction } from '../platform/database/database';

export function savedPlacesOf({ orm }: Executor, userId: string): Promise<SavedPlace[]> {
  const { kind, label, lat, lng } = savedPlaces;
  return orm
    .select({ kind, label, lat, lng })
    .from(savedPlaces)
    .where(eq(savedPlaces.userId, userId))
    .orderBy(kind);
}

export async function savePlace(
  tx: Transaction,
  userId: string,
  kind: SavedPlaceKind,
  place: PlaceToSave,
): Promise<SavedPlace[]> {
  // The account's deletion takes the same lock, so no address can be saved behind it.
  lockPayer(tx, userId);
  await livingUser(tx, userId);
  await tx.orm
    .insert(savedPlaces)
    .values({ userId, kind, ...place })
    .onConflictDoUpdate({ target: [savedPlaces.userId, savedPlaces.kind], set: place });
  return savedPlacesOf(tx, userId);
}

export async function removeSavedPlace(
  tx: Transaction,
  userId: string,
  kind: SavedPlaceKind,
): Promise<SavedPlace[]> {
  await tx.orm.delete(savedPlaces).where(and(eq(savedPlaces.userId, userId), eq(savedPlaces.kind, kind)));
  return savedPlacesOf(tx, userId);
}
