import type { FleetContext } from '../fleet/context';
import type { Pace } from './pace';
import type { TariffBook } from './tariff-book';

export interface PricingContext extends FleetContext {
  tariffs: TariffBook;
  pace: Pace;
}
