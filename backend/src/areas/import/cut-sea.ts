import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Point } from '@ride-hailing/domain/geo';
import GeoJSONVT from 'geojson-vt';
import inPolygon from 'point-in-polygon-hao';
import { encodeLayer } from '../map/encode-tile';
import { TILE_EXTENT, tileName, tilesOver, type Box, type TileId } from '../map/tile-grid';
import { BUFFER, OPEN_SEA, seaBehind, type Pixel, type SeaPolygon } from './tile-sea';

/** Further out, the bundled coast is as good. */
const FIRST_ZOOM = 12;

/**
 * The bundled coast can be a few hundred metres off, which puts a corniche in the water. This writes the sea of each
 * tile that the extract's own coast settles; an empty file means dry land.
 */
export async function cutSea(coasts: readonly Point[][], box: Box, folder: string): Promise<void> {
  const coordinates = coasts.map((coast) => coast.map(({ lat, lng }) => [lng, lat]));
  const cutter = new GeoJSONVT({ type: 'MultiLineString', coordinates }, { tolerance: 0, buffer: BUFFER });
  const settled = new Map<string, SeaPolygon[]>();

  function seaOf({ z, x, y }: TileId): SeaPolygon[] | undefined {
    const lines = (cutter.getTile(z, x, y)?.features ?? []).flatMap(({ geometry }) => geometry as Pixel[][]);
    if (lines.length > 0) return seaBehind(lines);
    // With no coast in it, a tile is all sea or all land, and the tile above says which.
    const above = settled.get(tileName({ z: z - 1, x: x >> 1, y: y >> 1 }));
    const middle = [x, y].map((side) => ((side % 2) / 2 + 0.25) * TILE_EXTENT);
    return above && (above.some((polygon) => inPolygon(middle, polygon)) ? [OPEN_SEA] : []);
  }

  await mkdir(folder);
  for (const id of tilesOver(box, FIRST_ZOOM)) {
    const sea = seaOf(id);
    if (!sea) continue;
    settled.set(tileName(id), sea);
    const features = sea.map((geometry) => ({ type: 3 as const, geometry, tags: {} }));
    await writeFile(join(folder, tileName(id)), encodeLayer('sea', features));
  }
}
