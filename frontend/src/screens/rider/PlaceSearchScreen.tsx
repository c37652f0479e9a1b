import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { completeDraft, stepTo, takePlace } from '../../components/booking/booking-steps';
import { PlaceField, type PlaceFieldProps } from '../../components/booking/PlaceField';
import { PlaceSuggestions } from '../../components/booking/PlaceSuggestions';
import { usePickup } from '../../components/booking/use-pickup';
import { needsPinCheck } from '../../components/booking/use-place-shortcuts';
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
    const missing = completeDraft(pickup.devicePlace);
    if (missing) edit(missing);
    else navigation.dispatch(stepTo(null));
  };
  const swap = (): void => {
    swapEnds(pickup.place);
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
      <PlaceSuggestions
        key={end}
        query={typed ?? ''}
        near={end === 'pickup' ? (pickup.devicePlace ?? destination ?? pickup.place) : pickup.place}
        city={end === 'pickup' ? pickup.device.city : pickup.city}
        onSetOnMap={() => navigation.navigate('PickOnMap', { end })}
        onChoose={(place) => {
          if (needsPinCheck(place)) return navigation.navigate('PickOnMap', { end, place });
          takePlace(end, place);
          goOn();
        }}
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
      </PlaceSuggestions>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { paddingLeft: space.xl, paddingRight: space.sm } });
