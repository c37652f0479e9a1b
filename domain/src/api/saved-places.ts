import { z } from 'zod';
import { MAX_LABEL_LENGTH } from '../text-limits';
import { SAVED_PLACE_KINDS } from '../vocabulary';
import { Id, Place, Point, text } from './common';

export const SavedPlaceParams = z.object({ kind: z.enum(SAVED_PLACE_KINDS) });

export const PlaceToSave = Point.extend({ label: text(MAX_LABEL_LENGTH).min(1) });
export type PlaceToSave = z.infer<typeof PlaceToSave>;

export const SavedPlace = Place.extend(SavedPlaceParams.shape);
export type SavedPlace = z.infer<typeof SavedPlace>;

export const SavedPlaces = z.array(SavedPlace);

export const DeletedTrip = z.object({ id: Id, pickup: Point, destination: Point });
export type DeletedTrip = z.infer<typeof DeletedTrip>;

export const DeletedTrips = z.array(DeletedTrip);
