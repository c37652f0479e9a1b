import { byDriver, DRIVERS_WHO_DECIDE, FEWEST_DRIVERS, panelsOf, vote } from './drivers-vote';
import type { TripSize } from './fare';
import { groupBy } from './group-by';
import {
  expectedDurationS,
  isWeekend,
  STARTING_PACE,
  STARTING_ROAD_LESSONS,
  type CityPace,
  type RoadLessons,
} from './pace';
import { correctionOf, fitSlopes, type Correction } from './regression';
import { cluesIn, likelyTrip, type RoadSurvey } from './road-survey';
import { clamp, median } from './statistics';
import { secondsAtOneKmh } from './town-driving';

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
  /** Null where the roads had no answer. */
  survey: RoadSurvey | null;
}
type SurveyedTrip = PastTrip & { survey: RoadSurvey };

/** Ever narrower groups of hours. Each starts from the one before, so an hour with few trips borrows from its like. */
const HOUR_GROUPS: ((hourOfWeek: number) => string)[] = [
  (): string => 'any',
  (hour: number): string => `${isWeekend(hour)} ${Math.floor((hour % 24) / 3)}`,
  (hour: number): string => `${isWeekend(hour)} ${hour % 24}`,
  (hour: number): string => `${hour}`,
];

function exponentsIn(trips: PastTrip[]): number[] {
  const byLength = trips.sort((a, b) => a.distanceM - b.distanceM);
  return byLength.slice(Math.ceil(trips.length / 2)).flatMap((long, index) => {
    const short = byLength[index]!;
    const lengthRatio = long.distanceM / short.distanceM;
    if (lengthRatio < TELLING_LENGTH_RATIO) return [];
    return Math.log(long.durationS / short.durationS) / Math.log(lengthRatio);
  });
}

/** Drivers vote on how much faster than `start` they are, so an hour with no trips keeps its place in the day. */
function speedsFrom(trips: readonly PastTrip[], lengthExponent: number, start: CityPace): number[] {
  const gainOf = ({ distanceM, durationS, hourOfWeek }: PastTrip): number =>
    secondsAtOneKmh(distanceM, lengthExponent) / durationS / start.speedsKmh[hourOfWeek]!;
  const gains = HOUR_GROUPS.reduce(
    (priors, groupOf) => {
      const groups = groupBy(trips, (trip) => groupOf(trip.hourOfWeek));
      const settled = new Map<string, number>();
      return priors.map((prior, hour) => {
        const group = groupOf(hour);
        if (!settled.has(group))
          settled.set(
            group,
            vote(groups.get(group) ?? [], prior, (own) => own.map(gainOf)),
          );
        return settled.get(group)!;
      });
    },
    start.speedsKmh.map(() => 1),
  );
  return gains.map((gain, hour) => clamp(gain * start.speedsKmh[hour]!, SLOWEST_KMH, FASTEST_KMH));
}

/**
 * The level is put to the drivers' vote. Each slope is the median of those fitted by separate panels of drivers, so a
 * few who pad one kind of trip cannot tilt it.
 */
function correctionFrom(
  trips: readonly SurveyedTrip[],
  start: Correction,
  factorOf: (trip: SurveyedTrip) => number,
): Correction {
  const drivers = byDriver(trips);
  const usualCount = median(drivers.map((own) => own.length));
  const observations = drivers.flatMap((own) =>
    own.map((trip) => ({
      driverId: trip.driverId,
      clues: cluesIn(trip.survey),
      value: Math.log(factorOf(trip)),
      weight: Math.min(1, usualCount / own.length),
    })),
  );
  const levelWith = (slopes: number[]): Correction => ({
    slopes,
    level: vote(observations, start.level, (own) =>
      own.map(({ value, clues }) => value - correctionOf({ level: 0, slopes }, clues)),
    ),
  });
  const levelled = levelWith(start.slopes);
  if (drivers.length < DRIVERS_WHO_DECIDE) return levelled;
  const fits = panelsOf(observations).map((panel) => fitSlopes(panel, levelled));
  return levelWith(start.slopes.map((_, index) => median(fits.map((slopes) => slopes[index]!))));
}

function roadLessonsFrom(trips: readonly PastTrip[], pace: CityPace): RoadLessons | undefined {
  const surveyed = trips.filter((trip): trip is SurveyedTrip => trip.survey !== null);
  if (byDriver(surveyed).length < FEWEST_DRIVERS) return undefined;
  const likelyM = (trip: SurveyedTrip): number => Math.max(1, likelyTrip(trip.survey).distanceM);
  const likelyS = (trip: SurveyedTrip): number =>
    Math.max(1, expectedDurationS(pace, likelyM(trip), trip.hourOfWeek));
  const { distance, time } = STARTING_ROAD_LESSONS;
  return {
    distance: correctionFrom(surveyed, distance, (trip) => trip.distanceM / likelyM(trip)),
    time: correctionFrom(surveyed, time, (trip) => trip.durationS / likelyS(trip)),
  };
}

/** A trip that was cut short, or is too brief to time, says nothing about the roads. */
export function isLesson(trip: Pick<PastTrip, 'straightM' | keyof TripSize>): boolean {
  const { straightM, distanceM, durationS } = trip;
  return straightM >= SHORTEST_LESSON_M && distanceM >= 0.95 * straightM && durationS > 0;
}

/** A city's pace, worked out afresh from its completed trips in any order. */
export function learnPace(pastTrips: readonly PastTrip[], start = STARTING_PACE): CityPace {
  const trips = pastTrips.filter(isLesson);
  if (byDriver(trips).length < FEWEST_DRIVERS) return start;
  // The hour is taken out of each time first, or traffic would hide what length does.
  const roughKmh = speedsFrom(trips, start.lengthExponent, start);
  const evened = trips.map((trip) => ({ ...trip, durationS: trip.durationS * roughKmh[trip.hourOfWeek]! }));
  const exponent = vote(evened, start.lengthExponent, exponentsIn);
  const lengthExponent = clamp(exponent, LOWEST_EXPONENT, HIGHEST_EXPONENT);
  const detour = vote(trips, start.detourFactor, (own) => own.map((trip) => trip.distanceM / trip.straightM));
  const pace = {
    speedsKmh: speedsFrom(trips, lengthExponent, start),
    lengthExponent,
    detourFactor: clamp(detour, STRAIGHTEST, MOST_WINDING),
  };
  return { ...pace, roads: roadLessonsFrom(trips, pace) };
}
