import type { AccountsContext } from '../accounts/context';
import type { RidesContext } from '../rides/context';

export type ErasureContext = RidesContext & Pick<AccountsContext, 'sessions'>;
