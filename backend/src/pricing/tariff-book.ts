import type { FareRule } from '@ride-hailing/domain/api/pricing';
import type { Point } from '@ride-hailing/domain/geo';
import { groupBy } from '@ride-hailing/domain/group-by';
import { BASIS_POINTS, toMajor } from '@ride-hailing/domain/money';
import { bandAt, flatFaresFrom, flatPriceOf, type Tariff } from '@ride-hailing/domain/tariff';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import type { CityRow } from '../areas/tables';
import type { PlatformContext } from '../platform/context';
import { keepTableCopy } from '../platform/table-copy';
import { minuteOfWeek } from './local-time';
import { SEED_FARE_RULES } from './seed-fare-rules';
import { fareRules, type FareRuleRow } from './tables';

export interface TariffBook {
  /** Every stored rule of a city, also those for kinds that it does not offer now. */
  rulesOf(cityId: string): FareRuleRow[];
  ruleOf(cityId: string, kind: ServiceKind): FareRuleRow | undefined;
  /** The rules of the kinds that a city offers, in the city's order. */
  offeredIn(city: CityRow): FareRuleRow[];
  announceEdit(): Promise<void>;
}

export async function openTariffBook(ctx: PlatformContext): Promise<TariffBook> {
  await ctx.db.orm.insert(fareRules).values(SEED_FARE_RULES).onConflictDoNothing();
  const copy = await keepTableCopy(ctx, 'fare rules', async () =>
    groupBy(await ctx.db.orm.select().from(fareRules).orderBy(fareRules.kind), (rule) => rule.cityId),
  );
  const rulesOf = (cityId: string): FareRuleRow[] => copy.current().get(cityId) ?? [];
  return {
    rulesOf,
    ruleOf: (cityId, kind) => rulesOf(cityId).find((rule) => rule.kind === kind),
    offeredIn: (city) =>
      city.serviceKinds.flatMap((kind) => rulesOf(city.id).filter((rule) => rule.kind === kind)),
    announceEdit: copy.announceEdit,
  };
}

/** The terms of a quote made at `at`. With no trip there is no flat fare. An extra that is off is left out. */
export function tariffOf(
  { currency, timeZone, vatBp }: CityRow,
  rule: FareRuleRow,
  at: number,
  trip?: { pickup: Point; destination: Point },
): Tariff {
  const { baseMinor, perKmMinor, perMinMinor, minimumMinor, commissionBp, timeBands } = rule;
  const flatFares = trip ? flatFaresFrom(rule.flatFares, trip.pickup) : [];
  return {
    currency,
    baseMinor,
    perKmMinor,
    perMinMinor,
    minimumMinor,
    commissionBp,
    includedM: rule.includedM || undefined,
    includedS: rule.includedS || undefined,
    bookingFeeMinor: rule.bookingFeeMinor || undefined,
    factorBp: timeBands.length > 0 ? bandAt(timeBands, minuteOfWeek(timeZone, at))?.factorBp : undefined,
    vatBp: vatBp || undefined,
    flat: trip && flatPriceOf(flatFares, trip.pickup, trip.destination),
    flatFares: flatFares.length > 0 ? flatFares : undefined,
  };
}

export function fareRuleView({ currency }: CityRow, rule: FareRuleRow): FareRule {
  const major = (amountMinor: number): number => toMajor(amountMinor, currency);
  return {
    cityId: rule.cityId,
    kind: rule.kind,
    baseFare: major(rule.baseMinor),
    perKm: major(rule.perKmMinor),
    perMin: major(rule.perMinMinor),
    minimumFare: major(rule.minimumMinor),
    commissionRate: rule.commissionBp / BASIS_POINTS,
    capacity: rule.capacity,
    includedKm: rule.includedM / 1000,
    includedMin: rule.includedS / 60,
    bookingFee: major(rule.bookingFeeMinor),
    timeBands: rule.timeBands.map(({ factorBp, ...band }) => ({ ...band, factor: factorBp / BASIS_POINTS })),
    flatFares: rule.flatFares.map(({ fareMinor, ...flat }) => ({ ...flat, fare: major(fareMinor) })),
  };
}
