import type { AreasContext } from '../areas/context';
import type { FleetContext } from '../fleet/context';
import type { Pace } from './pace';
import type { TariffBook } from './tariff-book';

export interface PricingContext extends AreasContext, FleetContext {
  tariffs: TariffBook;
  pace: Pace;
}
