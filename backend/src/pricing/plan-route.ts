import type { Route } from '@ride-hailing/domain/api/areas';
import type { Point } from '@ride-hailing/domain/geo';
import { decodePolyline, encodePolyline } from '@ride-hailing/domain/path';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import type { Way } from '../areas/context';
import type { RouteEnd } from '../areas/roads/journey';
import { straightWay } from '../areas/straight-way';
import type { CityRow } from '../areas/tables';
import type { PricingContext } from './context';

function timed(ctx: PricingContext, city: CityRow, way: Way): Route {
  return { ...way, durationS: ctx.pace.durationS(city, way.distanceM) };
}

/** The one source of distance and time, for `GET /route`, quotes and the driver's approach. */
export async function planRoute(
  ctx: PricingContext,
  city: CityRow,
  from: RouteEnd,
  to: RouteEnd,
  kind?: ServiceKind,
): Promise<Route> {
  return timed(ctx, city, await ctx.atlas.route(city, { from, to, kind }, ctx.pace.detourFactor(city)));
}

/** For where the router cannot be waited for. */
export function straightRoute(ctx: PricingContext, city: CityRow, from: Point, to: Point): Route {
  return timed(ctx, city, straightWay(from, to, ctx.pace.detourFactor(city)));
}

export function joinRoutes(first: Route, second: Route): Route {
  return {
    distanceM: first.distanceM + second.distanceM,
    durationS: first.durationS + second.durationS,
    polyline: encodePolyline([...decodePolyline(first.polyline), ...decodePolyline(second.polyline)]),
    approximate: first.approximate || second.approximate,
  };
}
