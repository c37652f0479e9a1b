import type { Ride } from '@ride-hailing/domain/api/rides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { AmountRows } from './AmountRows';
import { receiptRows } from './receipt-rows';

/** The lines of a ride's bill, as both phones show them. Nothing for a ride that had no bill. */
export function ReceiptLines({ ride }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!ride.receipt) return null;
  return <AmountRows rows={receiptRows(ride, ride.receipt, t, format)} currency={ride.currency} />;
}
