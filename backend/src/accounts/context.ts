import type { CityDirectory } from '../areas/city-directory';
import type { PlatformContext } from '../platform/context';
import type { Sessions } from './sessions';
import type { SendSms } from './sms';

export interface AccountsContext extends PlatformContext {
  cities: CityDirectory;
  sessions: Sessions;
  sendSms: SendSms;
}
