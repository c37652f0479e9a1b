import type { Estimate, FareOption } from '@ride-hailing/domain/api/pricing';
import { minimumToPay } from '@ride-hailing/domain/fare';
import type { FareLineKind } from '@ride-hailing/domain/line-kinds';
import { toMajor } from '@ride-hailing/domain/money';
import { tariffFrom } from '@ride-hailing/domain/tariff';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/format';
import { lineLabel } from '../ride/receipt-rows';

/** They make a price differ from the same trip's yesterday, or from a shorter one's. */
const WORTH_A_NOTE: FareLineKind[] = ['FLAT_FARE', 'TIME_BAND'];

export function leastFare(rates: FareOption['rates'], currency: Estimate['currency']): number {
  return toMajor(minimumToPay(tariffFrom(rates, currency)), currency);
}

/** What a rider should know of a price without opening its details. */
export function fareNotes(
  { estimateLow, rates, lines }: FareOption,
  estimate: Estimate,
  t: TFunction,
  format: Formatters,
): string[] {
  const { currency } = estimate;
  const notes = lines.items
    .filter(({ kind }) => WORTH_A_NOTE.includes(kind))
    .map(({ kind }) => lineLabel(kind, { ...estimate, rates }, t, format));
  const minimum = leastFare(rates, currency);
  if (estimateLow < minimum)
    notes.push(t('booking.fares.minimum', { amount: format.money(minimum, currency) }));
  return notes;
}
