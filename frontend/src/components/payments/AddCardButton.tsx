import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../hooks/server-data';
import { useLanguage } from '../../i18n/language';
import { ApiError } from '../../services/api-error';
import { startCardSetup } from '../../services/api/cards';
import { refreshQueries } from '../../services/query-client';
import { visitBank } from '../bank/visit-bank';
import { Button, type ButtonProps } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { CardSheet, type CardSheetProps } from './CardSheet';
import { savingFailure } from './method-text';

type AddCardButtonProps = Omit<CardSheetProps, 'onClose'> & Pick<ButtonProps, 'variant' | 'compact'>;

/** Opens the provider's card page where there is one, so that no number reaches the service, and else the card sheet. */
export function AddCardButton({ cityId, onSaved, ...look }: AddCardButtonProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasPage = useConfig().data?.cardEntry === 'PAGE';
  const [isTyping, setIsTyping] = useState(false);
  const setup = useMutation({
    mutationFn: async () => {
      const { id, actionUrl, expiresAt } = await startCardSetup(cityId, language);
      if (!actionUrl) throw new ApiError('BANK_UNAVAILABLE');
      visitBank({ type: 'ENTER_CARD', setupId: id }, { actionUrl, expiresAt });
    },
    // The operator may have changed vault since the settings were read.
    onError: () => void refreshQueries('config'),
  });
  return (
    <>
      {setup.error && hasPage && <Notice tone="red" message={savingFailure(setup.error)} />}
      <Button
        {...look}
        label={t('payments.addCard')}
        icon="add"
        busy={setup.isPending}
        onPress={() => (hasPage ? setup.mutate() : setIsTyping(true))}
      />
      {isTyping && <CardSheet cityId={cityId} onSaved={onSaved} onClose={() => setIsTyping(false)} />}
    </>
  );
}
