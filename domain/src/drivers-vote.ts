import { groupBy } from './group-by';
import { median } from './statistics';

/** Fewer drivers than this move nothing. */
export const FEWEST_DRIVERS = 5;
/** Until there are this many, what was believed before votes too. */
export const DRIVERS_WHO_DECIDE = 2 * FEWEST_DRIVERS - 1;

export function byDriver<Trip extends { driverId: string }>(trips: readonly Trip[]): Trip[][] {
  return [...groupBy(trips, (trip) => trip.driverId).values()];
}

/** The drivers' trips, dealt whole into so many panels that fewer than `FEWEST_DRIVERS` sit on a minority of them. */
export function panelsOf<Trip extends { driverId: string }>(trips: readonly Trip[]): Trip[][] {
  const drivers = byDriver(trips).sort(([one], [other]) => (one!.driverId < other!.driverId ? -1 : 1));
  return Array.from({ length: DRIVERS_WHO_DECIDE }, (_, panel) =>
    drivers.filter((_own, seat) => seat % DRIVERS_WHO_DECIDE === panel).flat(),
  );
}

/** The median of the drivers' own medians: one vote each, however many trips they drove. */
export function vote<Trip extends { driverId: string }>(
  trips: readonly Trip[],
  prior: number,
  readings: (own: Trip[]) => number[],
): number {
  const ballots = byDriver(trips).map(readings);
  const votes = ballots.filter((ballot) => ballot.length > 0).map(median);
  if (votes.length < FEWEST_DRIVERS) return prior;
  const priorVotes = Math.max(0, DRIVERS_WHO_DECIDE - votes.length);
  return median([...votes, ...Array.from({ length: priorVotes }, () => prior)]);
}
