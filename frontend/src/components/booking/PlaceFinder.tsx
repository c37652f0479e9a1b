import type { City } from '@ride-hailing/domain/api/areas';
import type { PlaceInput } from '@ride-hailing/domain/api/common';
import type { Point } from '@ride-hailing/domain/geo';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/theme';
import { Screen } from '../kit/Screen';
import { PinPicker } from './PinPicker';
import { PlaceField } from './PlaceField';
import { needsPinCheck, PlaceSuggestions } from './PlaceSuggestions';

interface PlaceFinderProps {
  title: string;
  city: City | undefined;
  /** Results are ranked from here, and "Set on map" starts here. */
  near: Point;
  onChoose: (place: PlaceInput) => void;
  onBack: () => void;
}

/** A whole screen that finds one destination, by search or by pin, apart from the booking draft. */
export function PlaceFinder({ title, city, near, onChoose, onBack }: PlaceFinderProps): ReactElement {
  const [query, setQuery] = useState('');
  const [pinStart, setPinStart] = useState<PlaceInput | null>(null);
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
        onSetOnMap={() => setPinStart({ lat: near.lat, lng: near.lng })}
        onChoose={(place) =>
          needsPinCheck(place)
            ? setPinStart(place)
            : onChoose({ lat: place.lat, lng: place.lng, label: place.label })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: space.xl } });
