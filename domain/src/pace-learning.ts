import type { TripSize } from './fare';
import { HOURS_PER_WEEK, secondsAtOneKmh, STARTING_PACE, STARTING_SPEED_KMH, type CityPace } from './pace';
import { clamp, median } from './statistics';

/** Fewer drivers than this move nothing. Until they are nearly twice as many, what was believed before votes too. */
const FEWEST_DRIVERS = 5;
const [SLOWEST_KMH, FASTEST_KMH] = [6, 60];
const [LOWEST_EXPONENT, HIGHEST_EXPONENT] = [0.6, 1.05];
const [STRAIGHTEST, MOST_WINDING] = [1.05, 2];
const SHORTEST_LESSON_M = 500;
/** Two trips say how time grows with distance only if one is this many times longer. */
const TELLING_LENGTH_RATIO = 1.5;

export interface PastTrip extends TripSize {
  driverId: string;
  hourOfWeek: number;
  /** From pickup to destination. */
  straightM: number;
}

const isWeekend = (hourOfWeek: number): boolean => hourOfWeek >= 5 * 24;

/** Ever narrower groups of hours. Each starts from the one before, so an hour with few trips borrows from its like. */
const HOUR_GROUPS: ((hourOfWeek: number) => string)[] = [
  (): string => 'any',
  (hour: number): string => `${isWeekend(hour)} ${Math.floor((hour % 24) / 3)}`,
  (hour: number): string => `${isWeekend(hour)} ${hour % 24}`,
  (hour: number): string => `${hour}`,
];

function groupBy(trips: readonly PastTrip[], keyOf: (trip: PastTrip) => string): Map<string, PastTrip[]> {
  const groups = new Map<string, PastTrip[]>();
  for (const trip of trips) {
    const key = keyOf(trip);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(trip);
  }
  return groups;
}

/** The median of the drivers' own medians: one vote each, however many trips they drove. */
function vote(trips: readonly PastTrip[], prior: number, readings: (own: PastTrip[]) => number[]): number {
  const ballots = [...groupBy(trips, (trip) => trip.driverId).values()].map(readings);
  const votes = ballots.filter((ballot) => ballot.length > 0).map(median);
  if (votes.length < FEWEST_DRIVERS) return prior;
  const priorVotes = Math.max(0, 2 * FEWEST_DRIVERS - 1 - votes.length);
  return median([...votes, ...Array.from({ length: priorVotes }, () => prior)]);
}

function exponentsIn(trips: PastTrip[]): number[] {
  const byLength = trips.sort((a, b) => a.distanceM - b.distanceM);
  return byLength.slice(Math.ceil(trips.length / 2)).flatMap((long, index) => {
    const short = byLength[index]!;
    const lengthRatio = long.distanceM / short.distanceM;
    if (lengthRatio < TELLING_LENGTH_RATIO) return [];
    return Math.log(long.durationS / short.durationS) / Math.log(lengthRatio);
  });
}

function speedsFrom(trips: readonly PastTrip[], lengthExponent: number): number[] {
  const speedsOf = (own: PastTrip[]): number[] =>
    own.map((trip) => secondsAtOneKmh(trip.distanceM, lengthExponent) / trip.durationS);
  const speeds = HOUR_GROUPS.reduce(
    (priors, groupOf) => {
      const groups = groupBy(trips, (trip) => groupOf(trip.hourOfWeek));
      const settled = new Map<string, number>();
      return priors.map((prior, hour) => {
        const group = groupOf(hour);
        if (!settled.has(group)) settled.set(group, vote(groups.get(group) ?? [], prior, speedsOf));
        return settled.get(group)!;
      });
    },
    Array.from({ length: HOURS_PER_WEEK }, () => STARTING_SPEED_KMH),
  );
  return speeds.map((speedKmh) => clamp(speedKmh, SLOWEST_KMH, FASTEST_KMH));
}

/** A trip that was cut short, or is too brief to time, says nothing about the roads. */
function isLesson({ straightM, distanceM, durationS }: PastTrip): boolean {
  return straightM >= SHORTEST_LESSON_M && distanceM >= 0.95 * straightM && durationS > 0;
}

/** A city's pace, worked out afresh from its completed trips in any order. */
export function learnPace(pastTrips: readonly PastTrip[]): CityPace {
  const trips = pastTrips.filter(isLesson);
  // The hour is taken out of each time first, or traffic would hide what length does.
  const roughKmh = speedsFrom(trips, STARTING_PACE.lengthExponent);
  const evened = trips.map((trip) => ({ ...trip, durationS: trip.durationS * roughKmh[trip.hourOfWeek]! }));
  const exponent = vote(evened, STARTING_PACE.lengthExponent, exponentsIn);
  const lengthExponent = clamp(exponent, LOWEST_EXPONENT, HIGHEST_EXPONENT);
  const detour = vote(trips, STARTING_PACE.detourFactor, (own) =>
    own.map((trip) => trip.distanceM / trip.straightM),
  );
  return {
    speedsKmh: speedsFrom(trips, lengthExponent),
    lengthExponent,
    detourFactor: clamp(detour, STRAIGHTEST, MOST_WINDING),
  };
}
