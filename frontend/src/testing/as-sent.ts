import type { Ride } from '@ride-hailing/domain/api/rides';
import { withPayment } from '../store/migrate-payment';
import { roleIn } from '../store/ride';

const FACTS = Symbol('payment facts');

/** Sets the parts of a ride's `payment` that do not follow from its plain fields. */
export function withFacts(ride: Ride, facts: Partial<Ride['payment']>): Ride {
  return Object.assign({ ...ride }, { [FACTS]: facts });
}

/** Tests set a ride's plain fields, and this adds the `payment` and `actions` that go with them. */
export function asSent(plain: Ride & { [FACTS]?: object }, role = roleIn(plain) ?? 'RIDER'): Ride {
  const ride = withPayment(plain, role);
  const { cashReceived, cashDue, rates } = ride;
  const usual = {
    ...(cashReceived !== null && { cashDecidedBy: 'DRIVER' as const }),
    ...(role === 'DRIVER' && cashDue && { mostCash: cashDue + 2 * rates.minimumFare }),
  };
  return { ...ride, payment: { ...ride.payment, ...usual, ...plain[FACTS] } };
}
