import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { emptyRoads, quoteOutcomes, rushHourTrips } from '../test/rush-hours';
import { expectedDurationS, expectedTrip, STARTING_PACE } from './pace';
import { learnPace, type PastTrip } from './pace-learning';

const [TUESDAY_3, TUESDAY_8, SUNDAY_8] = [24 + 3, 24 + 8, 6 * 24 + 8];

function crawls(drivers: number, tripsEach: number): PastTrip[] {
  return Array.from({ length: drivers * tripsEach }, (_, index) => ({
    driverId: `slow ${index % drivers}`,
    hourOfWeek: index % 168,
    straightM: 2000,
    distanceM: 5000,
    durationS: 36_000,
    survey: emptyRoads(2500),
  }));
}

describe('learning a city’s pace', () => {
  const trips = rushHourTrips(11, 500);
  const learned = learnPace(trips);

  it('starts from town speeds, with longer trips faster', () => {
    expect(learnPace([])).toEqual(STARTING_PACE);
    const takesS = (hour: number) => expectedDurationS(STARTING_PACE, 5000, hour);
    expect([TUESDAY_3, SUNDAY_8, TUESDAY_8].map(takesS)).toEqual([600, 750, 857]);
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
    expect(quoteOutcomes(STARTING_PACE, later, hard).inRangeShare).toBeLessThan(0.75);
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

  it('learns how far trips stray from the router, and only with roads', () => {
    const survey = emptyRoads(4000);
    const strayed = trips.map((trip) => ({ ...trip, distanceM: 1.2 * trip.distanceM }));
    expect(expectedTrip(learnPace(strayed), survey, TUESDAY_8).distanceM / 4000).toBeCloseTo(1.2, 1);
    const roadless = learnPace(strayed.map((trip) => ({ ...trip, survey: null })));
    expect(expectedTrip(roadless, survey, TUESDAY_8)).toEqual({
      distanceM: 4000,
      durationS: expectedDurationS(roadless, 4000, TUESDAY_8),
    });
  });

  it('is not moved by three drivers who go a third further on their long trips', () => {
    const padded = rushHourTrips(13, 3000).map((trip, index) => ({
      ...trip,
      driverId: `padding ${index % 3}`,
      distanceM: trip.distanceM * (trip.distanceM > 5000 ? 1.33 : 1),
    }));
    const { distanceM } = expectedTrip(learnPace([...trips, ...padded]), emptyRoads(15_000), TUESDAY_8);
    expect(distanceM).toBeLessThan(1.025 * 15_000);
  });

  it.each([5, 12])('is not tilted by four drivers who pad only long trips, among %i honest ones', (count) => {
    const honest = trips.map((trip, index) => ({ ...trip, driverId: `honest ${index % count}` }));
    const padded = rushHourTrips(13, 1500)
      .filter((trip) => trip.distanceM > 9000)
      .map((trip, index) => ({ ...trip, driverId: `padding ${index % 4}`, distanceM: 1.5 * trip.distanceM }));
    const { distanceM } = expectedTrip(learnPace([...honest, ...padded]), emptyRoads(15_000), TUESDAY_8);
    expect(distanceM).toBeLessThan(1.025 * 15_000);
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
      survey: fc.option(fc.nat(50_000).map((distanceM) => emptyRoads(distanceM))),
    });
    fc.assert(
      fc.property(fc.array(anyTrip, { maxLength: 150, size: 'max' }), (anyTrips) => {
        const pace = learnPace(anyTrips);
        const { speedsKmh, lengthExponent, detourFactor } = pace;
        const { distanceM, durationS } = expectedTrip(pace, emptyRoads(4000), 0);
        expect(distanceM >= 3600 && distanceM <= 6000 && durationS > 0).toBe(true);
        expect(speedsKmh.filter((speed) => speed >= 6 && speed <= 60)).toHaveLength(168);
        expect(lengthExponent >= 0.6 && lengthExponent <= 1.05).toBe(true);
        expect(detourFactor >= 1.05 && detourFactor <= 2).toBe(true);
      }),
    );
  });
});

describe('a city’s first quotes', () => {
  const shortest = { distanceM: 20_000, durationS: 1800 };
  const withFastest = (durationS: number) =>
    expectedTrip(
      STARTING_PACE,
      { straightM: 16_000, shortest, fastest: { distanceM: 26_000, durationS } },
      0,
    );

  it('take the ring road only where it saves much time', () => {
    expect(withFastest(1790).distanceM).toBeLessThan(20_200);
    expect(withFastest(1100).distanceM).toBe(26_000);
  });

  it('go all the way round a lagoon', () => {
    expect(expectedTrip(STARTING_PACE, { ...emptyRoads(9000), straightM: 900 }, 0).distanceM).toBe(9000);
  });
});
