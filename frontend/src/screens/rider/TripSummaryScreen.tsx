import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { actionOn } from '@ride-hailing/domain/ride-actions';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Notice } from '../../components/kit/Notice';
import { Screen } from '../../components/kit/Screen';
import { Text } from '../../components/kit/Text';
import { showToast } from '../../components/kit/Toast';
import { CardNotices } from '../../components/ride/CardNotices';
import { DisputeNotice } from '../../components/ride/DisputeNotice';
import { PaymentCard } from '../../components/ride/PaymentCard';
import { PaymentDispute } from '../../components/ride/PaymentDispute';
import { RatingForm, type RatingDraft } from '../../components/ride/RatingForm';
import { ReceiptLines } from '../../components/ride/ReceiptLines';
import { RouteSummary } from '../../components/ride/RouteSummary';
import { SettleButton } from '../../components/ride/SettleButton';
import { ShareReceiptButton } from '../../components/ride/ShareReceiptButton';
import { useConfig } from '../../hooks/server-data';
import { errorText } from '../../i18n/error-text';
import { rateRide } from '../../services/api/rides';
import { dismissRide, useCurrentRide } from '../../store/ride';

export function TripSummaryScreen(): ReactElement | null {
  const ride = useCurrentRide();
  return ride && <Summary key={ride.id} ride={ride} />;
}

function Summary({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDemo = Boolean(useConfig().data?.demo);
  const [draft, setDraft] = useState<RatingDraft>({ stars: 0, comment: '' });
  const owes = ride.payment.blocksBooking;
  const hasCardFailed = owes && ride.paymentType === 'CARD';

  useEffect(() => {
    // Merged, since after the bank's page that screen is open already, with the card that was added.
    if (hasCardFailed) navigation.navigate('UnpaidRide', { rideId: ride.id }, { merge: true });
  }, [hasCardFailed, navigation, ride.id]);

  const rating = useMutation({
    mutationFn: () => rateRide(ride.id, { stars: draft.stars, comment: draft.comment.trim() || null }),
    onSuccess: () => {
      dismissRide();
      showToast(t('summary.rating.thanks'));
    },
  });

  const footer = (
    <>
      {!ride.rating && actionOn(ride, 'RATE') && <RatingForm draft={draft} onChange={setDraft} />}
      {rating.error && <Notice tone="red" message={errorText(rating.error)} />}
      {owes && (
        <SettleButton ride={ride} onPress={() => navigation.navigate('UnpaidRide', { rideId: ride.id })} />
      )}
      <Button
        label={t('common.done')}
        variant={owes ? 'muted' : 'primary'}
        compact={owes}
        busy={rating.isPending}
        onPress={draft.stars > 0 ? rating.mutate : dismissRide}
      />
      {rating.error && (
        <Button label={t('summary.rating.skip')} variant="link" compact onPress={dismissRide} />
      )}
    </>
  );

  return (
    <Screen title={t('summary.title')} footer={footer}>
      <PaymentCard ride={ride} />
      <CardNotices ride={ride} />
      <DisputeNotice ride={ride} />
      <Card>
        <ReceiptLines ride={ride} />
        {isDemo && (
          <Text variant="label" color="secondary">
            {t('summary.demoPace')}
          </Text>
        )}
      </Card>
      <RouteSummary pickup={ride.pickup} destination={ride.destination} />
      <ShareReceiptButton ride={ride} variant="muted" compact />
      <PaymentDispute ride={ride} />
    </Screen>
  );
}
