import type { PaymentMethod } from '@ride-hailing/domain/api/payments';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/error-text';
import { useIsOffline } from '../../store/connection';
import { useFormat } from '../../i18n/format';
import { Button, type ButtonProps } from '../kit/Button';
import { ChoiceCard } from '../kit/ChoiceCard';
import { IconDisc } from '../kit/Icon';
import { Notice } from '../kit/Notice';
import { Screen } from '../kit/Screen';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { AddCardButton } from '../payments/AddCardButton';
import { isExpiredCard, methodName } from '../payments/method-text';
import { DebtCard } from './DebtCard';
import { DisputeNotice } from './DisputeNotice';
import { payDebt } from './pay-debt';
import { PayAtDesk } from './PayAtDesk';
import { PaymentDispute } from './PaymentDispute';
import { useWaysToPay } from './use-ways-to-pay';

interface SettleRideProps {
  ride: Ride;
  methods: PaymentMethod[];
  /** The card to start from, if not the ride's own. */
  cardId?: string;
  onLeave: () => void;
}

/** The ways out of a debt: the same card again, another card, cash, the operator's desk, or a dispute. */
export function SettleRide({ ride, methods, cardId, onLeave }: SettleRideProps): ReactElement {
  const { t } = useTranslation();
  const amount = useFormat().money(ride.payment.owed, ride.currency);
  const isOffline = useIsOffline();
  const { byCard, inCash } = useWaysToPay(ride);
  const [chosenId, setChosenId] = useState(cardId ?? ride.paymentMethodId);
  const cards = methods.filter((method) => byCard && method.type === 'CARD' && !isExpiredCard(method));
  const card = cards.find(({ id }) => id === chosenId) ?? cards[0];
  const cash = methods.find((method) => inCash && method.type === 'CASH');
  const { state, blocksBooking } = ride.payment;

  const payment = useMutation({
    mutationFn: (method: PaymentMethod) => payDebt(ride.id, method.id),
    // Until the bank answers, this screen is the one that can act on a refusal.
    onSuccess: (result) => result === 'SETTLED' && onLeave(),
  });
  const payWith = (method: PaymentMethod): Pick<ButtonProps, 'onPress' | 'busy' | 'disabled'> => ({
    onPress: () => payment.mutate(method),
    busy: payment.isPending && payment.variables.id === method.id,
    disabled: isOffline || payment.isPending,
  });

  const footer = (
    <>
      {payment.error && (byCard || inCash) && <Notice tone="red" message={errorText(payment.error)} />}
      {payment.isSuccess &&
        payment.data !== 'NEEDS_PAYER' &&
        payment.variables.type === 'CARD' &&
        state === 'UNPAID' && <Notice tone="red" message={t('summary.unpaid.failedAgain')} />}
      {card && (
        <Button
          label={
            card.id === ride.paymentMethodId ? t('summary.unpaid.retry') : t('summary.unpaid.pay', { amount })
          }
          variant={blocksBooking ? 'primary' : 'secondary'}
          {...payWith(card)}
        />
      )}
      {cash && blocksBooking && (
        <Button
          label={t(ride.paymentType === 'CASH' ? 'summary.unpaid.restInCash' : 'summary.unpaid.toCash')}
          variant={card ? 'secondary' : 'primary'}
          {...payWith(cash)}
        />
      )}
      {!blocksBooking && <Button label={t('common.continue')} onPress={onLeave} />}
    </>
  );

  return (
    <Screen title={t('summary.unpaid.title')} onBack={onLeave} footer={footer}>
      <DebtCard ride={ride} />
      <DisputeNotice ride={ride} />
      {blocksBooking && !inCash && <PayAtDesk ride={ride} />}
      {card && (
        <Stack role="radiogroup" aria-label={t('payments.title')} gap="sm">
          {cards.map((method) => (
            <ChoiceCard key={method.id} selected={method === card} onPress={() => setChosenId(method.id)}>
              <IconDisc name="card" tone="blue" />
              <Stack grow>
                <Text variant="strong">{methodName(method)}</Text>
              </Stack>
            </ChoiceCard>
          ))}
        </Stack>
      )}
      {byCard && <AddCardButton cityId={ride.cityId} onSaved={setChosenId} variant="muted" compact />}
      {blocksBooking && inCash && (
        <Text variant="caption" color="secondary">
          {t('summary.unpaid.toCashHint')}
        </Text>
      )}
      <PaymentDispute ride={ride} />
    </Screen>
  );
}
