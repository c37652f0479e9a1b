import inPolygon from 'point-in-polygon-hao';
import { TILE_EXTENT } from '../map/tile-grid';

// In OpenStreetMap a coast is a line with the water on its right. These functions work in a tile's own units,
// where y grows downwards, on lines that were clipped to the tile and its buffer.

export type Pixel = [x: number, y: number];
/** An outline, clockwise, and its islands. */
export type SeaPolygon = Pixel[][];

export const BUFFER = 64;
const [LOW, HIGH] = [-BUFFER, TILE_EXTENT + BUFFER];
const CORNERS: Pixel[] = [
  [LOW, LOW],
  [HIGH, LOW],
  [HIGH, HIGH],
  [LOW, HIGH],
];
export const OPEN_SEA: SeaPolygon = [[...CORNERS, CORNERS[0]!]];

/** Joins lines where one ends and the next starts. */
export function chainsOf<Step>(lines: readonly Step[][]): Step[][] {
  const key = (step: Step | undefined): string => String(step);
  const unused = new Set(lines);
  const byStart = new Map(lines.map((line) => [key(line[0]), line]));
  const ends = new Set(lines.map((line) => key(line.at(-1))));
  const heads = lines.filter((line) => !ends.has(key(line[0])));
  const chains: Step[][] = [];
  for (const first of [...heads, ...lines]) {
    const chain: Step[] = [];
    for (
      let line: Step[] | undefined = first;
      line && unused.delete(line);
      line = byStart.get(key(line.at(-1)))
    ) {
      chain.push(...line.slice(chain.length > 0 ? 1 : 0));
    }
    if (chain.length > 1) chains.push(chain);
  }
  return chains;
}

/** How far round the border, clockwise, in sides from the top left corner; NaN for a point that is not on it. */
function roundBorder([x, y]: Pixel): number {
  const share = (along: number): number => (along - LOW) / (HIGH - LOW);
  if (y <= LOW) return share(x);
  if (x >= HIGH) return 1 + share(y);
  if (y >= HIGH) return 3 - share(x);
  return x <= LOW ? 4 - share(y) : NaN;
}

/** Follows a coast out of the tile, then the border clockwise to where a coast comes in, until it is back. */
function outlineFrom(first: Pixel[], unused: Set<Pixel[]>): Pixel[] {
  const outline: Pixel[] = [];
  for (let coast = first; unused.delete(coast);) {
    const exit = roundBorder(coast.at(-1)!);
    const sidesTo = (other: Pixel[]): number => (roundBorder(other[0]!) - exit + 4) % 4;
    const next = [...unused].reduce((a, b) => (sidesTo(b) < sidesTo(a) ? b : a), first);
    for (const pixel of coast) outline.push(pixel);
    for (let side = Math.floor(exit) + 1; side < exit + sidesTo(next); side++)
      outline.push(CORNERS[side % 4]!);
    coast = next;
  }
  return [...outline, outline[0]!];
}

/** The sea of a tile that coasts cross. Undefined when one stops inside it, as at the edge of an extract. */
export function seaBehind(coasts: readonly Pixel[][]): SeaPolygon[] | undefined {
  const chains = chainsOf(coasts);
  const isIsland = (chain: Pixel[]): boolean => String(chain[0]) === String(chain.at(-1));
  const crossing = new Set(chains.filter((chain) => !isIsland(chain)));
  if ([...crossing].some((chain) => Number.isNaN(roundBorder(chain[0]!) + roundBorder(chain.at(-1)!)))) {
    return undefined;
  }
  const outlines = crossing.size === 0 ? [...OPEN_SEA] : [];
  for (const coast of crossing) outlines.push(outlineFrom(coast, crossing));
  const islands = chains.filter(isIsland);
  return outlines.map((outline) => [
    outline,
    ...islands.filter((island) => inPolygon(island[0]!, [outline]) !== false),
  ]);
}
