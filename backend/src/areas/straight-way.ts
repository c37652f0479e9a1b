import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { encodePolyline } from '@ride-hailing/domain/path';
import type { Way } from './context';

export function straightWay(from: Point, to: Point, detourFactor: number): Way {
  return {
    distanceM: Math.round(metresBetween(from, to) * detourFactor),
    polyline: encodePolyline([from, to]),
    approximate: true,
  };
}
