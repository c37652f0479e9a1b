import type { PaymentMethod } from '@ride-hailing/domain/api/payments';
import { hasExpired } from '@ride-hailing/domain/card-expiry';
import type { PaymentType } from '@ride-hailing/domain/vocabulary';
import { errorText } from '../../i18n/error-text';
import { i18n } from '../../i18n/i18n';
import { ApiError } from '../../services/api-error';
import { serverNow } from '../../services/server-clock';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../kit/Icon';
import { showToast } from '../kit/Toast';

export const METHOD_LOOKS = {
  CASH: { name: 'common.cash', icon: 'cash-outline', filledIcon: 'cash', tone: 'green' },
  CARD: { name: 'common.card', icon: 'card-outline', filledIcon: 'card', tone: 'blue' },
} as const satisfies Record<PaymentType, { name: string; icon: IconName; filledIcon: IconName; tone: Tone }>;

export function typeName(type: PaymentType): string {
  return i18n.t(METHOD_LOOKS[type].name);
}

export function maskedNumber({ last4 }: Pick<PaymentMethod, 'last4'>): string {
  return `••••\u00a0${last4}`;
}

/** `Visa •••• 4242`. */
export function cardName({ brand, last4 }: Pick<PaymentMethod, 'brand' | 'last4'>): string {
  const name = brand ?? typeName('CARD');
  return `${name.charAt(0).toUpperCase()}${name.slice(1)} ${maskedNumber({ last4 })}`;
}

export function methodName(method: Pick<PaymentMethod, 'type' | 'brand' | 'last4'>): string {
  switch (method.type) {
    case 'CASH':
      return typeName('CASH');
    case 'CARD':
      return cardName(method);
  }
}

export function announceSavedCard(alreadySaved = false): void {
  if (alreadySaved) showToast(i18n.t('payments.form.alreadySaved'), 'info');
  else showToast(i18n.t('payments.form.saved'));
}

export function savingFailure(error: unknown): string {
  const reason = error instanceof ApiError ? error.details.reason : undefined;
  return reason?.type === 'TOO_MANY_CARDS'
    ? i18n.t('payments.form.tooMany', { most: reason.most })
    : errorText(error);
}

export function isExpiredCard({ expMonth, expYear }: PaymentMethod): boolean {
  return expMonth !== null && expYear !== null && hasExpired({ expMonth, expYear }, serverNow());
}
