import type { Ride } from '@ride-hailing/domain/api/rides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/server-data';
import { useFormat } from '../../i18n/format';
import { Notice } from '../kit/Notice';

/** The way out of a debt that is too large to carry, which needs no card. */
export function PayAtDesk({ ride }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const user = useAccount();
  if (!user) return null;
  const balance = user.balances.find(({ currency }) => currency === ride.currency)?.amount ?? 0;
  const amount = format.money(Math.max(-balance, ride.payment.owed), ride.currency);
  return (
    <Notice
      tone="blue"
      icon="business-outline"
      title={t('summary.unpaid.desk.title')}
      message={t('summary.unpaid.desk.message', { amount, phone: user.phone })}
    />
  );
}
