// Apart from money.ts, so that the app's first screen does not carry the refusals.
import { BASIS_POINTS, CURRENCY_RULES, toMajor, toMinor } from './money';
import { invalidField } from './refusal';
import type { Currency } from './vocabulary';

function readMultiple(field: string, amount: number, currency: Currency, stepMinor: number): number {
  const amountMinor = toMinor(amount, currency);
  const isExact = Math.abs(amount - toMajor(amountMinor, currency)) < 1e-9;
  if (!isExact || amountMinor % stepMinor !== 0) {
    throw invalidField(field, { type: 'NOT_A_MULTIPLE', step: toMajor(stepMinor, currency), currency });
  }
  return amountMinor;
}

/** A tariff's rate, which may be as fine as the currency's minor unit. */
export function readRate(field: string, amount: number, currency: Currency): number {
  return readMultiple(field, amount, currency, 1);
}

/** An amount that changes hands, which must be whole cents, francs, dinars or kwanzas. */
export function readAmount(field: string, amount: number, currency: Currency): number {
  return readMultiple(field, amount, currency, CURRENCY_RULES[currency].unitMinor);
}

/** A rate or a factor in basis points. */
export function readBasisPoints(field: string, rate: number): number {
  const rateBp = Math.round(rate * BASIS_POINTS);
  if (Math.abs(rateBp / BASIS_POINTS - rate) > 1e-9) throw invalidField(field, { type: 'RATE_TOO_FINE' });
  return rateBp;
}
