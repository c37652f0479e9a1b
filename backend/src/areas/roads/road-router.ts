import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { decodePolyline, encodePolyline } from '@ride-hailing/domain/path';
import pLimit from 'p-limit';
import type { Log } from '../../platform/log';
import type { Way } from '../context';
import { openRoadGraph, routeRequest } from './valhalla';

/** Valhalla's codes for an end off the graph and for ends that no road joins. */
const NO_ROUTE_CODES: unknown[] = [170, 171, 442];
/** Node has four worker threads, and files and compression need one. */
const THREADS = 3;
const MOST_WAITING = 500;

const limit = pLimit(THREADS);

/** Undefined when the roads cannot answer, so that the caller falls back to the straight line. */
export async function routeByRoad(
  graphFolder: string,
  from: Point,
  to: Point,
  log: Log,
): Promise<Way | undefined> {
  if (limit.pendingCount >= MOST_WAITING) {
    log.warn('the router is overloaded, so a route is approximate');
    return undefined;
  }
  try {
    const { trip } = await limit(() => openRoadGraph(graphFolder).route(routeRequest(from, to)));
    return {
      // Two ends beside the road can snap to almost the same point of it.
      distanceM: Math.round(Math.max(trip.summary.length * 1000, metresBetween(from, to))),
      polyline: encodePolyline(decodePolyline(trip.legs[0].shape, 6)),
      approximate: false,
    };
  } catch (error) {
    if (!NO_ROUTE_CODES.includes((error as { code?: unknown }).code))
      log.error({ err: error }, 'routing failed');
    return undefined;
  }
}
