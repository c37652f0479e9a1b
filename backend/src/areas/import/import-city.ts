import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { cityDataFolder, readCircles, type ImportKind } from '../city-data-folder';
import { readPlacesCsv } from '../places/places-csv';
import { ImportError } from './import-error';
import { importExtract } from './import-extract';
import type { ImportJob, ImportRequest } from './import-job';
import { publish, savePlaces } from './publish';

const KIND_OF_EXTENSION: Partial<Record<string, ImportKind>> = {
  '.pbf': 'osm',
  '.csv': 'csv',
  '.tsv': 'csv',
  '.txt': 'csv',
};
const MOST_CSV_MB = 200;

async function importList({ city, file, report }: ImportJob, folder: string): Promise<void> {
  if ((await stat(file)).size > MOST_CSV_MB * 1e6)
    throw new ImportError(`A list of places can be at most ${MOST_CSV_MB} MB.`);
  report('Reading the list');
  const { places, skipped } = readPlacesCsv(await readFile(file), city);
  for (const { line, problem } of skipped) report(`Skipped line ${line}: ${problem}`);
  if (places.length === 0) throw new ImportError(`The file has no usable place in ${city.id}.`);
  report(`Indexing ${places.length} places (rows skipped: ${skipped.length})`);
  await savePlaces(folder, places);
}

/** Replaces a city's extract or its list of places. It never opens the database, and a failure changes nothing. */
export async function importCity(request: ImportRequest): Promise<void> {
  const { cityId, file, report } = request;
  const root = cityDataFolder(request.dataDir);
  const allCities = await readCircles(root);
  const city = allCities.find(({ id }) => id === cityId.toLowerCase());
  if (!city) {
    const known = allCities
      .map(({ id }) => id)
      .sort()
      .join(', ');
    throw new ImportError(
      `There is no city "${cityId}". Add it in the back office first, or choose one of: ${known}.`,
    );
  }
  if (!(await stat(file).catch(() => undefined))?.isFile())
    throw new ImportError(`There is no file at ${file}.`);
  const kind = KIND_OF_EXTENSION[extname(file).toLowerCase()];
  if (!kind)
    throw new ImportError('The file must be an OpenStreetMap extract (.osm.pbf) or a list of places (.csv).');

  const [fill, what] = kind === 'osm' ? [importExtract, 'extract'] : [importList, 'list of places'];
  const replaced = await publish(root, { cityId: city.id, kind }, (folder) =>
    fill({ ...request, city, allCities }, folder),
  );
  report(
    `Imported into ${city.id}${replaced ? `, in place of its earlier ${what}` : ''}. No restart is needed.`,
  );
}
