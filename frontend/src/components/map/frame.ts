import { metresBetween, movedBy, pointBetween, type Point } from '@ride-hailing/domain/geo';
import type { Frame, MapInset, SurfaceProps } from './map-types';

/** A single point is shown with this much around it. */
export const NEIGHBOURHOOD_M = 500;

/** The box that holds the points, and at least `spanM` across. */
export function frameAround(points: readonly Point[], spanM: number): Frame {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  const southWest = { lat: Math.min(...lats), lng: Math.min(...lngs) };
  const northEast = { lat: Math.max(...lats), lng: Math.max(...lngs) };
  const diagonalM = spanM * Math.SQRT2;
  if (metresBetween(southWest, northEast) >= diagonalM) return { southWest, northEast };
  const centre = pointBetween(southWest, northEast, 0.5);
  const corners = [movedBy(centre, diagonalM / 2, 225), movedBy(centre, diagonalM / 2, 45)];
  return frameAround([southWest, northEast, ...corners], 0);
}

/** However high the sheet is pulled, the camera keeps this much height to work in. */
const LEAST_OPENING = 100;
/** Room for a pin's bubble. */
const MARGIN = { x: 64, y: 60 };

export function roomWithin(
  size: { width: number; height: number },
  covered: MapInset,
): Pick<SurfaceProps, 'inset' | 'margin'> {
  const bottom = Math.max(0, Math.min(covered.bottom, size.height - covered.top - LEAST_OPENING));
  const opening = Math.max(0, size.height - covered.top - bottom);
  return {
    inset: { top: covered.top, bottom },
    margin: { x: Math.min(MARGIN.x, size.width / 4), y: Math.min(MARGIN.y, opening / 3) },
  };
}

const CIRCLE_STEP_DEGREES = 4;

export function outlineOf({ centre, radiusKm }: { centre: Point; radiusKm: number }): Point[] {
  return Array.from({ length: 360 / CIRCLE_STEP_DEGREES + 1 }, (_, step) =>
    movedBy(centre, radiusKm * 1000, step * CIRCLE_STEP_DEGREES),
  );
}
