import type { Fix } from '../api/common';
import { courseLengthM, spotAt } from './course';
import { pinLongStops } from './long-stops';
import { noiseIn } from './noise';
import { cutIntoPieces, type Piece } from './pieces';
import { discardsMuch, plausibleFixes } from './plausible-fixes';
import { withoutSpikes } from './spikes';
import { apart, isGap, samplesOf } from './track';

/** Across a shorter gap than this, a route would say more about the nearest one-way street than about the trip. */
const SHORTEST_GAP_M = 75;

export interface Reading {
  /** Whole metres, with each gap counted as its straight line. */
  distanceM: number;
  /** Silences of over 30 s across which the car moved, for a caller with a router to bridge. */
  gaps: { from: Fix; to: Fix }[];
  /** The first and last plausible fixes, or null with fewer than two. */
  span: { first: Fix; last: Fix } | null;
  discardedMuch: boolean;
  /** The `ts` at which the car came to its last stop, or null if it never moved. */
  lastMovedAt: number | null;
}

function movedBetween(from: Piece, to: Piece): boolean {
  return apart(spotAt(from, from.last.t), spotAt(to, to.first.t)) >= SHORTEST_GAP_M;
}

function gapsBetween(pieces: readonly Piece[]): Reading['gaps'] {
  return pieces.slice(1).flatMap((to, index) => {
    const from = pieces[index]!;
    const isBridged = isGap(from.last, to.first) && movedBetween(from, to);
    return isBridged ? { from: from.last.lastFix, to: to.first.firstFix } : [];
  });
}

/** A car that is heard again where it fell silent has stood there since. */
function stoppedAt(pieces: readonly Piece[]): number {
  const final = pieces.findLast((piece, index) => {
    const before = pieces[index - 1];
    return !before || piece.velocity || !isGap(before.last, piece.first) || movedBetween(before, piece);
  })!;
  return final.velocity ? final.last.lastFix.ts : final.first.firstFix.ts;
}

/** How far a car drove, from its fixes in the order that they were received. */
export function meterTrace(fixes: readonly Fix[]): Reading {
  const plausible = plausibleFixes(fixes);
  const discardedMuch = discardsMuch(fixes, plausible);
  if (plausible.length < 2) return { distanceM: 0, gaps: [], span: null, discardedMuch, lastMovedAt: null };
  const samples = samplesOf(plausible);
  const noise = noiseIn(samples);
  const pieces = cutIntoPieces(pinLongStops(withoutSpikes(samples, noise), noise), noise);
  const distanceM = Math.round(courseLengthM(pieces, noise));
  return {
    distanceM,
    gaps: gapsBetween(pieces),
    span: { first: plausible[0]!, last: plausible.at(-1)! },
    discardedMuch,
    lastMovedAt: distanceM === 0 ? null : stoppedAt(pieces),
  };
}
