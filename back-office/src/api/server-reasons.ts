import type { en } from '../i18n/problems';

type Problem = keyof typeof en.problems;

/** The server gives its reasons in English. The first group of a match is the text's `value`. */
export const REASONS: [RegExp, Problem][] = [
  [/multiple of ([\d.]+)/, 'multipleOf'],
  [/is needed to verify/, 'neededToVerify'],
  [/is a driver already/, 'driverExists'],
  [/(\w+) is not offered in/, 'kindNotOffered'],
  [/not a mobile number/, 'phone'],
  [/is not a country/, 'country'],
  [/LVC exists only/, 'lvc'],
  [/can be true only/, 'cards'],
  [/cannot change once/, 'currencyFixed'],
  [/needs a fare rule for (\w+)/, 'unpriced'],
  [/four decimals/, 'commissionDecimals'],
  [/above the rounded top/, 'minimumAboveRange'],
  [/used for another settlement/, 'alreadySettled'],
  [/has nothing to pay/, 'nothingToPay'],
  [/Wait for the card/, 'paymentPending'],
  [/on the bill of ride/, 'debtCarried'],
  [/deleted their account/, 'riderGone'],
  [/not at a step|Only a completed trip/, 'rideMovedOn'],
];
