import type { QuoteAccuracy } from '@ride-hailing/domain/api/pricing';
import { TYPICAL_TRIP_M } from '@ride-hailing/domain/pace';
import { DAY_MS } from '@ride-hailing/domain/timings';
import { and, count, eq, gte, not, sql, type SQL } from 'drizzle-orm';
import type { CityRow } from '../../areas/tables';
import type { PricingContext } from '../../pricing/context';
import { rides } from '../tables';
import { isCompleted } from './learn-paces';

const isCapped = sql`${rides.fare}->'lines' @> '[{"kind": "CAP_SAVING"}]'`;
const isInRange = sql`not ${isCapped} and (${rides.fare}->>'fareMinor')::bigint >= ${rides.estimateLowMinor}`;

function shareOf(condition: SQL): SQL<number | null> {
  return sql`avg((${condition})::int)::float8`;
}

async function accuracyIn(
  { db, pace }: PricingContext,
  city: CityRow,
  since: number,
): Promise<QuoteAccuracy> {
  const [shares] = await db.orm
    .select({ rides: count(), inRangeShare: shareOf(isInRange), cappedShare: shareOf(isCapped) })
    .from(rides)
    .where(
      and(isCompleted, eq(rides.cityId, city.id), gte(rides.endedAt, since), not(rides.destinationChanged)),
    );
  return {
    ...shares!,
    cityId: city.id,
    speedKmh: Math.round((36 * TYPICAL_TRIP_M) / pace.durationS(city, TYPICAL_TRIP_M)) / 10,
    detourFactor: Math.round(100 * pace.detourFactor(city)) / 100,
  };
}

export async function reportQuoteAccuracy(ctx: PricingContext, days: number): Promise<QuoteAccuracy[]> {
  const since = ctx.clock.now() - days * DAY_MS;
  const report: QuoteAccuracy[] = [];
  // One city at a time leaves the database to riders in between.
  for (const city of ctx.cities.all()) report.push(await accuracyIn(ctx, city, since));
  return report;
}
