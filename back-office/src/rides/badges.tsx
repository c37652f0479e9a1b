import type { ListedRide } from '@ride-hailing/domain/api/operations';
import type { PaymentState } from '@ride-hailing/domain/payment/states';
import type { PaymentStatus, RideStatus } from '@ride-hailing/domain/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, type Tone } from '../kit/layout';

const RIDE_TONES: Record<RideStatus, Tone> = {
  REQUESTED: 'amber',
  ACCEPTED: 'blue',
  ARRIVED: 'amber',
  IN_PROGRESS: 'blue',
  COMPLETED: 'green',
  CANCELLED: 'grey',
  NO_DRIVER: 'grey',
};
/** The state that a list names for each payment status, if it is worth a badge. */
const SHOWN_DEBTS: Record<PaymentStatus, PaymentState | null> = {
  NONE: null,
  PENDING: null,
  PAID: null,
  WAIVED: null,
  UNPAID: 'UNPAID',
  CARRIED: 'CARRIED',
};

export function RideBadges({ ride }: { ride: ListedRide }): ReactNode {
  const { t } = useTranslation();
  const debt = SHOWN_DEBTS[ride.paymentStatus];
  return (
    <span className="pills">
      <Pill tone={RIDE_TONES[ride.status]}>{t(`rides.status.${ride.status}`)}</Pill>
      {debt && <Pill tone="red">{t(`bill.states.${debt}`)}</Pill>}
      {ride.disputeStatus === 'OPEN' && <Pill tone="red">{t('rides.status.DISPUTED')}</Pill>}
      {ride.openFlags.length > 0 && <Pill tone="amber">{t('rides.status.FLAGGED')}</Pill>}
    </span>
  );
}
