import type { Fix } from './api/common';
import { metresBetween, type Point } from './geo';
import { decodePolyline } from './path';
import { AT_PICKUP_M, isVague } from './ride-rules';

/** Gives the test of whether a fix puts the car at a ride's pickup. */
export function atPickupOf({
  pickup,
  approach,
}: {
  pickup: Point;
  approach: { polyline: string } | null;
}): (fix: Fix) => boolean {
  // A pin in a market or a park can only be reached as far as the road goes.
  const kerb = (approach && decodePolyline(approach.polyline).at(-1)) ?? pickup;
  return (fix) => !isVague(fix) && [pickup, kerb].some((place) => metresBetween(fix, place) <= AT_PICKUP_M);
}
