import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { leaveRideFor } from '../../navigation/leave-ride';
import { useIsOffline } from '../../store/connection';
import { dismissRide } from '../../store/ride';
import { RequestFailure } from '../booking/RequestFailure';
import { Button } from '../kit/Button';
import { IconDisc } from '../kit/Icon';
import { Notice } from '../kit/Notice';
import { Sheet } from '../kit/Sheet';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { CardNotices } from './CardNotices';
import { PaymentCard } from './PaymentCard';
import type { RideSheetProps } from './ride-sheet-props';
import { RouteSummary } from './RouteSummary';
import { SettleButton } from './SettleButton';
import { openFareOptionsFor, useRebooking } from './use-rebooking';

/** A ride that ended without a trip: nobody took it, or it was cancelled. */
export function RideOverSheet({ ride, onHeightChange }: RideSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const { rebook, isPending, error, changedPrice } = useRebooking(ride);
  const foundNobody = ride.status === 'NO_DRIVER';
  const hasFee = ride.cancellationFee > 0;
  const explanation = [
    foundNobody && t('ride.over.noDriverMessage'),
    ride.cancelCause && t(`ride.over.cause.${ride.cancelCause}`),
    !foundNobody && !hasFee && t('ride.over.noFee'),
  ];

  const footer = (
    <>
      {error && (
        <RequestFailure
          error={error}
          hold={ride.payment.cardHold && (changedPrice ?? ride).estimateHigh}
          currency={ride.currency}
          onPayAnotherWay={() => openFareOptionsFor(ride)}
        />
      )}
      {changedPrice && (
        <Notice
          message={t('ride.over.priceChanged', {
            range: format.moneyRange(changedPrice.estimateLow, changedPrice.estimateHigh, ride.currency),
          })}
        />
      )}
      {ride.payment.blocksBooking && (
        <SettleButton ride={ride} onPress={() => leaveRideFor('UnpaidRide', { rideId: ride.id })} />
      )}
      {ride.cancelledBy !== 'RIDER' && (
        <Button
          label={t(foundNobody ? 'ride.over.retry' : 'ride.over.rebook')}
          disabled={isOffline}
          busy={isPending}
          onPress={rebook}
        />
      )}
      <Row gap="sm">
        {!hasFee && (
          <Stack grow>
            <Button
              label={t('ride.over.otherOptions')}
              variant="muted"
              compact
              onPress={() => openFareOptionsFor(ride)}
            />
          </Stack>
        )}
        <Stack grow>
          <Button label={t('common.close')} variant="muted" compact onPress={dismissRide} />
        </Stack>
      </Row>
    </>
  );

  return (
    <Sheet restingShare={0.7} onHeightChange={onHeightChange} footer={footer}>
      <Row>
        <IconDisc name={foundNobody ? 'time' : 'close'} tone={foundNobody ? 'amber' : 'red'} size={48} />
        <Stack grow>
          <Text role="heading" aria-live="polite" variant="title">
            {t(foundNobody ? 'ride.over.noDriver' : 'ride.over.cancelled')}
          </Text>
        </Stack>
      </Row>
      <Text color="secondary">{explanation.filter(Boolean).join(' ')}</Text>
      {hasFee && <PaymentCard ride={ride} />}
      <CardNotices ride={ride} />
      {!hasFee && <RouteSummary pickup={ride.pickup} destination={ride.destination} lines={1} />}
    </Sheet>
  );
}
