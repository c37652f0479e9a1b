import { Refusal } from '@ride-hailing/domain/refusal';
import { t } from 'i18next';
import { typedNumber } from '../i18n/format';
import type { en } from '../i18n/problems';

type Problem = keyof typeof en.problems;

/** The server gives its reasons in English. The first group of a match is the text's `value`. */
const REASONS: [RegExp, Problem][] = [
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
  [/on the bill of ride ([\w-]+)/, 'debtCarried'],
  [/deleted their account/, 'riderGone'],
  [/not at a step|Only a completed trip/, 'rideMovedOn'],
];

export function explainFailure(error: unknown): string {
  if (!(error instanceof Refusal)) return t('problems.noAnswer');
  if (error.code === 'UNAUTHENTICATED') return t('problems.token');
  if (error.code === 'NOT_FOUND') return t('problems.notFound');
  if (error.status >= 500) return t('problems.server');
  for (const [pattern, problem] of REASONS) {
    const match = pattern.exec(error.message);
    if (match)
      return t(`problems.${problem}`, { value: Number(match[1]) ? typedNumber(Number(match[1])) : match[1] });
  }
  return error.message;
}
