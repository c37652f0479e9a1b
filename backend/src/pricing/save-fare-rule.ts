import type { FareRuleEdit, SavedFareRule } from '@ride-hailing/domain/api/operations';
import type { FareRule } from '@ride-hailing/domain/api/pricing';
import { capUndercutsMinimum } from '@ride-hailing/domain/fare';
import { metresBetween } from '@ride-hailing/domain/geo';
import { BASIS_POINTS } from '@ride-hailing/domain/money';
import { readAmount, readBasisPoints, readRate } from '@ride-hailing/domain/read-money';
import { invalidField } from '@ride-hailing/domain/refusal';
import type { FlatFare } from '@ride-hailing/domain/tariff';
import { LVC_COUNTRY } from '@ride-hailing/domain/vocabulary';
import { and, eq } from 'drizzle-orm';
import { cities, type CityRow } from '../areas/tables';
import type { Transaction } from '../platform/database/database';
import { checkVersion, nextVersion } from '../platform/database/edits';
import { fareRules, type FareRuleRow } from './tables';
import { fareRuleView, tariffOf } from './tariff-book';

function readFlatFares(city: CityRow, given: FareRule['flatFares'] = []): FlatFare[] {
  return given.map(({ name, between, fare }, index) => {
    const stray = between.findIndex(
      ({ centre, radiusM }) => metresBetween(centre, city.centre) > 1000 * city.radiusKm + radiusM,
    );
    if (stray >= 0)
      throw invalidField(`flatFares.${index}.between.${stray}.centre.lat`, { type: 'ZONE_OUTSIDE_CITY' });
    const fareMinor = readAmount(`flatFares.${index}.fare`, fare, city.currency);
    return { name, between: [between[0]!, between[1]!], fareMinor };
  });
}

/** A rule as it would be stored, or a refusal that names the field at fault. What it leaves out stays as `stored`. */
export function readFareRule(city: CityRow, changes: FareRule, stored: FareRuleRow | undefined): FareRuleRow {
  const given = { ...(stored && fareRuleView(city, stored)), ...changes };
  if (given.kind === 'LVC' && city.countryCode !== LVC_COUNTRY)
    throw invalidField('kind', { type: 'LVC_OUTSIDE_BELGIUM' });

  const rule: FareRuleRow = {
    cityId: city.id,
    kind: given.kind,
    baseMinor: readRate('baseFare', given.baseFare, city.currency),
    perKmMinor: readRate('perKm', given.perKm, city.currency),
    perMinMinor: readRate('perMin', given.perMin, city.currency),
    minimumMinor: readAmount('minimumFare', given.minimumFare, city.currency),
    commissionBp: readBasisPoints('commissionRate', given.commissionRate),
    capacity: given.capacity,
    includedM: Math.round(1000 * (given.includedKm ?? 0)),
    includedS: Math.round(60 * (given.includedMin ?? 0)),
    bookingFeeMinor: readAmount('bookingFee', given.bookingFee ?? 0, city.currency),
    timeBands: (given.timeBands ?? []).map(({ factor, ...band }, index) => ({
      ...band,
      factorBp: readBasisPoints(`timeBands.${index}.factor`, factor),
    })),
    flatFares: readFlatFares(city, given.flatFares),
    version: (stored?.version ?? 0) + 1,
  };
  const tariff = tariffOf(city, rule, 0);
  const factorsBp = [BASIS_POINTS, ...rule.timeBands.map((band) => band.factorBp)];
  if (factorsBp.some((factorBp) => capUndercutsMinimum({ ...tariff, factorBp })))
    throw invalidField('minimumFare', { type: 'MINIMUM_ABOVE_RANGE' });
  return rule;
}

/** After the commit, await `tariffs.announceEdit()`. */
export async function saveFareRule(tx: Transaction, given: FareRuleEdit): Promise<SavedFareRule> {
  const [city] = await tx.orm.select().from(cities).where(eq(cities.id, given.cityId)).for('share');
  if (!city) throw invalidField('cityId', { type: 'UNKNOWN_CITY' });
  const [stored] = await tx.orm
    .select()
    .from(fareRules)
    .where(and(eq(fareRules.cityId, city.id), eq(fareRules.kind, given.kind)))
    .for('update');
  const rule = readFareRule(city, given, stored);
  const [saved] = await tx.orm
    .insert(fareRules)
    .values(rule)
    .onConflictDoUpdate({
      target: [fareRules.cityId, fareRules.kind],
      set: { ...rule, version: nextVersion(fareRules.version) },
    })
    .returning();
  checkVersion(saved!, given.version);
  return { ...fareRuleView(city, rule), version: saved!.version };
}
