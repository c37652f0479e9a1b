import type { Ride } from '@ride-hailing/domain/api/rides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Button } from '../kit/Button';

export function SettleButton({ ride, onPress }: { ride: Ride; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const amount = useFormat().money(ride.outstanding, ride.currency);
  return <Button label={t('summary.payment.settle', { amount })} onPress={onPress} />;
}
