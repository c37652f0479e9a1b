import { clamp, median, quantile } from '../statistics';
import { SECOND_MS } from '../timings';
import { apart, GAP_MS, type Sample } from './track';

const QUIETEST_M = 3;
const LOUDEST_M = 40;
/** For a trace too short to judge. */
const ASSUMED_M = 5;
const FEWEST_READINGS = 8;
const MOST_READINGS = 600;
/** A third of a normal distribution lies within this many standard deviations. */
const THIRD_IN_SIGMAS = 0.43;
const DRIFT_SPAN_S = 12;
/** Turns alone raise the scatter over that span by this much. Fitted on simulated trips, as is the power below. */
const TURNS_FACTOR = 1.15;
const MOST_DRIFT_FACTOR = 3;
const BLOCK_S = 180;

/** The standard deviation of the error, east and north each, around a sample. */
export type Noise = (sample: Sample) => number;

/**
 * Judged by how far samples stray sideways from the line between their neighbours, `stride` away on each side.
 * Braking does not show sideways, and turns are too few to reach the lowest third.
 */
function sidewaysScatterM(samples: readonly Sample[], stride: number): number | null {
  const readings: number[] = [];
  const step = Math.ceil(samples.length / MOST_READINGS);
  for (let index = stride; index + stride < samples.length; index += step) {
    const [before, here, after] = [samples[index - stride]!, samples[index]!, samples[index + stride]!];
    const chordM = apart(before, after);
    if (chordM === 0 || (after.t - before.t) * SECOND_MS > 2 * GAP_MS) continue;
    const area = (after.x - before.x) * (here.y - before.y) - (after.y - before.y) * (here.x - before.x);
    // The line has an error of its own, with half the variance of a sample's.
    readings.push(Math.abs(area) / chordM / Math.sqrt(1.5));
  }
  return readings.length < FEWEST_READINGS ? null : quantile(readings, 1 / 3) / THIRD_IN_SIGMAS;
}

/** An error that drifts is small between neighbours and shows only over a longer span. */
function driftFactor(samples: readonly Sample[], jitterM: number): number {
  const intervalsS = samples.slice(1, MOST_READINGS).map((sample, index) => sample.t - samples[index]!.t);
  const stride = Math.max(1, Math.round(DRIFT_SPAN_S / median(intervalsS)));
  const driftM = sidewaysScatterM(samples, stride);
  return driftM && jitterM ? clamp((driftM / jitterM / TURNS_FACTOR) ** 1.5, 1, MOST_DRIFT_FACTOR) : 1;
}

/** Measured from the trace itself, since the accuracy that a phone reports is often missing or wrong. */
export function noiseIn(samples: readonly Sample[]): Noise {
  const jitterM = sidewaysScatterM(samples, 1) ?? ASSUMED_M;
  const factor = driftFactor(samples, jitterM);
  const blocks = new Map<number, Sample[]>();
  const blockOf = (sample: Sample): number => Math.floor(sample.t / BLOCK_S);
  for (const sample of samples) {
    if (!blocks.has(blockOf(sample))) blocks.set(blockOf(sample), []);
    blocks.get(blockOf(sample))!.push(sample);
  }
  const noiseByBlock = new Map<number, number>();
  for (const [block, members] of blocks) {
    // A few minutes give a rough figure, so it counts only where reception is plainly worse than elsewhere.
    const localM = sidewaysScatterM(members, 1) ?? 0;
    const noiseM = Math.max(jitterM * factor, localM > 2 * jitterM ? localM : 0);
    noiseByBlock.set(block, clamp(noiseM, QUIETEST_M, LOUDEST_M));
  }
  return (sample: Sample): number => noiseByBlock.get(blockOf(sample))!;
}
