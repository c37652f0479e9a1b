import { median } from '../statistics';
import type { Noise } from './noise';
import { apart, centreOf, spotBetween, type Sample, type Spot } from './track';

const LONG_STOP_S = 120;
/** A parked phone's error can drift this far, slowly enough to pass for driving. */
const WANDER_M = 80;
const WANDER_IN_SIGMAS = 6;
/** Slower than this, on average, is not even a queue. */
const CRAWL_M_PER_S = 0.3;
/** A parked phone's path is at least this many times longer than its progress. */
const ZIGZAG = 3;
const FURTHEST_STRAY_M = 120;

interface Stop {
  first: number;
  last: number;
  centre: Spot;
}

/** The samples from `first` on that stay around their own centre. */
function huddleFrom(samples: readonly Sample[], first: number, radiusM: number): Stop {
  let [last, centre]: [number, Spot] = [first, samples[first]!];
  while (last + 1 < samples.length && apart(centre, samples[last + 1]!) <= radiusM) {
    last++;
    centre = spotBetween(centre, samples[last]!, 1 / (last - first + 1));
  }
  return { first, last, centre };
}

/** From the centre of the first half of two or more samples to that of the second. */
function progressM(samples: readonly Sample[]): number {
  const middle = Math.floor(samples.length / 2);
  return apart(centreOf(samples.slice(0, middle)), centreOf(samples.slice(middle)));
}

function isStill(samples: readonly Sample[], { first, last }: Stop): boolean {
  const durationS = samples[last]!.t - samples[first]!.t;
  if (durationS < LONG_STOP_S) return false;
  return progressM(samples.slice(first, last + 1)) < (CRAWL_M_PER_S * durationS) / 2;
}

/** A whole trace that zigzags about one spot is a stop, even one too short to show its noise. */
function neverLeaves(samples: readonly Sample[], centre: Spot): boolean {
  if (samples.length < 2 || samples.some((sample) => apart(centre, sample) > FURTHEST_STRAY_M)) return false;
  const pathM = samples.slice(1).reduce((sumM, sample, index) => sumM + apart(samples[index]!, sample), 0);
  return progressM(samples) < Math.min(pathM / ZIGZAG, WANDER_M);
}

/** Gives back the samples of the car arriving and leaving, which may hold a corner. */
function withoutApproaches(samples: readonly Sample[], stop: Stop): Stop {
  const offsetsM = samples.slice(stop.first, stop.last + 1).map((sample) => apart(stop.centre, sample));
  const coreM = 2 * median(offsetsM);
  const isCore = offsetsM.map((offsetM) => offsetM <= coreM);
  return {
    centre: stop.centre,
    first: stop.first === 0 ? 0 : stop.first + isCore.indexOf(true),
    last: stop.last === samples.length - 1 ? stop.last : stop.first + isCore.lastIndexOf(true),
  };
}

/** Pins the samples of each long stop to one spot, so that waiting adds no distance. */
export function pinLongStops(samples: readonly Sample[], noise: Noise): Sample[] {
  const middle = centreOf(samples);
  if (neverLeaves(samples, middle)) return samples.map((sample) => ({ ...sample, ...middle }));
  const pinned = [...samples];
  let free = 0;
  for (let index = 0; index < samples.length;) {
    const radiusM = Math.max(WANDER_M, WANDER_IN_SIGMAS * noise(samples[index]!));
    const huddle = huddleFrom(samples, index, radiusM);
    if (!isStill(samples, huddle)) {
      index = Math.floor((index + huddle.last) / 2) + 1;
      continue;
    }
    while (huddle.first > free && apart(huddle.centre, samples[huddle.first - 1]!) <= radiusM) huddle.first--;
    const { first, last, centre } = withoutApproaches(samples, huddle);
    for (let at = first; at <= last; at++) pinned[at] = { ...samples[at]!, x: centre.x, y: centre.y };
    index = free = huddle.last + 1;
  }
  return pinned;
}
