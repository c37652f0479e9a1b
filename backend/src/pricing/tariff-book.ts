import type { FareRule, Rates } from '@ride-hailing/domain/api/pricing';
import type { Tariff } from '@ride-hailing/domain/fare';
import { BASIS_POINTS, toMajor } from '@ride-hailing/domain/money';
import type { CityRow } from '../areas/tables';
import type { PlatformContext } from '../platform/context';
import { keepTableCopy } from '../platform/table-copy';
import { SEED_FARE_RULES } from './seed-fare-rules';
import { fareRules, type FareRuleRow } from './tables';

export interface TariffBook {
  /** Every stored rule of a city, also those for kinds that it does not offer now. */
  rulesOf(cityId: string): FareRuleRow[];
  /** The rules of the kinds that a city offers, in the city's order. */
  offeredIn(city: CityRow): FareRuleRow[];
  announceEdit(): Promise<void>;
}

export async function openTariffBook(ctx: PlatformContext): Promise<TariffBook> {
  await ctx.db.orm.insert(fareRules).values(SEED_FARE_RULES).onConflictDoNothing();
  const copy = await keepTableCopy(ctx, 'fare rules', async () => {
    const byCity = new Map<string, FareRuleRow[]>();
    for (const rule of await ctx.db.orm.select().from(fareRules).orderBy(fareRules.kind)) {
      byCity.set(rule.cityId, [...(byCity.get(rule.cityId) ?? []), rule]);
    }
    return byCity;
  });
  const rulesOf = (cityId: string): FareRuleRow[] => copy.current().get(cityId) ?? [];
  return {
    rulesOf,
    offeredIn: (city) =>
      city.serviceKinds.flatMap((kind) => rulesOf(city.id).filter((rule) => rule.kind === kind)),
    announceEdit: copy.announceEdit,
  };
}

export function tariffOf({ currency }: CityRow, rule: FareRuleRow): Tariff {
  const { baseMinor, perKmMinor, perMinMinor, minimumMinor, commissionBp } = rule;
  return { currency, baseMinor, perKmMinor, perMinMinor, minimumMinor, commissionBp };
}

export function ratesView({ currency, baseMinor, perKmMinor, perMinMinor, minimumMinor }: Tariff): Rates {
  return {
    baseFare: toMajor(baseMinor, currency),
    perKm: toMajor(perKmMinor, currency),
    perMin: toMajor(perMinMinor, currency),
    minimumFare: toMajor(minimumMinor, currency),
  };
}

export function fareRuleView(city: CityRow, rule: FareRuleRow): FareRule {
  const { cityId, kind, capacity } = rule;
  return {
    cityId,
    kind,
    ...ratesView(tariffOf(city, rule)),
    commissionRate: rule.commissionBp / BASIS_POINTS,
    capacity,
  };
}
