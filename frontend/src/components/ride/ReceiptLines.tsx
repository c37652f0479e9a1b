import type { Ride } from '@ride-hailing/domain/api/rides';
import { METHOD_RULES } from '@ride-hailing/domain/payment/methods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { AmountRows } from './AmountRows';
import { receiptRows } from './receipt-rows';

/** The fare's plain share, where rounding, credit or a debt makes the cash parts other amounts. */
function shareUnlikeParts({ splitCount, sharePerPerson, paymentType, payment }: Ride): number | null {
  if (splitCount === 1 || !METHOD_RULES[paymentType].isHandedOver) return null;
  return payment.parts?.every((part) => part === sharePerPerson) ? null : sharePerPerson;
}

/** The lines of a ride's bill, as both phones show them. Nothing for a ride that had no bill. */
export function ReceiptLines({ ride }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!ride.receipt) return null;
  const share = shareUnlikeParts(ride);
  const note =
    share === null
      ? undefined
      : t('summary.split.share', { people: ride.splitCount, amount: format.money(share, ride.currency) });
  const rows = receiptRows(ride, ride.receipt, t, format);
  const fare = rows.find(({ isSum }) => isSum);
  return (
    <AmountRows rows={rows.map((row) => (row === fare ? { ...row, note } : row))} currency={ride.currency} />
  );
}
