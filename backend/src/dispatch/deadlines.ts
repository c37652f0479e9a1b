import { offerDeadline, phaseOf, type RidePhase } from '@ride-hailing/domain/ride-rules';
import { DRIVER_VANISHED_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { and, lte, sql } from 'drizzle-orm';
import pMap from 'p-map';
import { statement } from '../platform/database/statement';
import type { RidesContext } from '../rides/context';
import { changePayment } from '../rides/money/change-payment';
import { openOfferOf } from '../rides/offers';
import { approachOf, lastFixOn } from '../rides/steps/approach-of';
import { cancelFreely } from '../rides/steps/cancel-ride';
import { endOpenTrip } from '../rides/steps/end-trip';
import { lockRide } from '../rides/store/find-ride';
import { RIDE_COLUMNS } from '../rides/store/ride-columns';
import { noteOnRide } from '../rides/store/save-ride';
import { rides, type RideRow } from '../rides/tables';
import { continueSearch } from './continue-search';
import { hasEligibleDriver } from './free-driver';

const SEARCH_PAUSE_MS = 200;
const OVERDUE_PAUSE_MS = SECOND_MS / 4;
const BATCH = 1000;
const PARALLEL_RIDES = 4;

const { id, cityId, riderId, pickup, kind, offers, createdAt, dueAt } = rides;
const selectSearches = statement({}, (orm) =>
  orm
    .select({ id, cityId, riderId, pickup, kind, offers, createdAt, dueAt })
    .from(rides)
    .where(sql`${rides.status} = 'REQUESTED'`)
    .orderBy(dueAt)
    .limit(BATCH),
);
const selectOverdue = statement({ now: dueAt }, (orm, { now }) =>
  orm
    .select(RIDE_COLUMNS)
    .from(rides)
    .where(and(lte(dueAt, now), sql`${rides.status} <> 'REQUESTED'`))
    .orderBy(dueAt)
    .limit(BATCH),
);

type Search = Awaited<ReturnType<typeof selectSearches>>[number];

async function tendSearch(ctx: RidesContext, seen: Search): Promise<void> {
  const now = ctx.clock.now();
  if (seen.dueAt! > now) {
    const canOffer = !openOfferOf(seen) && offerDeadline(seen.createdAt, now) !== null;
    if (!canOffer || !(await hasEligibleDriver(ctx, seen))) return;
  }
  await ctx.db.transaction(async (tx) => {
    const ride = await lockRide(tx, seen.id);
    if (ride?.status !== 'REQUESTED' || (openOfferOf(ride)?.expiresAt ?? 0) > ctx.clock.now()) return;
    await continueSearch(ctx, tx, ride, 'TIMED_OUT');
  });
}

function tendPayment(ctx: RidesContext, seen: RideRow): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { ride } = await changePayment(ctx, tx, seen.id, () => ({ command: { type: 'DEADLINE' } }));
    if (ride.dueAt !== null) noteOnRide(tx, ride, { dueAt: null });
  });
}

async function tendApproach(ctx: RidesContext, seen: RideRow): Promise<unknown> {
  const lastFix = await lastFixOn(ctx, seen);
  return ctx.db.transaction(async (tx) => {
    const ride = await lockRide(tx, seen.id);
    if (ride?.version !== seen.version) return undefined;
    const vanishedAt = approachOf(ride, lastFix).lastHeardAt + DRIVER_VANISHED_MS;
    if (vanishedAt > ctx.clock.now()) return noteOnRide(tx, ride, { dueAt: vanishedAt });
    return cancelFreely(ctx, tx, ride, 'DRIVER_SILENT', { actor: 'SYSTEM' });
  });
}

const AT_DEADLINE: Record<RidePhase, (ctx: RidesContext, seen: RideRow) => Promise<unknown>> = {
  SEARCH: tendSearch,
  APPROACH: tendApproach,
  TRIP: (ctx, seen) => endOpenTrip(ctx, seen, { actor: 'SYSTEM' }),
  OVER: tendPayment,
};

function tendOverdue(ctx: RidesContext, seen: RideRow): Promise<unknown> {
  return AT_DEADLINE[phaseOf(seen.status)](ctx, seen);
}

/** Deadlines are rows, so they outlive the process. Searches have their own loop, which nothing slow can hold up. */
export function keepDeadlines(ctx: RidesContext): void {
  function sweep<Row>(
    name: string,
    pauseMs: number,
    select: () => Promise<Row[]>,
    tend: (ctx: RidesContext, row: Row) => unknown,
  ): void {
    const tendOne = (row: Row): Promise<void> => ctx.jobs.start(name, () => tend(ctx, row));
    ctx.jobs.every(name, pauseMs, async () => {
      // Without Redis this node could tell no phone, so it leaves the work to the others, or until Redis is back.
      if (ctx.redis?.isUp() !== false) await pMap(await select(), tendOne, { concurrency: PARALLEL_RIDES });
    });
  }
  sweep('tend searches', SEARCH_PAUSE_MS, () => selectSearches(ctx.db, {}), tendSearch);
  sweep(
    'tend overdue rides',
    OVERDUE_PAUSE_MS,
    () => selectOverdue(ctx.db, { now: ctx.clock.now() }),
    tendOverdue,
  );
}
