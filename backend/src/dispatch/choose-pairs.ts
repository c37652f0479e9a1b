import { CLOSEST_FEW, MATCH_RADIUS_M } from '@ride-hailing/domain/ride-rules';
import { carAt } from '../areas/roads/journey';
import { within } from '../platform/clock';
import type { PricingContext } from '../pricing/context';
import { timed } from '../pricing/plan-route';
import { wayIfSoon } from '../pricing/way-if-soon';
import { bestFirst, type Pair } from './pairs';

/** How long one round may wait for the router. Its later pairs are chosen by the straight line. */
const ROUTING_MS = 200;

type Chooser = Pick<PricingContext, 'atlas' | 'cities' | 'clock' | 'pace'>;

/** A pickup's driving time, as the straight distance that usually takes as long, so that it compares with a wait. */
async function drivingM(ctx: Chooser, pair: Pair): Promise<number> {
  const { cityId, pickup, kind } = pair.search;
  const city = ctx.cities.get(cityId);
  const way = await wayIfSoon(ctx, city, { from: carAt(pair.carAt), to: pickup, kind });
  if (!way || way.approximate) return pair.distanceM;
  const radiusS = ctx.pace.durationS(city, MATCH_RADIUS_M * ctx.pace.detourFactor(city));
  return (MATCH_RADIUS_M * timed(ctx, city, way).durationS) / radiusS;
}

/** A pair, its search's closest few drivers, and its driver's best few searches. */
function rivalsOf(pair: Pair, open: Pair[]): Pair[] {
  const fewWith = (isShared: (other: Pair) => boolean): Pair[] => open.filter(isShared).slice(0, CLOSEST_FEW);
  return [
    ...new Set([
      pair,
      ...fewWith(({ search }) => search === pair.search),
      ...fewWith(({ driverId, isShort }) => driverId === pair.driverId && isShort === pair.isShort),
    ]),
  ];
}

/** Takes the best of the ordered `pairs`, then the best that shares nobody with it, and so on. */
export async function choosePairs(ctx: Chooser, pairs: Pair[]): Promise<Pair[]> {
  const routingEndsAt = ctx.clock.now() + ROUTING_MS;
  const routedM = new Map<Pair, number>();

  /** Moves to a better rival for as long as the roads show one. */
  async function byRoad(pair: Pair, open: Pair[]): Promise<Pair> {
    if (ctx.clock.now() >= routingEndsAt) return pair;
    if (!ctx.atlas.hasRoads(ctx.cities.get(pair.search.cityId))) return pair;
    const rivals = rivalsOf(pair, open);
    if (rivals.length === 1) return pair;
    const unrouted = rivals.filter((rival) => !routedM.has(rival));
    const routing = Promise.all(
      unrouted.map(async (rival) => routedM.set(rival, await drivingM(ctx, rival))),
    );
    if (!(await within(ctx.clock, routingEndsAt - ctx.clock.now(), routing))) return pair;
    const [best = pair] = rivals.sort(bestFirst((rival) => routedM.get(rival)!));
    return best === pair ? pair : byRoad(best, open);
  }

  const chosen: Pair[] = [];
  for (let open = pairs; open[0];) {
    const best = await byRoad(open[0], open);
    chosen.push(best);
    open = open.filter(({ search, driverId }) => search !== best.search && driverId !== best.driverId);
  }
  return chosen;
}
