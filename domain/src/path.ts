import codec from '@mapbox/polyline';
import {
  headingBetween,
  METRES_PER_DEGREE,
  metresBetween,
  metresPerDegreeEast,
  pointBetween,
  type Point,
} from './geo';

/** A line with the distance from its start to each of its points. */
export interface Path {
  points: Point[];
  alongM: number[];
  lengthM: number;
}

export function encodePolyline(points: readonly Point[]): string {
  return codec.encode(
    points.map(({ lat, lng }) => [lat, lng]),
    5,
  );
}

export function decodePolyline(polyline: string, precision = 5): Point[] {
  return codec.decode(polyline, precision).map(([lat, lng]) => ({ lat, lng }));
}

export function pathThrough(points: Point[]): Path {
  let lengthM = 0;
  const alongM = points.map((point, index) => (lengthM += metresBetween(points[index - 1] ?? point, point)));
  return { points, alongM, lengthM };
}

/** Where on the path a point falls. Legs that end before `fromM` are skipped, so a loop is not run backwards. */
export function locateOnPath(path: Path, point: Point, fromM = 0): { alongM: number; offM: number } {
  const eastScale = metresPerDegreeEast(point.lat);
  let best = { alongM: 0, offM: path.points[0] ? metresBetween(path.points[0], point) : Infinity };
  if (fromM > 0) best.offM = Infinity;
  for (let index = 1; index < path.points.length; index++) {
    const [startM, endM] = [path.alongM[index - 1]!, path.alongM[index]!];
    if (endM < fromM || endM === startM) continue;
    const [start, end] = [path.points[index - 1]!, path.points[index]!];
    const legX = (end.lng - start.lng) * eastScale;
    const legY = (end.lat - start.lat) * METRES_PER_DEGREE;
    const x = (point.lng - start.lng) * eastScale;
    const y = (point.lat - start.lat) * METRES_PER_DEGREE;
    const share = Math.min(1, Math.max(0, (x * legX + y * legY) / (legX ** 2 + legY ** 2)));
    const offM = Math.sqrt((x - legX * share) ** 2 + (y - legY * share) ** 2);
    if (offM < best.offM) best = { alongM: startM + (endM - startM) * share, offM };
  }
  return best;
}

/** The position and direction at a distance from the start of a path that has at least one point. */
export function placeOnPath(path: Path, alongM: number): Point & { heading: number } {
  const reached = path.alongM.findIndex((distanceM) => distanceM > alongM);
  const index = reached === -1 ? path.points.length - 1 : reached;
  const before = Math.max(0, index - 1);
  const [start, end] = [path.points[before]!, path.points[index]!];
  const legM = path.alongM[index]! - path.alongM[before]!;
  const share = legM === 0 ? 1 : Math.min(1, (alongM - path.alongM[before]!) / legM);
  return { ...pointBetween(start, end, share), heading: headingBetween(start, end) };
}

/** What is left of a path after `alongM`. */
export function pathAhead(path: Path, alongM: number): Point[] {
  const { lat, lng } = placeOnPath(path, alongM);
  return [{ lat, lng }, ...path.points.filter((_, index) => path.alongM[index]! > alongM)];
}
