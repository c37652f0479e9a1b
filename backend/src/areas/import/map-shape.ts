import type { Point } from '@ride-hailing/domain/geo';
import type { RoadClass, TileLayer } from '@ride-hailing/domain/map-style';
import type { Geometry, Position } from 'geojson';
import inPolygon from 'point-in-polygon-hao';
import type { Box } from '../map/tile-grid';

/** Longitudes and latitudes in turn, which takes a quarter of the memory of points. */
type FlatLine = number[];

export interface Look {
  layer: TileLayer;
  class?: RoadClass;
  name?: string;
}

/** Something to draw: a line, or polygons that each have an outline and holes. */
export interface MapShape extends Look {
  outline: FlatLine | FlatLine[][];
}

function flat(points: readonly Point[]): FlatLine {
  const line = new Array<number>(points.length * 2);
  points.forEach(({ lat, lng }, at) => {
    line[at * 2] = lng;
    line[at * 2 + 1] = lat;
  });
  return line;
}

function positions(line: FlatLine): Position[] {
  const all: Position[] = [];
  for (let at = 0; at < line.length; at += 2) all.push([line[at]!, line[at + 1]!]);
  return all;
}

function isLine(outline: MapShape['outline']): outline is FlatLine {
  return typeof outline[0] === 'number';
}

export function lineShape(look: Look, points: readonly Point[]): MapShape {
  return { layer: look.layer, class: look.class, name: look.name, outline: flat(points) };
}

export function areaShape(
  layer: TileLayer,
  outers: readonly Point[][],
  inners: readonly Point[][],
): MapShape {
  const holes = inners.map(flat);
  const outline = outers.map(flat).map((outer) => {
    const polygon = holes.length > 0 ? [positions(outer)] : [];
    return [outer, ...holes.filter((hole) => inPolygon(hole.slice(0, 2), polygon) !== false)];
  });
  return { layer, class: undefined, name: undefined, outline };
}

/** The shapes are all lines, or all areas. */
export function geometryOf(shapes: readonly MapShape[]): Geometry {
  const outlines = shapes.map(({ outline }) => outline);
  if (outlines.every(isLine)) return { type: 'MultiLineString', coordinates: outlines.map(positions) };
  const polygons = (outlines as FlatLine[][][]).flat();
  return { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(positions)) };
}

export function boxOf({ outline }: MapShape): Box {
  const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const line of isLine(outline) ? [outline] : outline.map(([outer]) => outer!)) {
    for (let at = 0; at < line.length; at += 2) {
      box.west = Math.min(box.west, line[at]!);
      box.east = Math.max(box.east, line[at]!);
      box.south = Math.min(box.south, line[at + 1]!);
      box.north = Math.max(box.north, line[at + 1]!);
    }
  }
  return box;
}
