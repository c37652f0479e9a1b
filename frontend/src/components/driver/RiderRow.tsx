import type { Ride } from '@ride-hailing/domain/api/rides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { IconButton } from '../kit/IconButton';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { placeCall } from '../ride/place-call';
import { PaymentPill } from './PaymentPill';

export function RiderRow({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { rider } = ride;
  return (
    <Row>
      <Stack gap="xs" grow>
        <Text variant="title" numberOfLines={2}>
          {rider?.firstName ?? t('driver.trip.rider')}
        </Text>
        <Row gap="sm" style={styles.wrap}>
          <PaymentPill type={ride.paymentType} />
          <Text variant="caption" color="secondary" numeric>
            {format.moneyRange(ride.estimateLow, ride.estimateHigh, ride.currency)}
          </Text>
        </Row>
      </Stack>
      {rider && (
        <IconButton
          icon="call"
          label={t('driver.trip.call')}
          size={52}
          onPress={() => placeCall(rider.phone)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ wrap: { flexWrap: 'wrap' } });
