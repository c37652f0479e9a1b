import type { VaultContext } from '../../payments/context';
import type { RidesContext, RideWriter } from '../context';

export type MoneyContext = RideWriter & Pick<RidesContext, 'db'>;
/** For what may go on to call the vault. */
export type ChargingContext = MoneyContext & VaultContext;
