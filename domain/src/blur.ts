import { METRES_PER_DEGREE, metresPerDegreeEast, type Point } from './geo';

const SQUARE_M = 300;
/** The furthest that blurring moves a point. */
export const BLUR_M = Math.ceil(SQUARE_M / Math.SQRT2);

/** The middle of the point's square on a fixed grid. Unlike noise, asking again and again does not average it away. */
export function blurred(point: Point): Point {
  const middle = (degrees: number, step: number): number => (Math.floor(degrees / step) + 0.5) * step;
  const lat = middle(point.lat, SQUARE_M / METRES_PER_DEGREE);
  return { lat, lng: middle(point.lng, SQUARE_M / metresPerDegreeEast(lat)) };
}
