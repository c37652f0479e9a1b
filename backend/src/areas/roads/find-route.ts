import type { Journey, RouteEnd } from './journey';
import type { RoadGraph, RoutedTrip } from './valhalla';
import { SEARCH_CUTOFF_M } from './valhalla-settings';

// Valhalla's codes for an end with no allowed road near it, and for ends that no road joins.
const OFF_THE_GRAPH = 171;
const NO_ROUTE_CODES: unknown[] = [170, OFF_THE_GRAPH, 442];

/** A phone's fix comes from the open sky, so a tunnel under it is not the road that it is on. */
const OPEN_ROADS = { exclude_tunnel: true };
const STOPPING_ROADS = [
  { exclude_tunnel: true, exclude_ramp: true, exclude_bridge: true, max_road_class: 'primary' },
  // Out of town, a trunk road may be the only one, and is then lined with doors like any street.
  { exclude_tunnel: true, exclude_ramp: true, max_road_class: 'trunk' },
];

function location({ lat, lng, isCar }: RouteEnd, stoppingRoads: object): object {
  const roads = isCar ? OPEN_ROADS : stoppingRoads;
  return { lat, lon: lng, search_cutoff: SEARCH_CUTOFF_M, search_filter: roads };
}

/** Undefined when no road serves the ends. `costing` has Valhalla's options for the choice of way. */
export async function findRoute(
  graph: RoadGraph,
  { from, to, kind }: Journey,
  costing: { shortest?: boolean } = {},
): Promise<RoutedTrip | undefined> {
  const vehicle = kind === 'TAXI' ? 'taxi' : 'auto';
  for (const roads of STOPPING_ROADS) {
    try {
      const { trip } = await graph.route({
        locations: [location(from, roads), location(to, roads)],
        costing: vehicle,
        costing_options: { [vehicle]: costing },
        directions_type: 'none',
      });
      return trip;
    } catch (error) {
      const { code } = error as { code?: unknown };
      if (!NO_ROUTE_CODES.includes(code)) throw error;
      if (code !== OFF_THE_GRAPH) break;
    }
  }
  return undefined;
}
