import type { Ride } from '@ride-hailing/domain/api/rides';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { haptic } from '../../services/haptics';
import { dismissRide } from '../../store/ride';
import { Button } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';
import { Screen } from '../kit/Screen';
import { AmountCard } from './AmountCard';

function settlementOf({ paymentType, paymentStatus }: Ride): 'card' | 'cardFailed' | 'owed' | 'settled' {
  if (paymentStatus === 'UNPAID' && paymentType === 'CARD') return 'cardFailed';
  if (paymentStatus === 'UNPAID' || paymentStatus === 'CARRIED') return 'owed';
  return paymentType === 'CARD' && paymentStatus !== 'WAIVED' ? 'card' : 'settled';
}

/** A ride that is over with no cash to answer for: cancelled, or paid another way. */
export function RideOutcome({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const isCancelled = ride.status === 'CANCELLED';
  const settlement = settlementOf(ride);
  const isOwed = settlement === 'cardFailed' || settlement === 'owed';
  useEffect(() => haptic(isCancelled ? 'warning' : 'success'), [isCancelled]);

  return (
    <Screen
      title={isCancelled ? undefined : t('driver.ended.title')}
      footer={<Button label={t('common.done')} onPress={dismissRide} />}
    >
      {isCancelled ? (
        <EmptyState
          icon="close"
          tone="red"
          title={t('driver.cancelled.title')}
          message={t(`driver.cancelled.${ride.cancelCause ?? 'OPERATIONS'}`)}
        />
      ) : (
        <EmptyState
          icon={isOwed ? 'time-outline' : 'checkmark'}
          tone={isOwed ? 'amber' : 'green'}
          title={t('driver.ended.nothing')}
          message={t(`driver.ended.${settlement}`)}
        />
      )}
      {ride.driverNet ? (
        <AmountCard
          tone="neutral"
          label={t(isCancelled ? 'driver.cancelled.feeShare' : 'driver.ended.net')}
          amount={ride.driverNet}
          currency={ride.currency}
        />
      ) : null}
    </Screen>
  );
}
