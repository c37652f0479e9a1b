import { clamp } from '../statistics';
import type { Piece } from './pieces';
import { apart, isGap, spotBetween, type Spot } from './track';

export function spotAt({ centre, centreT, velocity }: Piece, t: number): Spot {
  if (!velocity) return centre;
  return { x: centre.x + velocity.x * (t - centreT), y: centre.y + velocity.y * (t - centreT) };
}

/** The points that lead from one piece into the next. */
function joint(from: Piece, to: Piece): Spot[] {
  const [leaves, arrives] = [spotAt(from, from.last.t), spotAt(to, to.first.t)];
  if (isGap(from.last, to.first)) return [leaves, arrives];
  // A stop is known far better than the end of a moving piece, which would only add a zigzag beside it.
  if (!from.velocity || !to.velocity) return [from.centre, to.centre];
  // The corner fell between two samples, at the moment when the two straight runs come closest.
  const early = spotAt(to, from.last.t);
  const closing = { x: from.velocity.x - to.velocity.x, y: from.velocity.y - to.velocity.y };
  const lead = (early.x - leaves.x) * closing.x + (early.y - leaves.y) * closing.y;
  const t = clamp(from.last.t + lead / (closing.x ** 2 + closing.y ** 2 || 1), from.last.t, to.first.t);
  return [spotBetween(spotAt(from, t), spotAt(to, t), 0.5)];
}

/** The length of the line through one or more pieces. */
export function courseLengthM(pieces: readonly Piece[]): number {
  const [first, last] = [pieces[0]!, pieces.at(-1)!];
  const course = [
    spotAt(first, first.first.t),
    ...pieces.slice(1).flatMap((piece, index) => joint(pieces[index]!, piece)),
    spotAt(last, last.last.t),
  ];
  return course.slice(1).reduce((lengthM, spot, index) => lengthM + apart(course[index]!, spot), 0);
}
