import type { City } from '@ride-hailing/domain/api/areas';
import { formatDuration } from '@ride-hailing/domain/duration-format';
import { formatMoney, formatMoneyRange } from '@ride-hailing/domain/money-format';
import type { Currency, Language } from '@ride-hailing/domain/vocabulary';
import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { useLanguage } from './language';

const NO_BREAK = '\u00a0';

/** An ISO string or ms since the epoch, shown in the phone's time zone. */
type Moment = string | number | Date;

export interface Formatters {
  /** Major units: `€9.00`, `2 400 F CFA`. */
  money: (amount: number, currency: Currency) => string;
  moneyRange: (low: number, high: number, currency: Currency) => string;
  /** `850 m`, `5.2 km`. */
  distance: (distanceM: number) => string;
  /** `12 min`, `1 h 05`; never less than a minute. */
  duration: (durationS: number) => string;
  /** Of a share: `5.5%` for 0.055. */
  percent: (share: number) => string;
  /** A running timer: `1:05`. */
  timer: (seconds: number) => string;
  /** `14:05`. */
  time: (moment: Moment) => string;
  /** `6 Jan 2027`. */
  date: (moment: Moment) => string;
  /** `6 Jan 2027, 14:05`. */
  dateTime: (moment: Moment) => string;
  /** The same two on a city's clocks, or on the phone's without a `timeZone`. */
  dateIn: (moment: string, timeZone?: string) => string;
  dateTimeIn: (moment: string, timeZone?: string) => string;
  /** `Wed`. */
  weekday: (moment: Moment) => string;
  cityName: (city: Pick<City, 'name' | 'nameFr'>) => string;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function timer(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  return `${Math.floor(whole / 60)}:${twoDigits(whole % 60)}`;
}

function distance(distanceM: number, language: Language): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return `${roundedM}${NO_BREAK}m`;
  const km = (distanceM / 1000).toFixed(distanceM < 100_000 ? 1 : 0);
  return `${language === 'fr' ? km.replace('.', ',') : km}${NO_BREAK}km`;
}

function percent(share: number, language: Language): string {
  const digits = String(Math.round(share * 10_000) / 100);
  return language === 'fr' ? `${digits.replace('.', ',')}${NO_BREAK}%` : `${digits}%`;
}

const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME = { hour: '2-digit', minute: '2-digit' } as const;

function createFormatters(language: Language, locale: Locale): Formatters {
  const tag = language === 'fr' ? 'fr-FR' : 'en-GB';
  const dateIn = (moment: string, timeZone?: string): string =>
    new Date(moment).toLocaleDateString(tag, { ...DATE, timeZone });
  return {
    money: (amount, currency) => formatMoney(amount, currency, language),
    moneyRange: (low, high, currency) => formatMoneyRange(low, high, currency, language),
    distance: (distanceM) => distance(distanceM, language),
    duration: formatDuration,
    percent: (share) => percent(share, language),
    timer,
    time: (moment) => format(moment, 'HH:mm'),
    date: (moment) => format(moment, 'd MMM y', { locale }),
    dateTime: (moment) => format(moment, 'd MMM y, HH:mm', { locale }),
    dateIn,
    dateTimeIn: (moment, timeZone) =>
      `${dateIn(moment, timeZone)}, ${new Date(moment).toLocaleTimeString(tag, { ...TIME, timeZone })}`,
    weekday: (moment) => format(moment, 'EEE', { locale }),
    cityName: (city) => (language === 'fr' ? (city.nameFr ?? city.name) : city.name),
  };
}

export const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters('en', enUS),
  fr: createFormatters('fr', fr),
};

export function useFormat(): Formatters {
  return FORMATTERS[useLanguage()];
}
