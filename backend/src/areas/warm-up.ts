import type { AreasContext } from './context';

/** Between them they take the paths of an address, a typo and a first letter, which V8 then compiles. */
const SAMPLE_QUERIES = ['12 rue de la gare 75011', 'aeroprt', 'm'];

/** Loads the open cities' places, so that the first search takes no longer than the next. */
export async function warmUp({ atlas, cities, jobs }: AreasContext): Promise<void> {
  for (const city of cities.active()) {
    // As a job, a city whose data is damaged is logged, and the others still open.
    await jobs.start(`load the places of ${city.id}`, async () => {
      for (const text of SAMPLE_QUERIES) await atlas.search(city, text, city.centre);
    });
  }
  // The coast takes seconds more, and is not worth keeping drivers out for.
  void jobs.start('load the map', () => atlas.map.tile({ z: 0, x: 0, y: 0 }));
}
