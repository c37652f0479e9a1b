import type { Ride } from '@ride-hailing/domain/api/rides';
import { i18n } from '../../i18n/i18n';
import { cardName } from '../payments/method-text';

export function paymentName({ paymentType, card }: Ride): string {
  if (paymentType === 'CASH') return i18n.t('common.cash');
  return card ? cardName(card) : i18n.t('common.card');
}

/** `Cash · Paid`. Cash that is yet to be handed over has no status, and a switch to cash already names it. */
export function paymentLine(ride: Ride): string {
  const { paymentStatus, paymentType } = ride;
  if (paymentStatus === 'NONE' || (paymentType === 'CASH' && paymentStatus === 'PENDING'))
    return paymentName(ride);
  const status = i18n.t(`summary.payment.${paymentStatus}`);
  return paymentStatus === 'CARRIED' ? status : `${paymentName(ride)} · ${status}`;
}
