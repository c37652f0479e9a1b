import { headingBetween, metresBetween } from '@ride-hailing/domain/geo';
import { locateOnPath, pathThrough, placeOnPath, type Path } from '@ride-hailing/domain/path';
import type { CarFix } from './car-feed';
import type { Pose } from './map-types';

/** A fix this near the route is drawn on it. */
const SNAP_M = 30;
/** A smaller move is noise, and says nothing of where the car points. */
const STANDING_M = 3;
/** After a longer move (a silence, a new stand-in) the car reappears, rather than flying over the roofs. */
const LONGEST_GLIDE_M = 3000;
const TURN_DEGREES_PER_MS = 0.3;

export interface CarOnWay extends Pose {
  /** How much of the route lies behind. */
  alongM: number;
  onRoute: boolean;
}

/** Where the car is drawn once a share of the time to the next ping has passed. */
type Glide = (share: number) => CarOnWay;

/** Turns the short way, by at most what a car can in that time. */
export function turnTowards(heading: number, target: number, elapsedMs: number): number {
  const turn = ((target - heading + 540) % 360) - 180;
  const limit = elapsedMs * TURN_DEGREES_PER_MS;
  return (heading + Math.max(-limit, Math.min(limit, turn)) + 360) % 360;
}

/** A fix as it is drawn: on the route when it is near it, and never back along it. */
export function placeCar(fix: CarFix, route: Path | null, before?: CarOnWay): CarOnWay {
  const behindM = before?.alongM ?? 0;
  if (route) {
    const { alongM, offM } = locateOnPath(route, fix, behindM);
    if (offM <= SNAP_M && alongM >= behindM - SNAP_M) {
      const reachedM = Math.max(alongM, behindM);
      return { ...placeOnPath(route, reachedM), alongM: reachedM, onRoute: true };
    }
  }
  const moved = before !== undefined && metresBetween(before, fix) >= STANDING_M;
  const heading = moved ? headingBetween(before, fix) : (before?.heading ?? fix.heading ?? 0);
  return { lat: fix.lat, lng: fix.lng, heading, alongM: behindM, onRoute: false };
}

/** Null when there is nothing to animate. Between two places on the route the car keeps to it, corners included. */
export function glideBetween(from: CarOnWay, to: CarOnWay, route: Path | null): Glide | null {
  const distanceM = metresBetween(from, to);
  if (distanceM === 0 || distanceM > LONGEST_GLIDE_M) return null;
  if (route && from.onRoute && to.onRoute) {
    return (share) => {
      const alongM = from.alongM + (to.alongM - from.alongM) * share;
      return { ...placeOnPath(route, alongM), alongM, onRoute: true };
    };
  }
  const line = pathThrough([from, to]);
  return (share) =>
    share === 1
      ? to
      : { ...from, ...placeOnPath(line, line.lengthM * share), heading: to.heading, onRoute: false };
}
