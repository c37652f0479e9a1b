import './plural-rules';
import { LANGUAGES, type Language } from '@ride-hailing/domain/vocabulary';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { messagesIn, type Messages } from './catalogue';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** The first of the phone's preferred languages that the app speaks. */
function deviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'en'
  );
}

/** Components use `useTranslation()`, which follows a change of language; this is for everything else. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  fallbackLng: 'en',
  resources: { en: { translation: messagesIn('en') }, fr: { translation: messagesIn('fr') } },
  initAsync: false,
  // React Native renders text, never HTML.
  interpolation: { escapeValue: false },
});
