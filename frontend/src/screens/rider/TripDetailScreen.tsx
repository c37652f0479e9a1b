import type { Ride } from '@ride-hailing/domain/api/rides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/kit/Card';
import { LoadFailure } from '../../components/kit/EmptyState';
import { ListRow } from '../../components/kit/ListRow';
import { Screen } from '../../components/kit/Screen';
import { Skeleton } from '../../components/kit/Skeleton';
import { RideMap } from '../../components/map/RideMap';
import { CardNotices } from '../../components/ride/CardNotices';
import { DisputeNotice } from '../../components/ride/DisputeNotice';
import { PaymentCard } from '../../components/ride/PaymentCard';
import { PaymentDispute } from '../../components/ride/PaymentDispute';
import { ReceiptLines } from '../../components/ride/ReceiptLines';
import { SettleButton } from '../../components/ride/SettleButton';
import { ShareReceiptButton } from '../../components/ride/ShareReceiptButton';
import { useWaysToPay } from '../../components/ride/use-ways-to-pay';
import { TripActions } from '../../components/trips/TripActions';
import { TripOutline } from '../../components/trips/TripOutline';
import { useRide } from '../../hooks/server-data';
import type { ScreenProps } from '../../navigation/routes';
import { radius } from '../../theme/theme';

const MAP_HEIGHT = 200;

export function TripDetailScreen({ navigation, route }: ScreenProps<'TripDetail'>): ReactElement {
  const { t } = useTranslation();
  const { data: ride, error, refetch } = useRide(route.params.rideId);
  const header = { title: t('trips.detail.title'), onBack: navigation.goBack };

  if (!ride) {
    return (
      <Screen {...header}>
        {error ? (
          <LoadFailure error={error} onRetry={() => void refetch()} />
        ) : (
          <Skeleton rows={2} height={MAP_HEIGHT} />
        )}
      </Screen>
    );
  }

  const { pickup, destination } = ride;
  return (
    <Screen
      {...header}
      footer={
        ride.receipt && (
          <TripFooter ride={ride} onSettle={() => navigation.navigate('UnpaidRide', { rideId: ride.id })} />
        )
      }
    >
      <View style={styles.map}>
        <RideMap
          {...{ pickup, destination }}
          focus={[pickup, destination]}
          route={ride.polyline}
          interactive={false}
        />
      </View>
      <TripOutline ride={ride} inDetail />
      <PaymentCard ride={ride} />
      <CardNotices ride={ride} />
      <DisputeNotice ride={ride} />
      {ride.receipt && (
        <Card>
          <ReceiptLines ride={ride} />
        </Card>
      )}
      {ride.rating && (
        <ListRow
          icon="star"
          tone="amber"
          title={t('trips.detail.rating', { count: ride.rating.stars })}
          subtitle={ride.rating.comment}
        />
      )}
      <TripActions ride={ride} />
      <PaymentDispute ride={ride} />
    </Screen>
  );
}

function TripFooter({ ride, onSettle }: { ride: Ride; onSettle: () => void }): ReactElement {
  const { byCard } = useWaysToPay(ride);
  if (ride.payment.blocksBooking) return <SettleButton ride={ride} onPress={onSettle} />;
  return (
    <>
      {byCard && <SettleButton ride={ride} variant="muted" compact onPress={onSettle} />}
      <ShareReceiptButton ride={ride} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderRadius: radius.card, overflow: 'hidden' },
});
