import type { Point } from '@ride-hailing/domain/geo';
import { labelFrom } from '../places/place';
import type { OsmRelation } from './osm';
import { aliasesIn } from './osm-tags';

interface Crossing {
  west: number;
  east: number;
  edges: [Point, Point][];
}

/** The level of a commune or municipality. */
const TOWN_LEVEL = '8';
/** About 200 m. A point is tested only against the edges in its own band of latitude. */
const BAND_DEGREES = 0.002;

const bandOf = (lat: number): number => Math.floor(lat / BAND_DEGREES);

/** Whether the lines join up into rings: then each of their ends is shared. */
function areClosed(lines: readonly Point[][]): boolean {
  const loose = new Set<string>();
  for (const { lat, lng } of lines.flatMap((line) => [line[0]!, line.at(-1)!])) {
    if (!loose.delete(`${lat},${lng}`)) loose.add(`${lat},${lng}`);
  }
  return loose.size === 0;
}

function isInside({ lat, lng }: Point, { west, east, edges }: Crossing): boolean {
  if (lng < west || lng > east) return false;
  let crossings = 0;
  for (const [from, to] of edges) {
    const spans = from.lat > lat !== to.lat > lat;
    if (spans && lng < from.lng + ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng)) crossings++;
  }
  return crossings % 2 === 1;
}

/** The towns whose whole boundary is in the extract. Of one that is cut off, nothing is sure. */
export class TownBoundaries {
  private readonly bands = new Map<number, Map<string[], Crossing>>();

  consider({ members, tags = {} }: OsmRelation, lineOf: (wayId: number) => Point[] | undefined): void {
    if (tags.boundary !== 'administrative' || tags.admin_level !== TOWN_LEVEL || !tags.name) return;
    const lines = members
      .filter(({ type, role }) => type === 'way' && ['outer', 'inner', ''].includes(role))
      .map(({ ref }) => lineOf(ref) ?? []);
    if (lines.some((line) => line.length < 2) || !areClosed(lines)) return;
    const names = [tags.name, ...aliasesIn(tags)].map(labelFrom);
    for (const line of lines) line.slice(1).forEach((to, at) => this.addEdge(names, line[at]!, to));
  }

  /** The town's name, then its other names. */
  townAt(point: Point): string[] | undefined {
    for (const [names, crossing] of this.bands.get(bandOf(point.lat)) ?? []) {
      if (isInside(point, crossing)) return names;
    }
    return undefined;
  }

  private addEdge(names: string[], from: Point, to: Point): void {
    for (let band = bandOf(Math.min(from.lat, to.lat)); band <= bandOf(Math.max(from.lat, to.lat)); band++) {
      const towns = this.bands.get(band) ?? new Map<string[], Crossing>();
      const crossing = towns.get(names) ?? { west: Infinity, east: -Infinity, edges: [] };
      crossing.west = Math.min(crossing.west, from.lng, to.lng);
      crossing.east = Math.max(crossing.east, from.lng, to.lng);
      crossing.edges.push([from, to]);
      this.bands.set(band, towns.set(names, crossing));
    }
  }
}
