import type { FareRule } from '@ride-hailing/domain/api/pricing';
import { capUndercutsMinimum } from '@ride-hailing/domain/fare';
import { BASIS_POINTS, readAmount, readRate } from '@ride-hailing/domain/money';
import { invalidField } from '@ride-hailing/domain/refusal';
import { LVC_COUNTRY } from '@ride-hailing/domain/vocabulary';
import { eq } from 'drizzle-orm';
import { cities, type CityRow } from '../areas/tables';
import type { Transaction } from '../platform/database/database';
import { fareRules, type FareRuleRow } from './tables';
import { fareRuleView, tariffOf } from './tariff-book';

/** A rule as it would be stored, or a refusal that names the field at fault. */
export function readFareRule(city: CityRow, given: FareRule): FareRuleRow {
  if (given.kind === 'LVC' && city.countryCode !== LVC_COUNTRY)
    throw invalidField('kind', { type: 'LVC_OUTSIDE_BELGIUM' });
  const commissionBp = Math.round(given.commissionRate * BASIS_POINTS);
  if (Math.abs(commissionBp / BASIS_POINTS - given.commissionRate) > 1e-9) {
    throw invalidField('commissionRate', { type: 'RATE_TOO_FINE' });
  }

  const rule: FareRuleRow = {
    cityId: city.id,
    kind: given.kind,
    baseMinor: readRate('baseFare', given.baseFare, city.currency),
    perKmMinor: readRate('perKm', given.perKm, city.currency),
    perMinMinor: readRate('perMin', given.perMin, city.currency),
    minimumMinor: readAmount('minimumFare', given.minimumFare, city.currency),
    commissionBp,
    capacity: given.capacity,
  };
  if (capUndercutsMinimum(tariffOf(city, rule))) {
    throw invalidField('minimumFare', { type: 'MINIMUM_ABOVE_RANGE' });
  }
  return rule;
}

/** After the commit, await `tariffs.announceEdit()`. */
export async function saveFareRule(tx: Transaction, given: FareRule): Promise<FareRule> {
  const [city] = await tx.orm.select().from(cities).where(eq(cities.id, given.cityId)).for('share');
  if (!city) throw invalidField('cityId', { type: 'UNKNOWN_CITY' });
  const rule = readFareRule(city, given);
  await tx.orm
    .insert(fareRules)
    .values(rule)
    .onConflictDoUpdate({ target: [fareRules.cityId, fareRules.kind], set: rule });
  return fareRuleView(city, rule);
}
