import type { FoundPlace } from '@ride-hailing/domain/api/areas';
import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { cityAt } from '@ride-hailing/domain/service-area';
import type { PlaceKind } from '@ride-hailing/domain/vocabulary';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/format';
import type { RecentPlace } from '../../store/recent-places';
import type { IconName } from '../kit/Icon';
import { ListRow } from '../kit/ListRow';
import { Text } from '../kit/Text';
import { markTyped } from './mark-typed';
import { useServedCities } from './use-whereabouts';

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

interface PlaceRowProps {
  place: FoundPlace | RecentPlace;
  /** What was typed, to mark in the name. */
  query?: string;
  /** Where the distance is counted from. */
  from: Point | null;
  onPress: () => void;
}

export function PlaceRow({ place, query = '', from, onPress }: PlaceRowProps): ReactElement {
  const format = useFormat();
  const city = cityAt(useServedCities(), place);
  const area = new Set([place.district, city && format.cityName(city)].filter(Boolean));
  return (
    <ListRow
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
      onPress={onPress}
    />
  );
}
