import type { Ride } from '@ride-hailing/domain/api/rides';
import type { PaymentStatus } from '@ride-hailing/domain/vocabulary';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { space, type Tone } from '../../theme/theme';
import { Card } from '../kit/Card';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { paymentLine } from './payment-name';
import { Shares } from './Shares';

const TONES: Record<PaymentStatus, Tone> = {
  NONE: 'neutral',
  PENDING: 'green',
  PAID: 'green',
  WAIVED: 'green',
  CARRIED: 'amber',
  UNPAID: 'red',
};

interface PaymentCardProps {
  ride: Ride;
  /** Read in the history, where cash that was paid is no longer to hand over. */
  isPast?: boolean;
}

/** The amount to hand over or the card receipt, large, with where the payment stands and each person's share. */
export function PaymentCard({ ride, isPast }: PaymentCardProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { receipt, paymentStatus } = ride;
  if (!receipt) return null;
  const money = (amount: number): string => format.money(amount, ride.currency);
  const isCash = ride.paymentType === 'CASH';
  const account = paymentAccount(ride, t, money);
  return (
    <Card tone={TONES[paymentStatus]} style={styles.card}>
      <Stack gap="none">
        <Text role="heading" aria-level={2} variant="captionStrong" color="secondary" centered>
          {heading(ride, t, isPast)}
        </Text>
        <Text variant="figure" numeric centered adjustsFontSizeToFit numberOfLines={1}>
          {money(isCash ? (ride.cashDue ?? receipt.total) : receipt.total)}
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
      <Shares ride={ride} />
    </Card>
  );
}

function heading({ status, paymentType, paymentStatus }: Ride, t: TFunction, isPast?: boolean): string {
  if (status === 'CANCELLED') return t('summary.receipt.cancellationFee');
  if (paymentType === 'CARD') return t('summary.card.receipt');
  return t(isPast && paymentStatus === 'PAID' ? 'summary.cash.paid' : 'summary.cash.due');
}

/** What the driver recorded or the bank said, and what follows from it. */
function paymentAccount(ride: Ride, t: TFunction, money: (amount: number) => string): string {
  const { paymentStatus, cashReceived, cashDue, outstanding, receipt } = ride;
  if (receipt?.total === 0) return receipt.credit > 0 ? t('summary.cash.covered') : '';
  if (paymentStatus === 'PENDING') {
    return t(
      ride.paymentType === 'CASH' && cashReceived === null ? 'summary.cash.awaited' : 'summary.card.pending',
    );
  }
  // Not from `cashDue`, which a switch to cash lowers to what is left.
  const overpaid = receipt ? (cashReceived ?? 0) - receipt.total : 0;
  return [
    cashReceived !== null && t('summary.cash.recorded', { amount: money(cashReceived) }),
    overpaid > 0 && t('summary.cash.credited', { amount: money(overpaid) }),
    paymentStatus === 'UNPAID' && t('summary.payment.left', { amount: money(outstanding) }),
    paymentStatus === 'CARRIED' && t('summary.payment.carried', { amount: money(cashDue ?? outstanding) }),
  ]
    .filter(Boolean)
    .join(' ');
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xl } });
