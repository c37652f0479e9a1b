import { HOME_COUNTRIES } from '@ride-hailing/domain/vocabulary';
import { getLocales } from 'expo-localization';
import { getCountryCallingCode, isSupportedCountry, type CountryCode } from 'libphonenumber-js/mobile';
import { useCities } from '../../hooks/server-data';
import { i18n } from '../../i18n/i18n';
import { currentLanguage } from '../../i18n/language';
import { worldCountryName } from './world-countries';

const REGIONAL_INDICATOR_A = 0x1f1e6;

/** The countries whose numbers can sign up. It works offline, and grows when operations adds a city. */
export function useCountries(): CountryCode[] {
  const ofCities = useCities().data?.map((city) => city.countryCode) ?? [];
  return [...new Set([...HOME_COUNTRIES, ...ofCities])].filter((code) => isSupportedCountry(code));
}

export function deviceCountry(countries: CountryCode[]): CountryCode {
  const regions = getLocales().map((locale) => locale.regionCode);
  return countries.find((country) => regions.includes(country)) ?? HOME_COUNTRIES[0];
}

export function countryName(countryCode: string): string {
  const known = HOME_COUNTRIES.find((country) => country === countryCode);
  if (known) return i18n.t(`auth.countries.${known}`);
  return worldCountryName(countryCode, currentLanguage()) ?? countryCode;
}

export function flagOf(country: CountryCode): string {
  const letters = [...country].map((letter) => letter.charCodeAt(0) - 'A'.charCodeAt(0));
  return String.fromCodePoint(...letters.map((letter) => REGIONAL_INDICATOR_A + letter));
}

export function diallingCode(country: CountryCode): string {
  return `+${getCountryCallingCode(country)}`;
}
