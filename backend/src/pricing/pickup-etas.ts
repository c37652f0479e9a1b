import type { PickupEta, PickupEtaQuery } from '@ride-hailing/domain/api/pricing';
import type { Point } from '@ride-hailing/domain/geo';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import type { CityRow } from '../areas/tables';
import type { PricingContext } from './context';

export async function pickupEtaS(
  ctx: PricingContext,
  city: CityRow,
  riderId: string,
  point: Point,
  kind: ServiceKind,
): Promise<number | null> {
  const [driver] = await ctx.positions.nearest({ point, kind, limit: 1, except: new Set([riderId]) });
  return driver ? ctx.pace.durationS(city, Math.round(driver.distanceM * ctx.pace.detourFactor(city))) : null;
}

/** From the position index alone, with no route and no query, so that the app can keep asking. */
export function pickupEtas(
  ctx: PricingContext,
  riderId: string,
  { cityId, ...point }: PickupEtaQuery,
): Promise<PickupEta[]> {
  const city = ctx.cities.get(cityId);
  return Promise.all(
    ctx.tariffs
      .offeredIn(city)
      .map(async ({ kind }) => ({ kind, pickupEtaS: await pickupEtaS(ctx, city, riderId, point, kind) })),
  );
}
