import { cityAt } from '@ride-hailing/domain/service-area';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { completeDraft, stepTo, takePlace } from '../../components/booking/booking-steps';
import { pinToCheck } from '../../components/booking/pin-start';
import { PlaceField, type PlaceFieldProps } from '../../components/booking/PlaceField';
import { PlaceSuggestions } from '../../components/booking/PlaceSuggestions';
import { SavedPlaceRows } from '../../components/booking/SavedPlaces';
import { SearchedCity } from '../../components/booking/SearchedCity';
import { usePickup } from '../../components/booking/use-pickup';
import type { ListedPlace } from '../../components/booking/use-place-shortcuts';
import { useLikelyCity, useServedCities } from '../../components/booking/use-served-cities';
import { Button } from '../../components/kit/Button';
import { IconButton } from '../../components/kit/IconButton';
import { ListRow } from '../../components/kit/ListRow';
import { Screen } from '../../components/kit/Screen';
import { Row, Stack } from '../../components/kit/Stack';
import type { ScreenProps } from '../../navigation/routes';
import { followDevice, swapEnds, useBookingDraft, type TripEnd } from '../../store/booking-draft';
import { space } from '../../theme/theme';

export function PlaceSearchScreen({ navigation, route }: ScreenProps<'PlaceSearch'>): ReactElement {
  const { t } = useTranslation();
  const pickup = usePickup();
  const destination = useBookingDraft((draft) => draft.destination);
  const cities = useServedCities();
  const likelyCity = useLikelyCity();
  const firstEnd = route.params?.end ?? 'destination';
  // `typed` is null until the field is edited, and the field then shows its place.
  const [{ end, typed }, setEditing] = useState<{ end: TripEnd; typed: string | null }>({
    end: firstEnd,
    typed: null,
  });
  const pickupRef = useRef<TextInput>(null);
  const destinationRef = useRef<TextInput>(null);

  const edit = (next: TripEnd): void => {
    setEditing({ end: next, typed: null });
    (next === 'pickup' ? pickupRef : destinationRef).current?.focus();
  };
  const goOn = (): void => {
    const step = completeDraft(pickup);
    if (step.name === 'PlaceSearch') edit(step.params.end);
    else navigation.dispatch(stepTo(step));
  };
  const choose = (place: ListedPlace): void => {
    const start = pinToCheck(place);
    if (start) return navigation.navigate('PickOnMap', { end, start });
    takePlace(end, place);
    goOn();
  };
  const swap = (): void => {
    swapEnds(pickup.isVague ? null : pickup.place);
    edit(destination ? 'destination' : 'pickup');
  };
  const field = (own: TripEnd, name: string): PlaceFieldProps => ({
    end: own,
    active: own === end,
    autoFocus: own === firstEnd,
    value: own === end ? (typed ?? name) : name,
    onFocus: () => setEditing((editing) => (editing.end === own ? editing : { end: own, typed: null })),
    onChangeText: (text) => setEditing({ end: own, typed: text }),
  });
  const isComplete = pickup.place !== null && destination !== null && typed === null;
  const near = end === 'pickup' ? (pickup.devicePlace ?? destination ?? pickup.place) : pickup.place;
  const city = near ? cityAt(cities, near) : likelyCity;

  return (
    <Screen
      title={t('booking.search.title')}
      onBack={navigation.goBack}
      scrolls={false}
      footer={isComplete && <Button label={t('booking.search.seePrices')} onPress={goOn} />}
    >
      <Row gap="xs" style={styles.fields}>
        <Stack gap="sm" grow>
          <PlaceField ref={pickupRef} {...field('pickup', pickup.name)} />
          <PlaceField
            ref={destinationRef}
            {...field('destination', destination ? (destination.label ?? t('booking.pinnedPoint')) : '')}
          />
        </Stack>
        <IconButton icon="swap-vertical" variant="plain" label={t('booking.search.swap')} onPress={swap} />
      </Row>
      {!near && city && (
        <Row style={styles.city}>
          <SearchedCity city={city} />
        </Row>
      )}
      <PlaceSuggestions
        key={end}
        query={typed ?? ''}
        near={near}
        city={city}
        staysInCity={end === 'destination'}
        onSetOnMap={(name) => navigation.navigate('PickOnMap', { end, typed: name })}
        onChoose={choose}
      >
        {end === 'pickup' && pickup.devicePlace && (
          <ListRow
            icon="navigate-outline"
            tone="blue"
            title={t('booking.search.useMyLocation')}
            onPress={() => {
              followDevice();
              goOn();
            }}
          />
        )}
        <SavedPlaceRows onChoose={choose} />
      </PlaceSuggestions>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { paddingLeft: space.xl, paddingRight: space.sm },
  city: { paddingHorizontal: space.xl, paddingTop: space.sm },
});
