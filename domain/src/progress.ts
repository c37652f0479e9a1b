import { metresBetween, type Point } from './geo';
import { locateOnPath, type Path } from './path';

/** Further from the route than this, a car is taking another way. */
const OFF_ROUTE_M = 120;
/** A fix may fall this far behind the last one, as noise does, and still be read on the same leg. */
const BACKTRACK_M = 50;

export interface Progress {
  alongM: number;
  onRoute: boolean;
  etaS: number;
}

/** How far a car has come along a planned route and how long is left, without asking a router again. */
export function progressOn(path: Path, plannedS: number, car: Point, previousAlongM = 0): Progress {
  const { alongM, offM } = locateOnPath(path, car, Math.max(0, previousAlongM - BACKTRACK_M));
  const [start, end] = [path.points[0], path.points.at(-1)];
  if (!start || !end || path.lengthM === 0) return { alongM: 0, onRoute: false, etaS: 0 };
  if (offM <= OFF_ROUTE_M) {
    const reachedM = alongM < previousAlongM - BACKTRACK_M ? alongM : Math.max(alongM, previousAlongM);
    return { alongM: reachedM, onRoute: true, etaS: Math.round(plannedS * (1 - reachedM / path.lengthM)) };
  }
  // Off the route, the way left is taken to wind as much as the planned one, up to twice the straight line.
  const winding = Math.min(2, path.lengthM / metresBetween(start, end));
  const leftM = metresBetween(car, end) * winding;
  return { alongM: previousAlongM, onRoute: false, etaS: Math.round((plannedS * leftM) / path.lengthM) };
}
