import type { Ride } from '@ride-hailing/domain/api/rides';
import { isActive } from '@ride-hailing/domain/ride-rules';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/format';

/** What the rider's bank statement shows of the hold, in words. Empty when there is nothing to explain. */
export function holdStory({ payment, status, currency }: Ride, t: TFunction, format: Formatters): string {
  if (!payment.cardHold) return '';
  const { amount, state } = payment.cardHold;
  const about = { amount: format.money(amount, currency) };
  switch (state) {
    case 'HELD':
      if (isActive(status)) return t('bank.hold.held', about);
      // The fare may yet be taken from it.
      return payment.state === 'AWAITING_BANK' ? '' : t('bank.hold.releasing', about);
    case 'CAPTURED': {
      const taken = payment.settledBy.find(({ kind }) => kind === 'CARD')?.amount ?? amount;
      return taken < amount ? t('bank.hold.restReleased', about) : '';
    }
    case 'RELEASED':
      return t('bank.hold.released', about);
  }
}

export function refundStory({ payment, currency }: Ride, t: TFunction, format: Formatters): string {
  const { refunded, refunding } = payment;
  return [
    refunded && t('bank.refunded', { amount: format.money(refunded, currency) }),
    refunding && t('bank.refunding', { amount: format.money(refunding, currency) }),
  ]
    .filter(Boolean)
    .join(' ');
}
