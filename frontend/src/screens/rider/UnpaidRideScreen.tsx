import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadFailure } from '../../components/kit/EmptyState';
import { Screen } from '../../components/kit/Screen';
import { Skeleton } from '../../components/kit/Skeleton';
import { awaitsBank } from '../../components/ride/payment-state';
import { SettleRide } from '../../components/ride/SettleRide';
import { usePaymentMethods, useRide } from '../../hooks/server-data';
import type { ScreenProps } from '../../navigation/routes';

export function UnpaidRideScreen({ navigation, route }: ScreenProps<'UnpaidRide'>): ReactElement {
  const { t } = useTranslation();
  const ride = useRide(route.params.rideId);
  const methods = usePaymentMethods();
  const error = ride.error ?? methods.error;

  // A card that is being tried may yet be declined.
  if (ride.data && methods.data && (ride.data.paymentStatus === 'UNPAID' || awaitsBank(ride.data))) {
    return <SettleRide ride={ride.data} methods={methods.data} onLeave={navigation.goBack} />;
  }
  return (
    <Screen title={t('summary.unpaid.title')} onBack={navigation.goBack}>
      {ride.data && methods.data && !ride.isFetching ? (
        <EmptyState
          icon="checkmark"
          tone="green"
          title={t('summary.unpaid.settled')}
          action={{ label: t('common.continue'), onPress: navigation.goBack }}
        />
      ) : error ? (
        <LoadFailure error={error} onRetry={() => void Promise.all([ride.refetch(), methods.refetch()])} />
      ) : (
        <Skeleton rows={3} height={80} />
      )}
    </Screen>
  );
}
