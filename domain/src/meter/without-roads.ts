import type { Fix } from '../api/common';
import type { TripSize } from '../fare';
import { metresBetween, type Point } from '../geo';
import { clamp } from '../statistics';
import { meterTrace } from './meter-trace';
import { silentEnds, type TripTimes } from './silent-ends';

const MOST_WINDING = 2;

/** The distance that the server is expected to bill. It bridges silences by road; here they wind like the priced route. */
export function distanceWithoutRoads(
  ride: TripSize & { pickup: Point; destination: Point },
  fixes: readonly Fix[],
  times: TripTimes,
): number {
  const { distanceM, gaps, span } = meterTrace(fixes);
  if (!span) return ride.distanceM;
  const winding = clamp(ride.distanceM / metresBetween(ride.pickup, ride.destination), 1, MOST_WINDING);
  const unmetered = [
    ...gaps.map(({ from, to }) => metresBetween(from, to) * (winding - 1)),
    ...silentEnds(ride, span, { ...times, endPoint: ride.destination }).map(({ from, to, mostM }) =>
      Math.min(mostM, metresBetween(from, to) * winding),
    ),
  ];
  return Math.round(unmetered.reduce((sumM, partM) => sumM + partM, distanceM));
}
