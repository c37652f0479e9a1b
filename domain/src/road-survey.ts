import type { TripSize } from './fare';
import { clamp } from './statistics';
import { secondsAtOneKmh, TYPICAL_LENGTH_EXPONENT, TYPICAL_SPEED_KMH, TYPICAL_TRIP_M } from './town-driving';

/** Lights, crossings and other cars make a town trip this much longer than on the router's empty roads. */
const TRAFFIC_FACTOR = 1.6;
/** Of a town's shortest way, over the straight line. */
const USUAL_WINDING = 1.3;
/** The share of the time that the fastest way must save for every driver to take it. */
const SAVING_THAT_DECIDES = 1 / 3;

/** What the router says of a trip. Its times are for empty roads. */
export interface RoadSurvey {
  straightM: number;
  shortest: TripSize;
  fastest: TripSize;
}

/** Drivers keep to the shortest way, and leave it for the fastest as that saves more time. From 0 to 1. */
export function pullOfFastest({ shortest, fastest }: RoadSurvey): number {
  const saving = 1 - fastest.durationS / Math.max(1, shortest.durationS);
  return clamp(saving / SAVING_THAT_DECIDES, 0, 1);
}

export function likelyTrip(survey: RoadSurvey): TripSize {
  const { shortest, fastest } = survey;
  const pull = pullOfFastest(survey);
  const between = (short: number, fast: number): number => Math.round(short + pull * (fast - short));
  return {
    distanceM: between(shortest.distanceM, fastest.distanceM),
    durationS: between(shortest.durationS, fastest.durationS),
  };
}

function logRatio(value: number, usual: number, limit: number): number {
  return clamp(Math.log(Math.max(1, value) / Math.max(1, usual)), -limit, limit);
}

/**
 * What sets a trip apart from a typical one: how slow its roads are, how much they wind, how much longer the fastest way
 * is, and its length. Each is bounded, so that a lesson is not stretched to a trip unlike any that taught it.
 */
export function cluesIn(survey: RoadSurvey): number[] {
  const { distanceM, durationS } = likelyTrip(survey);
  const typicalS = secondsAtOneKmh(distanceM, TYPICAL_LENGTH_EXPONENT) / TYPICAL_SPEED_KMH;
  return [
    logRatio(TRAFFIC_FACTOR * durationS, typicalS, 0.7),
    logRatio(survey.shortest.distanceM, USUAL_WINDING * survey.straightM, 0.5),
    logRatio(survey.fastest.distanceM, survey.shortest.distanceM, 0.5),
    logRatio(distanceM, TYPICAL_TRIP_M, 1.5),
  ];
}
