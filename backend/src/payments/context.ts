import type { AreasContext } from '../areas/context';
import type { CardVault } from './card-vault';

/** What it takes to call the vault. */
export interface VaultContext extends Pick<AreasContext, 'db' | 'clock' | 'log' | 'jobs'> {
  /** Without one, the service is cash-only. */
  vault?: CardVault;
  publicUrl(): string;
}

export type PaymentsContext = VaultContext & Pick<AreasContext, 'counters' | 'cities'>;
