import { CURRENCY_RULES } from '@ride-hailing/domain/money';
import type { Currency } from '@ride-hailing/domain/vocabulary';

const WITH_CENTS = /^\d{1,6}([.,]\d{0,2})?$/;
// Where there are no cents, a comma or a point can only set off thousands.
const WHOLE = /^(\d{1,8}|\d{1,3}([.,]\d{3}){1,2})$/;

export function hasCents(currency: Currency): boolean {
  const { unitMinor, minorPerMajor } = CURRENCY_RULES[currency];
  return unitMinor < minorPerMajor;
}

/** An amount as people type it (`12,50`, `12.5`, `2 400`, `2.400`) in major units, or null if it is not one. */
export function readTypedAmount(typed: string, currency: Currency): number | null {
  const text = typed.replace(/\s/g, '');
  if (hasCents(currency)) return WITH_CENTS.test(text) ? Number(text.replace(',', '.')) : null;
  return WHOLE.test(text) ? Number(text.replace(/[.,]/g, '')) : null;
}
