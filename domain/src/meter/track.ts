import type { Fix } from '../api/common';
import { METRES_PER_DEGREE, metresPerDegreeEast } from '../geo';
import { SECOND_MS } from '../timings';

/** Silence longer than this is a gap: the way taken in it is unknown. */
export const GAP_MS = 30 * SECOND_MS;
/** Fixes closer together than this are averaged: they say more about the error than about the road. */
const SAMPLE_MS = 3 * SECOND_MS;

/** Metres east and north of the trace's first fix. */
export interface Spot {
  x: number;
  y: number;
}

/** The mean of one or a few fixes on a flat map, `t` seconds into the trace. */
export interface Sample extends Spot {
  t: number;
  firstFix: Fix;
  lastFix: Fix;
}

export function apart(from: Spot, to: Spot): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function spotBetween(from: Spot, to: Spot, share: number): Spot {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

export function meanOf(samples: readonly Sample[], read: (sample: Sample) => number): number {
  return samples.reduce((sum, sample) => sum + read(sample), 0) / samples.length;
}

export function centreOf(samples: readonly Sample[]): Spot {
  return { x: meanOf(samples, ({ x }) => x), y: meanOf(samples, ({ y }) => y) };
}

export function isGap(before: Sample, after: Sample): boolean {
  return after.firstFix.ts - before.lastFix.ts > GAP_MS;
}

/** Takes fixes in time order. Each step is scaled at its own latitude, so lengths stay true however far it runs. */
export function samplesOf(fixes: readonly Fix[]): Sample[] {
  const samples: Sample[] = [];
  const origin = fixes[0]!;
  let [before, x, count] = [origin, 0, 0];
  for (const fix of fixes) {
    const degreesEast = fix.lng - before.lng;
    x +=
      (degreesEast - 360 * Math.round(degreesEast / 360)) * metresPerDegreeEast((fix.lat + before.lat) / 2);
    const y = (fix.lat - origin.lat) * METRES_PER_DEGREE;
    const t = (fix.ts - origin.ts) / SECOND_MS;
    const open = samples.at(-1);
    if (open && fix.ts - open.firstFix.ts < SAMPLE_MS) {
      count++;
      open.x += (x - open.x) / count;
      open.y += (y - open.y) / count;
      open.t += (t - open.t) / count;
      open.lastFix = fix;
    } else {
      count = 1;
      samples.push({ x, y, t, firstFix: fix, lastFix: fix });
    }
    before = fix;
  }
  return samples;
}
