import type { Ride } from '@ride-hailing/domain/api/rides';
import { movedBy } from '@ride-hailing/domain/geo';
import { PICKUP, startedAt } from '../../testing/samples';
import { billProvisionally } from './provisional-receipt';

const START = Date.parse('2027-01-06T10:00:00Z');
const RIDE = startedAt(START);

/** Due north at 30 km/h. */
function traceOf(durationS: number) {
  return Array.from({ length: durationS / 4 + 1 }, (_, index) => ({
    ...movedBy(PICKUP, (index * 100) / 3, 0),
    ts: START + index * 4000,
  }));
}

function bill(changes: Partial<Ride>, durationS: number, fixes = traceOf(durationS)) {
  return billProvisionally({ ...RIDE, ...changes }, fixes, START + durationS * 1000);
}

test('5 km in 10 minutes costs what the formula says', () => {
  expect(bill({}, 600).receipt).toMatchObject({ base: 2, distance: 5, time: 3, total: 10 });
});

test('a trip three times as long stops at the cap, unless the destination was changed', () => {
  expect(bill({}, 1800).receipt).toMatchObject({ capSaving: 14.5, total: 11.5 });
  expect(bill({ destinationChanged: true }, 1800).receipt.total).toBe(26);
});

test("the rider's credit and debt count, and the total is a multiple of the city's step", () => {
  const inDakar: Partial<Ride> = {
    currency: 'XOF',
    rates: { baseFare: 418, perKm: 300, perMin: 50, minimumFare: 700 },
    cashStep: 50,
    estimateHigh: 2800,
    splitCount: 3,
    payment: { ...startedAt(0).payment, credit: 100, carriedDebt: 500 },
  };
  expect(bill(inDakar, 600).receipt).toMatchObject({ fare: 2418, rounding: 18, total: 2800 });
  expect(bill(inDakar, 600).payment.parts).toEqual([1300, 750, 750]);
});

test('without a trace the priced distance is billed, and a gap winds like the priced route', () => {
  expect(bill({}, 600, []).actualDistanceM).toBe(5000);

  const withGap = traceOf(600).filter(({ ts }) => ts <= START + 240_000 || ts >= START + 360_000);
  expect(bill({ distanceM: 7500 }, 600, withGap).actualDistanceM).toBeCloseTo(5500, -1);
});
