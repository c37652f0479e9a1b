import type { Noise } from './noise';
import { apart, centreOf, isGap, meanOf, spotBetween, type Sample, type Spot } from './track';

const LONGEST_PIECE = 32;
/** What a piece must explain to be worth having, in variances of the noise. Moving has more to fit, so it costs more. */
const STANDING_COST = 8;
const MOVING_COST = 14;
const SAME_STOP_IN_SIGMAS = 3;

/** A stretch of time in which the car stands (no velocity) or goes straight at one speed. */
export interface Piece {
  first: Sample;
  last: Sample;
  count: number;
  centre: Spot;
  centreT: number;
  velocity: Spot | null;
}

interface Choice {
  cost: number;
  start: number;
  moves: boolean;
}

/** The best last piece for a trace that ends at `end`, given the best for every shorter one. */
function bestEnding(
  samples: readonly Sample[],
  end: number,
  choices: readonly Choice[],
  variance: number,
): Choice {
  const origin = samples[end]!;
  const best = { cost: Infinity, start: end, moves: false };
  const sum = { t: 0, x: 0, y: 0, tt: 0, tx: 0, ty: 0, squares: 0 };
  for (let start = end, count = 1; start >= 0 && count <= LONGEST_PIECE; start--, count++) {
    const sample = samples[start]!;
    if (count > 1 && isGap(sample, samples[start + 1]!)) break;
    const t = sample.t - origin.t;
    const x = sample.x - origin.x;
    const y = sample.y - origin.y;
    sum.t += t;
    sum.x += x;
    sum.y += y;
    sum.tt += t * t;
    sum.tx += t * x;
    sum.ty += t * y;
    sum.squares += x * x + y * y;
    // Least squares: the scatter about the mean, and how much of it a constant velocity explains.
    const scatter = sum.squares - (sum.x ** 2 + sum.y ** 2) / count;
    const trend = (sum.tx - (sum.t * sum.x) / count) ** 2 + (sum.ty - (sum.t * sum.y) / count) ** 2;
    const explained = count === 1 ? 0 : trend / (sum.tt - sum.t ** 2 / count);
    const standing = scatter / variance + STANDING_COST;
    const moving = (scatter - explained) / variance + MOVING_COST;
    const cost = (start > 0 ? choices[start - 1]!.cost : 0) + Math.min(standing, moving);
    if (cost < best.cost) {
      best.cost = cost;
      best.start = start;
      best.moves = moving < standing;
    }
    // A piece that fits this badly cannot win by growing.
    if (cost > best.cost + 2 * MOVING_COST) break;
  }
  return best;
}

function fit(samples: readonly Sample[], moves: boolean): Piece {
  const centre = centreOf(samples);
  const centreT = meanOf(samples, ({ t }) => t);
  const slope = (read: (spot: Spot) => number): number =>
    meanOf(samples, (sample) => (sample.t - centreT) * (read(sample) - read(centre))) /
    meanOf(samples, ({ t }) => (t - centreT) ** 2);
  const velocity = moves ? { x: slope(({ x }) => x), y: slope(({ y }) => y) } : null;
  return { first: samples[0]!, last: samples.at(-1)!, count: samples.length, centre, centreT, velocity };
}

function withStopsJoined(pieces: readonly Piece[], noise: Noise): Piece[] {
  const joined: Piece[] = [];
  for (const piece of pieces) {
    const stop = joined.at(-1);
    const stays = stop && !stop.velocity && !piece.velocity;
    if (stays && apart(stop.centre, piece.centre) < SAME_STOP_IN_SIGMAS * noise(piece.first)) {
      stop.count += piece.count;
      stop.centre = spotBetween(stop.centre, piece.centre, piece.count / stop.count);
      stop.last = piece.last;
    } else {
      joined.push(piece);
    }
  }
  return joined;
}

/** The fewest pieces that explain the trace down to its noise, found by dynamic programming. None spans a gap. */
export function cutIntoPieces(samples: readonly Sample[], noise: Noise): Piece[] {
  const choices: Choice[] = [];
  samples.forEach((sample, end) => choices.push(bestEnding(samples, end, choices, noise(sample) ** 2)));
  const pieces: Piece[] = [];
  for (let end = samples.length - 1; end >= 0; end = choices[end]!.start - 1) {
    const { start, moves } = choices[end]!;
    pieces.push(fit(samples.slice(start, end + 1), moves));
  }
  return withStopsJoined(pieces.reverse(), noise);
}
