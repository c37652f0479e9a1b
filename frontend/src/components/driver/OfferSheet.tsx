import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { passOffer, takeOffer } from '../../services/driver/offers';
import { haptic } from '../../services/haptics';
import type { OpenOffer } from '../../store/driver';
import { Button } from '../kit/Button';
import { Divider } from '../kit/Card';
import { Pill } from '../kit/Pill';
import { Sheet } from '../kit/Sheet';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { showErrorToast } from '../kit/Toast';
import { RouteSummary } from '../ride/RouteSummary';
import { OfferClock } from './OfferClock';
import { PaymentPill } from './PaymentPill';

interface OfferSheetProps {
  offer: OpenOffer;
  onHeightChange: (height: number) => void;
}

/** An incoming request. Key it by the offer's id. */
export function OfferSheet({ offer, onHeightChange }: OfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { offerId, currency } = offer;
  const accept = useMutation({
    mutationFn: () => takeOffer(offerId),
    onSuccess: () => haptic('success'),
    onError: showErrorToast,
  });
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t('driver.offer.title'));
  }, [t]);

  const net = format.moneyRange(offer.netLow, offer.netHigh, currency);
  const fare = format.moneyRange(offer.estimateLow, offer.estimateHigh, currency);
  const answers = (
    <Row>
      <Button
        label={t('driver.offer.decline')}
        variant="secondary"
        disabled={accept.isPending}
        onPress={() => passOffer(offerId)}
        style={styles.decline}
      />
      <Button
        label={t('driver.offer.accept')}
        busy={accept.isPending}
        onPress={accept.mutate}
        style={styles.accept}
      />
    </Row>
  );
  return (
    <Sheet restingShare={0.75} footer={answers} onHeightChange={onHeightChange}>
      <OfferClock closesAt={offer.closesAt}>
        <Stack gap="xs" grow>
          <Text role="heading" variant="strong">
            {t('driver.offer.title')}
          </Text>
          <Row gap="xs" style={styles.wrap}>
            <PaymentPill type={offer.paymentType} />
            <Pill
              icon="navigate"
              label={t('driver.offer.toPickup', { distance: format.distance(offer.pickupDistanceM) })}
            />
          </Row>
        </Stack>
      </OfferClock>
      <Stack gap="none">
        <Text variant="display" numeric>
          {net}
        </Text>
        <Text variant="caption" color="green">
          {t('driver.offer.net')}
        </Text>
      </Stack>
      <Text variant="caption" color="secondary" numeric>
        {[
          t(`common.kinds.${offer.kind}`),
          t('driver.offer.estimate', { range: fare }),
          format.distance(offer.distanceM),
          format.duration(offer.durationS),
        ].join(' · ')}
      </Text>
      <Divider />
      <RouteSummary pickup={offer.pickup} destination={offer.destination} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wrap: { flexWrap: 'wrap' },
  decline: { flex: 1 },
  accept: { flex: 2 },
});
