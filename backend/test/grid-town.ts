import { movedBy, type Point } from '@ride-hailing/domain/geo';
import type { OsmElement, OsmNode, OsmRelation, OsmWay, Tags } from '../src/areas/import/osm';

export const BLOCK_M = 200;
const SIDE = 7;
const ROWS = ['Acacias', 'Bleuets', 'Cèdres', 'Dahlias', 'Érables', 'Figuiers', 'Genêts'];

/** The point that many blocks east and north of a town's south-west corner. */
export function corner(origin: Point, east: number, north: number): Point {
  return movedBy(movedBy(origin, north * BLOCK_M, 0), east * BLOCK_M, 90);
}

interface Layout {
  /** Added to every id, so that two towns fit in one file. */
  firstId?: number;
  /** The avenues that cross the canal between rows 3 and 4. */
  bridges?: number[];
}

/** Seven streets by seven avenues with a canal, a park, a station and two houses. Sort it before writing it. */
export function gridTown(origin: Point, { firstId = 1, bridges = [0] }: Layout = {}): OsmElement[] {
  const elements: OsmElement[] = [];
  const nextId = (): number => firstId + elements.length;
  const node = (east: number, north: number, tags?: Tags): number => {
    const { lat, lng } = corner(origin, east, north);
    const element: OsmNode = { type: 'node', id: nextId(), lat, lon: lng, tags };
    elements.push(element);
    return element.id;
  };
  const way = (refs: number[], tags?: Tags): number => {
    const element: OsmWay = { type: 'way', id: nextId(), refs, tags };
    elements.push(element);
    return element.id;
  };
  const relation = (members: OsmRelation['members'], tags: Tags): void =>
    void elements.push({ type: 'relation', id: nextId(), members, tags });

  const steps = Array.from({ length: SIDE }, (_, step) => step);
  const junctions = steps.map((north) => steps.map((east) => node(east, north)));
  for (const north of steps)
    way(junctions[north]!, { highway: 'residential', name: `Rue des ${ROWS[north]}` });
  for (const east of steps) {
    const avenue = junctions.map((row) => row[east]!);
    const stretches = bridges.includes(east) ? [avenue] : [avenue.slice(0, 4), avenue.slice(4)];
    for (const refs of stretches) way(refs, { highway: 'tertiary', name: `Avenue ${east}` });
  }

  node(5.5, 1.1, { railway: 'station', name: 'Halte Sainte-Lucie', 'name:en': 'Lucy Halt' });
  node(1.5, 1.05, { 'addr:housenumber': '12', 'addr:street': 'Rue des Bleuets' });
  const house = node(2.5, 2.05, { 'addr:housenumber': '7 bis' });
  relation([{ type: 'node', ref: house, role: 'house' }], {
    type: 'associatedStreet',
    name: 'Rue des Cèdres',
  });
  way([node(-1, 3.5), node(7, 3.5)], { waterway: 'canal' });
  const [a, b, c, d] = [node(4.1, 4.1), node(4.9, 4.1), node(4.9, 4.9), node(4.1, 4.9)];
  const halves = [way([a, b, c]), way([a, d, c])];
  relation(
    halves.map((ref) => ({ type: 'way', ref, role: 'outer' })),
    { type: 'multipolygon', leisure: 'park', name: 'Parc Carré' },
  );
  return elements;
}

export function inFileOrder(elements: OsmElement[]): OsmElement[] {
  const types = ['node', 'way', 'relation'];
  return elements.toSorted((a, b) => types.indexOf(a.type) - types.indexOf(b.type) || a.id - b.id);
}
