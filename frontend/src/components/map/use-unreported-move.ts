import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { useRef } from 'react';

/** A fit is exact to a pixel or two. */
const FIT_ERROR_M = 5;

/**
 * Apple's map reports no gesture for a double tap, which zooms towards the finger. Returns the function that is told of
 * each centre where the map comes to rest, and says whether the map has just left `aim` after resting on it.
 */
export function useUnreportedMove(aim: Point | undefined): (centre: Point) => boolean {
  const wasOnAim = useRef(false);
  return (centre) => {
    const isOnAim = aim !== undefined && metresBetween(aim, centre) <= FIT_ERROR_M;
    const hasLeft = wasOnAim.current && !isOnAim;
    wasOnAim.current = isOnAim;
    return hasLeft;
  };
}
