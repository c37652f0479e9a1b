import type { AreasContext } from '../areas/context';
import type { CardVault } from './card-vault';

export interface PaymentsContext extends Pick<AreasContext, 'db' | 'clock' | 'counters' | 'cities'> {
  /** Without one, the service is cash-only. */
  vault?: CardVault;
}
