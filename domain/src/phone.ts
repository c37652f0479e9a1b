import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

export interface MobileNumber {
  e164: string;
  countryCode: string;
}

/** A mobile number as people type it. With a country it must be that country's; without, it must be international. */
export function readMobileNumber(typed: string, countryCode?: string): MobileNumber | undefined {
  if (/\p{L}/u.test(typed) || (countryCode !== undefined && !isSupportedCountry(countryCode)))
    return undefined;
  const number = parsePhoneNumberFromString(typed.replace(/[^\p{Nd}+]/gu, ''), {
    defaultCountry: countryCode,
    extract: false,
  });
  if (!number?.country || !number.isValid() || number.country !== (countryCode ?? number.country))
    return undefined;
  return { e164: number.number, countryCode: number.country };
}
