import type { Ride } from '@ride-hailing/domain/api/rides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { shareTextFile } from '../../services/shared-files';
import { Button, type ButtonProps } from '../kit/Button';
import { showErrorToast } from '../kit/Toast';
import { receiptText } from './receipt-text';

type ShareReceiptButtonProps = { ride: Ride } & Pick<ButtonProps, 'variant' | 'compact'>;

/** Shares the receipt as a file. It needs no connection. */
export function ShareReceiptButton({ ride, ...look }: ShareReceiptButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { receipt } = ride;
  if (!receipt) return null;
  const share = (): void => {
    const name = `receipt-${ride.createdAt.slice(0, 10)}-${ride.id.slice(-6)}.txt`;
    shareTextFile(name, receiptText(ride, receipt, t, format)).catch(showErrorToast);
  };
  return <Button label={t('summary.receipt.share')} icon="document-text-outline" onPress={share} {...look} />;
}
