import type { Route } from '@ride-hailing/domain/api/areas';
import type { Point } from '@ride-hailing/domain/geo';
import { decodePolyline, pathThrough } from '@ride-hailing/domain/path';
import { progressOn } from '@ride-hailing/domain/progress';
import { useMemo, useState } from 'react';

/** Seconds left along a planned route. While the car keeps to the route, GPS noise cannot raise it. */
export function useEtaS(
  route: Pick<Route, 'polyline' | 'durationS'> | null,
  car: Point | null,
): number | null {
  const polyline = route?.polyline ?? '';
  const path = useMemo(() => pathThrough(decodePolyline(polyline)), [polyline]);
  const [reached, setReached] = useState({ path, alongM: 0 });
  if (!route || !car) return route?.durationS ?? null;

  const reachedM = reached.path === path ? reached.alongM : 0;
  const { alongM, etaS } = progressOn(path, route.durationS, car, reachedM);
  if (alongM > reachedM) setReached({ path, alongM });
  return etaS;
}
