import { stopAll } from '../stop-all';
import { ringForDriver } from './alerts';
import { keepAvailability } from './availability';
import { watchForLateCash } from './cash-to-collect';
import { followOffers } from './offers';
import { publishPositions } from './pings';
import { keepReachable } from './reach';
import { honourShownBill } from './shown-bill';
import { forgetEndedTrips } from './trip-steps';

const DUTIES = [
  keepAvailability,
  keepReachable,
  followOffers,
  publishPositions,
  ringForDriver,
  forgetEndedTrips,
  honourShownBill,
  watchForLateCash,
];

/** What runs for a signed-in driver, with or without a screen. Returns the function that stops it. */
export function runDriverDuties(): () => void {
  return stopAll(DUTIES.map((begin) => begin()));
}
