import { phaseOf, type RidePhase } from '@ride-hailing/domain/ride-rules';
import { DRIVER_VANISHED_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { and, lte, sql, type SQL } from 'drizzle-orm';
import pMap from 'p-map';
import { within } from '../platform/clock';
import { statement, type Statement } from '../platform/database/statement';
import type { RidesContext } from '../rides/context';
import { changePayment } from '../rides/money/change-payment';
import { approachOf, lastFixOn } from '../rides/steps/approach-of';
import { cancelFreely } from '../rides/steps/cancel-ride';
import { endOpenTrip } from '../rides/steps/end-trip';
import { lockRide } from '../rides/store/find-ride';
import { RIDE_COLUMNS } from '../rides/store/ride-columns';
import { noteOnRide } from '../rides/store/save-ride';
import { rides, type RideRow } from '../rides/tables';
import type { DispatchContext } from './context';
import { passOnOffer } from './pass-on-offer';

const SEARCH_PAUSE_MS = 200;
/** A round that takes longer goes on beside the next sweep. */
const ROUND_WAIT_MS = 100;
const OVERDUE_PAUSE_MS = SECOND_MS / 4;
const BATCH = 1000;
const PARALLEL_RIDES = 4;

const { dueAt } = rides;
const dueRidesWhere = (status: SQL): Statement<{ now: number }, RideRow> =>
  statement({ now: dueAt }, (orm, { now }) =>
    orm
      .select(RIDE_COLUMNS)
      .from(rides)
      .where(and(lte(dueAt, now), status))
      .orderBy(dueAt)
      .limit(BATCH),
  );
const selectDueSearches = dueRidesWhere(sql`${rides.status} = 'REQUESTED'`);
const selectOverdue = dueRidesWhere(sql`${rides.status} <> 'REQUESTED'`);

function tendSearch(ctx: RidesContext, seen: RideRow): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const ride = await lockRide(tx, seen.id);
    if (ride?.status === 'REQUESTED' && ride.dueAt! <= ctx.clock.now())
      passOnOffer(ctx, tx, ride, 'TIMED_OUT');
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

/** Deadlines are rows, so they outlive the process. Searches have their own loop, which nothing slow can hold up. */
export function keepDeadlines(ctx: DispatchContext): void {
  async function sweep(select: typeof selectOverdue): Promise<RideRow[]> {
    // Without Redis this node could tell no phone, so it leaves the work to the others, or until Redis is back.
    if (ctx.redis?.isUp() === false) return [];
    const due = await select(ctx.db, { now: ctx.clock.now() });
    const tend = (seen: RideRow): Promise<void> =>
      ctx.jobs.start('meet a deadline', () => AT_DEADLINE[phaseOf(seen.status)](ctx, seen));
    await pMap(due, tend, { concurrency: PARALLEL_RIDES });
    return due;
  }
  ctx.jobs.every('tend searches', SEARCH_PAUSE_MS, async () => {
    const cityIds = (await sweep(selectDueSearches)).map(({ cityId }) => cityId);
    await within(ctx.clock, ROUND_WAIT_MS, ctx.matcher.match(...cityIds));
  });
  ctx.jobs.every('tend overdue rides', OVERDUE_PAUSE_MS, () => sweep(selectOverdue));
}
