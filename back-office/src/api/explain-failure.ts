import { isStaffReason } from '@ride-hailing/domain/reasons';
import { Refusal, type RefusalCode } from '@ride-hailing/domain/refusal';
import { t } from 'i18next';
import { typedNumber } from '../i18n/format';
import type { en } from '../i18n/problems';

const PROBLEMS: Partial<Record<RefusalCode, keyof typeof en.problems>> = {
  UNAUTHENTICATED: 'token',
  NOT_FOUND: 'notFound',
  INVALID_INPUT: 'invalid',
  INVALID_PHONE: 'phone',
  EDITED_MEANWHILE: 'editedMeanwhile',
  BALANCE_CHANGED: 'balanceChanged',
  CREDIT_TOO_LARGE: 'tooMuchCash',
  WRONG_RIDE_STATUS: 'rideMovedOn',
};

/** A form's own words for refusals that mean something particular there. */
export type OwnProblems = Partial<Record<RefusalCode, string>>;

export function explainFailure(error: unknown, own: OwnProblems = {}): string {
  if (!(error instanceof Refusal)) return t('problems.noAnswer');
  const { code, reason } = error.body;
  if (reason && isStaffReason(reason)) {
    const replace = Object.entries(reason).map(([name, value]) => [
      name,
      typeof value === 'number' ? typedNumber(value) : value,
    ]);
    return t(`reasons.${reason.type}`, { replace: Object.fromEntries(replace) });
  }
  return own[code] ?? t(`problems.${PROBLEMS[code] ?? 'server'}`);
}
