import { VectorTile, type VectorTileLayer } from '@mapbox/vector-tile';
import { fromGeojsonVt, fromVectorTileJs, type Feature as TileFeature } from '@maplibre/vt-pbf';
import type { TileLayer } from '@ride-hailing/domain/map-style';
import { PbfReader } from 'pbf';
import { TILE_EXTENT } from './tile-grid';

/** Tiles whose layers have different names can be joined end to end. */
export function encodeLayer(layer: TileLayer, features: TileFeature[]): Uint8Array {
  if (features.length === 0) return new Uint8Array();
  return fromGeojsonVt({ [layer]: { features } }, { version: 2, extent: TILE_EXTENT });
}

/** Joins the tiles of neighbouring cities, whose layers have the same names. */
export function mergeTiles(tiles: readonly Uint8Array[]): Uint8Array {
  if (tiles.length <= 1) return tiles[0] ?? new Uint8Array();
  const parts = tiles.flatMap((bytes) => Object.values(new VectorTile(new PbfReader(bytes)).layers));
  const merged = (
    name: string,
  ): Pick<VectorTileLayer, 'name' | 'version' | 'extent' | 'length' | 'feature'> => {
    const features = parts
      .filter((part) => part.name === name)
      .flatMap((part) => Array.from({ length: part.length }, (_, at) => part.feature(at)));
    return { name, version: 2, extent: TILE_EXTENT, length: features.length, feature: (at) => features[at]! };
  };
  return fromVectorTileJs({ layers: Object.fromEntries(parts.map(({ name }) => [name, merged(name)])) });
}
