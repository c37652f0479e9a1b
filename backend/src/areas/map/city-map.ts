import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { MapSources } from '@ride-hailing/domain/api/areas';
import { LRUCache } from 'lru-cache';
import { circleKey, SEA_FOLDER, TILES_FOLDER } from '../city-data-folder';
import type { CityDirectory } from '../city-directory';
import type { CityDataCache } from '../city-data-cache';
import { keepLatest } from '../latest';
import { encodeLayer, mergeTiles } from './encode-tile';
import { FIRST_LANDMARK_ZOOM, placeLabels } from './place-labels';
import { openSea, type Sea } from './sea';
import { boxAround, boxesMeet, boxOfTile, TILE_EXTENT, tileName, type TileId } from './tile-grid';

export interface CityMap {
  sources(): MapSources;
  /** A gzipped vector tile: the sea, any imported streets, and the names of places. */
  tile(id: TileId): Promise<Buffer>;
}

const CREDIT = '© OpenStreetMap contributors, GeoNames';
const CACHE_BYTES = 16 * 2 ** 20;
const ENTRY_OVERHEAD_BYTES = 500;

/** Where there are no streets, a faint grid shows the scale and that the car is moving. */
const GRID = encodeLayer(
  'grid',
  Array.from({ length: 8 }, (_, step) => (step * TILE_EXTENT) / 8).map((at) => ({
    type: 2,
    tags: {},
    geometry: [
      [
        [at, 0],
        [at, TILE_EXTENT],
      ],
      [
        [0, at],
        [TILE_EXTENT, at],
      ],
    ],
  })),
);

const latestSea = keepLatest<Sea>();

export function openCityMap(cities: CityDirectory, cityData: CityDataCache): CityMap {
  const circlesVersion = (): string => cities.all().map(circleKey).join();
  const extracts = (): ReturnType<CityDataCache['importsInForce']> =>
    cityData.importsInForce().filter(({ kind }) => kind === 'osm');

  function version(): string {
    const imports = cityData.importsInForce().map(({ folder }) => basename(folder));
    return createHash('sha256')
      .update([circlesVersion(), ...imports].join())
      .digest('hex')
      .slice(0, 12);
  }

  function importedTiles(subfolder: string, id: TileId): Promise<Buffer[]> {
    const files = extracts().map(({ folder }) => join(folder, subfolder, tileName(id)));
    return Promise.all(files.filter(existsSync).map((file) => readFile(file)));
  }

  async function seaOf(id: TileId): Promise<Uint8Array> {
    const [imported] = await importedTiles(SEA_FOLDER, id);
    if (imported) return imported;
    const bundled = await latestSea('sea', circlesVersion(), () => openSea(cities.all()));
    return encodeLayer('sea', bundled(id));
  }

  async function draw(id: TileId): Promise<Buffer> {
    const shown = cities.all().filter((city) => boxesMeet(boxAround(city, 0), boxOfTile(id)));
    const [sea, streets, indexes] = await Promise.all([
      seaOf(id),
      importedTiles(TILES_FOLDER, id),
      Promise.all(
        shown.map(async (city) =>
          id.z < FIRST_LANDMARK_ZOOM
            ? cityData.bundledPlacesOf(city)
            : (await cityData.placesOf(city)).indexes,
        ),
      ),
    ]);
    const labels = placeLabels(indexes.flat(), id);
    const layers = [sea, mergeTiles(streets), encodeLayer('place', labels)];
    if (id.z >= FIRST_LANDMARK_ZOOM && !shown.some(cityData.extractOf)) layers.push(GRID);
    return promisify(gzip)(Buffer.concat(layers));
  }

  const drawn = new LRUCache<string, Buffer, TileId>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.buffer.byteLength + ENTRY_OVERHEAD_BYTES,
    fetchMethod: (_key, _stale, { context }) => draw(context),
    ignoreFetchAbort: true,
  });

  return {
    sources: () => ({
      tiles: `/map/tiles/{z}/{x}/{y}?v=${version()}`,
      credit: CREDIT,
      citiesWithStreets: extracts().map(({ cityId }) => cityId),
    }),
    tile: (id) => drawn.forceFetch(`${version()}/${tileName(id)}`, { context: id }),
  };
}
