import type { TripSize } from '@ride-hailing/domain/fare';
import { metresBetween } from '@ride-hailing/domain/geo';
import { decodePolyline, encodePolyline } from '@ride-hailing/domain/path';
import { pullOfFastest, type RoadSurvey } from '@ride-hailing/domain/road-survey';
import type { Clock } from '../../platform/clock';
import { findRoute } from './find-route';
import type { Journey } from './journey';
import { queueForRouter, type Errand } from './router-queue';
import { openRoadGraph, type RoutedTrip } from './valhalla';

export interface SurveyedRoads {
  survey: RoadSurvey;
  /** Of the way that a driver is likelier to take. */
  polyline: string;
}

/** Undefined when no road serves the ends. An ETA is rough anyway, so it asks for the fastest way alone. */
export async function surveyRoads(
  clock: Clock,
  graphFolder: string,
  journey: Journey,
  errand: Errand,
): Promise<SurveyedRoads | undefined> {
  const costings = errand === 'ETA' ? [{}] : [{}, { shortest: true }];
  const [fastest, shortest = fastest] = await queueForRouter(
    clock,
    errand,
    costings.map((costing) => () => findRoute(openRoadGraph(graphFolder), journey, costing)),
  );
  if (!fastest || !shortest) return undefined;

  const straightM = Math.round(metresBetween(journey.from, journey.to));
  const sizeOf = ({ summary }: RoutedTrip): TripSize => ({
    // Two ends beside the road can snap to almost the same point of it.
    distanceM: Math.max(Math.round(summary.length * 1000), straightM),
    durationS: Math.round(summary.time),
  });
  const survey = { straightM, shortest: sizeOf(shortest), fastest: sizeOf(fastest) };
  const { legs } = pullOfFastest(survey) >= 0.5 ? fastest : shortest;
  return { survey, polyline: encodePolyline(decodePolyline(legs[0].shape, 6)) };
}
