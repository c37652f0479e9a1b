import type { Noise } from './noise';
import { apart, spotBetween, type Sample } from './track';

const HARDEST_SWERVE_M_PER_S2 = 5;
const SPIKE_IN_SIGMAS = 5;
const WIDEST_SPIKE = 3;

function shareOf(sample: Sample, from: Sample, to: Sample): number {
  return (sample.t - from.t) / (to.t - from.t);
}

/** How far a sample is from where a steady car through two others would be at its time. */
function offCourseM(sample: Sample, from: Sample, to: Sample): number {
  return apart(sample, spotBetween(from, to, shareOf(sample, from, to)));
}

/** Whether that is more than noise and hard driving can explain. */
function strays(sample: Sample, from: Sample | undefined, to: Sample | undefined, noise: Noise): boolean {
  if (!from || !to) return false;
  const swerveM = (HARDEST_SWERVE_M_PER_S2 * Math.abs((sample.t - from.t) * (to.t - sample.t))) / 2;
  const beyondM = offCourseM(sample, from, to) - swerveM;
  const share = shareOf(sample, from, to);
  return beyondM > 0 && beyondM > SPIKE_IN_SIGMAS * noise(sample) * Math.hypot(1, share, 1 - share);
}

/** How many samples from `index` on leave the course of those kept so far, and come back to it. */
function spikeWidth(
  samples: readonly Sample[],
  index: number,
  kept: readonly Sample[],
  noise: Noise,
): number {
  const [sample, next] = [samples[index]!, samples[index + 1]];
  const [earlier, before] = [kept.at(-2), kept.at(-1)];
  if (!before || !next || !strays(sample, before, next, noise)) return 0;
  // A good sample just before a spike seems to stray as well, but it carries on from those before it.
  if (earlier && offCourseM(sample, earlier, before) < offCourseM(sample, before, next) / 2) return 0;
  for (let width = Math.min(WIDEST_SPIKE, samples.length - 1 - index); width > 0; width--) {
    const after = samples[index + width]!;
    const leaves = samples.slice(index, index + width).every((each) => strays(each, before, after, noise));
    if (leaves && !strays(after, before, samples[index + width + 1], noise)) return width;
  }
  return 0;
}

/** Drops the leaps that reflections cause: too small to break a speed limit, too sharp for a car. */
export function withoutSpikes(samples: readonly Sample[], noise: Noise): Sample[] {
  let index = 0;
  // An end of the trace has neighbours on one side only, so it is judged by where they point.
  while (index < WIDEST_SPIKE && strays(samples[index]!, samples[index + 1], samples[index + 2], noise))
    index++;
  const kept: Sample[] = [];
  for (; index < samples.length; index++) {
    index += spikeWidth(samples, index, kept, noise);
    kept.push(samples[index]!);
  }
  return strays(kept.at(-1)!, kept.at(-2), kept.at(-3), noise) ? kept.slice(0, -1) : kept;
}
