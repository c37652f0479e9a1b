import { z } from 'zod';
import { MAX_LABEL_LENGTH } from '../text-limits';
import { SAVED_PLACE_KINDS } from '../vocabulary';
import { Place, Point, text } from './common';

export const SavedPlaceParams = z.object({ kind: z.enum(SAVED_PLACE_KINDS) });

export const PlaceToSave = Point.extend({ label: text(MAX_LABEL_LENGTH).min(1) });
export type PlaceToSave = z.infer<typeof PlaceToSave>;

export const SavedPlace = Place.extend(SavedPlaceParams.shape);
export type SavedPlace = z.infer<typeof SavedPlace>;

export const SavedPlaces = z.array(SavedPlace);
