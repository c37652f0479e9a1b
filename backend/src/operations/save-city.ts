import { tzOffset } from '@date-fns/tz';
import type { CityInput } from '@ride-hailing/domain/api/operations';
import { readAmount, readBasisPoints } from '@ride-hailing/domain/read-money';
import { invalidField } from '@ride-hailing/domain/refusal';
import { CARD_COUNTRIES, LVC_COUNTRY } from '@ride-hailing/domain/vocabulary';
import { eq } from 'drizzle-orm';
import { isSupportedCountry } from 'libphonenumber-js/mobile';
import { cities, type CityRow } from '../areas/tables';
import type { Transaction } from '../platform/database/database';
import { checkVersion, nextVersion } from '../platform/database/edits';
import { fareRules } from '../pricing/tables';

export async function saveCity(
  tx: Transaction,
  id: string,
  { cashStep, referralReward, vatRate, version, ...given }: CityInput,
): Promise<CityRow> {
  const { countryCode, currency, serviceKinds } = given;
  if (!isSupportedCountry(countryCode)) throw invalidField('countryCode', { type: 'UNKNOWN_COUNTRY' });
  if (!given.timeZone || Number.isNaN(tzOffset(given.timeZone, new Date(0))))
    throw invalidField('timeZone', { type: 'UNKNOWN_TIME_ZONE' });
  if (serviceKinds.includes('LVC') && countryCode !== LVC_COUNTRY)
    throw invalidField('serviceKinds', { type: 'LVC_OUTSIDE_BELGIUM' });
  if (given.cardsAllowed && !CARD_COUNTRIES.includes(countryCode))
    throw invalidField('cardsAllowed', { type: 'COUNTRY_WITHOUT_CARDS' });

  const [stored] = await tx.orm.select().from(cities).where(eq(cities.id, id)).for('update');
  const rules = await tx.orm.select().from(fareRules).where(eq(fareRules.cityId, id));
  if (rules.length > 0 && stored?.currency !== currency)
    throw invalidField('currency', { type: 'CURRENCY_IN_USE' });
  const unpriced = serviceKinds.find((kind) => !rules.some((rule) => rule.kind === kind));
  if (given.active && unpriced) throw invalidField('active', { type: 'KIND_UNPRICED', kind: unpriced });

  const cashStepMinor = readAmount('cashStep', cashStep, currency);
  if (cashStepMinor === 0) throw invalidField('cashStep', { type: 'NOT_ABOVE_ZERO' });
  const referralRewardMinor =
    referralReward === undefined
      ? (stored?.referralRewardMinor ?? 0)
      : readAmount('referralReward', referralReward, currency);
  const vatBp = vatRate === undefined ? (stored?.vatBp ?? 0) : readBasisPoints('vatRate', vatRate);
  const city = { ...given, id, cashStepMinor, referralRewardMinor, vatBp };
  const [saved] = await tx.orm
    .insert(cities)
    .values(city)
    .onConflictDoUpdate({ target: cities.id, set: { ...city, version: nextVersion(cities.version) } })
    .returning();
  checkVersion(saved!, version);
  return saved!;
}
