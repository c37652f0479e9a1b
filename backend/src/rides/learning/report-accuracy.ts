import type { CityQuotes, QuoteAccuracy, QuoteOutcomes } from '@ride-hailing/domain/api/pricing';
import { groupBy } from '@ride-hailing/domain/group-by';
import { BASIS_POINTS, CURRENCY_RULES, roundDownTo, toMajor } from '@ride-hailing/domain/money';
import { TYPICAL_TRIP_M } from '@ride-hailing/domain/town-driving';
import { DAY_MS, HOUR_MS } from '@ride-hailing/domain/timings';
import { and, count, eq, gt, gte, lt, not, sql, type SQL } from 'drizzle-orm';
import type { CityRow } from '../../areas/tables';
import type { PricingContext } from '../../pricing/context';
import { hourOfWeek } from '../../pricing/local-time';
import { rides } from '../tables';
import { isCompleted } from './learn-paces';
import { PAGE_RIDES } from './replay-fares';

/** Where each class of length starts. */
const LENGTHS_KM = [0, 2, 5, 10, 20];

const fareMinor = sql`(${rides.fare}->>'fareMinor')::bigint`;
const takenOffMinor = sql`coalesce(-jsonb_path_query_first(
  ${rides.fare}, '$.lines[*] ? (@.kind == "CAP_SAVING").amountMinor')::bigint, 0)`;
const meteredMinor = sql`(${fareMinor} + ${takenOffMinor})`;
const overCapMinor = sql`greatest(0, ${meteredMinor} - ${rides.estimateHighMinor})`;
const keptShare = sql`(1 - (${rides.tariff}->>'commissionBp')::float8 / ${BASIS_POINTS}::int)`;

const sumOf = (value: SQL): SQL<number> => sql`coalesce(sum(${value}), 0)::float8`;
const TALLY = {
  rides: count(),
  inRange: sumOf(
    sql`(${meteredMinor} between ${rides.estimateLowMinor} and ${rides.estimateHighMinor})::int`,
  ),
  capped: sumOf(sql`(${overCapMinor} > 0)::int`),
  meteredMinor: sumOf(meteredMinor),
  overCapMinor: sumOf(overCapMinor),
  driversLostMinor: sumOf(sql`${overCapMinor} * ${keptShare}`),
};
type Tally = Record<keyof typeof TALLY, number>;

/** A flat fare or a lifted cap says nothing of how good the quote was. */
const isMeteredAsQuoted = and(not(rides.destinationChanged), sql`${rides.tariff}->'flat' is null`);
const epochHour = sql<number>`floor(extract(epoch from ${rides.createdAt}) / 3600)::int`;
const lengthClass = sql<number>`width_bucket(${rides.distanceM} / 1000, ${`{${LENGTHS_KM.join()}}`}::int[])`;
type GroupTally = Tally & { epochHour: number; lengthClass: number };

async function talliesOf({ clock, db }: PricingContext, city: CityRow, days: number): Promise<GroupTally[]> {
  const inCity = and(isCompleted, eq(rides.cityId, city.id));
  const tallies: GroupTally[] = [];
  let from: number | undefined = clock.now() - days * DAY_MS;
  while (from !== undefined) {
    const [next]: { endedAt: number | null }[] = await db.orm
      .select({ endedAt: rides.endedAt })
      .from(rides)
      .where(and(inCity, gt(rides.endedAt, from)))
      .orderBy(rides.endedAt)
      .offset(PAGE_RIDES)
      .limit(1);
    const to: number | undefined = next?.endedAt ?? undefined;
    const inPage = and(gte(rides.endedAt, from), to === undefined ? undefined : lt(rides.endedAt, to));
    const page = await db.orm
      .select({ epochHour, lengthClass, ...TALLY })
      .from(rides)
      .where(and(inCity, inPage, isMeteredAsQuoted))
      .groupBy(sql`1, 2`);
    tallies.push(...page);
    from = to;
  }
  return tallies;
}

function outcomesOf(tallies: readonly Tally[], { currency }: CityRow): QuoteOutcomes {
  const sum = (name: keyof Tally): number => tallies.reduce((total, tally) => total + tally[name], 0);
  const share = (part: keyof Tally, whole: keyof Tally): number | null =>
    sum(whole) > 0 ? sum(part) / sum(whole) : null;
  const lostMinor = roundDownTo(Math.round(sum('driversLostMinor')), CURRENCY_RULES[currency].unitMinor);
  return {
    rides: sum('rides'),
    inRangeShare: share('inRange', 'rides'),
    cappedShare: share('capped', 'rides'),
    capCost: toMajor(lostMinor, currency),
    capCostShare: share('overCapMinor', 'meteredMinor'),
  };
}

export async function reportQuoteAccuracy(ctx: PricingContext, days: number): Promise<QuoteAccuracy[]> {
  const report: QuoteAccuracy[] = [];
  for (const city of ctx.cities.all()) {
    const tallies = await talliesOf(ctx, city, days);
    report.push({
      ...outcomesOf(tallies, city),
      cityId: city.id,
      speedKmh: Math.round((36 * TYPICAL_TRIP_M) / ctx.pace.durationS(city, TYPICAL_TRIP_M)) / 10,
      detourFactor: Math.round(100 * ctx.pace.detourFactor(city)) / 100,
    });
  }
  return report;
}

export async function reportCityQuotes(
  ctx: PricingContext,
  city: CityRow,
  days: number,
): Promise<CityQuotes> {
  const tallies = await talliesOf(ctx, city, days);
  const byHour = groupBy(tallies, (tally) => hourOfWeek(city.timeZone, tally.epochHour * HOUR_MS) % 24);
  const byLength = groupBy(tallies, (tally) => tally.lengthClass);
  return {
    all: outcomesOf(tallies, city),
    byHour: Array.from({ length: 24 }, (_, hour) => ({
      hour,
      ...outcomesOf(byHour.get(hour) ?? [], city),
    })),
    byLength: LENGTHS_KM.map((fromKm, index) => ({
      fromKm,
      toKm: LENGTHS_KM[index + 1] ?? null,
      ...outcomesOf(byLength.get(index + 1) ?? [], city),
    })),
  };
}
