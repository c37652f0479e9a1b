import type { AreasContext } from '../areas/context';
import type { Sessions } from './sessions';
import type { SendSms } from './sms';

export interface AccountsContext extends AreasContext {
  sessions: Sessions;
  sendSms: SendSms;
}
