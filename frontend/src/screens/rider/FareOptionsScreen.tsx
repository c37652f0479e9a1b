import { MINUTE_MS } from '@ride-hailing/domain/timings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { arrivalOf } from '../../components/booking/arrival-of';
import { FareList } from '../../components/booking/FareList';
import { MovedAway } from '../../components/booking/MovedAway';
import { NoFare } from '../../components/booking/NoFare';
import { RequestFooter } from '../../components/booking/RequestFooter';
import { RoutePill } from '../../components/booking/RoutePill';
import { useBooking } from '../../components/booking/use-booking';
import { IconButton } from '../../components/kit/IconButton';
import { MapOverlay } from '../../components/kit/MapOverlay';
import { Sheet } from '../../components/kit/Sheet';
import { Skeleton } from '../../components/kit/Skeleton';
import { Row } from '../../components/kit/Stack';
import { outlineOf } from '../../components/map/frame';
import { RideMap } from '../../components/map/RideMap';
import { useMapInset } from '../../components/map/use-map-inset';
import { useServerNow } from '../../hooks/use-server-time';
import { useFormat } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { failedWith } from '../../services/api-error';
import { useBookingDraft, type TripEnd } from '../../store/booking-draft';

/** A notice, a hold or a balance makes the footer taller, and would push the price promise out of view on a short phone. */
const SHEET_SHARE = { plain: 0.67, crowded: 0.82 };

export function FareOptionsScreen({ navigation }: ScreenProps<'FareOptions'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { pickup, destination } = useBookingDraft();
  const booking = useBooking();
  const now = useServerNow(MINUTE_MS / 4);
  const { inset, onTopLayout, onSheetHeight } = useMapInset();

  const { estimate, option, loadError, payment, nextRide, earlierPrice, hold } = booking;
  const isCrowded = hold || payment?.cashInstead || earlierPrice || nextRide?.carriedDebt || nextRide?.credit;
  const boundary = failedWith(loadError, 'DESTINATION_OUTSIDE_AREA') ? booking.city : undefined;
  const etaS = option?.pickupEtaS ?? null;
  const arrival = option && estimate ? arrivalOf(option, estimate, now) : null;
  const change = (end: TripEnd): void => navigation.navigate('PlaceSearch', { end });

  return (
    <View style={styles.screen}>
      <RideMap
        focus={boundary ? outlineOf(boundary) : [pickup, destination].filter((end) => end !== null)}
        inset={inset}
        route={(option?.route ?? estimate)?.polyline}
        pickup={pickup && { ...pickup, bubble: etaS === null ? null : format.duration(etaS) }}
        destination={
          destination && {
            ...destination,
            bubble: arrival === null ? null : t('booking.fares.arrival', { time: format.time(arrival) }),
          }
        }
        boundary={boundary}
      />
      <MapOverlay onLayout={onTopLayout}>
        <Row gap="sm">
          <IconButton
            icon="arrow-back"
            variant="floating"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          <RoutePill onPress={() => change('destination')} />
        </Row>
        {pickup && <MovedAway pickup={pickup} />}
      </MapOverlay>
      <Sheet
        restingShare={SHEET_SHARE[isCrowded ? 'crowded' : 'plain']}
        onHeightChange={onSheetHeight}
        footer={<RequestFooter booking={booking} />}
      >
        {estimate && option ? (
          <FareList estimate={estimate} chosen={option} now={now} />
        ) : loadError ? (
          <NoFare booking={booking} onChange={change} />
        ) : (
          <Skeleton rows={3} />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
