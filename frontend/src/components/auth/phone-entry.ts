import { readMobileNumber } from '@ride-hailing/domain/phone';
import {
  formatIncompletePhoneNumber,
  getExampleNumber,
  parseDigits,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/mobile';
import examples from 'libphonenumber-js/mobile/examples';
import { formatWithMask } from 'react-native-mask-input';

export interface PhoneEntry {
  country: CountryCode;
  phone: string;
}

/** A mask drops what does not fit, which could turn a mistyped number into someone else's. */
const SPARE_DIGITS = '0'.repeat(8);

/** A mobile number as people write it in that country. */
export function samplePhone(country: CountryCode): string {
  return getExampleNumber(country, examples)?.formatNational() ?? '';
}

export function displayPhone(e164: string): string {
  return formatIncompletePhoneNumber(e164).replaceAll(' ', '\u00a0');
}

function groupDigits(country: CountryCode, digits: string): string {
  const sample = samplePhone(country);
  // The 0 that starts a national number may be left out.
  const pattern = digits.startsWith('0') ? sample : sample.replace(/^0/, '');
  const mask = [...pattern, ...SPARE_DIGITS].map((character) => (/\d/.test(character) ? /\d/ : character));
  return formatWithMask({ text: digits, mask }).masked;
}

/** Masks what was typed. A whole international number, typed or pasted, also chooses its country. */
export function shapePhone({ country, phone }: PhoneEntry, countries: readonly CountryCode[]): PhoneEntry {
  const dialled = parseIncompletePhoneNumber(phone).replace(/^00/, '+');
  if (!dialled.startsWith('+')) return { country, phone: groupDigits(country, dialled) };

  const number = parsePhoneNumberFromString(dialled);
  if (!number?.isValid() || !number.country || !countries.includes(number.country))
    return { country, phone: dialled };
  return {
    country: number.country,
    phone: groupDigits(number.country, parseDigits(number.formatNational())),
  };
}

export function isValidPhone({ country, phone }: PhoneEntry): boolean {
  return readMobileNumber(phone, country) !== undefined;
}
