import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROADS_FOLDER, type CityImport } from '../city-data-folder';
import { hasRouter } from './valhalla';

/** The folder of an extract's road graph, if it has one that this machine can read. */
export function graphIn(extract: CityImport | undefined): string | undefined {
  const folder = extract && join(extract.folder, ROADS_FOLDER);
  return folder && existsSync(folder) && hasRouter() ? folder : undefined;
}
