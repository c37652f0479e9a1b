import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_SIDE_PX, PHOTO_TYPES } from '@ride-hailing/domain/api/operations';
import { found, invalidField } from '@ride-hailing/domain/refusal';
import { eq } from 'drizzle-orm';
import { imageDimensionsFromData } from 'image-dimensions';
import { photoUrlOf } from '../fleet/drivers';
import { driverPhotos, drivers, type DriverRow } from '../fleet/tables';
import type { Transaction } from '../platform/database/database';
import type { RidesContext } from '../rides/context';
import { saveRide } from '../rides/store/save-ride';
import { lockSeatedRide } from '../rides/store/seats';
import { logChange } from './log-change';
import { personNamed } from './people';

export interface Photo {
  mediaType: string;
  content: Uint8Array;
}

/** The type comes from the file's own header, whatever the request calls it. */
export function readPhoto(body: unknown): Photo {
  const image = body instanceof Uint8Array ? imageDimensionsFromData(body) : undefined;
  const mediaType = PHOTO_TYPES.find((type) => type === `image/${image?.type}`);
  if (!image?.width || !image.height || !mediaType) throw invalidField('photo', { type: 'NOT_A_PICTURE' });
  if (Math.max(image.width, image.height) > MAX_PHOTO_SIDE_PX)
    throw invalidField('photo', { type: 'PICTURE_TOO_LARGE', mostPx: MAX_PHOTO_SIDE_PX });
  return { mediaType, content: body as Uint8Array };
}

/** A ride holds the photo's address as of acceptance, and that address has just stopped working. */
async function showRider(ctx: RidesContext, tx: Transaction, { userId, photoId }: DriverRow): Promise<void> {
  const ride = await lockSeatedRide(tx, userId, 'DRIVER');
  if (!ride?.driverContact) return;
  const driverContact = { ...ride.driverContact, photoUrl: photoUrlOf(photoId) };
  saveRide(ctx, tx, ride, { driverContact }, { actor: 'OPERATIONS', type: 'PHOTO_CHANGED' });
}

/** Replaces a driver's photo, or removes it. */
export async function savePhoto(
  ctx: RidesContext,
  tx: Transaction,
  driverId: string,
  photo: Photo | null,
): Promise<DriverRow> {
  const { id: userId } = await personNamed(tx, driverId);
  const row = photo && { ...photo, id: randomUUID(), driverId: userId };
  const [updated] = await tx.orm
    .update(drivers)
    .set({ photoId: row?.id ?? null })
    .where(eq(drivers.userId, userId))
    .returning();
  const driver = found(updated);
  await tx.orm.delete(driverPhotos).where(eq(driverPhotos.driverId, userId));
  if (row) await tx.orm.insert(driverPhotos).values(row);
  await showRider(ctx, tx, driver);
  await logChange(ctx, tx, row ? 'SAVE_PHOTO' : 'REMOVE_PHOTO', { userId });
  return driver;
}
