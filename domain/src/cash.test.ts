import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyAmount } from '../test/any-money';
import { billFor, coinParts, creditAllowance, likelyHandovers, MAX_SPLIT, sharePerPerson } from './cash';
import { CURRENCY_RULES } from './money';
import { CURRENCIES } from './vocabulary';

describe('cash', () => {
  it('gives parts that coins can pay', () => {
    expect(coinParts(2400, 3, 50)).toEqual([800, 800, 800]);
    expect(coinParts(2650, 4, 50)).toEqual([700, 650, 650, 650]);
  });

  it('leaves the booker’s own debt out of the split', () => {
    expect(coinParts(3400, 3, 50, 1000)).toEqual([1800, 800, 800]);
  });

  it('allows two minimum fares of credit, and none from a driver who owes over thirty', () => {
    expect(creditAllowance(700, -21_000)).toBe(1400);
    expect(creditAllowance(700, -21_001)).toBe(0);
  });

  it('suggests the banknotes that a rider may hand over', () => {
    expect(likelyHandovers(2400, 'XOF')).toEqual([2500, 3000, 4000, 5000, 10_000]);
    expect(likelyHandovers(10, 'EUR')).toEqual([20, 50, 100]);
    expect(likelyHandovers(0, 'EUR')).toEqual([]);
  });
});

describe.each(CURRENCIES)('any cash payment in %s', (currency) => {
  const { unitMinor } = CURRENCY_RULES[currency];
  const amounts = anyAmount(currency, 50_000);
  const steps = fc.constantFrom(1, 5, 10, 50).map((units) => units * unitMinor);
  const splits = fc.integer({ min: 1, max: MAX_SPLIT });

  it('has a bill that adds up, in whole steps, and is never rounded against the rider', () => {
    const standings = fc.record({ creditMinor: amounts, carriedDebtMinor: amounts });
    fc.assert(
      fc.property(amounts, standings, steps, (fareMinor, standing, stepMinor) => {
        const bill = billFor(fareMinor, standing, stepMinor);
        expect(fareMinor + bill.carriedDebtMinor - bill.creditMinor - bill.roundingMinor).toBe(
          bill.totalMinor,
        );
        expect(Math.min(...Object.values(bill))).toBeGreaterThanOrEqual(0);
        expect(bill.totalMinor % stepMinor).toBe(0);
        expect(bill.roundingMinor).toBeLessThan(stepMinor);
        expect(bill.creditMinor).toBe(Math.min(standing.creditMinor, fareMinor + standing.carriedDebtMinor));
      }),
    );
  });

  it('has the smallest whole share that covers the fare', () => {
    fc.assert(
      fc.property(amounts, splits, (fareMinor, people) => {
        const shareMinor = sharePerPerson(fareMinor, people, currency);
        expect(shareMinor % unitMinor).toBe(0);
        expect(shareMinor * people).toBeGreaterThanOrEqual(fareMinor);
        expect((shareMinor - unitMinor) * people).toBeLessThan(fareMinor);
      }),
    );
  });

  it('has coin parts that add up, with friends at most a step apart', () => {
    fc.assert(
      fc.property(fc.nat(5000), splits, steps, amounts, (stepCount, people, stepMinor, debtMinor) => {
        const parts = coinParts(stepCount * stepMinor, people, stepMinor, debtMinor);
        expect(parts).toHaveLength(people);
        expect(parts.reduce((sum, part) => sum + part)).toBe(stepCount * stepMinor);
        expect(parts.filter((part) => part < 0 || part % stepMinor !== 0)).toEqual([]);
        expect(parts).toEqual(parts.toSorted((a, b) => b - a));
        expect((parts[1] ?? 0) - parts.at(-1)!).toBeLessThanOrEqual(stepMinor);
      }),
    );
  });
});
