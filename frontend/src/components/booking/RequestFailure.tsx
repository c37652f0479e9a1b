import type { Currency } from '@ride-hailing/domain/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/format';
import { failedWith } from '../../services/api-error';
import { Notice } from '../kit/Notice';

interface RequestFailureProps {
  error: Error;
  /** What the request asked the bank to hold. */
  hold: number | undefined;
  currency: Currency;
  onPayAnotherWay: () => void;
}

/** Why no ride was booked. If it was the card, another way to pay is one tap away. */
export function RequestFailure({
  error,
  hold,
  currency,
  onPayAnotherWay,
}: RequestFailureProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const isHoldRefused = hold !== undefined && failedWith(error, 'CARD_REFUSED');
  const way = { label: t('bank.payAnotherWay'), onPress: onPayAnotherWay };
  return (
    <Notice
      tone="red"
      message={isHoldRefused ? t('bank.hold.refused', { amount: money(hold, currency) }) : errorText(error)}
      action={failedWith(error, 'CARD_REFUSED') ? way : undefined}
    />
  );
}
