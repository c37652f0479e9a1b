import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@ride-hailing/domain/vocabulary';
import { useTranslation } from 'react-i18next';
import { i18n, isLanguage } from './i18n';

const CHOICE_KEY = 'language';

/** Each in its own words, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { fr: 'Français', en: 'English' };

export function currentLanguage(): Language {
  return i18n.language as Language;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** Overrides the phone's language, from now on. */
export async function chooseLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(CHOICE_KEY, language);
}

export async function restoreLanguage(): Promise<void> {
  const choice = await AsyncStorage.getItem(CHOICE_KEY);
  if (isLanguage(choice)) await i18n.changeLanguage(choice);
}
