import type { PaymentMethod } from '@ride-hailing/domain/api/payments';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteCard, setFavoriteMethod } from '../../services/api/payments';
import { haptic } from '../../services/haptics';
import { useBookingDraft } from '../../store/booking-draft';
import { ActionDialog } from '../kit/ActionDialog';
import { Notice } from '../kit/Notice';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { showErrorToast, showToast } from '../kit/Toast';
import { isExpiredCard, methodName } from './method-text';
import { MethodRow } from './MethodRow';

interface MethodListProps {
  methods: PaymentMethod[];
  acceptsCards: boolean;
  onChosen?: () => void;
}

export function MethodList({ methods, acceptsCards, onChosen }: MethodListProps): ReactElement {
  const { t } = useTranslation();
  const [toDelete, setToDelete] = useState<PaymentMethod | null>(null);
  const favorite = methods.find((method) => method.isFavorite);
  const isFavoriteUsable = acceptsCards && favorite && !isExpiredCard(favorite);
  const inUse = isFavoriteUsable ? favorite : methods.find((method) => method.type === 'CASH');

  const choice = useMutation({
    // Where Cash only stands in for a favorite card, tapping it must not replace that favorite.
    mutationFn: async (method: PaymentMethod) => {
      if (acceptsCards && !method.isFavorite) await setFavoriteMethod(method.id);
      useBookingDraft.setState({ paymentMethodId: null });
    },
    onMutate: () => haptic('tick'),
    onError: showErrorToast,
  });
  const selected = choice.isPending ? choice.variables : inUse;

  return (
    <>
      {acceptsCards ? (
        <Text color="secondary">{t('payments.chooseFavorite')}</Text>
      ) : (
        <Notice
          tone="blue"
          message={t(favorite?.type === 'CARD' ? 'payments.cashInstead' : 'payments.cashOnly')}
        />
      )}
      <Stack role="radiogroup" aria-label={t('payments.title')} gap="sm">
        {methods.map((method) => (
          <MethodRow
            key={method.id}
            method={method}
            selected={method.id === selected?.id}
            acceptsCards={acceptsCards}
            onChoose={() => choice.mutate(method, { onSuccess: () => onChosen?.() })}
            onDelete={() => setToDelete(method)}
          />
        ))}
      </Stack>
      {toDelete && (
        <ActionDialog
          title={t('payments.deleteQuestion', { card: methodName(toDelete) })}
          message={toDelete.isFavorite ? t('payments.deleteFavorite') : undefined}
          confirmLabel={t('common.delete')}
          destructive
          action={() => deleteCard(toDelete.id).then(() => showToast(t('payments.deleted')))}
          onClose={() => setToDelete(null)}
        />
      )}
    </>
  );
}
