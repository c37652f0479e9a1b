import type { Fix } from '@ride-hailing/domain/api/common';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { AT_PICKUP_M } from '@ride-hailing/domain/ride-rules';
import { cityHolds } from '@ride-hailing/domain/service-area';
import { DRIVER_VANISHED_MS, FIX_STALE_MS, LONGEST_TRIP_MS } from '@ride-hailing/domain/timings';
import type { RideFlag } from '@ride-hailing/domain/vocabulary';
import type { RidesContext } from '../context';
import { lockRide, rideOf } from '../store/find-ride';
import { saveRide, type RideChanges } from '../store/save-ride';
import type { RideRow } from '../tables';

interface Step {
  status: 'ARRIVED' | 'IN_PROGRESS';
  doneAt: 'arrivedAt' | 'startedAt';
  farFlag: RideFlag;
  changes(now: number, driverAt: Point | null): RideChanges;
}

export const ARRIVE: Step = {
  status: 'ARRIVED',
  doneAt: 'arrivedAt',
  farFlag: 'ARRIVED_FAR',
  changes: (now) => ({ dueAt: now + DRIVER_VANISHED_MS }),
};

export const START: Step = {
  status: 'IN_PROGRESS',
  doneAt: 'startedAt',
  farFlag: 'STARTED_FAR',
  changes: (now, startPoint) => ({ dueAt: now + LONGEST_TRIP_MS, startPoint, approach: null }),
};

/** The driver's Arrived or Start. Far from the pickup it is flagged, not blocked: the pin may be the one that is wrong. */
export async function advanceRide(
  ctx: RidesContext,
  driverId: string,
  rideId: string,
  step: Step,
  fix: Fix | undefined,
): Promise<RideRow> {
  const position = await ctx.positions.get(driverId);
  return ctx.db.transaction(async (tx) => {
    const ride = rideOf({ userId: driverId, role: 'DRIVER' }, await lockRide(tx, rideId));
    if (ride[step.doneAt] !== null && ride.status !== 'CANCELLED') return ride;

    const now = ctx.clock.now();
    const city = ctx.cities.get(ride.cityId);
    const readings = [fix, position && position.ts > now - FIX_STALE_MS ? position : undefined];
    const reading = readings.find(Boolean);
    const isFar = reading !== undefined && metresBetween(reading, ride.pickup) > AT_PICKUP_M;
    const driverAt = readings.find((at) => at && cityHolds(city, at));
    const changes: RideChanges = {
      ...step.changes(now, driverAt ? { lat: driverAt.lat, lng: driverAt.lng } : null),
      status: step.status,
      [step.doneAt]: now,
      flags: isFar ? [...ride.flags, step.farFlag] : ride.flags,
    };
    return saveRide(ctx, tx, ride, changes, { actor: 'DRIVER', type: step.status });
  });
}
