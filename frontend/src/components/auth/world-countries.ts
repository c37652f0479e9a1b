import type { Language } from '@ride-hailing/domain/vocabulary';
import en from 'i18n-iso-countries/langs/en.json';
import fr from 'i18n-iso-countries/langs/fr.json';

// Hermes has no Intl.DisplayNames.
const NAMES: Record<Language, Record<string, string | string[]>> = { en: en.countries, fr: fr.countries };

export function worldCountryName(countryCode: string, language: Language): string | undefined {
  return [NAMES[language][countryCode]].flat()[0];
}
