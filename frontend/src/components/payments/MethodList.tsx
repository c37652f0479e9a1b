import type { PaymentMethod } from '@ride-hailing/domain/api/payments';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteCard, setFavoriteMethod } from '../../services/api/payments';
import { haptic } from '../../services/haptics';
import { useBookingDraft } from '../../store/booking-draft';
import { ridePayment } from '../booking/ride-payment';
import { ActionDialog } from '../kit/ActionDialog';
import { Notice } from '../kit/Notice';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { showErrorToast, showToast } from '../kit/Toast';
import { methodName } from './method-text';
import { MethodRow } from './MethodRow';

interface MethodListProps {
  methods: PaymentMethod[];
  acceptsCards: boolean;
  /** While booking, a choice is for that ride alone, and this follows it. Otherwise it sets the favorite. */
  onChosenForRide?: (methodId: string) => void;
}

export function MethodList({ methods, acceptsCards, onChosenForRide }: MethodListProps): ReactElement {
  const { t } = useTranslation();
  const [toDelete, setToDelete] = useState<PaymentMethod | null>(null);
  const favorite = methods.find((method) => method.isFavorite);
  const chosenId = useBookingDraft((draft) => (onChosenForRide ? draft.paymentMethodId : null));
  const inUse = ridePayment(methods, chosenId, { cardsAllowed: acceptsCards, cashOnly: false })?.method;

  const choice = useMutation({
    // Where Cash only stands in for a favorite card, tapping it must not replace that favorite.
    mutationFn: async (method: PaymentMethod) => {
      if (acceptsCards && !method.isFavorite) await setFavoriteMethod(method.id);
    },
    onError: showErrorToast,
  });
  const selected = choice.isPending ? choice.variables : inUse;
  const choose = (method: PaymentMethod): void => {
    haptic('tick');
    if (onChosenForRide) onChosenForRide(method.id);
    else choice.mutate(method);
  };

  return (
    <>
      {acceptsCards ? (
        <Text color="secondary">
          {t(onChosenForRide ? 'payments.chooseForRide' : 'payments.chooseFavorite')}
        </Text>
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
            onChoose={() => choose(method)}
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
