import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { useSyncExternalStore } from 'react';
import { OWN_CAR } from './own-car';

/** Zero while the phone does not know where it is, so that nothing is held up. */
export function metresTo(place: Point): number {
  return metresBetween(OWN_CAR.read() ?? place, place);
}

export function useMetresTo(place: Point): number {
  return useSyncExternalStore(OWN_CAR.subscribe, () => metresTo(place));
}
