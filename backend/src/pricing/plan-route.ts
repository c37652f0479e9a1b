import type { Route } from '@ride-hailing/domain/api/areas';
import type { Point } from '@ride-hailing/domain/geo';
import type { RoadSurvey } from '@ride-hailing/domain/road-survey';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import type { Way } from '../areas/context';
import type { Journey, RouteEnd } from '../areas/roads/journey';
import { straightWay } from '../areas/straight-way';
import type { CityRow } from '../areas/tables';
import type { PricingContext } from './context';

type Planner = Pick<PricingContext, 'atlas' | 'pace'>;

export interface QuotedRoute {
  route: Route;
  /** What the city learns from, once the trip has been driven. */
  survey?: RoadSurvey;
}

/** A way with the distance and time that the city has learned to expect of it. */
export function timed({ pace }: Planner, city: CityRow, { survey, ...way }: Way, at?: number): Route {
  if (survey) return { ...way, ...pace.tripBy(city, survey, at) };
  return { ...way, durationS: pace.durationS(city, way.distanceM, at) };
}

/** The one source of distance and time for `GET /route` and quotes. Past the router's capacity it refuses with BUSY. */
export async function quoteRoute(
  ctx: Planner,
  city: CityRow,
  journey: Journey,
  at?: number,
): Promise<QuotedRoute> {
  await ctx.pace.catchUp(city);
  const way = await ctx.atlas.route(city, journey, ctx.pace.detourFactor(city), 'QUOTE');
  return { route: timed(ctx, city, way, at), survey: way.survey };
}

/** For a ride under way, which waits its turn at the router however long that takes. */
export async function planRoute(
  ctx: Planner,
  city: CityRow,
  from: RouteEnd,
  to: RouteEnd,
  kind?: ServiceKind,
): Promise<Route> {
  return timed(
    ctx,
    city,
    await ctx.atlas.route(city, { from, to, kind }, ctx.pace.detourFactor(city), 'BILL'),
  );
}

/** For where the router cannot be waited for. */
export function straightRoute(ctx: Planner, city: CityRow, from: Point, to: Point): Route {
  return timed(ctx, city, straightWay(from, to, ctx.pace.detourFactor(city)));
}
