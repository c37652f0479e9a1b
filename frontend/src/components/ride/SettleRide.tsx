import type { PaymentMethod } from '@ride-hailing/domain/api/payments';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/format';
import { payRide } from '../../services/api/rides';
import { haptic } from '../../services/haptics';
import { useIsOffline } from '../../store/connection';
import { Button, type ButtonProps } from '../kit/Button';
import { Card } from '../kit/Card';
import { ChoiceCard } from '../kit/ChoiceCard';
import { IconDisc } from '../kit/Icon';
import { Notice } from '../kit/Notice';
import { Screen } from '../kit/Screen';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { showToast } from '../kit/Toast';
import { CardSheet } from '../payments/CardSheet';
import { isExpiredCard, methodName } from '../payments/method-text';
import { useCardAcceptance } from '../payments/use-card-acceptance';
import { paymentName } from './payment-name';
import { awaitsBank } from './payment-state';
import { PaymentDispute } from './PaymentDispute';

interface SettleRideProps {
  ride: Ride;
  methods: PaymentMethod[];
  onLeave: () => void;
}

/** The ways out of an unpaid ride: the same card again, another card, cash, or a dispute. */
export function SettleRide({ ride, methods, onLeave }: SettleRideProps): ReactElement {
  const { t } = useTranslation();
  const amount = useFormat().money(ride.outstanding, ride.currency);
  const isOffline = useIsOffline();
  const isCharging = awaitsBank(ride);
  const { acceptsCards } = useCardAcceptance(ride.cityId);
  const [chosenId, setChosenId] = useState(ride.paymentMethodId);
  const [isAdding, setIsAdding] = useState(false);
  const cards = methods.filter((method) => acceptsCards && method.type === 'CARD' && !isExpiredCard(method));
  const card = cards.find(({ id }) => id === chosenId) ?? cards[0];
  const cash = ride.canSwitchToCash ? methods.find((method) => method.type === 'CASH') : undefined;
  const cause = ride.paymentType === 'CARD' ? 'summary.unpaid.cardFailed' : 'summary.unpaid.cashShort';

  const payment = useMutation({
    mutationFn: (method: PaymentMethod) => payRide(ride.id, method.id),
    onSuccess: ({ paymentStatus }) => {
      haptic(paymentStatus === 'UNPAID' ? 'warning' : 'success');
      if (paymentStatus === 'UNPAID' || paymentStatus === 'NONE') return;
      showToast(t(`summary.payment.${paymentStatus}`));
      onLeave();
    },
  });
  const payWith = (method: PaymentMethod): Pick<ButtonProps, 'onPress' | 'busy' | 'disabled'> => ({
    onPress: () => payment.mutate(method),
    busy: payment.isPending && payment.variables.id === method.id,
    disabled: isOffline || isCharging || payment.isPending,
  });

  const footer = (
    <>
      {!isCharging && payment.error && <Notice tone="red" message={errorText(payment.error)} />}
      {!isCharging && payment.data?.paymentStatus === 'UNPAID' && (
        <Notice tone="red" message={t('summary.unpaid.failedAgain')} />
      )}
      {card && (
        <Button
          label={
            card.id === ride.paymentMethodId ? t('summary.unpaid.retry') : t('summary.unpaid.pay', { amount })
          }
          {...payWith(card)}
        />
      )}
      {cash && (
        <Button
          label={t('summary.unpaid.toCash')}
          variant={card ? 'secondary' : 'primary'}
          {...payWith(cash)}
        />
      )}
    </>
  );

  return (
    <Screen title={t('summary.unpaid.title')} onBack={onLeave} footer={footer}>
      <Card tone={isCharging ? 'neutral' : 'red'}>
        <Stack gap="none">
          <Text aria-live="polite" variant="strong" color={isCharging ? 'ink' : 'red'} centered>
            {t(isCharging ? 'summary.card.pending' : cause)}
          </Text>
          <Text variant="figure" numeric centered>
            {amount}
          </Text>
          <Text variant="caption" color="secondary" centered>
            {isCharging ? paymentName(ride) : t('summary.unpaid.blocks')}
          </Text>
        </Stack>
      </Card>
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
      {acceptsCards && (
        <Button
          label={t('payments.addCard')}
          icon="add"
          variant="muted"
          compact
          onPress={() => setIsAdding(true)}
        />
      )}
      <Text variant="caption" color="secondary">
        {t(cash ? 'summary.unpaid.toCashHint' : 'errors.DEBT_ALREADY_CARRIED')}
      </Text>
      <PaymentDispute ride={ride} />
      {isAdding && (
        <CardSheet cityId={ride.cityId} onSaved={setChosenId} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}
