import { useNavigation } from '@react-navigation/native';
import { nearestCity } from '@ride-hailing/domain/service-area';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { completeDraft, stepTo, takePlace } from '../../components/booking/booking-steps';
import { LocationStrip } from '../../components/booking/LocationStrip';
import { OutsideArea, ServedAreas } from '../../components/booking/OutsideArea';
import { PickupChip } from '../../components/booking/PickupChip';
import { pinToCheck } from '../../components/booking/pin-start';
import { PlaceRows } from '../../components/booking/PlaceRows';
import { SavedPlaceChips } from '../../components/booking/SavedPlaces';
import { StandInChip, StandInPicker } from '../../components/booking/StandInPicker';
import { usePickup } from '../../components/booking/use-pickup';
import { usePlaceShortcuts, type ListedPlace } from '../../components/booking/use-place-shortcuts';
import { useLikelyCity, useServedCities } from '../../components/booking/use-served-cities';
import { WhereTo } from '../../components/booking/WhereTo';
import { MapOverlay } from '../../components/kit/MapOverlay';
import { Sheet } from '../../components/kit/Sheet';
import { Skeleton } from '../../components/kit/Skeleton';
import { Row, Stack } from '../../components/kit/Stack';
import { Text } from '../../components/kit/Text';
import { RideMap } from '../../components/map/RideMap';
import { useMapInset } from '../../components/map/use-map-inset';
import { abandonTrip, type TripEnd } from '../../store/booking-draft';
import { useSession } from '../../store/session';

/** A short phone shows one fewer, to leave room for the map. */
const SHORTCUTS_SHOWN = { short: 2, tall: 3 };
const TALL_FROM = 720;
const CITY_SPAN_M = 12_000;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const firstName = useSession(({ user }) => user?.firstName);
  const cities = useServedCities();
  const likelyCity = useLikelyCity();
  const pickup = usePickup();
  const room = SHORTCUTS_SHOWN[useWindowDimensions().height < TALL_FROM ? 'short' : 'tall'];
  const { recent, suggested, isLoading } = usePlaceShortcuts(pickup.city, pickup.place, room);
  const { inset, onTopLayout, onSheetHeight } = useMapInset();

  const { access, position } = pickup.device;
  const here = pickup.place ?? position;
  const outsideAt = cities.length > 0 && !pickup.city ? here : null;
  const nearest = outsideAt && nearestCity(cities, outsideAt);

  const search = (end: TripEnd): void => {
    abandonTrip();
    navigation.navigate('PlaceSearch', { end });
  };
  const goTo = (place: ListedPlace): void => {
    abandonTrip();
    const start = pinToCheck(place);
    if (start) return navigation.navigate('PickOnMap', { end: 'destination', start });
    takePlace('destination', place);
    navigation.getParent()?.dispatch(stepTo(completeDraft(pickup)));
  };

  return (
    <View style={styles.screen}>
      <RideMap
        focus={[here, here ? nearest?.centre : likelyCity?.centre].filter((point) => !!point)}
        spanM={pickup.city ? undefined : CITY_SPAN_M}
        inset={inset}
        pickup={pickup.isChosen ? pickup.place : null}
        boundary={nearest}
        showDevice
      />
      <MapOverlay onLayout={onTopLayout}>
        <PickupChip pickup={pickup} onPress={() => search('pickup')} />
      </MapOverlay>
      <Sheet restingShare={0.58} onHeightChange={onSheetHeight}>
        {outsideAt ? (
          <OutsideArea at={outsideAt} />
        ) : (
          <Row spread>
            <Text role="heading" variant="strong" numberOfLines={1} style={styles.greeting}>
              {t('booking.home.greeting', { name: firstName })}
            </Text>
            <StandInChip />
          </Row>
        )}
        {!pickup.city && <StandInPicker />}
        <WhereTo
          disabled={outsideAt !== null}
          onPress={() => search(pickup.place ? 'destination' : 'pickup')}
        />
        {!here && (access === 'refused' || access === 'no-signal') && <LocationStrip access={access} />}
        {!outsideAt && <SavedPlaceChips onChoose={goTo} />}
        {outsideAt ? (
          <ServedAreas />
        ) : (
          <Stack gap="none">
            <PlaceRows places={[...recent, ...suggested]} from={here} onChoose={goTo} />
            {isLoading && recent.length < room && <Skeleton rows={room - recent.length} height={52} />}
          </Stack>
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  greeting: { flex: 1 },
});
