import { metresBetween } from '@ride-hailing/domain/geo';
import type { Reading } from '@ride-hailing/domain/meter/meter-trace';
import { cityAt } from '@ride-hailing/domain/service-area';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import { carAt } from '../areas/roads/journey';
import type { PricingContext } from './context';
import { planRoute } from './plan-route';

/** Only the longest gaps are routed; the others keep their straight line. */
const MAX_ROUTED_GAPS = 30;
/** A way that the car could not have driven in the time is a router's mistake, such as the wrong side of a motorway. */
const FASTEST_GAP_MPS = 36;

/** The meter's reading, with its gaps bridged by route. */
export async function bridgeGaps(
  ctx: PricingContext,
  { gaps, ...reading }: Reading,
  kind?: ServiceKind,
): Promise<Omit<Reading, 'gaps'>> {
  const longestGaps = gaps
    .map((gap) => ({ ...gap, straightM: metresBetween(gap.from, gap.to) }))
    .sort((a, b) => b.straightM - a.straightM)
    .slice(0, MAX_ROUTED_GAPS);

  let detoursM = 0;
  for (const { from, to, straightM } of longestGaps) {
    const city = cityAt(ctx.cities.all(), from);
    if (!city) continue;
    const { distanceM } = await planRoute(ctx, city, carAt(from), carAt(to), kind);
    detoursM += Math.max(0, Math.min(distanceM, ((to.ts - from.ts) / 1000) * FASTEST_GAP_MPS) - straightM);
  }
  return { ...reading, distanceM: reading.distanceM + Math.round(detoursM) };
}
