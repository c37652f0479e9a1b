import type { Log } from '../platform/log';
import { circleKey, datasetKey, importsInForceIn, type CityImport } from './city-data-folder';
import type { CityDirectory } from './city-directory';
import { keepLatest } from './latest';
import { bundledPlaces } from './places/bundled-places';
import type { KnownPlace } from './places/place';
import { indexPlaces, type PlaceIndex } from './places/place-index';
import { loadPlaces } from './places/places-file';
import type { CityPlaces } from './places/search-places';
import { worldPlacesIn } from './places/world-places';
import type { CityRow } from './tables';

/** Each city's data, loaded when it is first asked for and again when an import replaces it. */
export interface CityDataCache {
  importsInForce(): CityImport[];
  extractOf(city: CityRow): CityImport | undefined;
  bundledPlacesOf(city: CityRow): Promise<PlaceIndex>;
  placesOf(city: CityRow): Promise<CityPlaces>;
}

// One pass over the world's towns serves every city, and every server in this process.
const latestWorldPlaces = keepLatest<KnownPlace[]>();

/** Without `root`, there are only the bundled places. */
export function openCityDataCache(cities: CityDirectory, root: string | undefined, log: Log): CityDataCache {
  const latestIndex = keepLatest<PlaceIndex>();

  // A quote asks three times in one turn, and each look at the folder is several system calls.
  let justRead: CityImport[] | undefined;
  function importsInForce(): CityImport[] {
    if (!justRead) queueMicrotask(() => (justRead = undefined));
    return (justRead ??= root === undefined ? [] : importsInForceIn(root));
  }

  function bundledPlacesOf(city: CityRow): Promise<PlaceIndex> {
    return latestIndex(city.id, circleKey(city), async () => {
      const all = cities.all();
      const version = all.map(circleKey).join();
      return bundledPlaces(city, await latestWorldPlaces('world', version, () => worldPlacesIn(all)));
    });
  }

  function importedPlaces({ folder, ...dataset }: CityImport): Promise<PlaceIndex> {
    return latestIndex(datasetKey(dataset), folder, async () => {
      try {
        return await loadPlaces(folder, log);
      } catch (error) {
        log.error({ err: error, folder }, 'imported places cannot be read; import them again');
        return indexPlaces([]);
      }
    });
  }

  return {
    importsInForce,
    extractOf: (city) => importsInForce().find(({ cityId, kind }) => cityId === city.id && kind === 'osm'),
    bundledPlacesOf,
    async placesOf(city) {
      const imported = importsInForce().filter(({ cityId, kind }) => cityId === city.id && kind !== 'trips');
      return { city, indexes: await Promise.all([bundledPlacesOf(city), ...imported.map(importedPlaces)]) };
    },
  };
}
