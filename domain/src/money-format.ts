import { CURRENCY_RULES } from './money';
import type { Currency, Language } from './vocabulary';

const NO_BREAK = '\u00a0';
const SYMBOLS: Record<Currency, string> = { EUR: '€', XOF: `F${NO_BREAK}CFA`, DZD: 'DA', AOA: 'Kz' };
const MARKS: Record<Language, { thousands: string; decimal: string }> = {
  en: { thousands: ',', decimal: '.' },
  fr: { thousands: NO_BREAK, decimal: ',' },
};

/**
 * Major units as people read them: `€9.00`, `9,00 €`, `2 400 F CFA`. Written without `Intl`, whose currency output
 * differs between Hermes, browsers and Node, because both phones and the receipt must show the same text.
 */
export function formatMoney(amount: number, currency: Currency, language: Language): string {
  const { minorPerMajor, unitMinor } = CURRENCY_RULES[currency];
  const showsCents = unitMinor < minorPerMajor || !Number.isInteger(amount);
  const { thousands, decimal } = MARKS[language];
  const digits = Math.abs(amount)
    .toFixed(showsCents ? 2 : 0)
    .replace('.', decimal)
    .replace(/\B(?=(\d{3})+(?!\d))/g, thousands);
  const sign = amount < 0 ? '−' : '';
  return currency === 'EUR' && language === 'en'
    ? `${sign}€${digits}`
    : `${sign}${digits}${NO_BREAK}${SYMBOLS[currency]}`;
}

export function formatMoneyRange(low: number, high: number, currency: Currency, language: Language): string {
  const highText = formatMoney(high, currency, language);
  if (low === high) return highText;
  const lowText = formatMoney(low, currency, language);
  // A long symbol is written once, so that the range fits a small phone.
  return `${currency === 'EUR' ? lowText : lowText.replace(NO_BREAK + SYMBOLS[currency], '')}–${highText}`;
}
