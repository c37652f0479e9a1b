import { metresBetween } from '@ride-hailing/domain/geo';
import { decodePolyline, encodePolyline } from '@ride-hailing/domain/path';
import pLimit from 'p-limit';
import type { Log } from '../../platform/log';
import type { Way } from '../context';
import { findRoute } from './find-route';
import type { Journey } from './journey';
import { openRoadGraph } from './valhalla';

/** Node has four worker threads, and files and compression need one. */
const THREADS = 3;
const MOST_WAITING = 500;

const limit = pLimit(THREADS);

/** Undefined when the roads cannot answer, so that the caller falls back to the straight line. */
export async function routeByRoad(graphFolder: string, journey: Journey, log: Log): Promise<Way | undefined> {
  if (limit.pendingCount >= MOST_WAITING) {
    log.warn('the router is overloaded, so a route is approximate');
    return undefined;
  }
  try {
    const trip = await limit(() => findRoute(openRoadGraph(graphFolder), journey));
    if (!trip) return undefined;
    return {
      // Two ends beside the road can snap to almost the same point of it.
      distanceM: Math.round(Math.max(trip.summary.length * 1000, metresBetween(journey.from, journey.to))),
      polyline: encodePolyline(decodePolyline(trip.legs[0].shape, 6)),
      approximate: false,
    };
  } catch (error) {
    log.error({ err: error }, 'routing failed');
    return undefined;
  }
}
