import { metresBetween, type Point } from '@ride-hailing/domain/geo';

const MOST_PIECES = 3000;

/**
 * Joins the pieces of an outline end to end. Clipping removes some of a river's or a forest's pieces, so each end goes
 * to the nearest end that is left, and a ring closes when that is its own start.
 */
export function joinRings(pieces: readonly Point[][]): Point[][] {
  const loose = pieces.filter((piece) => piece.length > 1).slice(0, MOST_PIECES);
  const rings: Point[][] = [];
  for (let ring = loose.pop(); ring; ring = loose.pop()) {
    while (loose.length > 0) {
      const end = ring.at(-1)!;
      let next = { at: -1, gapM: metresBetween(end, ring[0]!), isReversed: false };
      loose.forEach((piece, at) => {
        const [toStartM, toEndM] = [metresBetween(end, piece[0]!), metresBetween(end, piece.at(-1)!)];
        const gapM = Math.min(toStartM, toEndM);
        if (gapM < next.gapM) next = { at, gapM, isReversed: toEndM < toStartM };
      });
      if (next.at === -1) break;
      const piece = loose.splice(next.at, 1)[0]!;
      ring.push(...(next.isReversed ? piece.toReversed() : piece));
    }
    if (ring.length > 2) rings.push([...ring, ring[0]!]);
  }
  return rings;
}
