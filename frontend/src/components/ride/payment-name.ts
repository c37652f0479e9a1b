import type { Ride } from '@ride-hailing/domain/api/rides';
import { i18n } from '../../i18n/i18n';
import { methodName, typeName } from '../payments/method-text';

/** `Cash + Visa •••• 4242` when a card takes what the cash left short. */
export function paymentName({ paymentType, card, cashReceived }: Ride): string {
  const name = card ? methodName({ type: paymentType, ...card }) : typeName(paymentType);
  return cashReceived && paymentType !== 'CASH' ? `${typeName('CASH')} + ${name}` : name;
}

/** `Cash · Paid`, or the method alone while there is nothing to add. */
export function paymentLine(ride: Ride): string {
  return i18n.t(`summary.state.${ride.payment.state}`, { method: paymentName(ride) });
}
