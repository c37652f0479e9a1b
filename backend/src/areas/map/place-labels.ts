import type { Feature as TileFeature } from '@maplibre/vt-pbf';
import { PLACE_KINDS } from '@ride-hailing/domain/vocabulary';
import { groupOf, type KnownPlace } from '../places/place';
import { placeAt, type PlaceIndex } from '../places/place-index';
import { areNamesakes } from '../places/search-places';
import { boxHolds, boxOfTile, gridPosition, TILE_EXTENT, type TileId } from './tile-grid';

/** Further out than this, only towns are named. */
export const FIRST_LANDMARK_ZOOM = 10;
/** The least importance that is named at each zoom from 9 up. */
const LEAST_IMPORTANCE = [0.6, 0.5, 0.35, 0.32, 0.28, 0.2];
const MOST_LABELS = 60;

function notableIn(index: PlaceIndex, tile: TileId): KnownPlace[] {
  const box = boxOfTile(tile);
  const least = LEAST_IMPORTANCE[Math.max(0, tile.z - 9)] ?? 0;
  const notable: KnownPlace[] = [];
  for (let id = 0; (index.importances[id] ?? -1) >= least && notable.length < MOST_LABELS; id++) {
    if (!boxHolds(box, index.lats[id]!, index.lngs[id]!)) continue;
    const kind = PLACE_KINDS[index.kinds[id]!]!;
    const isShown =
      tile.z < FIRST_LANDMARK_ZOOM ? kind === 'town' : ['area', 'landmark'].includes(groupOf(kind));
    if (isShown) notable.push(placeAt(index, id));
  }
  return notable;
}

/** The most important places of a tile. Of two namesakes, the surveyed one is kept. */
export function placeLabels(indexes: readonly PlaceIndex[], tile: TileId): TileFeature[] {
  const kept: KnownPlace[] = [];
  const notable = indexes.flatMap((index) => notableIn(index, tile));
  for (const place of notable.sort((a, b) => b.importance - a.importance).slice(0, MOST_LABELS)) {
    const twin = kept.findIndex((other) => areNamesakes(other, place));
    if (twin === -1) kept.push(place);
    else if (kept[twin]!.approximate) kept[twin] = place;
  }
  return kept.map((place, rank) => {
    const { x, y } = gridPosition(place, tile.z);
    return {
      type: 1,
      geometry: [[Math.floor((x - tile.x) * TILE_EXTENT), Math.floor((y - tile.y) * TILE_EXTENT)]],
      tags: { name: place.name, kind: place.kind, rank },
    };
  });
}
