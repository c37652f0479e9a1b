import type { Fix } from '@ride-hailing/domain/api/common';
import type { StartRequest } from '@ride-hailing/domain/api/rides';
import { metresBetween } from '@ride-hailing/domain/geo';
import { AT_PICKUP_M, isVague } from '@ride-hailing/domain/ride-rules';
import { cityHolds } from '@ride-hailing/domain/service-area';
import { clamp } from '@ride-hailing/domain/statistics';
import {
  DRIVER_VANISHED_MS,
  FIX_STALE_MS,
  LONGEST_TRIP_MS,
  MINUTE_MS,
  PING_INTERVAL_MS,
} from '@ride-hailing/domain/timings';
import type { RideFlag } from '@ride-hailing/domain/vocabulary';
import type { Transaction } from '../../platform/database/database';
import { repeated } from '../announce-again';
import type { RidesContext } from '../context';
import { lockRide, rideOf } from '../store/find-ride';
import { saveRide } from '../store/save-ride';
import type { RideRow } from '../tables';
import { packFix } from '../trace/packed-fixes';

/** Only the driver's phone vouches for the time before the server heard Start. */
const LONG_OFFLINE_START_MS = 10 * MINUTE_MS;

/** Runs a step on the driver's locked ride, unless it was made already. `position` is where they were last heard. */
async function advance(
  ctx: RidesContext,
  driverId: string,
  rideId: string,
  doneAt: 'arrivedAt' | 'startedAt',
  step: (tx: Transaction, ride: RideRow, position: Fix | null) => RideRow,
): Promise<RideRow> {
  const position = await ctx.positions.get(driverId);
  return ctx.db.transaction(async (tx) => {
    const ride = rideOf({ userId: driverId, role: 'DRIVER' }, await lockRide(tx, rideId));
    return ride[doneAt] !== null && ride.status !== 'CANCELLED'
      ? repeated(ctx, tx, ride)
      : step(tx, ride, position);
  });
}

/** What says where the car was at a tap, best first. A late tap's time is far from that of what was read since. */
function readingsAt(tappedAt: number, now: number, fix: Fix | undefined, position: Fix | null): Fix[] {
  const isFromThen = ({ ts }: Fix): boolean =>
    ts > tappedAt - FIX_STALE_MS && ts <= tappedAt + PING_INTERVAL_MS;
  const isLate = now - tappedAt > PING_INTERVAL_MS;
  return [
    ...(fix && !isVague(fix) && (!isLate || isFromThen(fix)) ? [fix] : []),
    ...(position && isFromThen(position) ? [position] : []),
  ];
}

/** A step far from the pickup is flagged, not blocked: the pin may be the one that is wrong. */
function ifFar(ride: RideRow, reading: Fix | undefined, flag: RideFlag): RideFlag[] {
  return reading && metresBetween(reading, ride.pickup) > AT_PICKUP_M ? [flag] : [];
}

function saveArrival(
  ctx: RidesContext,
  tx: Transaction,
  ride: RideRow,
  arrivedAt: number,
  reading?: Fix,
): RideRow {
  const flags = [...ride.flags, ...ifFar(ride, reading, 'ARRIVED_FAR')];
  const changes = { status: 'ARRIVED', arrivedAt, dueAt: arrivedAt + DRIVER_VANISHED_MS, flags } as const;
  return saveRide(ctx, tx, ride, changes, { actor: 'DRIVER', type: 'ARRIVED' });
}

export function markArrived(
  ctx: RidesContext,
  driverId: string,
  rideId: string,
  { fix }: { fix?: Fix } = {},
): Promise<RideRow> {
  return advance(ctx, driverId, rideId, 'arrivedAt', (tx, ride, position) => {
    const now = ctx.clock.now();
    const [reading] = readingsAt(now, now, fix, position);
    // A no-show is judged by the trace, which has the pings but would lack this fix.
    if (fix && reading === fix) tx.afterCommit(() => ctx.traces.add(ride.id, packFix(fix, now)));
    return saveArrival(ctx, tx, ride, now, reading);
  });
}

export function startTrip(
  ctx: RidesContext,
  driverId: string,
  rideId: string,
  request: StartRequest = {},
): Promise<RideRow> {
  return advance(ctx, driverId, rideId, 'startedAt', (tx, locked, position) => {
    const now = ctx.clock.now();
    const timeOf = (tap: string | undefined, earliest: number | null): number =>
      tap ? clamp(Date.parse(tap), earliest ?? now, now) : now;
    const ride =
      request.arrivedAt && locked.status === 'ACCEPTED'
        ? saveArrival(ctx, tx, locked, timeOf(request.arrivedAt, locked.acceptedAt))
        : locked;

    const startedAt = timeOf(request.startedAt, ride.arrivedAt);
    const readings = readingsAt(startedAt, now, request.fix, position);
    const inCity = readings.find((reading) => cityHolds(ctx.cities.get(ride.cityId), reading));
    const flags = [...ride.flags, ...ifFar(ride, readings[0], 'STARTED_FAR')];
    if (now - startedAt > LONG_OFFLINE_START_MS) flags.push('STARTED_OFFLINE');
    return saveRide(
      ctx,
      tx,
      ride,
      {
        status: 'IN_PROGRESS',
        startedAt,
        dueAt: now + LONGEST_TRIP_MS,
        startPoint: inCity ? { lat: inCity.lat, lng: inCity.lng } : null,
        approach: null,
        flags,
      },
      { actor: 'DRIVER', type: 'IN_PROGRESS' },
    );
  });
}
