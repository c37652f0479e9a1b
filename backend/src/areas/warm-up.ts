import { movedBy } from '@ride-hailing/domain/geo';
import type { AreasContext, Atlas } from './context';
import type { CityRow } from './tables';

/** Between them they take the paths of an address, a typo and a first letter, which V8 then compiles. */
const SAMPLE_QUERIES = ['12 rue de la gare 75011', 'aeroprt', 'm'];
const OWN_ADDRESSES = 24;
const AROUND_CENTRE_M = 1000;

async function rehearse(atlas: Atlas, city: CityRow): Promise<void> {
  for (const text of SAMPLE_QUERIES) await atlas.search(city, text, city.centre);
  // Only a city's own addresses run the loops over its imported places.
  for (let step = 0; step < OWN_ADDRESSES && atlas.importsOf(city).length > 0; step++) {
    const point = movedBy(city.centre, AROUND_CENTRE_M, (360 * step) / OWN_ADDRESSES);
    await atlas.search(city, await atlas.describe(city, point, 'en'), point);
  }
}

/**
 * Loads the coast and the open cities' places, so that the first search takes no longer than the next.
 * Each is a job, so that damaged data is logged and the rest still opens.
 */
export async function warmUp({ atlas, cities, jobs }: AreasContext): Promise<void> {
  await jobs.start('load the map', () => atlas.map.tile({ z: 0, x: 0, y: 0 }));
  for (const city of cities.active())
    await jobs.start(`load the places of ${city.id}`, () => rehearse(atlas, city));
}
