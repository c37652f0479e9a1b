import type { Ride } from '@ride-hailing/domain/api/rides';
import { i18n } from '../../i18n/i18n';
import { cardName } from '../payments/method-text';

export function paymentName({ paymentType, card }: Ride): string {
  if (paymentType === 'CASH') return i18n.t('common.cash');
  return card ? cardName(card) : i18n.t('common.card');
}
