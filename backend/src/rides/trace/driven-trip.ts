import type { Fix } from '@ride-hailing/domain/api/common';
import type { EndRequest } from '@ride-hailing/domain/api/rides';
import type { Point } from '@ride-hailing/domain/geo';
import { meterTrace } from '@ride-hailing/domain/meter/meter-trace';
import { metresAtQuotedPace } from '@ride-hailing/domain/meter/silent-ends';
import { isVague } from '@ride-hailing/domain/ride-rules';
import { cityHolds } from '@ride-hailing/domain/service-area';
import { clamp } from '@ride-hailing/domain/statistics';
import { FIX_STALE_MS, PING_INTERVAL_MS } from '@ride-hailing/domain/timings';
import type { RidesContext } from '../context';
import type { RideRow } from '../tables';
import type { DrivenTrip } from './measure-trip';
import { traceOf } from './traces';

/** A phone's fix this near in time to one that the server received live adds nothing. */
const COVERED_MS = 0.75 * PING_INTERVAL_MS;

const byTime = (a: Fix, b: Fix): number => a.ts - b.ts;

/** The phone's own trace is believed only where the server heard nothing. */
function gapFillers(
  live: readonly Fix[],
  fromPhone: readonly Fix[],
  startedAt: number,
  endedAt: number,
): Fix[] {
  let next = 0;
  return fromPhone.filter(({ ts }) => {
    while (next < live.length && live[next]!.ts <= ts - COVERED_MS) next++;
    return ts >= startedAt && ts <= endedAt && (live[next]?.ts ?? Infinity) >= ts + COVERED_MS;
  });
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
  const isUsable = (fix: Fix): boolean =>
    cityHolds(city, fix) && !isVague(fix) && fix.ts > endedAt - FIX_STALE_MS;
  const wasThere = position && position.ts <= endedAt + PING_INTERVAL_MS && isUsable(position);
  return fixes.findLast(isUsable) ?? (wasThere ? position : ride.destination);
}

/** The trip as its driver ended it, with the fixes that only their phone had. */
export async function tripEndedByDriver(
  ctx: RidesContext,
  ride: RideRow,
  request: EndRequest,
): Promise<DrivenTrip & { fillers: Fix[] }> {
  const startedAt = ride.startedAt!;
  const live = await liveFixes(ctx, ride);
  const now = ctx.clock.now();
  const tappedAt = request.endedAt ? Date.parse(request.endedAt) : now;
  const heardUntil = live.at(-1)?.ts ?? startedAt;
  // That is later than now only if the clock was set back.
  const endedAt = Math.round(clamp(tappedAt, heardUntil, Math.max(heardUntil, now)));
  const fromPhone = (request.fixes ?? []).toSorted(byTime);
  const fillers = gapFillers(live, fromPhone, startedAt, endedAt);
  const endPoint = await endPointOf(ctx, ride, fromPhone, endedAt);
  return { ride, startedAt, endedAt, fixes: [...live, ...fillers].sort(byTime), endPoint, fillers };
}

/** A trip under way, up to now and to where the car was last heard. */
export async function tripSoFar(ctx: RidesContext, ride: RideRow): Promise<DrivenTrip> {
  const startedAt = ride.startedAt!;
  const city = ctx.cities.get(ride.cityId);
  const fixes = await liveFixes(ctx, ride);
  const endPoint = fixes.findLast((fix) => cityHolds(city, fix) && !isVague(fix)) ?? ride.pickup;
  return { ride, startedAt, endedAt: Math.max(startedAt, ctx.clock.now()), fixes, endPoint };
}

/** A trip that its driver never ended stops at its last movement, so the time since is not billed. */
export async function tripLeftOpen(
  ctx: RidesContext,
  ride: RideRow,
  asOf = ctx.clock.now(),
): Promise<DrivenTrip> {
  const startedAt = ride.startedAt!;
  const live = (await liveFixes(ctx, ride)).filter(({ ts }) => ts <= Math.max(asOf, startedAt));
  const endedAt = Math.round(meterTrace(live).lastMovedAt ?? startedAt);
  const fixes = live.filter(({ ts }) => ts <= endedAt + FIX_STALE_MS);
  const endPoint = await endPointOf(ctx, ride, live, asOf);
  // Nobody has said that the destination was reached.
  const untracedMostM = metresAtQuotedPace(ride, Math.max(0, asOf - startedAt));
  return { ride, startedAt, endedAt, fixes, endPoint, untracedMostM };
}
