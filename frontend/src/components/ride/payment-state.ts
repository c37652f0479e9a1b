import type { Ride } from '@ride-hailing/domain/api/rides';
import type { PaymentState } from '@ride-hailing/domain/payment/states';
import type { Tone } from '../../theme/theme';

const PAYMENT_TONES: Record<PaymentState, Tone> = {
  NOT_BILLED: 'neutral',
  AWAITING_CASH: 'green',
  AWAITING_BANK: 'neutral',
  UNPAID: 'red',
  CARRIED: 'amber',
  ON_LATER_BILL: 'amber',
  PAID: 'green',
  WAIVED: 'green',
};

/** An open dispute takes the alarm out of a debt. */
export function paymentTone({ payment, disputeStatus }: Ride): Tone {
  return disputeStatus === 'OPEN' ? 'blue' : PAYMENT_TONES[payment.state];
}

/** Whether the driver can take the rider's cash. */
export function isCashDueAt({ payment: { state, cashUntil } }: Ride, now: number): boolean {
  return state === 'AWAITING_CASH' || (cashUntil !== null && now <= Date.parse(cashUntil));
}
