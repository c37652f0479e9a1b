import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { capUndercutsMinimum, estimateRange, fareFor } from './fare';
import { movedBy } from './geo';
import { breakdownOf } from './receipt';
import { bandAt, flatPriceOf, ratesOf, tariffFrom, type FlatFare, type Tariff } from './tariff';

const PLAIN: Tariff = {
  currency: 'XOF',
  baseMinor: 500,
  perKmMinor: 150,
  perMinMinor: 30,
  minimumMinor: 700,
  commissionBp: 0,
};
const FULL = {
  ...PLAIN,
  includedM: 1500,
  includedS: 240,
  bookingFeeMinor: 100,
  factorBp: 12_500,
  vatBp: 1800,
};
const linesFor = (tariff: Tariff, distanceM: number, durationS: number, capMinor: number | null = null) =>
  Object.fromEntries(
    fareFor(tariff, { distanceM, durationS }, capMinor).lines.map((line) => [line.kind, line.amountMinor]),
  );

describe('a tariff’s extras', () => {
  it('each have a line, and are inside the range', () => {
    const trip = { distanceM: 5000, durationS: 600 };
    expect(linesFor(FULL, 5000, 600)).toEqual({
      BASE: 500,
      DISTANCE: 750,
      INCLUDED_DISTANCE: -225,
      TIME: 300,
      INCLUDED_TIME: -120,
      TIME_BAND: 301,
      BOOKING_FEE: 100,
    });
    expect(fareFor(FULL, trip, null)).toMatchObject({ fareMinor: 1606, vatMinor: 245 });
    expect(estimateRange(FULL, trip)).toEqual({ lowMinor: 1446, highMinor: 1847 });
  });

  it('raise the minimum by the band, and add the fee after it', () => {
    expect(linesFor(FULL, 1000, 60)).toMatchObject({ MINIMUM_TOP_UP: 200, TIME_BAND: 175, BOOKING_FEE: 100 });
  });

  it('give way to a flat fare, whatever is driven', () => {
    const flat = { ...FULL, flat: { name: 'Airport', fareMinor: 5000 } };
    expect(linesFor(flat, 90_000, 9000)).toEqual({ FLAT_FARE: 5000 });
    expect(estimateRange(flat, { distanceM: 1, durationS: 1 })).toEqual({ lowMinor: 5000, highMinor: 5000 });
  });

  it('add up in both forms, and give a phone the same fare from the rates alone', () => {
    const extras = fc.record({
      includedM: fc.nat(5000),
      includedS: fc.nat(900),
      bookingFeeMinor: fc.nat(500),
      factorBp: fc.integer({ min: 1000, max: 100_000 }),
      vatBp: fc.nat(10_000),
      currency: fc.constantFrom('EUR' as const, 'XOF' as const),
    });
    const trips = fc.record({ distanceM: fc.nat(50_000), durationS: fc.nat(7200) });
    fc.assert(
      fc.property(extras, trips, fc.option(fc.nat(9000)), (extra, trip, capMinor) => {
        const tariff = { ...PLAIN, ...extra };
        const fare = fareFor(tariff, trip, capMinor);
        expect(fare.lines.reduce((sum, line) => sum + line.amountMinor, 0)).toBe(fare.fareMinor);
        const { base, distance, time, minimumTopUp, capSaving } = breakdownOf(fare, 'XOF');
        expect(base + distance + time + minimumTopUp - capSaving).toBe(fare.fareMinor);
        expect(fareFor(tariffFrom(ratesOf(tariff), tariff.currency), trip, capMinor)).toEqual(fare);
      }),
    );
  });

  it('cannot cap a cheap hour under its own minimum', () => {
    const euros = { ...PLAIN, currency: 'EUR' as const, minimumMinor: 200 };
    expect([10_000, 3100].map((factorBp) => capUndercutsMinimum({ ...euros, factorBp }))).toEqual([
      false,
      true,
    ]);
  });
});

describe('time bands', () => {
  const sundayNight = { days: [7], from: '22:00', to: '06:00', factorBp: 15_000 };
  const wholeSunday = { days: [7], from: '00:00', to: '00:00', factorBp: 12_000 };
  const mondayEvening = { days: [1], from: '18:30', to: '24:00', factorBp: 11_000 };

  it.each([
    [7, 5, 0, 12_000],
    [7, 21, 59, 12_000],
    [7, 22, 0, 15_000],
    [1, 5, 59, 15_000],
    [1, 6, 0, undefined],
    [1, 23, 59, 11_000],
    [2, 0, 0, undefined],
  ])('on day %i at %i:%i give %s', (day, hour, minute, factorBp) => {
    const minuteOfWeek = ((day - 1) * 24 + hour) * 60 + minute;
    expect(bandAt([sundayNight, wholeSunday, mondayEvening], minuteOfWeek)?.factorBp).toBe(factorBp);
  });
});

it('a flat fare holds both ways, and the nearer of two overlapping zones decides', () => {
  const north = (metres: number) => movedBy({ lat: 48.85, lng: 2.35 }, metres, 0);
  const airport = { centre: north(20_000), radiusM: 2000 };
  const fares: FlatFare[] = [
    { name: 'South bank', fareMinor: 65, between: [{ centre: north(0), radiusM: 3000 }, airport] },
    { name: 'North bank', fareMinor: 56, between: [airport, { centre: north(4000), radiusM: 3000 }] },
  ];
  const nameFor = (from: number, to: number) => flatPriceOf(fares, north(from), north(to))?.name;
  expect([nameFor(1900, 19_000), nameFor(19_000, 1900)]).toEqual(['South bank', 'South bank']);
  expect([nameFor(2100, 19_000), nameFor(19_000, 2100)]).toEqual(['North bank', 'North bank']);
  expect([nameFor(0, 4000), nameFor(0, 17_900)]).toEqual([undefined, undefined]);
});
