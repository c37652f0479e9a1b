import { LANGUAGES } from '@ride-hailing/domain/vocabulary';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, LANGUAGE_NAMES, useLanguage } from '../../i18n/language';
import { ChoiceSheet } from '../kit/ChoiceSheet';
import { ListRow } from '../kit/ListRow';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon="language"
        title={t('account.language')}
        value={LANGUAGE_NAMES[language]}
        chevron
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title={t('account.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={(choice) => void chooseLanguage(choice)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
