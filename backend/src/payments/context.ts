import type { PricingContext } from '../pricing/context';
import type { CardVault } from './card-vault';

export interface PaymentsContext extends PricingContext {
  /** Without one, the service is cash-only. */
  vault?: CardVault;
}
