import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { movedBy, type Point } from '@ride-hailing/domain/geo';
import type { TileLayer } from '@ride-hailing/domain/map-style';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import { PbfReader } from 'pbf';
import inPolygon from 'point-in-polygon-hao';
import type { CityMap } from '../map/city-map';
import { tileAt, type TileId } from '../map/tile-grid';

/** The furthest zoom that has an extract's own coast. */
const ZOOM = 12;
const WATER_LAYERS: TileLayer[] = ['sea', 'water'];
/** How far a shore on the map may be from the real one. */
const SHORE_ERROR_M = { surveyed: 100, bundled: 400 };
const HEADINGS = [0, 45, 90, 135, 180, 225, 270, 315];

function waterIn(tile: Buffer, { x, y, z }: TileId): Position[][][] {
  const { layers } = new VectorTile(new PbfReader(gunzipSync(tile)));
  return WATER_LAYERS.flatMap((name) => layers[name] ?? [])
    .flatMap((layer) => Array.from({ length: layer.length }, (_, at) => layer.feature(at)))
    .map((feature) => feature.toGeoJSON(x, y, z).geometry as Polygon | MultiPolygon)
    .flatMap((shape) => (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates));
}

/** Tells whether the map that the rider sees has water at a point and all round it. */
export function openWaterOn(
  map: CityMap,
): (point: Point, shore: { isSurveyed: boolean }) => Promise<boolean> {
  const decoded = new WeakMap<Buffer, Position[][][]>();

  async function isWater(point: Point): Promise<boolean> {
    const id = tileAt(point, ZOOM);
    const tile = await map.tile(id);
    if (!decoded.has(tile)) decoded.set(tile, waterIn(tile, id));
    return decoded.get(tile)!.some((polygon) => inPolygon([point.lng, point.lat], polygon) !== false);
  }

  return async (point, { isSurveyed }) => {
    const marginM = SHORE_ERROR_M[isSurveyed ? 'surveyed' : 'bundled'];
    for (const probe of [point, ...HEADINGS.map((heading) => movedBy(point, marginM, heading))]) {
      if (!(await isWater(probe))) return false;
    }
    return true;
  };
}
