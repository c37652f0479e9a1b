import fc from 'fast-check';
import type { TripSize } from '../src/fare';
import type { Tariff } from '../src/tariff';
import { CURRENCY_RULES } from '../src/money';
import type { Currency } from '../src/vocabulary';

/** An amount that can change hands. */
export function anyAmount(currency: Currency, mostUnits = 1_000_000): fc.Arbitrary<number> {
  return fc.nat(mostUnits).map((units) => units * CURRENCY_RULES[currency].unitMinor);
}

export function anyTariff(currency: Currency): fc.Arbitrary<Tariff> {
  return fc.record({
    currency: fc.constant(currency),
    baseMinor: fc.nat(100_000),
    perKmMinor: fc.nat(50_000),
    perMinMinor: fc.nat(10_000),
    minimumMinor: anyAmount(currency, 20_000),
    commissionBp: fc.nat(10_000),
  });
}

export const anyTrip: fc.Arbitrary<TripSize> = fc.record({
  distanceM: fc.nat(300_000),
  durationS: fc.nat(21_600),
});
