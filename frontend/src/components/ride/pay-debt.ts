import type { Ride } from '@ride-hailing/domain/api/rides';
import { payRide } from '../../services/api/rides';
import { haptic } from '../../services/haptics';
import { bankPageIn, visitBank } from '../bank/visit-bank';
import { showToast } from '../kit/Toast';
import { paymentLine } from './payment-name';

type PaymentResult = 'SETTLED' | 'FAILED' | 'AWAITING_BANK' | 'NEEDS_PAYER';

/** Pays what is owed on a ride, or sends the rider to their bank first. */
export async function payDebt(rideId: string, paymentMethodId: string): Promise<PaymentResult> {
  let ride: Ride;
  try {
    ride = await payRide(rideId, paymentMethodId);
  } catch (error) {
    const page = bankPageIn(error);
    if (!page) throw error;
    visitBank({ type: 'PAY', rideId, paymentMethodId }, page);
    return 'NEEDS_PAYER';
  }
  const { state } = ride.payment;
  haptic(state === 'UNPAID' ? 'warning' : 'success');
  if (state === 'UNPAID') return 'FAILED';
  if (state === 'AWAITING_BANK') return state;
  showToast(paymentLine(ride));
  return 'SETTLED';
}
