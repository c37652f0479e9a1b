import type { Ride } from '@ride-hailing/domain/api/rides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Divider } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { METHOD_LOOKS } from '../payments/method-text';
import { holdStory } from './card-story';
import { paymentName } from './payment-name';

/** A price that a debt or credit changes belongs in the sheet's footer, where a small phone cannot scroll it away. */
export function isPriceAdjusted({ payment }: Ride): boolean {
  return payment.carriedDebt > 0 || payment.credit > 0;
}

/** A sheet has one in its body and one in its footer, and one of the two shows. */
export function QuotedPrice({ ride, place }: { ride: Ride; place: 'body' | 'footer' }): ReactElement | null {
  if (isPriceAdjusted(ride) !== (place === 'footer')) return null;
  return (
    <>
      {place === 'body' && <Divider />}
      <Price ride={ride} />
    </>
  );
}

/** How the ride will be paid, the promise that its price came with, and what is outside that promise. */
function Price({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { carriedDebt, credit, cardHold } = ride.payment;
  return (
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
      {cardHold && (
        <Text variant="label" color="secondary" numeric>
          {holdStory(ride, t, format)}
        </Text>
      )}
      {carriedDebt > 0 && (
        <Text variant="captionStrong" color="amber" numeric>
          {t('summary.quoted.debt', { amount: format.money(carriedDebt, ride.currency) })}
        </Text>
      )}
      {credit > 0 && (
        <Text variant="label" color="green" numeric>
          {t('summary.quoted.credit', { amount: format.money(credit, ride.currency) })}
        </Text>
      )}
    </Stack>
  );
}
