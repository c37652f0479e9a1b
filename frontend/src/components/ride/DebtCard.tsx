import type { Ride } from '@ride-hailing/domain/api/rides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { tones } from '../../theme/theme';
import { Card } from '../kit/Card';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { paymentLine } from './payment-name';
import { paymentTone } from './payment-state';
import { usePaymentStory } from './payment-story';

/** What is still owed on a ride, large, with which ride it was and why. */
export function DebtCard({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const story = usePaymentStory(ride);
  const { owed, blocksBooking } = ride.payment;
  const tone = paymentTone(ride);
  return (
    <Card tone={tone}>
      <Stack gap="none">
        <Text aria-live="polite" variant="strong" color={tones[tone].text} centered>
          {blocksBooking ? t(`summary.unpaid.cause.${ride.paymentType}`) : paymentLine(ride)}
        </Text>
        <Text variant="figure" numeric centered>
          {format.money(owed, ride.currency)}
        </Text>
        <Text variant="captionStrong" numberOfLines={1} centered>
          {[format.date(ride.endedAt ?? ride.createdAt), ride.destination.label].join(' · ')}
        </Text>
        <Text variant="caption" color="secondary" centered>
          {blocksBooking ? `${story} ${t('summary.unpaid.blocks')}` : story}
        </Text>
      </Stack>
    </Card>
  );
}
