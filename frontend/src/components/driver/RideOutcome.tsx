import type { Ride } from '@ride-hailing/domain/api/rides';
import type { PaymentState } from '@ride-hailing/domain/payment/states';
import type { TFunction } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, type Formatters } from '../../i18n/format';
import { haptic } from '../../services/haptics';
import { dismissRide } from '../../store/ride';
import type { Tone } from '../../theme/theme';
import { Button } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';
import type { IconName } from '../kit/Icon';
import { Notice } from '../kit/Notice';
import { Screen } from '../kit/Screen';
import { AmountCard } from './AmountCard';

/** What became of the money, when there is none to collect. */
const OUTCOMES = {
  NOT_BILLED: { icon: 'checkmark', tone: 'green' },
  AWAITING_CASH: { icon: 'time-outline', tone: 'amber' },
  AWAITING_BANK: { icon: 'time-outline', tone: 'blue' },
  UNPAID: { icon: 'time-outline', tone: 'amber' },
  CARRIED: { icon: 'time-outline', tone: 'amber' },
  ON_LATER_BILL: { icon: 'time-outline', tone: 'amber' },
  PAID: { icon: 'checkmark', tone: 'green' },
  WAIVED: { icon: 'checkmark', tone: 'green' },
} as const satisfies Record<PaymentState, { icon: IconName; tone: Tone }>;

function settlementOf(
  { payment, paymentType, cashReceived, currency }: Ride,
  t: TFunction,
  format: Formatters,
): string {
  const { state, cashDecidedBy, settledBy } = payment;
  const amount = format.money(cashReceived ?? 0, currency);
  const cash = cashDecidedBy && t(`driver.ended.decidedBy.${cashDecidedBy}`, { amount });
  const rest = (): string => {
    if (state === 'PAID' && settledBy.some(({ kind }) => kind === 'CARD')) return t('driver.ended.byCard');
    if (state === 'UNPAID' && paymentType === 'CARD') return t('driver.ended.cardFailed');
    return t(`driver.ended.state.${state}`);
  };
  return cash ? `${cash} ${rest()}` : rest();
}

/** A ride that is over with no cash to answer for: cancelled, or paid another way. */
export function RideOutcome({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isCancelled = ride.status === 'CANCELLED';
  const { state, held } = ride.payment;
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
          {...OUTCOMES[state]}
          title={t('driver.ended.nothing')}
          message={settlementOf(ride, t, format)}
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
      {held ? (
        <Notice message={t('driver.ended.held', { amount: format.money(held, ride.currency) })} />
      ) : null}
    </Screen>
  );
}
