import type { City } from '@ride-hailing/domain/api/areas';
import { formatMoney } from '@ride-hailing/domain/money-format';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import { language } from './i18n';

const LOCALES = { en: 'en-GB', fr: 'fr-FR' };

function locale(): string {
  return LOCALES[language()];
}

export function money(amount: number, currency: Currency): string {
  return formatMoney(amount, currency, language());
}

export function signedMoney(amount: number, currency: Currency): string {
  return (amount > 0 ? '+' : '') + money(amount, currency);
}

/** As it would be typed into a field. */
export function typedNumber(value: number): string {
  return value.toLocaleString(locale(), { useGrouping: false, maximumFractionDigits: 7 });
}

export function count(value: number): string {
  return value.toLocaleString(locale());
}

export function percent(share: number): string {
  return share.toLocaleString(locale(), { style: 'percent', maximumFractionDigits: 2 });
}

export function distance(distanceM: number): string {
  const [value, unit] = distanceM < 1000 ? [Math.round(distanceM), 'meter'] : [distanceM / 1000, 'kilometer'];
  return value.toLocaleString(locale(), { style: 'unit', unit, maximumFractionDigits: 1 });
}

export function tripSize(distanceM: number, durationS: number): string {
  return `${distance(distanceM)}, ${Math.round(durationS / 60)}\u00a0min`;
}

/** A date with no time of day, which is stored as UTC. */
export function day(instant: string): string {
  return new Date(instant).toLocaleDateString(locale(), { dateStyle: 'medium', timeZone: 'UTC' });
}

/** From 1 for Monday. */
export function weekday(dayOfWeek: number): string {
  // 2024 began on a Monday.
  return new Date(2024, 0, dayOfWeek).toLocaleDateString(locale(), { weekday: 'short' });
}

/** In the browser's time zone. */
export function moment(instant: string, timeStyle: 'short' | 'medium' = 'short'): string {
  return new Date(instant).toLocaleString(locale(), { dateStyle: 'medium', timeStyle });
}

export function cityName({ name, nameFr }: Pick<City, 'name' | 'nameFr'>): string {
  return (language() === 'fr' && nameFr) || name;
}

export function byName<Named extends City>(cities: Named[]): Named[] {
  return cities.toSorted((a, b) => cityName(a).localeCompare(cityName(b), locale()));
}

export function countryName(code: string): string {
  return new Intl.DisplayNames(locale(), { type: 'region' }).of(code) ?? code;
}
