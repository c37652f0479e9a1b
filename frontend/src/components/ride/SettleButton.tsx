import type { Ride } from '@ride-hailing/domain/api/rides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Button, type ButtonProps } from '../kit/Button';

type SettleButtonProps = { ride: Ride } & Pick<ButtonProps, 'onPress' | 'variant' | 'compact'>;

export function SettleButton({ ride, ...button }: SettleButtonProps): ReactElement {
  const { t } = useTranslation();
  const amount = useFormat().money(ride.payment.owed, ride.currency);
  return <Button label={t('summary.payment.settle', { amount })} {...button} />;
}
