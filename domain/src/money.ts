import type { Currency } from './vocabulary';

interface CurrencyRules {
  minorPerMajor: number;
  /** The smallest amount that anyone is charged or paid. */
  unitMinor: number;
  /** What the ends of a quoted range are rounded to. */
  rangeStepMinor: number;
}

export const CURRENCY_RULES: Record<Currency, CurrencyRules> = {
  EUR: { minorPerMajor: 100, unitMinor: 1, rangeStepMinor: 50 },
  XOF: { minorPerMajor: 1, unitMinor: 1, rangeStepMinor: 1 },
  DZD: { minorPerMajor: 100, unitMinor: 100, rangeStepMinor: 100 },
  AOA: { minorPerMajor: 100, unitMinor: 100, rangeStepMinor: 100 },
};

export const BASIS_POINTS = 10_000;

export function toMajor(amountMinor: number, currency: Currency): number {
  // Adding zero turns -0 into 0.
  return amountMinor / CURRENCY_RULES[currency].minorPerMajor + 0;
}

/** For an amount known to be exact, such as one that the server sent. */
export function toMinor(amount: number, currency: Currency): number {
  return Math.round(amount * CURRENCY_RULES[currency].minorPerMajor);
}

/** A non-negative fraction rounded to the nearest multiple of `step`, ties up. */
export function roundFraction(numerator: bigint, denominator: bigint, step: number): number {
  const scaled = denominator * BigInt(step);
  return Number((2n * numerator + scaled) / (2n * scaled)) * step;
}

export function roundDownTo(amountMinor: number, stepMinor: number): number {
  return amountMinor - (amountMinor % stepMinor);
}
