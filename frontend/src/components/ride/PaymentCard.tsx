import type { Ride } from '@ride-hailing/domain/api/rides';
import type { PaymentStatus } from '@ride-hailing/domain/vocabulary';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTimedAnswer } from '../../hooks/use-server-time';
import { useFormat } from '../../i18n/format';
import { space, type Tone } from '../../theme/theme';
import { Card } from '../kit/Card';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { paymentLine } from './payment-name';
import { isCashDueAt } from './payment-state';
import { Shares } from './Shares';

const TONES: Record<PaymentStatus, Tone> = {
  NONE: 'neutral',
  PENDING: 'green',
  PAID: 'green',
  WAIVED: 'green',
  CARRIED: 'amber',
  UNPAID: 'red',
};

/** The cash to hand over now or else the bill's total, large, with where the payment stands and each person's share. */
export function PaymentCard({ ride }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isCashDue = useTimedAnswer((now) => isCashDueAt(ride, now));
  const { receipt, paymentStatus } = ride;
  if (!receipt) return null;
  const money = (amount: number): string => format.money(amount, ride.currency);
  const figure = isCashDue ? (ride.cashDue ?? receipt.total) : receipt.total;
  const account = paymentAccount(ride, t, money, isCashDue);
  return (
    <Card tone={TONES[paymentStatus]} style={styles.card}>
      <Stack gap="none">
        <Text role="heading" aria-level={2} variant="captionStrong" color="secondary" centered>
          {heading(ride, t, isCashDue)}
        </Text>
        <Text variant="figure" numeric centered adjustsFontSizeToFit numberOfLines={1}>
          {money(figure)}
        </Text>
        <Text variant="captionStrong" centered>
          {paymentLine(ride)}
        </Text>
        {account ? (
          <Text aria-live="polite" variant="caption" color="secondary" centered>
            {account}
          </Text>
        ) : null}
      </Stack>
      <Shares ride={ride} withCoins={figure === ride.cashDue} />
    </Card>
  );
}

function heading(ride: Ride, t: TFunction, isCashDue: boolean): string {
  if (ride.status === 'CANCELLED') return t('summary.lines.CANCELLATION_FEE');
  if (isCashDue) return t('summary.cash.due');
  const isAllByCard = ride.paymentType === 'CARD' && !ride.cashReceived && ride.paymentStatus !== 'WAIVED';
  return t(isAllByCard ? 'summary.card.receipt' : 'summary.total');
}

/** What the driver recorded or the bank said, and what follows from it. */
function paymentAccount(
  ride: Ride,
  t: TFunction,
  money: (amount: number) => string,
  isCashDue: boolean,
): string {
  const { paymentStatus, cashReceived, cashDue, outstanding, receipt } = ride;
  if (receipt?.total === 0) return receipt.credit > 0 ? t('summary.cash.covered') : '';
  if (paymentStatus === 'PENDING') {
    return t(
      ride.paymentType === 'CASH' && cashReceived === null ? 'summary.cash.awaited' : 'summary.card.pending',
    );
  }
  // Not from `cashDue`, which a switch to cash lowers to what is left.
  const overpaid = receipt ? (cashReceived ?? 0) - receipt.total : 0;
  // Nothing is outstanding here once the debt is on a later ride's bill.
  const carried = isCashDue
    ? t('summary.payment.carried', { amount: money(cashDue ?? outstanding) })
    : t('summary.payment.carriedOver', { amount: money(outstanding || (cashDue ?? 0)) });
  return [
    cashReceived !== null && t('summary.cash.recorded', { amount: money(cashReceived) }),
    overpaid > 0 && t('summary.cash.credited', { amount: money(overpaid) }),
    paymentStatus === 'UNPAID' && t('summary.payment.left', { amount: money(outstanding) }),
    paymentStatus === 'CARRIED' && carried,
  ]
    .filter(Boolean)
    .join(' ');
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xl } });
