import type { FareReplay, FareReplayRequest, Takings } from '@ride-hailing/domain/api/pricing';
import { driverNet, estimateRange, fareFor } from '@ride-hailing/domain/fare';
import { toMajor } from '@ride-hailing/domain/money';
import { DAY_MS } from '@ride-hailing/domain/timings';
import { and, desc, eq, gte, lte, notInArray, sql } from 'drizzle-orm';
import type { CityRow } from '../../areas/tables';
import type { PricingContext } from '../../pricing/context';
import { readFareRule } from '../../pricing/save-fare-rule';
import { tariffOf } from '../../pricing/tariff-book';
import { payments } from '../money/tables';
import { rides } from '../tables';
import { isCompleted } from './learn-paces';

const REPLAYED_MS = 30 * DAY_MS;
/** Riders' queries get their turn between pages. */
export const PAGE_RIDES = 1000;
const MOST_RIDES = 50_000;

const FACTS = {
  id: rides.id,
  createdAt: rides.createdAt,
  endedAt: rides.endedAt,
  pickup: rides.pickup,
  destination: rides.destination,
  destinationChanged: rides.destinationChanged,
  // Erasure blurs a ride's ends, perhaps out of the zones that they were in.
  erasedFlatName: sql<string | null>`case when rider_id is null then ${rides.tariff}->'flat'->>'name' end`,
  distanceM: rides.distanceM,
  durationS: rides.durationS,
  actualDistanceM: rides.actualDistanceM,
  actualDurationS: rides.actualDurationS,
  cashStepMinor: rides.cashStepMinor,
  driverNetMinor: rides.driverNetMinor,
  fareMinor: sql<number>`(${rides.fare}->>'fareMinor')::float8`,
  inCash: sql<boolean>`(select method->>'type' = 'CASH' from ${payments} where payments.ride_id = rides.id)`,
};

class Till {
  private faresMinor = 0;
  private netMinor = 0;
  private roundingMinor = 0;

  add(fareMinor: number, netMinor: number, stepMinor: number): void {
    this.faresMinor += fareMinor;
    this.netMinor += netMinor;
    this.roundingMinor += fareMinor % stepMinor;
  }

  takings({ currency }: CityRow): Takings {
    const paidMinor = this.faresMinor - this.roundingMinor;
    return {
      ridersPaid: toMajor(paidMinor, currency),
      driversEarned: toMajor(this.netMinor, currency),
      platformKept: toMajor(paidMinor - this.netMinor, currency),
      rounding: toMajor(this.roundingMinor, currency),
    };
  }
}

/** Each ride is quoted again at its own time, metered as it was driven, and capped. Credit and debts are left out. */
export async function replayFares(
  ctx: PricingContext,
  { cityId, kind, draft }: FareReplayRequest,
): Promise<FareReplay> {
  const city = ctx.cities.get(cityId);
  const rule = readFareRule(city, { ...draft, cityId, kind }, ctx.tariffs.ruleOf(cityId, kind));
  const now = ctx.clock.now();
  const isReplayed = and(
    isCompleted,
    eq(rides.cityId, cityId),
    eq(rides.kind, kind),
    gte(rides.endedAt, now - REPLAYED_MS),
  );
  const [billed, replayed] = [new Till(), new Till()];
  let [count, isWhole] = [0, false];
  let last = { endedAt: now, ids: [] as string[] };

  while (!isWhole && count < MOST_RIDES) {
    const page = await ctx.db.orm
      .select(FACTS)
      .from(rides)
      .where(and(isReplayed, lte(rides.endedAt, last.endedAt), notInArray(rides.id, last.ids)))
      .orderBy(desc(rides.endedAt))
      .limit(PAGE_RIDES);
    for (const ride of page) {
      const tariff = tariffOf(city, rule, ride.createdAt, ride.destinationChanged ? undefined : ride);
      tariff.flat = rule.flatFares.find(({ name }) => name === ride.erasedFlatName) ?? tariff.flat;
      const driven = { distanceM: ride.actualDistanceM!, durationS: ride.actualDurationS! };
      const capMinor = ride.destinationChanged ? null : estimateRange(tariff, ride).highMinor;
      const { fareMinor } = fareFor(tariff, driven, capMinor);
      billed.add(ride.fareMinor, ride.driverNetMinor!, ride.inCash ? ride.cashStepMinor : 1);
      replayed.add(fareMinor, driverNet(tariff, fareMinor), ride.inCash ? city.cashStepMinor : 1);
      if (ride.endedAt !== last.endedAt) last = { endedAt: ride.endedAt!, ids: [] };
      last.ids.push(ride.id);
    }
    count += page.length;
    isWhole = page.length < PAGE_RIDES;
  }
  return { rides: count, isWhole, billed: billed.takings(city), replayed: replayed.takings(city) };
}
