import type { City } from '@ride-hailing/domain/api/areas';
import type { PlaceInput } from '@ride-hailing/domain/api/common';
import type { Point } from '@ride-hailing/domain/geo';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/theme';
import { Screen } from '../kit/Screen';
import { pinForTyped, pinToCheck, type PinStart } from './pin-start';
import { PinPicker } from './PinPicker';
import { PlaceField } from './PlaceField';
import { PlaceSuggestions } from './PlaceSuggestions';

interface PlaceFinderProps {
  title: string;
  city: City | undefined;
  /** Results are ranked, and their distance counted, from here. */
  near: Point | null;
  /** Where "Set on map" starts. */
  current: PlaceInput;
  onChoose: (place: PlaceInput) => void;
  onBack: () => void;
}

/** A whole screen that finds one destination, by search or by pin, apart from the booking draft. */
export function PlaceFinder({
  title,
  city,
  near,
  current,
  onChoose,
  onBack,
}: PlaceFinderProps): ReactElement {
  const [query, setQuery] = useState('');
  const [pinStart, setPinStart] = useState<PinStart | null>(null);
  if (pinStart) {
    return (
      <PinPicker
        end="destination"
        start={pinStart}
        city={city}
        onConfirm={onChoose}
        onBack={() => setPinStart(null)}
      />
    );
  }
  return (
    <Screen title={title} onBack={onBack} scrolls={false}>
      <View style={styles.field}>
        <PlaceField end="destination" value={query} onChangeText={setQuery} active autoFocus />
      </View>
      <PlaceSuggestions
        query={query}
        near={near}
        city={city}
        onSetOnMap={(typed) => setPinStart(typed ? pinForTyped(current, typed) : current)}
        onChoose={(place) => {
          const pin = pinToCheck(place);
          if (pin) setPinStart(pin);
          else onChoose({ lat: place.lat, lng: place.lng, label: place.label });
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: space.xl } });
