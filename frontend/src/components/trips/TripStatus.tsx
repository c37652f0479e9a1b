import type { Ride } from '@ride-hailing/domain/api/rides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Messages } from '../../i18n/catalogue';
import type { Tone } from '../../theme/theme';
import { Pill } from '../kit/Pill';

type Outcome = keyof Messages['trips']['status'];

const TONES: Record<Outcome, Tone> = {
  ACTIVE: 'blue',
  COMPLETED: 'green',
  CANCELLED: 'neutral',
  NO_DRIVER: 'neutral',
  UNPAID: 'red',
  DISPUTED: 'amber',
};

// What still needs attention comes before how the ride ended.
function outcomeOf({ status, paymentStatus, disputeStatus }: Ride): Outcome {
  if (disputeStatus === 'OPEN') return 'DISPUTED';
  if (paymentStatus === 'UNPAID') return 'UNPAID';
  return status === 'COMPLETED' || status === 'CANCELLED' || status === 'NO_DRIVER' ? status : 'ACTIVE';
}

export function TripStatus({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const outcome = outcomeOf(ride);
  return <Pill label={t(`trips.status.${outcome}`)} tone={TONES[outcome]} />;
}
