import { movedBy, type Point } from '@ride-hailing/domain/geo';
import { MAX_TILE_ZOOM } from '@ride-hailing/domain/map-style';
import type { Circle } from '@ride-hailing/domain/service-area';

export interface TileId {
  z: number;
  x: number;
  y: number;
}

export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** A tile's side, in its own units. */
export const TILE_EXTENT = 4096;
const MAX_MERCATOR_LAT = 85;

export function tileName({ z, x, y }: TileId): string {
  return `${z}-${x}-${y}.pbf`;
}

/** Web Mercator, in tiles from the top left corner. */
export function gridPosition({ lat, lng }: Point, z: number): { x: number; y: number } {
  const radians = (Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat)) * Math.PI) / 180;
  return { x: (lng / 360 + 0.5) * 2 ** z, y: (0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)) * 2 ** z };
}

export function tileAt(point: Point, z: number): TileId {
  const { x, y } = gridPosition(point, z);
  return { z, x: Math.floor(x), y: Math.floor(y) };
}

export function boxOfTile({ z, x, y }: TileId): Box {
  const lngAt = (column: number): number => (column / 2 ** z - 0.5) * 360;
  const latAt = (row: number): number =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return { west: lngAt(x), east: lngAt(x + 1), north: latAt(y), south: latAt(y + 1) };
}

export function boxAround({ centre, radiusKm }: Circle, marginM: number): Box {
  const edge = (heading: number): Point => movedBy(centre, radiusKm * 1000 + marginM, heading);
  return { north: edge(0).lat, east: edge(90).lng, south: edge(180).lat, west: edge(270).lng };
}

export function boxHolds(box: Box, lat: number, lng: number): boolean {
  return lat >= box.south && lat < box.north && lng >= box.west && lng < box.east;
}

export function boxesMeet(a: Box, b: Box): boolean {
  return a.west < b.east && b.west < a.east && a.south < b.north && b.south < a.north;
}

/** A zoom at a time, from the furthest out. */
export function* tilesOver(box: Box, firstZoom: number): Generator<TileId> {
  for (let z = firstZoom; z <= MAX_TILE_ZOOM; z++) {
    const [first, last] = [
      tileAt({ lat: box.north, lng: box.west }, z),
      tileAt({ lat: box.south, lng: box.east }, z),
    ];
    for (let x = first.x; x <= last.x; x++) for (let y = first.y; y <= last.y; y++) yield { z, x, y };
  }
}
