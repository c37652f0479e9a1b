import type { City } from '@ride-hailing/domain/api/areas';
import type { PlaceInput } from '@ride-hailing/domain/api/common';
import type { Point } from '@ride-hailing/domain/geo';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/theme';
import { Screen } from '../kit/Screen';
import { pinForTyped, pinToCheck, type PinStart } from './pin-start';
import { PinPicker } from './PinPicker';
import { PlaceField } from './PlaceField';
import { PlaceSuggestions } from './PlaceSuggestions';

interface PlaceFinderProps {
  title: string;
  /** Replaces the words for a ride's destination. */
  wording?: { field: string; confirm: string };
  city: City | undefined;
  /** Results are ranked, and their distance counted, from here. */
  near: Point | null;
  staysInCity?: boolean;
  /** Where "Set on map" starts. */
  current: PlaceInput;
  onChoose: (place: PlaceInput) => void;
  onBack: () => void;
  /** Rows at the top while nothing is typed. */
  children?: ReactNode;
}

/** A whole screen that finds one place, by search or by pin, apart from the booking draft. */
export function PlaceFinder({
  title,
  wording,
  city,
  near,
  staysInCity,
  current,
  onChoose,
  onBack,
  children,
}: PlaceFinderProps): ReactElement {
  const [query, setQuery] = useState('');
  const [pinStart, setPinStart] = useState<PinStart | null>(null);
  if (pinStart) {
    return (
      <PinPicker
        end="destination"
        start={pinStart}
        city={city}
        confirmLabel={wording?.confirm}
        onConfirm={onChoose}
        onBack={() => setPinStart(null)}
      />
    );
  }
  return (
    <Screen title={title} onBack={onBack} scrolls={false}>
      <View style={styles.field}>
        <PlaceField
          end="destination"
          label={wording?.field}
          value={query}
          onChangeText={setQuery}
          active
          autoFocus
        />
      </View>
      <PlaceSuggestions
        query={query}
        near={near}
        city={city}
        staysInCity={staysInCity}
        onSetOnMap={(typed) => setPinStart(typed ? pinForTyped(current, typed) : current)}
        onChoose={(place) => {
          const pin = pinToCheck(place);
          if (pin) setPinStart(pin);
          else onChoose({ lat: place.lat, lng: place.lng, label: place.label });
        }}
      >
        {children}
      </PlaceSuggestions>
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: space.xl } });
