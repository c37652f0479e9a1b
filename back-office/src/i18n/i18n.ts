import type { Language } from '@ride-hailing/domain/vocabulary';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as cards from './cards';
import * as cityData from './city-data';
import * as common from './common';
import * as fields from './fields';
import * as money from './money';
import * as problems from './problems';
import * as reasons from './reasons';
import * as rides from './rides';
import * as setup from './setup';
import * as tariffs from './tariffs';

const LANGUAGE_KEY = 'back-office-language';
const en = {
  ...cards.en,
  ...cityData.en,
  ...common.en,
  ...fields.en,
  ...money.en,
  ...problems.en,
  ...reasons.en,
  ...rides.en,
  ...setup.en,
  ...tariffs.en,
};
const fr = {
  ...cards.fr,
  ...cityData.fr,
  ...common.fr,
  ...fields.fr,
  ...money.fr,
  ...problems.fr,
  ...reasons.fr,
  ...rides.fr,
  ...setup.fr,
  ...tariffs.fr,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

i18next.on('languageChanged', (chosen) => void (document.documentElement.lang = chosen));
void i18next.use(initReactI18next).init({
  lng: localStorage.getItem(LANGUAGE_KEY) ?? (navigator.language.startsWith('fr') ? 'fr' : 'en'),
  resources: { en: { translation: en }, fr: { translation: fr } },
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

export function language(): Language {
  return i18next.language as Language;
}

export function chooseLanguage(chosen: Language): void {
  localStorage.setItem(LANGUAGE_KEY, chosen);
  void i18next.changeLanguage(chosen);
}
