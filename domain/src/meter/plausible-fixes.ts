import type { Fix } from '../api/common';
import { METRES_PER_DEGREE, metresBetween } from '../geo';
import { isVague } from '../ride-rules';
import { quantile } from '../statistics';
import { SECOND_MS } from '../timings';
import { withoutMisdated, withoutTimeLeaps } from './misdated-fixes';

const TOP_SPEED_M_PER_S = 70;
/** Two honest fixes of a standing car can be this far apart. */
const SCATTER_M = 120;
/** A fix is left out when its stated accuracy is worse than this, and several times worse than the good ones'. */
const VAGUE_M = 60;
const VAGUE_RATIO = 4;
const LOOK_BACK = 16;
/** Discarding is much from this share of the fixes, unless they are very few, or from a minute of them in a row. */
const MUCH = { share: 0.1, fewest: 3, inARow: 15 };

function isPosition({ lat, lng, ts }: Fix): boolean {
  const isUnset = Math.abs(lat) < 0.01 && Math.abs(lng) < 0.01;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && Number.isFinite(ts) && !isUnset;
}

function canReach(from: Fix, to: Fix): boolean {
  const elapsedS = (to.ts - from.ts) / SECOND_MS;
  const reachM = SCATTER_M + TOP_SPEED_M_PER_S * elapsedS;
  const northM = Math.abs(to.lat - from.lat) * METRES_PER_DEGREE;
  if (elapsedS === 0 || northM > reachM) return false;
  // Most pairs are settled without trigonometry.
  return (
    northM + Math.abs(to.lng - from.lng) * METRES_PER_DEGREE <= reachM || metresBetween(from, to) <= reachM
  );
}

/** No fix is trusted for coming first: the answer is the longest chain, wherever it starts. */
function longestChain(fixes: readonly Fix[]): Fix[] {
  const lengths = new Int32Array(fixes.length);
  const previous = new Int32Array(fixes.length);
  const extend = (from: number, to: number): boolean => {
    if (lengths[from]! < lengths[to]! || !canReach(fixes[from]!, fixes[to]!)) return false;
    previous[to] = from;
    lengths[to] = lengths[from]! + 1;
    return true;
  };
  let longest = -1;
  fixes.forEach((_, index) => {
    previous[index] = -1;
    lengths[index] = 1;
    if (longest >= 0 && extend(longest, index)) {
      longest = index;
      return;
    }
    for (let other = index - 1; other >= Math.max(0, index - LOOK_BACK); other--) extend(other, index);
    if (longest < 0 || lengths[index] >= lengths[longest]!) longest = index;
  });
  const chain: Fix[] = [];
  for (let index = longest; index >= 0; index = previous[index]!) chain.push(fixes[index]!);
  return chain.reverse();
}

function withoutVaguest(fixes: Fix[]): Fix[] {
  if (!fixes.some((fix) => (fix.accuracy ?? 0) > VAGUE_M)) return fixes;
  const goodM = quantile(
    fixes.map((fix) => fix.accuracy ?? 0),
    0.25,
  );
  return fixes.filter((fix) => (fix.accuracy ?? 0) <= Math.max(VAGUE_M, VAGUE_RATIO * goodM));
}

/** The fixes that one car could have produced, in time order and without repeats. */
export function plausibleFixes(received: readonly Fix[]): Fix[] {
  const positions = withoutTimeLeaps(
    withoutVaguest(received.filter((fix) => isPosition(fix) && !isVague(fix))),
  );
  const sorted = positions.sort((a, b) => a.ts - b.ts || a.lat - b.lat || a.lng - b.lng);
  return withoutMisdated(longestChain(sorted), received);
}

/** Whether so many fixes were left out that the distance may be short. A repeat of a kept fix is no loss. */
export function discardsMuch(received: readonly Fix[], kept: readonly Fix[]): boolean {
  if (received.length - kept.length < MUCH.fewest) return false;
  const keptTimes = new Set(kept.map(({ ts }) => ts));
  let [lost, inARow] = [0, 0];
  for (const { ts } of received) {
    inARow = keptTimes.has(ts) ? 0 : inARow + 1;
    if (inARow >= MUCH.inARow) return true;
    if (inARow > 0) lost++;
  }
  return lost >= Math.max(MUCH.fewest, MUCH.share * (lost + kept.length));
}
