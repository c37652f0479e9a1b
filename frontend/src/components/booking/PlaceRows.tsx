import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { cityAt } from '@ride-hailing/domain/service-area';
import type { PlaceKind } from '@ride-hailing/domain/vocabulary';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/format';
import type { IconName } from '../kit/Icon';
import { ListRow } from '../kit/ListRow';
import { Text } from '../kit/Text';
import { markTyped } from './mark-typed';
import type { ListedPlace } from './use-place-shortcuts';
import { useServedCities } from './use-served-cities';

const ICONS: Record<PlaceKind, IconName> = {
  airport: 'airplane-outline',
  station: 'train-outline',
  district: 'map-outline',
  town: 'business-outline',
  market: 'basket-outline',
  hospital: 'medkit-outline',
  university: 'school-outline',
  stadium: 'football-outline',
  hotel: 'bed-outline',
  worship: 'flag-outline',
  shopping: 'bag-handle-outline',
  landmark: 'flag-outline',
  street: 'location-outline',
  address: 'location-outline',
};

interface PlaceRowsProps {
  places: readonly ListedPlace[];
  /** What was typed, to mark in the names. */
  query?: string;
  /** Where distances are counted from. */
  from: Point | null;
  onChoose: (place: ListedPlace) => void;
}

export function PlaceRows({ places, query = '', from, onChoose }: PlaceRowsProps): ReactElement[] {
  const format = useFormat();
  const cities = useServedCities();
  return places.map((place) => {
    const city = cityAt(cities, place);
    const area = new Set([place.district, city && format.cityName(city)].filter(Boolean));
    return (
      <ListRow
        key={`${place.label},${place.lat},${place.lng}`}
        icon={'kind' in place ? ICONS[place.kind] : 'time-outline'}
        title={markTyped(place.label, query).map(({ text, typed }, index) =>
          typed ? (
            <Text key={index} variant="strong" color="green">
              {text}
            </Text>
          ) : (
            text
          ),
        )}
        subtitle={[...area].join(', ')}
        value={from ? format.distance(metresBetween(from, place)) : undefined}
        onPress={() => onChoose(place)}
      />
    );
  });
}
