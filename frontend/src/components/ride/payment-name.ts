import type { Ride } from '@ride-hailing/domain/api/rides';
import { awaitsCash } from '@ride-hailing/domain/cash';
import { i18n } from '../../i18n/i18n';
import { cardName, typeName } from '../payments/method-text';

/** `Cash + Visa •••• 4242` when a card takes what the cash left short. */
export function paymentName({ paymentType, card, cashReceived }: Ride): string {
  if (paymentType === 'CASH') return typeName('CASH');
  const name = card ? cardName(card) : typeName('CARD');
  return cashReceived ? `${typeName('CASH')} + ${name}` : name;
}

/** `Cash · Paid`. Cash that is yet to be handed over has no status, and a switch to cash already names it. */
export function paymentLine(ride: Ride): string {
  const { paymentStatus } = ride;
  if (paymentStatus === 'NONE' || awaitsCash(ride)) return paymentName(ride);
  const status = i18n.t(`summary.payment.${paymentStatus}`);
  return paymentStatus === 'CARRIED' ? status : `${paymentName(ride)} · ${status}`;
}
