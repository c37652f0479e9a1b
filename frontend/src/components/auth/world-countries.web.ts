import type { Language } from '@ride-hailing/domain/vocabulary';

export function worldCountryName(countryCode: string, language: Language): string | undefined {
  return new Intl.DisplayNames(language, { type: 'region' }).of(countryCode);
}
