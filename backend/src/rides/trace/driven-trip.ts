import type { Fix } from '@ride-hailing/domain/api/common';
import type { Point } from '@ride-hailing/domain/geo';
import type { Reading } from '@ride-hailing/domain/meter/meter-trace';
import { metresAtQuotedPace } from '@ride-hailing/domain/meter/silent-ends';
import { isVague } from '@ride-hailing/domain/ride-rules';
import { cityHolds } from '@ride-hailing/domain/service-area';
import { clamp } from '@ride-hailing/domain/statistics';
import { FIX_STALE_MS, PING_INTERVAL_MS } from '@ride-hailing/domain/timings';
import type { RidesContext } from '../context';
import type { RideRow } from '../tables';
import type { DrivenTrip } from './measure-trip';
import { countFixes, toNumbers } from './packed-fixes';
import { tellsEndPoint, traceWork, type ReadEnd, type TraceWork } from './trace-work';
import { traceOf } from './traces';

/** Up to here the meter takes about a millisecond, so it runs on the spot and the trip waits behind no long one. */
const SHORT_TRACE_FIXES = 500;

function workFor(ctx: RidesContext, fixCount: number): TraceWork {
  return fixCount > SHORT_TRACE_FIXES && ctx.traceWork ? ctx.traceWork : traceWork;
}

function meter(ctx: RidesContext, fixes: readonly Fix[]): Promise<Reading> {
  return workFor(ctx, fixes.length).meter(toNumbers(fixes));
}

async function liveFixes(ctx: RidesContext, ride: RideRow): Promise<Fix[]> {
  const startedAt = ride.startedAt!;
  const heard = (await traceOf(ctx, ride.id)).filter(({ ts }) => ts > startedAt);
  return ride.startPoint ? [{ ...ride.startPoint, ts: startedAt }, ...heard] : heard;
}

async function endPointOf(
  ctx: RidesContext,
  ride: RideRow,
  fixes: readonly Fix[],
  endedAt: number,
): Promise<Point> {
  const city = ctx.cities.get(ride.cityId);
  const position = await ctx.positions.get(ride.driverId!);
  const isUsable = (fix: Fix): boolean => tellsEndPoint(fix, city, endedAt);
  const wasThere = position && position.ts <= endedAt + PING_INTERVAL_MS && isUsable(position);
  return fixes.findLast(isUsable) ?? (wasThere ? position : ride.destination);
}

/** The trip as its driver ended it, with the fixes that only their phone had. */
export async function tripEndedByDriver(
  ctx: RidesContext,
  ride: RideRow,
  request: ReadEnd,
): Promise<DrivenTrip & { fillers: string[] }> {
  const startedAt = ride.startedAt!;
  const live = await liveFixes(ctx, ride);
  const now = ctx.clock.now();
  const tappedAt = request.endedAt ? Date.parse(request.endedAt) : now;
  const heardUntil = live.at(-1)?.ts ?? startedAt;
  // That is later than now only if the clock was set back.
  const endedAt = Math.round(clamp(tappedAt, heardUntil, Math.max(heardUntil, now)));
  const fromPhone = request.trace ?? toNumbers(request.fixes ?? []);
  const { reading, fillers, endFix } = await workFor(ctx, live.length + countFixes(fromPhone)).meterTrip({
    rideId: ride.id,
    city: ctx.cities.get(ride.cityId),
    startedAt,
    endedAt,
    live: toNumbers(live),
    fromPhone,
  });
  const endPoint = await endPointOf(ctx, ride, endFix ? [endFix] : [], endedAt);
  return { ride, startedAt, endedAt, reading, endPoint, fillers };
}

/** A trip under way, up to now and to where the car was last heard. */
export async function tripSoFar(ctx: RidesContext, ride: RideRow): Promise<DrivenTrip> {
  const startedAt = ride.startedAt!;
  const city = ctx.cities.get(ride.cityId);
  const fixes = await liveFixes(ctx, ride);
  const endPoint = fixes.findLast((fix) => cityHolds(city, fix) && !isVague(fix)) ?? ride.pickup;
  const reading = await meter(ctx, fixes);
  return { ride, startedAt, endedAt: Math.max(startedAt, ctx.clock.now()), reading, endPoint };
}

/** A trip that its driver never ended stops at its last movement, so the time since is not billed. */
export async function tripLeftOpen(
  ctx: RidesContext,
  ride: RideRow,
  asOf = ctx.clock.now(),
): Promise<DrivenTrip> {
  const startedAt = ride.startedAt!;
  const live = (await liveFixes(ctx, ride)).filter(({ ts }) => ts <= Math.max(asOf, startedAt));
  const endedAt = Math.round((await meter(ctx, live)).lastMovedAt ?? startedAt);
  const fixes = live.filter(({ ts }) => ts <= endedAt + FIX_STALE_MS);
  const endPoint = await endPointOf(ctx, ride, live, asOf);
  // Nobody has said that the destination was reached.
  const untracedMostM = metresAtQuotedPace(ride, Math.max(0, asOf - startedAt));
  return { ride, startedAt, endedAt, reading: await meter(ctx, fixes), endPoint, untracedMostM };
}
