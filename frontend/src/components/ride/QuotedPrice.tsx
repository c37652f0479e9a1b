import type { Ride } from '@ride-hailing/domain/api/rides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Divider } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { METHOD_LOOKS } from '../payments/method-text';
import { paymentName } from './payment-name';

/** How the ride will be paid, and the promise that its price came with. */
export function QuotedPrice({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Divider />
      <Stack gap="xs">
        <Row gap="sm">
          <Icon name={METHOD_LOOKS[ride.paymentType].icon} />
          <Stack grow>
            <Text variant="captionStrong">{paymentName(ride)}</Text>
          </Stack>
          <Text variant="strong" numeric>
            {format.moneyRange(ride.estimateLow, ride.estimateHigh, ride.currency)}
          </Text>
        </Row>
        <Text variant="label" color="secondary">
          {ride.destinationChanged
            ? t('ride.price.uncapped')
            : t('booking.fares.promise', { amount: format.money(ride.estimateHigh, ride.currency) })}
        </Text>
      </Stack>
    </>
  );
}
