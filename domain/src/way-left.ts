import type { Route } from './api/areas';
import type { TripSize } from './fare';
import type { Point } from './geo';
import { decodePolyline, encodePolyline, locateOnPath, pathThrough } from './path';

/** The part of a ride's route that was still to drive when its destination last changed during the trip. */
export interface LastLeg extends TripSize {
  /** The point of the ride's polyline where it starts. */
  fromIndex: number;
}

type Line = Pick<Route, 'polyline' | 'distanceM' | 'durationS'>;
type Planned = Line & { lastLeg?: LastLeg | null };

/** The route to follow. The whole one can run twice along a road, and a car could then be on either pass. */
export function routeToFollow({ polyline, distanceM, durationS, lastLeg }: Planned): Line {
  if (!lastLeg) return { polyline, distanceM, durationS };
  const { fromIndex, ...size } = lastLeg;
  return { ...size, polyline: encodePolyline(decodePolyline(polyline).slice(fromIndex)) };
}

/** A trip as driven up to `car`, and from there along `ahead`. */
export function rerouted(
  planned: Planned,
  driven: TripSize,
  car: Point,
  ahead: Route,
): { route: Route; lastLeg: LastLeg } {
  const points = decodePolyline(planned.polyline);
  const legStart = planned.lastLeg?.fromIndex ?? 0;
  const leg = pathThrough(points.slice(legStart));
  const { alongM } = locateOnPath(leg, car);
  const behind = points.slice(0, legStart + leg.alongM.filter((pointM) => pointM <= alongM).length);
  return {
    route: {
      distanceM: driven.distanceM + ahead.distanceM,
      durationS: driven.durationS + ahead.durationS,
      polyline: encodePolyline([...behind, ...decodePolyline(ahead.polyline)]),
      approximate: ahead.approximate,
    },
    lastLeg: { fromIndex: behind.length, distanceM: ahead.distanceM, durationS: ahead.durationS },
  };
}
