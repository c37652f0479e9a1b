import type { PaymentType } from '@ride-hailing/domain/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../kit/Pill';

export function PaymentPill({ type }: { type: PaymentType }): ReactElement {
  const { t } = useTranslation();
  return type === 'CASH' ? (
    <Pill tone="green" icon="cash-outline" label={t('common.cash')} />
  ) : (
    <Pill tone="blue" icon="card-outline" label={t('common.card')} />
  );
}
