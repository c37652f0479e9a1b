import type { Fix } from '../api/common';
import { metresBetween } from '../geo';
import { LONGEST_TRIP_MS, MINUTE_MS } from '../timings';
import { GAP_MS } from './track';

const LONG_SILENCE_MS = 10 * MINUTE_MS;
const SAME_SPOT_M = 60;
/** More fixes in a row than this, arriving in turn, are a drive: the way back is on covered ground too. */
const LONGEST_STRAY = 8;
/** Checking a place takes a pass over the trace, so only this many are checked at each end. */
const MOST_PLACE_CHECKS = 8;

function splitAtGaps(chain: readonly Fix[]): Fix[][] {
  const stretches: Fix[][] = [];
  chain.forEach((fix, index) => {
    if (index === 0 || fix.ts - chain[index - 1]!.ts > GAP_MS) stretches.push([]);
    stretches.at(-1)!.push(fix);
  });
  return stretches;
}

function liesAlong(fix: Fix, trip: readonly Fix[]): boolean {
  return trip.some((here, index) => {
    const next = trip[index + 1] ?? here;
    const detourM = metresBetween(here, fix) + metresBetween(fix, next) - metresBetween(here, next);
    return detourM < 2 * SAME_SPOT_M;
  });
}

/** A trace that was sorted or shuffled on its way says nothing by its order. */
function orderTells(received: readonly Fix[]): boolean {
  const setbacks = received.filter((fix, index) => index > 0 && fix.ts < received[index - 1]!.ts).length;
  return setbacks > 0 && setbacks < received.length / 3;
}

/** Drops each fix dated well after the one that arrived before it and the two that arrived next. */
export function withoutTimeLeaps(received: Fix[]): Fix[] {
  if (!orderTells(received)) return received;
  return received.filter((fix, index) => {
    const beforeTs = index > 0 ? received[index - 1]!.ts : 0;
    const nextTs = Math.max(received[index + 1]?.ts ?? fix.ts, received[index + 2]?.ts ?? 0);
    return fix.ts - Math.max(beforeTs, nextTs) <= GAP_MS;
  });
}

/**
 * A fix with a wrong time sorts to one end of the trace, where enough silence makes any leap look drivable. A small
 * stretch there is dropped on two signs of three: a long silence parts it from the trip, it arrived out of turn, and
 * it lies on ground that the trip covered. One sign alone is also what a phone left in another app gives.
 */
export function withoutMisdated(chain: Fix[], received: readonly Fix[]): Fix[] {
  const stretches = splitAtGaps(chain);
  if (stretches.length < 2) return chain;
  const main = stretches.reduce((largest, stretch) => (stretch.length > largest.length ? stretch : largest));
  const isSmall = (stretch: Fix[]): boolean => stretch.length <= main.length / 3;
  const trip = stretches.filter((stretch) => !isSmall(stretch)).flat();
  const arrival = new Map(orderTells(received) ? received.map((fix, index) => [fix, index]) : []);
  const genuineSide = (side: Fix[][], direction: 1 | -1): Fix[][] => {
    const kept = [main];
    let checksLeft = MOST_PLACE_CHECKS;
    for (const stretch of side) {
      const [edge, fix] =
        direction === 1 ? [kept.at(-1)!.at(-1)!, stretch[0]!] : [kept.at(-1)![0]!, stretch.at(-1)!];
      const silenceMs = Math.abs(fix.ts - edge.ts);
      if (silenceMs > LONGEST_TRIP_MS) break;
      const isOutOfTurn = ((arrival.get(fix) ?? 0) - (arrival.get(edge) ?? 0)) * direction < 0;
      const signs = Number(silenceMs > LONG_SILENCE_MS) + Number(isOutOfTurn);
      // A car that is heard again where it fell silent was waiting there.
      const mayBeStray = stretch.length <= LONGEST_STRAY && metresBetween(edge, fix) > SAME_SPOT_M;
      const isMisdated =
        isSmall(stretch) &&
        (signs === 2 || (signs === 1 && mayBeStray && checksLeft-- > 0 && liesAlong(fix, trip)));
      if (!isMisdated) kept.push(stretch);
    }
    return kept.slice(1);
  };
  const at = stretches.indexOf(main);
  const earlier = genuineSide(stretches.slice(0, at).reverse(), -1).reverse();
  return [...earlier, main, ...genuineSide(stretches.slice(at + 1), 1)].flat();
}
