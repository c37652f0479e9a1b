import type { Ride } from '@ride-hailing/domain/api/rides';
import { toMajor, toMinor } from '@ride-hailing/domain/money';
import type { SettlementKind } from '@ride-hailing/domain/payment/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';

/** Whether it came out of the rider's pocket on this ride. A carried debt counts on the ride that collects it. */
const IS_PAID_HERE: Record<SettlementKind, boolean> = {
  CASH: true,
  CARD: true,
  BALANCE: true,
  LATER_RIDE: false,
  ROUNDING: false,
  WAIVER: false,
};

function paidOn({ payment: { settledBy, keptAsCredit, refunded = 0 }, currency }: Ride): number {
  const paid = settledBy.filter(({ kind }) => IS_PAID_HERE[kind]);
  const minor = paid.reduce(
    (sum, { amount }) => sum + toMinor(amount, currency),
    -toMinor(keptAsCredit, currency) - toMinor(refunded, currency),
  );
  return toMajor(Math.max(0, minor), currency);
}

/** What is still owed on a trip or else what was paid, with the fare where that is another amount. */
export function TripAmount({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { payment, currency, receipt } = ride;
  if (!receipt) {
    return (
      <Text variant="caption" color="secondary">
        {t('trips.noCharge')}
      </Text>
    );
  }
  const amount = payment.owed || paidOn(ride);
  const price = ride.finalFare ?? ride.cancellationFee;
  const caption = [
    t(`trips.amount.${payment.state}`),
    amount !== price && t('trips.amount.fare', { amount: money(price, currency) }),
  ];
  return (
    <Stack gap="none" style={styles.amount}>
      <Text variant="strong" color={payment.blocksBooking ? 'red' : 'ink'} numeric>
        {money(amount, currency)}
      </Text>
      <Text variant="label" color="secondary" numeric style={styles.caption}>
        {caption.filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'flex-end', maxWidth: '60%' },
  caption: { textAlign: 'right' },
});
