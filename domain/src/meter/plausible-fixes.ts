import type { Fix } from '../api/common';
import { metresBetween } from '../geo';
import { SECOND_MS } from '../timings';

const TOP_SPEED_M_PER_S = 70;
/** Two honest fixes of a standing car can be this far apart. */
const SCATTER_M = 120;
/** A position this vague comes from a cell tower, not from satellites. */
const VAGUEST_M = 150;
const LOOK_BACK = 16;

function isPosition({ lat, lng, ts }: Fix): boolean {
  const isUnset = Math.abs(lat) < 0.01 && Math.abs(lng) < 0.01;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && Number.isFinite(ts) && !isUnset;
}

function canReach(from: Fix, to: Fix): boolean {
  const elapsedS = (to.ts - from.ts) / SECOND_MS;
  return elapsedS > 0 && metresBetween(from, to) <= SCATTER_M + TOP_SPEED_M_PER_S * elapsedS;
}

/** No fix is trusted for coming first: the answer is the longest chain, wherever it starts. */
function longestChain(fixes: readonly Fix[]): Fix[] {
  const lengths = new Int32Array(fixes.length);
  const previous = new Int32Array(fixes.length);
  let longest = -1;
  fixes.forEach((fix, index) => {
    let [from, length] = [-1, 0];
    if (longest >= 0 && canReach(fixes[longest]!, fix)) [from, length] = [longest, lengths[longest]!];
    for (let other = index - 1; other >= Math.max(0, index - LOOK_BACK); other--) {
      if (lengths[other]! > length && canReach(fixes[other]!, fix)) [from, length] = [other, lengths[other]!];
    }
    previous[index] = from;
    lengths[index] = length + 1;
    if (longest < 0 || length >= lengths[longest]!) longest = index;
  });
  const chain: Fix[] = [];
  for (let index = longest; index >= 0; index = previous[index]!) chain.push(fixes[index]!);
  return chain.reverse();
}

/** The fixes that one car could have produced, in time order and without repeats. */
export function plausibleFixes(fixes: readonly Fix[]): Fix[] {
  const positions = fixes.filter(isPosition);
  const sharp = positions.filter((fix) => (fix.accuracy ?? 0) <= VAGUEST_M);
  const sorted = (sharp.length >= 2 ? sharp : positions).sort(
    (a, b) => a.ts - b.ts || a.lat - b.lat || a.lng - b.lng,
  );
  return longestChain(
    sorted.filter((fix, index) => {
      const before = index > 0 ? sorted[index - 1] : undefined;
      return !(before?.ts === fix.ts && before.lat === fix.lat && before.lng === fix.lng);
    }),
  );
}
