import { circleKey, cityDataFolder, saveCircles } from './city-data-folder';
import { openCityDataCache } from './city-data-cache';
import type { AreasContext, Atlas } from './context';
import { keepLatest } from './latest';
import { openCityMap } from './map/city-map';
import { coverageOf } from './places/coverage';
import { describePoint } from './places/describe-point';
import { openWaterOn } from './places/open-water';
import { suggestedPlaces } from './places/suggested-places';
import { searchPlaces } from './places/search-places';
import { graphIn } from './roads/graph-in';
import { routeByRoad } from './roads/road-router';
import { straightWay } from './straight-way';
import type { CityRow } from './tables';

/** With `imports: false` it has bundled places and straight lines only, and leaves the data folder alone. */
export async function openAtlas(
  { cities, settings, jobs, log, clock }: Omit<AreasContext, 'atlas'>,
  { imports }: { imports: boolean },
): Promise<Atlas> {
  const root = imports ? cityDataFolder(settings.dataDir) : undefined;
  const cityData = openCityDataCache(cities, root, log);

  if (root !== undefined) {
    const whenChanged = keepLatest<void>();
    await cities.watch((all) =>
      jobs.start('save city circles', () =>
        whenChanged('circles', all.map(circleKey).join(), () => saveCircles(root, all)),
      ),
    );
  }

  const graphOf = (city: CityRow): string | undefined => graphIn(cityData.extractOf(city));

  const map = openCityMap(cities, cityData);
  const isOpenWater = openWaterOn(map);

  return {
    map,
    async search(where, text, near) {
      return searchPlaces(text, await Promise.all([where].flat().map(cityData.placesOf)), near);
    },
    suggested: async (city) => suggestedPlaces(await cityData.placesOf(city)),
    coverage: async (city) => coverageOf(await cityData.placesOf(city)),
    async inspect(city, point, language) {
      const { label, by } = describePoint(await cityData.placesOf(city), point, language);
      // A bridge or a pier has water all round it.
      const isOnStreet = by === 'address' || by === 'street';
      const inWater = !isOnStreet && (await isOpenWater(point, { isSurveyed: !!cityData.extractOf(city) }));
      return { ...point, label, cityId: city.id, approximate: by !== 'address', inWater };
    },
    describe: async (city, point, language) =>
      describePoint(await cityData.placesOf(city), point, language).label,
    importsOf: (city) => cityData.importsInForce().filter(({ cityId }) => cityId === city.id),
    hasRoads: (city) => graphOf(city) !== undefined,
    tripsImportOf: (city) =>
      cityData.importsInForce().find(({ cityId, kind }) => cityId === city.id && kind === 'trips')?.folder,
    async route(city, journey, detourFactor, errand) {
      const graph = graphOf(city);
      const byRoad =
        graph === undefined ? undefined : await routeByRoad({ clock, log }, graph, journey, errand);
      return byRoad ?? straightWay(journey.from, journey.to, detourFactor);
    },
  };
}
