import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { diceFrom } from '../../test/dice';
import { errorSpread, meterError, shareWellShort, unseenSeeds } from '../../test/meter-errors';
import { realDrives, realTaxiTrips } from '../../test/real-drives';
import { parkedFixes, townTrip, TRIP_START_TS } from '../../test/town-trip';
import { FAULTS, withFault } from '../../test/trace-faults';
import type { Fix } from '../api/common';
import { movedBy } from '../geo';
import { quantile } from '../statistics';
import { meterTrace } from './meter-trace';

const ORIGIN = { lat: 14.6937, lng: -17.4441 };

/** Due east at a steady speed, one fix every 4 s. */
function straight(fromS: number, toS: number, speed = 10): Fix[] {
  return Array.from({ length: (toS - fromS) / 4 + 1 }, (_, index) => {
    const atS = fromS + index * 4;
    return { ...movedBy(ORIGIN, atS * speed, 90), ts: TRIP_START_TS + atS * 1000 };
  });
}

describe('accuracy', () => {
  it.each([
    [{ noiseM: 5 }, 0.01, 0.05],
    [{ noiseM: 15 }, 0.02, 0.05],
    [{ noiseM: 15, reportsAccuracy: true }, 0.02, 0.05],
    [{ noiseM: 5, driftS: 30 }, 0.012, 0.05],
    [{ noiseM: 15, driftS: 30 }, 0.02, 0.05],
    [{ noiseM: 5, intervalS: 1 }, 0.01, 0.05],
    [{ noiseM: 15, intervalS: 1 }, 0.02, 0.05],
    [{ noiseM: 5, intervalS: 10 }, 0.02, 0.05],
    [{ noiseM: 5, intervalS: 15 }, 0.02, 0.05],
    [{ noiseM: 15, intervalS: 15 }, 0.02, 0.05],
  ])('measures town trips seen as %j', (receiver, median, p95) => {
    const spread = errorSpread(unseenSeeds(100).map((seed) => townTrip(seed, receiver)));
    expect(spread.median).toBeLessThan(median);
    expect(spread.p95).toBeLessThan(p95);
  });

  it.skipIf(realDrives().length === 0)('is within 3% of the wheels on recorded drives', () => {
    expect(errorSpread(realDrives()).worst).toBeLessThan(0.03);
  });

  it.skipIf(realDrives().length === 0)('is rarely a tenth short on taxi trips with a fix every 15 s', () => {
    expect(shareWellShort(realTaxiTrips())).toBeLessThan(0.01);
  });

  it('copes with reception that gets worse half way', () => {
    const trips = unseenSeeds(40).map((seed) => {
      const [clear, noisy] = [townTrip(seed, { noiseM: 3 }), townTrip(seed, { noiseM: 15 })];
      const half = Math.floor(clear.fixes.length / 2);
      return { trueM: clear.trueM, fixes: [...clear.fixes.slice(0, half), ...noisy.fixes.slice(half)] };
    });
    expect(errorSpread(trips).median).toBeLessThan(0.02);
  });

  it('bills a crawl in full', () => {
    expect(meterTrace(straight(0, 1200, 0.5)).distanceM).toBeCloseTo(600, -1);
  });

  it('crosses the 180th meridian', () => {
    const fixes = [179.9992, 179.9996, 180, -179.9996].map((lng, index) => ({
      lat: 60,
      lng,
      ts: index * 4000,
    }));
    expect(meterTrace(fixes).distanceM).toBe(67);
  });
});

describe('at rest', () => {
  it.each([{}, { driftS: 30 }, { driftS: 90 }, { intervalS: 1 }, { intervalS: 10 }, { intervalS: 60 }])(
    'gains under 50 m in ten minutes of 15 m noise seen as %j',
    (receiver) => {
      const readings = unseenSeeds(100).map((seed) =>
        meterTrace(parkedFixes(seed, { noiseM: 15, ...receiver })),
      );
      expect(Math.max(...readings.map(({ distanceM }) => distanceM))).toBeLessThan(50);
      expect(readings.flatMap(({ gaps }) => gaps)).toEqual([]);
    },
  );

  it.each([4, 10, 15, 30])('seldom gains from only seven noisy fixes, %d s apart', (intervalS) => {
    const distancesM = unseenSeeds(100).map(
      (seed) => meterTrace(parkedFixes(seed, { noiseM: 15, intervalS }, 6 * intervalS)).distanceM,
    );
    expect(quantile(distancesM, 0.95)).toBe(0);
  });

  it('says when the car last moved', () => {
    const drive = straight(0, 200);
    const arrival = drive.at(-1)!;
    const waiting = Array.from({ length: 500 }, (_, index) => ({
      ...arrival,
      ts: arrival.ts + 4000 * (index + 1),
    }));
    expect(meterTrace(drive).lastMovedAt).toBe(arrival.ts);
    expect(Math.abs(meterTrace([...drive, ...waiting]).lastMovedAt! - arrival.ts)).toBeLessThanOrEqual(4000);
    expect(meterTrace(waiting).lastMovedAt).toBeNull();
  });
});

describe('bad fixes', () => {
  const trips = unseenSeeds(30).map((seed) => townTrip(seed, { noiseM: 3 }, { lengthM: 5000 }));

  it.each(Object.keys(FAULTS))('stays within 2 percent with fixes %s, the first among them', (name) => {
    const spoiled = trips.map(({ fixes, trueM }) => ({ trueM, fixes: withFault(fixes, FAULTS[name]!) }));
    expect(errorSpread(spoiled).worst).toBeLessThan(0.02);
    expect(spoiled.flatMap(({ fixes }) => meterTrace(fixes).gaps)).toEqual([]);
  });

  it.each(['23 km away', '250 m away', 'an hour ahead'])('ignores three fixes in a row %s', (name) => {
    const fixes = straight(0, 500).map((fix, index) =>
      index >= 40 && index < 43 ? FAULTS[name]!(fix) : fix,
    );
    expect(meterTrace(fixes).distanceM).toBe(5000);
  });

  it.each(Object.keys(FAULTS))('ignores a stray copy of a fix %s, sent first or last', (name) => {
    const fixes = straight(0, 500);
    const stray = FAULTS[name]!(fixes[60]!);
    expect(meterTrace([stray, ...fixes]).distanceM).toBeCloseTo(5000, -2);
    // Sent last, these two are also what a silent drive gives.
    if (!['ten minutes ahead', 'an hour ahead and 23 km away'].includes(name))
      expect(meterTrace([...fixes, stray]).distanceM).toBeCloseTo(5000, -2);
  });

  it('leaves out fixes that admit to being far vaguer than the rest', () => {
    const fixes = straight(0, 500).map((fix, index) =>
      index % 20 > 14 && index < 120
        ? { ...fix, ...movedBy(fix, 90, 0), accuracy: 300 }
        : { ...fix, accuracy: 5 },
    );
    expect(meterTrace(fixes).distanceM).toBe(5000);
  });

  it.each([3000, -1])('reads nothing from fixes that all have an accuracy of %d, and says so', (accuracy) => {
    const blurred = straight(0, 100, 0).map((fix) => ({ ...fix, accuracy }));
    expect(meterTrace(blurred)).toMatchObject({ span: null, discardedMuch: true });
  });

  it.each([
    ['one in 25', (index: number) => index % 25 === 5, false],
    ['one in 5', (index: number) => index % 5 === 2, true],
    ['a minute in a row', (index: number) => index >= 100 && index < 115, true],
  ])('says whether it discards much, with %s far away', (_, isSpoiled, discardedMuch) => {
    const fixes = straight(0, 2000).map((fix, index) =>
      isSpoiled(index) ? FAULTS['23 km away']!(fix) : fix,
    );
    expect(meterTrace(fixes).discardedMuch).toBe(discardedMuch);
  });

  it('reads the same from late, repeated and shuffled fixes', () => {
    const dice = diceFrom(7);
    for (const { fixes } of trips) {
      const delayed = (byMs: number) =>
        [...fixes, ...fixes.filter(() => dice.chance(0.3)).map((fix) => ({ ...fix }))]
          .map((fix) => ({ fix, arrivesAt: fix.ts + dice.between(0, byMs) }))
          .sort((a, b) => a.arrivesAt - b.arrivesAt)
          .map(({ fix }) => fix);
      expect(meterTrace(delayed(20_000))).toEqual(meterTrace(fixes));
      expect(meterTrace(delayed(1e9))).toEqual(meterTrace(fixes));
    }
  });

  it('gives a whole, finite distance for any fixes', () => {
    const anyFix = fc.record({
      lat: fc.oneof(
        fc.double({ min: -90, max: 90, noNaN: true }),
        fc.double({ min: 48, max: 48.002, noNaN: true }),
      ),
      lng: fc.oneof(fc.double({ min: -180, max: 180, noNaN: true }), fc.constantFrom(2, 2.0005, 2.001)),
      ts: fc.oneof(fc.nat(300_000), fc.nat(1e8), fc.double({ min: 0, max: 8.64e15, noNaN: true })),
      accuracy: fc.option(fc.nat(5000)),
    });
    fc.assert(
      fc.property(fc.array(anyFix, { maxLength: 200, size: 'max' }), (fixes) => {
        const { distanceM } = meterTrace(fixes);
        expect(Number.isInteger(distanceM) && distanceM >= 0).toBe(true);
      }),
      { numRuns: 500 },
    );
  });
});

describe('gaps', () => {
  it('counts five silent minutes as a straight line and lists them', () => {
    const [before, after] = [straight(0, 100), straight(400, 500)];
    expect(meterTrace([...before, ...after])).toMatchObject({
      distanceM: 5000,
      gaps: [{ from: before.at(-1), to: after[0] }],
    });
  });

  it('keeps the one fix at the end of a long silence, and the one before it', () => {
    expect(meterTrace([...straight(0, 100), ...straight(2000, 2000)]).distanceM).toBe(20_000);
    expect(meterTrace([...straight(0, 0), ...straight(1900, 2000)]).distanceM).toBe(20_000);
    expect(meterTrace([...straight(0, 0), ...straight(2000, 2000)]).gaps).toHaveLength(1);
  });

  it.each([200, 20, 700, 880])('bills both sides of 11 silent minutes at a stop after %d s', (stopAtS) => {
    const after = straight(stopAtS, 900).map((fix) => ({ ...fix, ts: fix.ts + 660_000 }));
    expect(meterTrace([...straight(0, stopAtS), ...after])).toMatchObject({
      distanceM: 9000,
      discardedMuch: false,
    });
  });

  it('bills the way back along the same road, heard again after a long silence', () => {
    const back = straight(400, 600)
      .reverse()
      .map((fix, index) => ({ ...fix, ts: TRIP_START_TS + 1_400_000 + index * 4000 }));
    expect(meterTrace([...straight(0, 700), ...back]).distanceM).toBe(10_000);
  });

  it('bills a silent return along the same road', () => {
    const out = straight(0, 200);
    expect(meterTrace([...out, { ...ORIGIN, ts: out.at(-1)!.ts + 200_000 }]).distanceM).toBe(4000);
  });

  it('takes 28 s of silence as ordinary driving', () => {
    const trip = { fixes: [...straight(0, 100), ...straight(128, 200)], trueM: 2000 };
    expect(meterTrace(trip.fixes).gaps).toEqual([]);
    expect(meterError(trip)).toBe(0);
  });

  it('reads nothing from fewer than two plausible fixes', () => {
    expect(meterTrace([])).toMatchObject({ distanceM: 0, gaps: [], span: null, lastMovedAt: null });
    expect(meterTrace([{ lat: 0, lng: 0, ts: 0 }, ...straight(0, 0)])).toMatchObject({
      distanceM: 0,
      span: null,
    });
  });
});
