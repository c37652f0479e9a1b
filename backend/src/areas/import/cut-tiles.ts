import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Feature as TileFeature } from '@maplibre/vt-pbf';
import type { Point } from '@ride-hailing/domain/geo';
import { MAX_TILE_ZOOM, type RoadClass, type TileLayer } from '@ride-hailing/domain/map-style';
import inPolygon from 'point-in-polygon-hao';
import type { Feature, Geometry, Position } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { encodeLayer } from '../map/encode-tile';
import { tileName, tilesOver, type Box } from '../map/tile-grid';
import type { ClippedExtract } from './clip-extract';
import { labelFrom } from './osm-places';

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

interface Drawn {
  layer: TileLayer;
  firstZoom: number;
  class?: RoadClass;
  name?: string;
}

function positions(points: readonly Point[]): Position[] {
  return points.map(({ lat, lng }) => [lng, lat]);
}

function featuresOf({ roads, lines, areas, nodes }: ClippedExtract): Feature<Geometry, Drawn>[] {
  const feature = (properties: Drawn, geometry: Geometry): Feature<Geometry, Drawn> => ({
    type: 'Feature',
    properties,
    geometry,
  });
  const line = (slots: number[]): Geometry => ({
    type: 'LineString',
    coordinates: positions(slots.map(nodes.pointAt)),
  });
  return [
    ...areas.map(({ layer, outers, inners }) => {
      const holes = inners.map(positions);
      const coordinates = outers
        .map(positions)
        .map((outer) => [outer, ...holes.filter((hole) => inPolygon(hole[0]!, [outer]) !== false)]);
      return feature({ layer, firstZoom: FIRST_ZOOM_OF_LAND }, { type: 'MultiPolygon', coordinates });
    }),
    ...lines.map(({ layer, slots }) => feature({ layer, firstZoom: FIRST_ZOOM_OF_LAND + 1 }, line(slots))),
    ...roads.map(({ roadClass, tags, slots }) =>
      feature(
        {
          layer: 'road',
          firstZoom: FIRST_ZOOM_OF_ROAD[roadClass],
          class: roadClass,
          name: tags.name && labelFrom(tags.name),
        },
        line(slots),
      ),
    ),
  ];
}

/** Lines that look alike become one feature, which makes a tile much smaller. */
function encodeTile(features: readonly TileFeature[], z: number): Buffer {
  const layers = new Map<TileLayer, Map<unknown, TileFeature>>();
  for (const feature of features) {
    const { layer, firstZoom, class: roadClass, name } = feature.tags as Drawn;
    if (z < firstZoom || feature.type === 1) continue;
    const tags = { class: roadClass, name: z >= FIRST_ZOOM_OF_NAMES ? name : undefined };
    const merged = layers.get(layer) ?? new Map<unknown, TileFeature>();
    const key = feature.type === 2 ? `${tags.class}/${tags.name}` : feature;
    const alike = merged.get(key);
    if (alike?.type === 2) alike.geometry.push(...feature.geometry);
    else layers.set(layer, merged.set(key, { ...feature, tags }));
  }
  return Buffer.concat([...layers].map(([layer, merged]) => encodeLayer(layer, [...merged.values()])));
}

/** Writes a file for each tile that shows something. */
export async function cutTiles(extract: ClippedExtract, box: Box, folder: string): Promise<void> {
  const cutter = new GeoJSONVT(
    { type: 'FeatureCollection', features: featuresOf(extract) },
    { maxZoom: MAX_TILE_ZOOM },
  );
  await mkdir(folder);
  for (const id of tilesOver(box, FIRST_ZOOM)) {
    const bytes = encodeTile((cutter.getTile(id.z, id.x, id.y)?.features ?? []) as TileFeature[], id.z);
    if (bytes.length > 0) await writeFile(join(folder, tileName(id)), bytes);
  }
}
