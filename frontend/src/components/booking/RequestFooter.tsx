import { useNavigation } from '@react-navigation/native';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/format';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { AmountRows } from '../ride/AmountRows';
import { PaymentAndSplit } from './PaymentAndSplit';
import { PickupNote } from './PickupNote';
import { RequestFailure } from './RequestFailure';
import type { Booking } from './use-booking';

/** What is pinned under the fares: all that the rider must have seen before a request, and the button. */
export function RequestFooter({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { estimate, option, payment, hold, request, requestError } = booking;
  const changeMethod = (): void => navigation.navigate('PaymentMethods', { cityId: estimate?.cityId });
  return (
    <>
      {estimate && <Caveat booking={booking} currency={estimate.currency} onChangeMethod={changeMethod} />}
      {estimate && <Balance booking={booking} currency={estimate.currency} />}
      {estimate && option && payment && (
        <PaymentAndSplit
          method={payment.method}
          option={option}
          currency={estimate.currency}
          onChangeMethod={changeMethod}
        />
      )}
      {estimate && hold !== undefined && !requestError && (
        <Text variant="label" numeric centered>
          {t('bank.hold.ahead', { amount: format.money(hold, estimate.currency) })}
        </Text>
      )}
      <Row gap="sm">
        <Stack grow>
          <Button
            label={t('booking.fares.request')}
            disabled={!request}
            busy={booking.isRequesting}
            onPress={() => request?.()}
          />
        </Stack>
        {estimate && <PickupNote />}
      </Row>
    </>
  );
}

interface PartProps {
  booking: Booking;
  currency: Currency;
}

function Caveat({
  booking,
  currency,
  onChangeMethod,
}: PartProps & { onChangeMethod: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { city, nextRide, payment, hold, earlierPrice, loadError, requestError } = booking;
  const rideId = nextRide?.unpaidRideId;
  if (rideId) {
    const settle = {
      label: t('booking.payment.settle'),
      onPress: () => navigation.navigate('UnpaidRide', { rideId }),
    };
    return <Notice tone="red" message={t('booking.payment.unpaid')} action={settle} />;
  }
  if (loadError) {
    return (
      <Notice
        tone="red"
        message={errorText(loadError)}
        action={{ label: t('common.retry'), onPress: booking.reload }}
      />
    );
  }
  const earlier =
    earlierPrice && format.moneyRange(earlierPrice.estimateLow, earlierPrice.estimateHigh, currency);
  return (
    <>
      {earlier && <Notice message={t('booking.fares.changed', { range: earlier })} />}
      {requestError ? (
        <RequestFailure
          error={requestError}
          hold={hold}
          currency={currency}
          onPayAnotherWay={onChangeMethod}
        />
      ) : (
        payment?.cashInstead && (
          <Notice
            message={t(`booking.payment.cashInstead.${payment.cashInstead}`, {
              city: city && format.cityName(city),
            })}
          />
        )
      )}
    </>
  );
}

function Balance({ booking: { nextRide }, currency }: PartProps): ReactElement | null {
  const { t } = useTranslation();
  const rows = [
    { label: t('booking.payment.debt'), amount: nextRide?.carriedDebt ?? 0 },
    { label: t('booking.payment.credit'), amount: -(nextRide?.credit ?? 0) },
  ].filter(({ amount }) => amount !== 0);
  return rows.length > 0 ? <AmountRows rows={rows} currency={currency} /> : null;
}
