import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Log } from '../../platform/log';
import type { Advance } from '../import/progress';
import { readColumns, writeColumns } from './column-file';
import { placesInFirstFormat } from './first-places-format';
import type { KnownPlace } from './place';
import { indexPlaces, type PlaceIndex } from './place-index';

/** A `PlaceIndex` as it is in memory. A change to its shape, or to how words are folded, needs a new name and a conversion. */
export const PLACES_FILE = 'places-2.bin';
const FIRST_FORMAT_FILE = 'places.bin';

export function savePlaces(folder: string, places: readonly KnownPlace[], advance?: Advance): Promise<void> {
  return writeColumns(join(folder, PLACES_FILE), indexPlaces(places, advance));
}

/** The source of an import is not kept, so one by release 1.0.0 is indexed again from its own file, which stays. */
async function converted(folder: string, log: Log): Promise<PlaceIndex> {
  log.warn({ folder }, 'converting the places of an import by release 1.0.0; a region takes a minute');
  const index = indexPlaces(placesInFirstFormat(await readFile(join(folder, FIRST_FORMAT_FILE))));
  const draft = join(folder, `${PLACES_FILE}.${randomUUID()}`);
  try {
    await writeColumns(draft, index);
    await rename(draft, join(folder, PLACES_FILE));
  } catch (error) {
    log.warn({ err: error, folder }, 'converted places cannot be saved, and will be converted at each start');
    await rm(draft, { force: true });
  }
  return index;
}

export async function loadPlaces(folder: string, log: Log): Promise<PlaceIndex> {
  const file = join(folder, PLACES_FILE);
  return existsSync(file) ? ((await readColumns(file)) as PlaceIndex) : converted(folder, log);
}
