import type * as MapCode from './trip-map';

/** Built apart, so that the page's own script shares nothing with it and stays one request. */
const MAP_CODE = '/share-page/trip-map.js';
const MOST_TRIES = 5;

/** Returns the function that gives the map. After a failure it gives none, and its next call tries again. */
export function mapLoader(
  container: HTMLElement,
  importCode: (url: string) => Promise<typeof MapCode>,
): () => Promise<MapCode.TripMap | undefined> {
  let tries = 0;
  let code: typeof MapCode | undefined;
  let map: Promise<MapCode.TripMap | undefined> | undefined;

  async function open(): Promise<MapCode.TripMap> {
    tries++;
    // A browser remembers a failed import by its address.
    code ??= await importCode(tries > 1 ? `${MAP_CODE}?try=${tries}` : MAP_CODE);
    return code.openTripMap(container);
  }

  return () =>
    (map ??= open().catch(() => {
      if (tries < MOST_TRIES) map = undefined;
      return undefined;
    }));
}
