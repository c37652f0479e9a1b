import type { ListedRide } from '@ride-hailing/domain/api/operations';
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
const OWED: PaymentStatus[] = ['UNPAID', 'CARRIED'];

export function RideBadges({ ride }: { ride: ListedRide }): ReactNode {
  const { t } = useTranslation();
  return (
    <span className="pills">
      <Pill tone={RIDE_TONES[ride.status]}>{t(`rides.status.${ride.status}`)}</Pill>
      {OWED.includes(ride.paymentStatus) && <Pill tone="red">{t(`bill.status.${ride.paymentStatus}`)}</Pill>}
      {ride.disputeStatus === 'OPEN' && <Pill tone="red">{t('rides.status.DISPUTED')}</Pill>}
      {ride.openFlags.length > 0 && <Pill tone="amber">{t('rides.status.FLAGGED')}</Pill>}
    </span>
  );
}
