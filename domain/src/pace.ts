import type { TripSize } from './fare';
import { correctionOf, type Correction } from './regression';
import { cluesIn, likelyTrip, type RoadSurvey } from './road-survey';
import { clamp } from './statistics';
import { TYPICAL_SPEED_KMH, secondsAtOneKmh, TYPICAL_LENGTH_EXPONENT } from './town-driving';

export const HOURS_PER_WEEK = 7 * 24;
/** A map has its faults, but no lesson may quote a trip far from the roads that it must take. */
const [LEAST_OF_SHORTEST, MOST_OF_LIKELY] = [0.9, 1.5];

/** How a city's trips differ from what the router says of them. The slopes go with `cluesIn`. */
export interface RoadLessons {
  distance: Correction;
  time: Correction;
}

/** How long trips take in a city, and how far its roads wind. */
export interface CityPace {
  /** Of a typical trip, by local hour of the week from Monday 00:00. */
  speedsKmh: number[];
  /** Time grows as distance to this power: longer trips use faster roads. */
  lengthExponent: number;
  /** Distance by road over the straight line. */
  detourFactor: number;
  /** Absent where the speeds were learned without roads: they then give the time alone. */
  roads?: RoadLessons;
}

/** Before anything is learned, the router's time and a town's usual pace count for half each. */
export const STARTING_ROAD_LESSONS: RoadLessons = {
  distance: { level: 0, slopes: [0, 0, 0, 0] },
  time: { level: 0, slopes: [0.5, 0, 0, 0] },
};

export const isWeekend = (hourOfWeek: number): boolean => hourOfWeek >= 5 * 24;

/** Any town's week: empty roads at night, and two rushes on a working day. */
function usualSpeedKmh(hourOfWeek: number): number {
  const hour = hourOfWeek % 24;
  if (hour < 6) return 1.25 * TYPICAL_SPEED_KMH;
  if (hour === 6 || hour >= 21) return 1.125 * TYPICAL_SPEED_KMH;
  const isRush = !isWeekend(hourOfWeek) && [8, 9, 17, 18].includes(hour);
  return (isRush ? 0.875 : 1) * TYPICAL_SPEED_KMH;
}

export const STARTING_PACE: CityPace = {
  speedsKmh: Array.from({ length: HOURS_PER_WEEK }, (_, hour) => usualSpeedKmh(hour)),
  lengthExponent: TYPICAL_LENGTH_EXPONENT,
  detourFactor: 1.4,
  roads: STARTING_ROAD_LESSONS,
};

export function expectedDurationS(pace: CityPace, distanceM: number, hourOfWeek: number): number {
  return Math.round(secondsAtOneKmh(distanceM, pace.lengthExponent) / pace.speedsKmh[hourOfWeek]!);
}

/** The trip that will be driven, which is seldom exactly one of the router's. */
export function expectedTrip(pace: CityPace, survey: RoadSurvey, hourOfWeek: number): TripSize {
  const likelyM = likelyTrip(survey).distanceM;
  const likelyS = expectedDurationS(pace, likelyM, hourOfWeek);
  if (!pace.roads) return { distanceM: likelyM, durationS: likelyS };

  const clues = cluesIn(survey);
  const leastM = Math.max(survey.straightM, LEAST_OF_SHORTEST * survey.shortest.distanceM);
  const distanceM = likelyM * Math.exp(correctionOf(pace.roads.distance, clues));
  return {
    distanceM: Math.round(clamp(distanceM, leastM, MOST_OF_LIKELY * likelyM)),
    durationS: Math.round(likelyS * clamp(Math.exp(correctionOf(pace.roads.time, clues)), 0.5, 2)),
  };
}
