import { clamp } from '../statistics';
import type { Noise } from './noise';
import type { Piece } from './pieces';
import { apart, isGap, spotBetween, type Spot } from './track';

/** Between samples further apart than this a car can turn twice, or leave a stop and turn. */
const SPARSE_S = 7;
const DISTINCT_IN_SIGMAS = 2.5;
/** Few samples say little of their noise, so the distance that it gives is kept within these. */
const DISTINCT_M = [40, 70] as const;

export function spotAt({ centre, centreT, velocity }: Piece, t: number): Spot {
  if (!velocity) return centre;
  return { x: centre.x + velocity.x * (t - centreT), y: centre.y + velocity.y * (t - centreT) };
}

/** The points that lead from one piece into the next. */
function joint(from: Piece, to: Piece, noiseM: number): Spot[] {
  const [leaves, arrives] = [spotAt(from, from.last.t), spotAt(to, to.first.t)];
  if (isGap(from.last, to.first)) return [leaves, arrives];
  const isSparse = to.first.t - from.last.t > SPARSE_S;
  const areTwoPlaces = (one: Spot, other: Spot): boolean =>
    isSparse && apart(one, other) > clamp(DISTINCT_IN_SIGMAS * noiseM, ...DISTINCT_M);
  // A stop is known far better than the end of a moving piece, which would only add a zigzag beside it.
  if (!from.velocity || !to.velocity)
    return areTwoPlaces(leaves, arrives) ? [leaves, arrives] : [from.centre, to.centre];
  // The corner fell between two samples, at the moment when the two straight runs come closest.
  const early = spotAt(to, from.last.t);
  const closing = { x: from.velocity.x - to.velocity.x, y: from.velocity.y - to.velocity.y };
  const lead = (early.x - leaves.x) * closing.x + (early.y - leaves.y) * closing.y;
  const t = clamp(from.last.t + lead / (closing.x ** 2 + closing.y ** 2 || 1), from.last.t, to.first.t);
  const [ahead, behind] = [spotAt(from, t), spotAt(to, t)];
  return areTwoPlaces(ahead, behind) ? [leaves, arrives] : [spotBetween(ahead, behind, 0.5)];
}

/** The length of the line through one or more pieces. */
export function courseLengthM(pieces: readonly Piece[], noise: Noise): number {
  const [first, last] = [pieces[0]!, pieces.at(-1)!];
  const course = [
    spotAt(first, first.first.t),
    ...pieces.slice(1).flatMap((piece, index) => joint(pieces[index]!, piece, noise(piece.first))),
    spotAt(last, last.last.t),
  ];
  return course.slice(1).reduce((lengthM, spot, index) => lengthM + apart(course[index]!, spot), 0);
}
