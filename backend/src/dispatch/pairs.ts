import { metresBetween, metresPerDegreeEast, type Point } from '@ride-hailing/domain/geo';
import { groupBy } from '@ride-hailing/domain/group-by';
import { MATCH_RADIUS_M, METRES_PER_SECOND_WAITED } from '@ride-hailing/domain/ride-rules';
import { OFFER_MS, SEARCH_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import type { ListedDriver } from '../fleet/position-index';
import type { Search } from '../rides/announce-offer';

/** A band of latitude is wider than the match radius. */
const BAND_DEGREES = 0.05;
/** Reached only when many drivers and many searches appear at once, as after an outage. The newest searches wait a round. */
const MOST_PAIRS = 50_000;

/** A search, and a driver whom it could be offered to. */
export interface Pair {
  search: Search;
  driverId: string;
  carAt: Point;
  distanceM: number;
  /** Whether the search has less than a whole offer's time left. */
  isShort: boolean;
  /** How much nearer the rider's wait makes it count. */
  creditM: number;
}

export function pairOf(search: Search, car: ListedDriver, now: number): Pair | undefined {
  const { driverId, position, kinds } = car;
  const distanceM = metresBetween(search.pickup, position);
  if (distanceM > MATCH_RADIUS_M || !kinds.includes(search.kind)) return undefined;
  if (driverId === search.riderId || search.offers.some((offer) => offer.driverId === driverId))
    return undefined;
  const waitedMs = now - search.createdAt;
  const creditM = (METRES_PER_SECOND_WAITED * waitedMs) / SECOND_MS;
  return { search, driverId, carAt: position, distanceM, isShort: SEARCH_MS - waitedMs < OFFER_MS, creditM };
}

/** Orders pairs best first: whole offers, then the shortest pickup less the rider's credit. */
export function bestFirst(pickupM: (pair: Pair) => number): (one: Pair, other: Pair) => number {
  const costM = (pair: Pair): number => pickupM(pair) - pair.creditM;
  return (one, other) => Number(one.isShort) - Number(other.isShort) || costM(one) - costM(other);
}

function bandOf({ lat }: Point): number {
  return Math.floor(lat / BAND_DEGREES);
}

/** Every possible pair, best first by the straight line. */
export function pairsAmong(searches: Search[], cars: ListedDriver[], now: number): Pair[] {
  const bands = groupBy(cars, (car) => bandOf(car.position));
  const pairs: Pair[] = [];
  for (const search of searches.toSorted((one, other) => one.createdAt - other.createdAt)) {
    if (pairs.length >= MOST_PAIRS) break;
    const { pickup } = search;
    const reachDegrees = MATCH_RADIUS_M / metresPerDegreeEast(Math.abs(pickup.lat) + BAND_DEGREES);
    for (let band = bandOf(pickup) - 1; band <= bandOf(pickup) + 1; band++) {
      for (const car of bands.get(band) ?? []) {
        const pair = Math.abs(car.position.lng - pickup.lng) <= reachDegrees && pairOf(search, car, now);
        if (pair) pairs.push(pair);
      }
    }
  }
  return pairs.sort(bestFirst((pair) => pair.distanceM));
}
