import type { Ride } from '@ride-hailing/domain/api/rides';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Divider } from '../kit/Card';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { receiptRows, type AmountRow } from './receipt-rows';

/** The lines of a ride's bill, as both phones show them. Nothing for a ride that had no bill. */
export function ReceiptLines({ ride }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!ride.receipt) return null;
  return <AmountRows rows={receiptRows(ride, ride.receipt, t, format)} currency={ride.currency} />;
}

export function AmountRows({ rows, currency }: { rows: AmountRow[]; currency: Currency }): ReactElement {
  const format = useFormat();
  return (
    <Stack gap="sm">
      {rows.map(({ label, amount, isSum }) => (
        <Fragment key={label}>
          {isSum && <Divider />}
          <Row>
            <Stack grow>
              <Text variant={isSum ? 'strong' : 'caption'} color={isSum ? 'ink' : 'secondary'}>
                {label}
              </Text>
            </Stack>
            <Text variant={isSum ? 'strong' : 'caption'} color={amount < 0 ? 'green' : 'ink'} numeric>
              {format.money(amount, currency)}
            </Text>
          </Row>
        </Fragment>
      ))}
    </Stack>
  );
}
