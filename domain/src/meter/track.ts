import type { Fix } from '../api/common';
import { METRES_PER_DEGREE, metresPerDegreeEast } from '../geo';
import { SECOND_MS } from '../timings';

/** Silence longer than this is a gap: the way taken in it is unknown. */
export const GAP_S = 30;

/** Metres east and north of the trace's first fix. */
export interface Spot {
  x: number;
  y: number;
}

/** A fix on a flat map, `t` seconds into the trace. */
export interface Sample extends Spot {
  t: number;
  fix: Fix;
}

export function apart(from: Spot, to: Spot): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function spotBetween(from: Spot, to: Spot, share: number): Spot {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** Each step is scaled at its own latitude, so lengths stay true however far the trace runs. */
export function flatten(fixes: readonly Fix[]): Sample[] {
  let x = 0;
  return fixes.map((fix, index) => {
    const before = index > 0 ? fixes[index - 1]! : fix;
    const degreesEast = fix.lng - before.lng;
    x += (degreesEast - 360 * Math.round(degreesEast / 360)) * metresPerDegreeEast((fix.lat + before.lat) / 2);
    const y = (fix.lat - fixes[0]!.lat) * METRES_PER_DEGREE;
    return { x, y, t: (fix.ts - fixes[0]!.ts) / SECOND_MS, fix };
  });
}
