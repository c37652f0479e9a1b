import type { Ride } from '@ride-hailing/domain/api/rides';
import type { PaymentState } from '@ride-hailing/domain/payment/states';
import type { RideStatus } from '@ride-hailing/domain/vocabulary';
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
  CARRIED: 'amber',
  WAIVED: 'green',
  DISPUTED: 'blue',
  REFUNDED: 'green',
  PART_REFUNDED: 'green',
};

const BY_STATUS: Record<RideStatus, Outcome> = {
  REQUESTED: 'ACTIVE',
  ACCEPTED: 'ACTIVE',
  ARRIVED: 'ACTIVE',
  IN_PROGRESS: 'ACTIVE',
  COMPLETED: 'COMPLETED',
  CANCELLED: 'CANCELLED',
  NO_DRIVER: 'NO_DRIVER',
};

/** Where the payment says more than how the ride ended. */
const BY_PAYMENT: Record<PaymentState, Outcome | null> = {
  NOT_BILLED: null,
  AWAITING_CASH: null,
  AWAITING_BANK: null,
  UNPAID: 'UNPAID',
  CARRIED: 'CARRIED',
  ON_LATER_BILL: 'CARRIED',
  PAID: null,
  WAIVED: 'WAIVED',
};

function outcomeOf({ status, payment, disputeStatus }: Ride): Outcome {
  if (disputeStatus === 'OPEN') return 'DISPUTED';
  if (!payment.refunded || payment.owed > 0) return BY_PAYMENT[payment.state] ?? BY_STATUS[status];
  const charged = payment.settledBy.find(({ kind }) => kind === 'CARD')?.amount ?? 0;
  return payment.refunded < charged ? 'PART_REFUNDED' : 'REFUNDED';
}

export function TripStatus({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const outcome = outcomeOf(ride);
  return <Pill label={t(`trips.status.${outcome}`)} tone={TONES[outcome]} />;
}
