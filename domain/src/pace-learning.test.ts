import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { quoteOutcomes, rushHourTrips } from '../test/rush-hours';
import { expectedDurationS, STARTING_PACE } from './pace';
import { learnPace, type PastTrip } from './pace-learning';

const [TUESDAY_3, TUESDAY_8, SUNDAY_8] = [24 + 3, 24 + 8, 6 * 24 + 8];

function crawls(drivers: number, tripsEach: number): PastTrip[] {
  return Array.from({ length: drivers * tripsEach }, (_, index) => ({
    driverId: `slow ${index % drivers}`,
    hourOfWeek: index % 168,
    straightM: 2000,
    distanceM: 5000,
    durationS: 36_000,
  }));
}

describe('learning a city’s pace', () => {
  const trips = rushHourTrips(11, 500);
  const learned = learnPace(trips);

  it('starts from town speeds, with longer trips faster', () => {
    expect(learnPace([])).toEqual(STARTING_PACE);
    expect(expectedDurationS(STARTING_PACE, 5000, TUESDAY_8)).toBe(750);
    expect(expectedDurationS(STARTING_PACE, 30_000, TUESDAY_8)).toBeLessThan(6 * 750);
    expect(expectedDurationS(STARTING_PACE, 0, TUESDAY_8)).toBe(0);
  });

  it('finds the rush hour, the quiet Sunday and the detour factor', () => {
    expect(learned.speedsKmh[TUESDAY_8]).toBeLessThan(14);
    expect(learned.speedsKmh[TUESDAY_3]).toBeGreaterThan(26);
    expect(learned.speedsKmh[SUNDAY_8]).toBeGreaterThan(20);
    expect(learned.detourFactor).toBeCloseTo(1.55, 1);
  });

  it('brings meters into the quoted range', () => {
    const later = rushHourTrips(12, 2000);
    const hard = { hasRoads: true, hasMinimum: false };
    expect(quoteOutcomes(STARTING_PACE, later, hard).inRangeShare).toBeLessThan(0.7);
    expect(quoteOutcomes(learned, later, hard).inRangeShare).toBeGreaterThan(0.86);
    expect(quoteOutcomes(learned, later, { ...hard, hasMinimum: true }).inRangeShare).toBeGreaterThan(0.9);
  });

  it('learns nothing from four drivers, however many trips they make', () => {
    expect(learnPace(crawls(4, 2000))).toEqual(STARTING_PACE);
  });

  it('is barely moved by three drivers who crawl at every hour among honest ones', () => {
    const skewed = learnPace([...trips, ...crawls(3, 2000)]);
    const later = rushHourTrips(12, 2000);
    const shareWith = (pace: typeof learned) =>
      quoteOutcomes(pace, later, { hasRoads: true, hasMinimum: true });
    expect(shareWith(skewed).inRangeShare).toBeGreaterThan(shareWith(learned).inRangeShare - 0.05);
    expect(skewed.detourFactor).toBeCloseTo(learned.detourFactor, 1);
  });

  it('ignores trips that ended short of their destination', () => {
    expect(learnPace(crawls(20, 20).map((trip) => ({ ...trip, distanceM: 1000 })))).toEqual(STARTING_PACE);
  });

  it('does not depend on the order of trips', () => {
    expect(learnPace(trips.toReversed()).speedsKmh).toEqual(learned.speedsKmh);
  });

  it('stays within bounds whatever it is told', () => {
    const anyTrip = fc.record({
      driverId: fc.nat(12).map(String),
      hourOfWeek: fc.constantFrom(0, 1, 167),
      straightM: fc.nat(5000),
      distanceM: fc.nat(500_000),
      durationS: fc.nat(21_600),
    });
    fc.assert(
      fc.property(fc.array(anyTrip, { maxLength: 150, size: 'max' }), (anyTrips) => {
        const { speedsKmh, lengthExponent, detourFactor } = learnPace(anyTrips);
        expect(speedsKmh.filter((speed) => speed >= 6 && speed <= 60)).toHaveLength(168);
        expect(lengthExponent >= 0.6 && lengthExponent <= 1.05).toBe(true);
        expect(detourFactor >= 1.05 && detourFactor <= 2).toBe(true);
      }),
    );
  });
});
