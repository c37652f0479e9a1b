import type { TripSize } from '../fare';
import type { Point } from '../geo';
import { SECOND_MS } from '../timings';
import type { Reading } from './meter-trace';
import { GAP_MS } from './track';

export interface TripTimes {
  startedAt: number;
  endedAt: number;
}

export interface SilentEnd {
  from: Point;
  to: Point;
  mostM: number;
}

export function metresAtQuotedPace(quoted: TripSize, durationMs: number): number {
  return Math.round((quoted.distanceM * durationMs) / SECOND_MS / Math.max(1, quoted.durationS));
}

/** A silence from Start or until End has no fix on one side, so it counts for no more than the quoted pace could cover. */
export function silentEnds(
  quoted: TripSize & { pickup: Point },
  { first, last }: NonNullable<Reading['span']>,
  { startedAt, endedAt, endPoint }: TripTimes & { endPoint: Point },
): SilentEnd[] {
  const ends = [
    { from: quoted.pickup, to: first, silentMs: first.ts - startedAt },
    { from: last, to: endPoint, silentMs: endedAt - last.ts },
  ];
  return ends
    .filter(({ silentMs }) => silentMs > GAP_MS)
    .map(({ from, to, silentMs }) => ({ from, to, mostM: metresAtQuotedPace(quoted, silentMs) }));
}
