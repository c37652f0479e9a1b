import { describe, expect, it } from 'vitest';
import {
  canBecome,
  cancellerOf,
  driverSharesFee,
  isActive,
  offerDeadline,
  riderCancelCause,
  riderMayEndAt,
  type Approach,
} from './ride-rules';
import { MINUTE_MS } from './timings';
import { RIDE_STATUSES } from './vocabulary';

const approach: Approach = {
  acceptedAt: 0,
  hasArrived: false,
  firstEtaS: 300,
  lastHeardAt: 0,
  distanceM: 1500,
  firstDistanceM: 2000,
};
const causeAt = (now: number, changes: Partial<Approach> = {}) =>
  riderCancelCause({ ...approach, lastHeardAt: now, ...changes }, now);

describe('ride statuses', () => {
  it('can be cancelled only before the trip starts', () => {
    const cancellable = RIDE_STATUSES.filter((status) => canBecome(status, 'CANCELLED'));
    expect(cancellable).toEqual(['REQUESTED', 'ACCEPTED', 'ARRIVED']);
  });

  it('end in three ways', () => {
    expect(RIDE_STATUSES.filter((status) => !isActive(status)).sort()).toEqual([
      'CANCELLED',
      'COMPLETED',
      'NO_DRIVER',
    ]);
  });
});

describe('offers', () => {
  it.each([
    [0, 15_000],
    [80_000, 90_000],
    [85_000, 90_000],
    [85_001, null],
  ])('made %d ms into the search end at %s', (now, deadline) => {
    expect(offerDeadline(0, now)).toBe(deadline);
  });
});

describe('a rider’s cancellation', () => {
  it('is free for two minutes', () => {
    expect(causeAt(2 * MINUTE_MS)).toBe('RIDER_CHOICE');
    expect(causeAt(2 * MINUTE_MS + 1)).toBe('RIDER_LATE');
    expect(cancellerOf('RIDER_LATE')).toBe('RIDER');
  });

  it('is the system’s once the driver has been silent for three minutes', () => {
    expect(causeAt(3 * MINUTE_MS - 1, { lastHeardAt: 0 })).toBe('RIDER_LATE');
    expect(cancellerOf(causeAt(3 * MINUTE_MS, { lastHeardAt: 0 }))).toBe('SYSTEM');
  });

  it('is the system’s once the driver is ten minutes late and not near', () => {
    expect(causeAt(15 * MINUTE_MS - 1)).toBe('RIDER_LATE');
    expect(causeAt(15 * MINUTE_MS)).toBe('DRIVER_LATE');
    expect(causeAt(15 * MINUTE_MS, { distanceM: 200 })).toBe('RIDER_LATE');
  });

  it('pays a driver who arrived or came half way', () => {
    expect(driverSharesFee({ ...approach, distanceM: 1001 })).toBe(false);
    expect(driverSharesFee({ ...approach, distanceM: 1000 })).toBe(true);
    expect(driverSharesFee({ ...approach, hasArrived: true })).toBe(true);
  });
});

it('lets a rider end a trip after twice its quoted time and 15 minutes', () => {
  expect(riderMayEndAt(0, 600)).toBe(35 * MINUTE_MS);
});
