import type { AccountsContext } from '../accounts/context';
import type { PlatformContext } from '../platform/context';

export type AlertsContext = PlatformContext & Pick<AccountsContext, 'sendSms'>;
