import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { groupBy } from '@ride-hailing/domain/group-by';
import type { Feature as TileFeature } from '@maplibre/vt-pbf';
import { MAX_TILE_ZOOM, type RoadClass, type TileLayer } from '@ride-hailing/domain/map-style';
import type { Feature, Geometry } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { encodeLayer } from '../map/encode-tile';
import { gridPosition, TILE_EXTENT, tileName, tilesOver, type Box, type TileId } from '../map/tile-grid';
import { boxOf, geometryOf, type Look, type MapShape } from './map-shape';
import type { Advance } from './progress';
import { BUFFER } from './tile-sea';

const FIRST_ZOOM = 8;
const FIRST_ZOOM_OF_ROAD: Record<RoadClass, number> = {
  motorway: FIRST_ZOOM,
  main: 10,
  link: 11,
  street: 12,
  lane: 14,
};
const FIRST_ZOOM_OF_NAMES = 13;
const FIRST_ZOOM_OF_LAND = 10;
/** The cutter holds its shapes many times over, so it gets one tile's at a time, and cuts a few zooms from them. */
const ZOOM_BANDS = [
  { first: FIRST_ZOOM, last: FIRST_ZOOM_OF_LAND - 1 },
  { first: FIRST_ZOOM_OF_LAND, last: FIRST_ZOOM_OF_LAND },
  { first: FIRST_ZOOM_OF_LAND + 1, last: FIRST_ZOOM_OF_NAMES - 1 },
  { first: FIRST_ZOOM_OF_NAMES, last: MAX_TILE_ZOOM },
];

type ZoomBand = (typeof ZOOM_BANDS)[number];

/** The shapes of one tile, and the tiles to cut from them. */
interface Sheet {
  shapes: MapShape[];
  tiles: TileId[];
  hasNames: boolean;
}

function firstZoomOf({ layer, class: roadClass }: Look): number {
  if (roadClass) return FIRST_ZOOM_OF_ROAD[roadClass];
  return layer === 'water' || layer === 'green' ? FIRST_ZOOM_OF_LAND : FIRST_ZOOM_OF_LAND + 1;
}

function sheetsOf(shapes: readonly MapShape[], box: Box, { first, last }: ZoomBand): Sheet[] {
  const sheets = new Map<number, Sheet>();
  const hasNames = first >= FIRST_ZOOM_OF_NAMES;
  const keyOf = (x: number, y: number): number => x * 2 ** first + y;
  for (const tile of tilesOver(box, first)) {
    if (tile.z > last) break;
    const key = keyOf(tile.x >> (tile.z - first), tile.y >> (tile.z - first));
    if (!sheets.get(key)?.tiles.push(tile)) sheets.set(key, { shapes: [], tiles: [tile], hasNames });
  }
  const margin = BUFFER / TILE_EXTENT;
  for (const shape of shapes.filter((one) => firstZoomOf(one) <= last)) {
    const { west, north, east, south } = boxOf(shape);
    const from = gridPosition({ lat: north, lng: west }, first);
    const to = gridPosition({ lat: south, lng: east }, first);
    for (let x = Math.floor(from.x - margin); x <= to.x + margin; x++)
      for (let y = Math.floor(from.y - margin); y <= to.y + margin; y++)
        sheets.get(keyOf(x, y))?.shapes.push(shape);
  }
  return [...sheets.values()];
}

/** Shapes that look alike become one feature, which is much quicker to cut and makes a tile much smaller. */
function featuresOf({ shapes, hasNames }: Sheet): Feature<Geometry, Look>[] {
  const alike = groupBy(shapes, (shape) => `${shape.layer}/${shape.class}/${hasNames ? shape.name : ''}`);
  return [...alike.values()].map((group) => {
    const { layer, class: roadClass, name } = group[0]!;
    const properties = { layer, class: roadClass, name: hasNames ? name : undefined };
    return { type: 'Feature', properties, geometry: geometryOf(group) };
  });
}

function encodeTile(features: readonly TileFeature[], z: number): Buffer {
  const layers = new Map<TileLayer, TileFeature[]>();
  for (const feature of features) {
    const { layer, ...tags } = feature.tags as unknown as Look;
    if (z < firstZoomOf({ layer, ...tags })) continue;
    if (!layers.get(layer)?.push({ ...feature, tags })) layers.set(layer, [{ ...feature, tags }]);
  }
  return Buffer.concat([...layers].map(([layer, inLayer]) => encodeLayer(layer, inLayer)));
}

async function cutSheet(sheet: Sheet, folder: string): Promise<void> {
  const cutter = new GeoJSONVT(
    { type: 'FeatureCollection', features: featuresOf(sheet) },
    { maxZoom: MAX_TILE_ZOOM, indexMaxZoom: 0, buffer: BUFFER },
  );
  for (const id of sheet.tiles) {
    const bytes = encodeTile((cutter.getTile(id.z, id.x, id.y)?.features ?? []) as TileFeature[], id.z);
    if (bytes.length > 0) await writeFile(join(folder, tileName(id)), bytes);
  }
}

/** Writes a file for each tile that shows something. */
export async function cutTiles(
  shapes: readonly MapShape[],
  box: Box,
  folder: string,
  advance: Advance,
): Promise<void> {
  await mkdir(folder);
  const sheets = ZOOM_BANDS.flatMap((band) => sheetsOf(shapes, box, band));
  const total = sheets.reduce((sum, sheet) => sum + sheet.shapes.length, 0);
  let done = 0;
  for (const sheet of sheets.filter((one) => one.shapes.length > 0)) {
    await cutSheet(sheet, folder);
    advance((done += sheet.shapes.length) / total);
  }
}
