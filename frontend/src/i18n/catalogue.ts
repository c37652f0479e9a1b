import * as account from './messages/account';
import * as auth from './messages/auth';
import * as balance from './messages/balance';
import * as bank from './messages/bank';
import * as booking from './messages/booking';
import * as common from './messages/common';
import * as driver from './messages/driver';
import * as errors from './messages/errors';
import * as map from './messages/map';
import * as payments from './messages/payments';
import * as referral from './messages/referral';
import * as ride from './messages/ride';
import * as shift from './messages/shift';
import * as summary from './messages/summary';
import * as trips from './messages/trips';
import type { Language } from '@ride-hailing/domain/vocabulary';

/** A key is the area's name and then the path inside it, as in `common.retry`. */
const AREAS = {
  account,
  auth,
  balance,
  bank,
  booking,
  common,
  driver,
  errors,
  map,
  payments,
  referral,
  ride,
  shift,
  summary,
  trips,
};

export type Messages = { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] };

export function messagesIn(language: Language): Messages {
  return Object.fromEntries(Object.entries(AREAS).map(([name, area]) => [name, area[language]])) as Messages;
}
