import type { Ride } from '@ride-hailing/domain/api/rides';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTimedAnswer } from '../../hooks/use-server-time';
import { useFormat } from '../../i18n/format';
import { space } from '../../theme/theme';
import { Card } from '../kit/Card';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { paymentLine } from './payment-name';
import { isCashDueAt, paymentTone } from './payment-state';
import { paymentStory } from './payment-story';
import { CardShares, CashParts } from './Shares';

/** The cash to hand over now or else the bill's total, large, with where the payment stands and each person's share. */
export function PaymentCard({ ride }: { ride: Ride }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isCashDue = useTimedAnswer((now) => isCashDueAt(ride, now));
  const { receipt } = ride;
  if (!receipt) return null;
  const figure = isCashDue ? (ride.cashDue ?? receipt.total) : receipt.total;
  const story = paymentStory(ride, isCashDue, t, format);
  return (
    <Card tone={paymentTone(ride)} style={styles.card}>
      <Stack gap="none">
        <Text role="heading" aria-level={2} variant="captionStrong" color="secondary" centered>
          {heading(ride, t, isCashDue)}
        </Text>
        <Text variant="figure" numeric centered adjustsFontSizeToFit numberOfLines={1}>
          {format.money(figure, ride.currency)}
        </Text>
        <Text variant="captionStrong" centered>
          {paymentLine(ride)}
        </Text>
        {story ? (
          <Text aria-live="polite" variant="caption" color="secondary" centered>
            {story}
          </Text>
        ) : null}
      </Stack>
      {figure === ride.cashDue && <CashParts ride={ride} role="RIDER" />}
      <CardShares ride={ride} />
    </Card>
  );
}

function heading(
  { status, paymentType, cashReceived, payment }: Ride,
  t: TFunction,
  isCashDue: boolean,
): string {
  if (status === 'CANCELLED') return t('summary.lines.CANCELLATION_FEE');
  if (isCashDue) return t('summary.cash.due');
  const isAllByCard = paymentType === 'CARD' && !cashReceived && payment.state === 'PAID';
  return t(isAllByCard ? 'summary.card.receipt' : 'summary.total');
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xl } });
