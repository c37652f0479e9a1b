import type { PaymentState } from '@ride-hailing/domain/payment/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/kit/Button';
import { LoadFailure } from '../../components/kit/EmptyState';
import { Screen } from '../../components/kit/Screen';
import { Skeleton } from '../../components/kit/Skeleton';
import { DisputeNotice } from '../../components/ride/DisputeNotice';
import { PaymentCard } from '../../components/ride/PaymentCard';
import { SettleRide } from '../../components/ride/SettleRide';
import { usePaymentMethods, useRide } from '../../hooks/server-data';
import type { ScreenProps } from '../../navigation/routes';

const IS_TO_SETTLE: Record<PaymentState, boolean> = {
  NOT_BILLED: false,
  AWAITING_CASH: false,
  // A card that is being tried may yet be declined.
  AWAITING_BANK: true,
  UNPAID: true,
  CARRIED: true,
  ON_LATER_BILL: false,
  PAID: false,
  WAIVED: false,
};

export function UnpaidRideScreen({ navigation, route }: ScreenProps<'UnpaidRide'>): ReactElement {
  const { t } = useTranslation();
  const ride = useRide(route.params.rideId);
  const methods = usePaymentMethods();
  const error = ride.error ?? methods.error;
  // A payment's reply can come after the rider has gone back.
  const leave = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };

  if (ride.data && methods.data && IS_TO_SETTLE[ride.data.payment.state]) {
    return (
      <SettleRide ride={ride.data} methods={methods.data} cardId={route.params.cardId} onLeave={leave} />
    );
  }
  if (ride.data && methods.data && !ride.isFetching) {
    return (
      <Screen
        title={t('summary.unpaid.settled')}
        onBack={leave}
        footer={<Button label={t('common.continue')} onPress={leave} />}
      >
        <PaymentCard ride={ride.data} />
        <DisputeNotice ride={ride.data} />
      </Screen>
    );
  }
  return (
    <Screen title={t('summary.unpaid.title')} onBack={leave}>
      {error ? (
        <LoadFailure error={error} onRetry={() => void Promise.all([ride.refetch(), methods.refetch()])} />
      ) : (
        <Skeleton rows={3} height={80} />
      )}
    </Screen>
  );
}
