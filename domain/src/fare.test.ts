import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyAmount, anyTariff, anyTrip } from '../test/any-money';
import { cases, tariffs } from '../test/money-cases.json';
import { billFor, sharePerPerson } from './cash';
import { capUndercutsMinimum, driverNet, estimateRange, fareFor } from './fare';
import type { Tariff } from './tariff';
import { CURRENCY_RULES, toMajor, toMinor } from './money';
import { CURRENCIES, type Currency } from './vocabulary';

function tariffIn(currency: Currency): Tariff {
  const rule = tariffs[currency];
  return {
    currency,
    baseMinor: toMinor(rule.baseFare, currency),
    perKmMinor: toMinor(rule.perKm, currency),
    perMinMinor: toMinor(rule.perMin, currency),
    minimumMinor: toMinor(rule.minimumFare, currency),
    commissionBp: Math.round(rule.commissionRate * 10_000),
  };
}

describe('worked cases', () => {
  it.each(cases)('$tariff, $distanceM m: $note', (worked) => {
    const currency = worked.tariff as Currency;
    const tariff = tariffIn(currency);
    const { lowMinor, highMinor } = estimateRange(tariff, worked);
    const { fareMinor } = fareFor(tariff, worked, highMinor);
    const netMinor = driverNet(tariff, fareMinor);
    const stepMinor = toMinor(tariffs[currency].cashStep, currency);
    const major = (amountMinor: number) => toMajor(amountMinor, currency);
    expect(worked).toMatchObject({
      estimateLow: major(lowMinor),
      estimateHigh: major(highMinor),
      fare: major(fareMinor),
      driverNet: major(netMinor),
      commission: major(fareMinor - netMinor),
      sharePerPerson: major(sharePerPerson(fareMinor, worked.splitCount, currency)),
      cashDue: major(billFor(fareMinor, { creditMinor: 0, carriedDebtMinor: 0 }, stepMinor).totalMinor),
    });
  });

  it('shows what the cap saved on a trip three times as long', () => {
    expect(fareFor(tariffIn('EUR'), { distanceM: 15_000, durationS: 1800 }, 1150)).toEqual({
      lines: [
        { kind: 'BASE', amountMinor: 200 },
        { kind: 'DISTANCE', amountMinor: 1500 },
        { kind: 'TIME', amountMinor: 900 },
        { kind: 'CAP_SAVING', amountMinor: -1450 },
      ],
      fareMinor: 1150,
    });
  });

  it('spots a minimum that the rounded cap would undercut', () => {
    expect(capUndercutsMinimum({ ...tariffIn('EUR'), minimumMinor: 105 })).toBe(true);
    expect(capUndercutsMinimum({ ...tariffIn('EUR'), minimumMinor: 100 })).toBe(false);
  });
});

describe.each(CURRENCIES)('any fare in %s', (currency) => {
  const { unitMinor, rangeStepMinor } = CURRENCY_RULES[currency];
  const tariffs = anyTariff(currency);

  it('has whole lines that add up to it, of which only the cap takes off', () => {
    fc.assert(
      fc.property(tariffs, anyTrip, fc.option(anyAmount(currency)), (tariff, trip, capMinor) => {
        const { lines, fareMinor } = fareFor(tariff, trip, capMinor);
        expect(lines.reduce((sum, line) => sum + line.amountMinor, 0)).toBe(fareMinor);
        for (const { kind, amountMinor } of lines) {
          expect(Math.abs(amountMinor % unitMinor)).toBe(0);
          expect(amountMinor < 0).toBe(kind === 'CAP_SAVING');
        }
      }),
    );
  });

  it('is the formula to within half a unit, inside a range of whole steps', () => {
    fc.assert(
      fc.property(tariffs, anyTrip, (tariff, trip) => {
        const distanceMinor = (tariff.perKmMinor * trip.distanceM) / 1000;
        const timeMinor = (tariff.perMinMinor * trip.durationS) / 60;
        const rawMinor = Math.max(tariff.minimumMinor, tariff.baseMinor + distanceMinor + timeMinor);
        const { lowMinor, highMinor } = estimateRange(tariff, trip);
        expect(Math.abs(fareFor(tariff, trip, null).fareMinor - rawMinor)).toBeLessThan(unitMinor / 2 + 1e-6);
        expect(Math.abs(lowMinor - rawMinor * 0.9)).toBeLessThan(rangeStepMinor / 2 + 1e-6);
        expect(Math.abs(highMinor - rawMinor * 1.15)).toBeLessThan(rangeStepMinor / 2 + 1e-6);
        expect([lowMinor % rangeStepMinor, highMinor % rangeStepMinor]).toEqual([0, 0]);
      }),
    );
  });

  it('lies between the minimum and the quoted ceiling, however the trip goes', () => {
    fc.assert(
      fc.property(tariffs, anyTrip, anyTrip, (tariff, quoted, driven) => {
        fc.pre(!capUndercutsMinimum(tariff));
        const { highMinor } = estimateRange(tariff, quoted);
        const { fareMinor } = fareFor(tariff, driven, highMinor);
        expect(fareMinor).toBeLessThanOrEqual(highMinor);
        expect(fareMinor).toBeGreaterThanOrEqual(tariff.minimumMinor);
      }),
    );
  });

  it('never falls as the trip grows', () => {
    fc.assert(
      fc.property(tariffs, anyTrip, anyTrip, (tariff, trip, more) => {
        const longer = {
          distanceM: trip.distanceM + more.distanceM,
          durationS: trip.durationS + more.durationS,
        };
        const fareOf = (driven: typeof trip) => fareFor(tariff, driven, null).fareMinor;
        expect(fareOf(longer)).toBeGreaterThanOrEqual(fareOf(trip));
      }),
    );
  });

  it('splits into a whole net and a commission within half a unit of its rate', () => {
    fc.assert(
      fc.property(tariffs, anyAmount(currency), (tariff, fareMinor) => {
        const netMinor = driverNet(tariff, fareMinor);
        const exactCommission = (fareMinor * tariff.commissionBp) / 10_000;
        expect(netMinor >= 0 && netMinor <= fareMinor && netMinor % unitMinor === 0).toBe(true);
        expect(Math.abs(fareMinor - netMinor - exactCommission)).toBeLessThan(unitMinor / 2 + 1e-6);
      }),
    );
  });
});
