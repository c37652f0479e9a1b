import { Refusal } from '@ride-hailing/domain/refusal';
import { likelyTrip } from '@ride-hailing/domain/road-survey';
import type { PlatformContext } from '../../platform/context';
import type { Way } from '../context';
import type { Journey } from './journey';
import type { Errand } from './router-queue';
import { surveyRoads } from './survey-roads';

/** Undefined when the roads cannot answer, so that the caller falls back to the straight line. Load is never a reason. */
export async function routeByRoad(
  { clock, log }: Pick<PlatformContext, 'clock' | 'log'>,
  graphFolder: string,
  journey: Journey,
  errand: Errand,
): Promise<Way | undefined> {
  try {
    const roads = await surveyRoads(clock, graphFolder, journey, errand);
    return roads && { ...roads, distanceM: likelyTrip(roads.survey).distanceM, approximate: false };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    log.error({ err: error }, 'routing failed');
    return undefined;
  }
}
