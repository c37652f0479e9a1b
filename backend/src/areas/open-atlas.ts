import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { circleKey, cityDataFolder, ROADS_FOLDER, saveCircles } from './city-data-folder';
import { openCityShelf } from './city-shelf';
import type { AreasContext, Atlas } from './context';
import { keepLatest } from './latest';
import { openCityMap } from './map/city-map';
import { describePoint } from './places/describe-point';
import { suggestedPlaces } from './places/suggested-places';
import { searchPlaces } from './places/search-places';
import { routeByRoad } from './roads/road-router';
import { hasRouter } from './roads/valhalla';
import { straightWay } from './straight-way';
import type { CityRow } from './tables';

/** With `imports: false` it has bundled places and straight lines only, and leaves the data folder alone. */
export async function openAtlas(
  { cities, settings, jobs, log }: Omit<AreasContext, 'atlas'>,
  { imports }: { imports: boolean },
): Promise<Atlas> {
  const root = imports ? cityDataFolder(settings.dataDir) : undefined;
  const shelf = openCityShelf(cities, root, log);

  if (root !== undefined) {
    const whenChanged = keepLatest<void>();
    await cities.watch((all) =>
      jobs.start('save city circles', () =>
        whenChanged('circles', all.map(circleKey).join(), () => saveCircles(root, all)),
      ),
    );
  }

  function graphOf(city: CityRow): string | undefined {
    const extract = shelf.extractOf(city);
    const folder = extract && join(extract.folder, ROADS_FOLDER);
    return folder && existsSync(folder) && hasRouter() ? folder : undefined;
  }

  return {
    map: openCityMap(cities, shelf),
    async search(where, text, near) {
      return searchPlaces(text, await Promise.all([where].flat().map(shelf.placesOf)), near);
    },
    suggested: async (city) => suggestedPlaces(await shelf.placesOf(city)),
    async describe(city, point, language) {
      const { indexes } = await shelf.placesOf(city);
      return describePoint(indexes, point, language) ?? (language === 'fr' ? city.nameFr : null) ?? city.name;
    },
    hasRoads: (city) => graphOf(city) !== undefined,
    async route(city, from, to, detourFactor) {
      const graph = graphOf(city);
      const byRoad = graph === undefined ? undefined : await routeByRoad(graph, from, to, log);
      return byRoad ?? straightWay(from, to, detourFactor);
    },
  };
}
