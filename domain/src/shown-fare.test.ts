import { expect, test } from 'vitest';
import { settleFare } from './shown-fare';

const TARIFF = {
  currency: 'XOF',
  baseMinor: 400,
  perKmMinor: 150,
  perMinMinor: 25,
  minimumMinor: 700,
  commissionBp: 1500,
} as const;
/** 3,000 F on the meter. */
const TRIP = { distanceM: 14_000, durationS: 1200 };

test.each([
  [undefined, 3000, 450, false],
  [5000, 3000, 450, false],
  [2800, 2800, 420, false],
  [2000, 2000, 300, true],
  [1000, 1000, 300, true],
  [0, 700, 300, true],
])(
  'a shown fare of %s bills %d, with %d of commission',
  (shownMinor, fareMinor, commissionMinor, isFlagged) => {
    const { fare, driverNetMinor, isFarUnderMeter } = settleFare(TARIFF, TRIP, null, shownMinor);
    expect([fare.fareMinor, fareMinor - driverNetMinor, isFarUnderMeter]).toEqual([
      fareMinor,
      commissionMinor,
      isFlagged,
    ]);
  },
);
