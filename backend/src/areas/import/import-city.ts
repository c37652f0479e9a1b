import { join } from 'node:path';
import type { Circle } from '@ride-hailing/domain/service-area';
import { cityDataFolder, readCircles, saveOrigin, type Dataset, type ImportKind } from '../city-data-folder';
import { ImportError } from './import-error';
import { importExtract } from './import-extract';
import type { ImportJob, ImportRequest } from './import-job';
import { importList } from './import-list';
import { importTrips } from './import-trips';
import { openSource } from './open-source';
import { publish } from './publish';

const LIST_NAME = /^[\w-]{1,40}$/;

const IMPORTERS: Record<ImportKind, (job: ImportJob, folder: string) => Promise<void>> = {
  osm: importExtract,
  csv: importList,
  trips: importTrips,
};

function cityNamed(cityId: string, allCities: Circle[]): Circle {
  const city = allCities.find(({ id }) => id === cityId.toLowerCase());
  if (city) return city;
  const known = allCities.map(({ id }) => id).sort();
  throw new ImportError(
    `There is no city "${cityId}". Add it in the back office first, or choose one of: ${known.join(', ')}.`,
  );
}

function kindOf(fileName: string, hasTrips = false): ImportKind {
  const isTable = /\.(csv|tsv|txt)(\.gz)?$/i.test(fileName);
  if (hasTrips && !isTable) throw new ImportError('--trips: the file must be a .csv or a .csv.gz.');
  if (/\.pbf$/i.test(fileName)) return 'osm';
  if (isTable) return hasTrips ? 'trips' : 'csv';
  throw new ImportError(
    'The file must be an OpenStreetMap extract (.osm.pbf) or a list of places (.csv, .csv.gz or stops.txt).' +
      (/\.zip$/i.test(fileName) ? ' Unzip it first.' : ''),
  );
}

function outcome({ cityId, kind, name }: Dataset, hasReplaced: boolean): string {
  if (!hasReplaced) return `Imported into ${cityId}${name === undefined ? '' : ` as ${name}`}.`;
  const replaced = `Imported into ${cityId}, in place of its earlier`;
  if (kind === 'osm') return `${replaced} extract.`;
  if (kind === 'trips') return `${replaced} trips.`;
  return name === undefined
    ? `${replaced} list of places. To keep several lists, give each a name with --as NAME.`
    : `${replaced} list ${name}.`;
}

/** Replaces a city's extract, its past trips or one of its lists. It never opens the database, and a failure changes nothing. */
export async function importCity(request: ImportRequest): Promise<void> {
  const root = cityDataFolder(request.dataDir);
  const allCities = await readCircles(root);
  const city = cityNamed(request.cityId, allCities);
  const name = request.listName?.toLowerCase();
  if (name !== undefined && !LIST_NAME.test(name))
    throw new ImportError(
      '--as: a name has 1 to 40 letters without accents, digits, hyphens or underscores.',
    );

  const source = await openSource(request);
  const dataset = { cityId: city.id, kind: kindOf(source.name, request.hasTrips), name };
  if (dataset.kind !== 'csv' && name !== undefined)
    throw new ImportError(
      '--as names a list of places. A city has one extract and one file of trips, which need no name.',
    );

  const hasReplaced = await publish(root, dataset, async (folder) => {
    await source.withFile(join(folder, 'download'), (file) =>
      IMPORTERS[dataset.kind]({ ...request, file, city, allCities }, folder),
    );
    await saveOrigin(folder, { file: source.name, importedAt: new Date().toISOString() });
  });
  request.report(`${outcome(dataset, hasReplaced)} No restart is needed.`);
}
