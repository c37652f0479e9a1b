import { Refusal } from '@ride-hailing/domain/refusal';
import type { Way } from '../areas/context';
import type { Journey } from '../areas/roads/journey';
import type { CityRow } from '../areas/tables';
import type { PricingContext } from './context';

/** A way to time a pickup by, without its line. Undefined when the router is too busy to be waited for. */
export async function wayIfSoon(
  { atlas, pace }: Pick<PricingContext, 'atlas' | 'pace'>,
  city: CityRow,
  journey: Journey,
): Promise<Way | undefined> {
  try {
    return { ...(await atlas.route(city, journey, pace.detourFactor(city), 'ETA')), polyline: '' };
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}
