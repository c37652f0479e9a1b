import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, language } from '../i18n/i18n';

export function LanguageButton(): ReactNode {
  const { i18n } = useTranslation();
  const other = language() === 'fr' ? 'en' : 'fr';
  return (
    <button className="quiet" lang={other} onClick={() => chooseLanguage(other)}>
      {i18n.t('language', { lng: other })}
    </button>
  );
}
