import type { City, FoundPlace } from '@ride-hailing/domain/api/areas';
import type { Point } from '@ride-hailing/domain/geo';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { errorText } from '../../i18n/error-text';
import { isUnanswered } from '../../services/api-error';
import type { RecentPlace } from '../../store/recent-places';
import { space } from '../../theme/theme';
import { EmptyState } from '../kit/EmptyState';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { Skeleton } from '../kit/Skeleton';
import { Text } from '../kit/Text';
import { PlaceRow } from './PlaceRow';
import { usePlaceSearch } from './use-place-search';
import { useRecentNearby } from './use-recent-nearby';

const SHORTEST_QUERY = 2;
const RECENT_SHOWN = 8;

export interface PlaceSuggestionsProps {
  query: string;
  /** Results are ranked, and their distance counted, from here. */
  near: Point | null;
  /** Recent places outside it are left out. */
  city: City | undefined;
  onChoose: (place: FoundPlace | RecentPlace) => void;
  onSetOnMap: () => void;
  /** Rows above "Set on map" while nothing is typed. */
  children?: ReactNode;
}

export function needsPinCheck(place: FoundPlace | RecentPlace): place is FoundPlace {
  return 'approximate' in place && place.approximate;
}

/** The list under a search field: recent places until something is typed, then what matches. */
export function PlaceSuggestions(props: PlaceSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const query = props.query.trim();
  const isSearching = query.length >= SHORTEST_QUERY;
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
      {!isSearching && props.children}
      <ListRow
        icon="pin-outline"
        tone="green"
        title={t('booking.search.setOnMap')}
        onPress={props.onSetOnMap}
      />
      {isSearching ? <Matches {...props} query={query} /> : <Recent {...props} />}
    </ScrollView>
  );
}

function Recent({ city, near, onChoose }: PlaceSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const places = useRecentNearby(city, near, RECENT_SHOWN);
  if (places.length === 0) {
    return (
      <Text variant="caption" color="secondary" style={styles.heading}>
        {t('booking.search.hint')}
      </Text>
    );
  }
  return (
    <Section title={t('booking.search.recent')}>
      {places.map((place) => (
        <PlaceRow
          key={`${place.lat},${place.lng}`}
          place={place}
          from={near}
          onPress={() => onChoose(place)}
        />
      ))}
    </Section>
  );
}

function Matches({ query, near, onChoose }: PlaceSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const { data: places, error, isPlaceholderData, refetch } = usePlaceSearch(query, near);
  if (error && !places) {
    const offline = isUnanswered(error);
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t(offline ? 'booking.search.noConnection' : 'common.loadFailed')}
        message={offline ? t('booking.search.noConnectionHint') : errorText(error)}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (!places || (places.length === 0 && isPlaceholderData)) return <Skeleton rows={3} height={52} />;
  if (places.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('booking.search.noResult')}
        message={t('booking.search.noResultHint')}
      />
    );
  }
  return (
    <>
      {places.map((place) => (
        <PlaceRow
          key={`${place.label},${place.lat},${place.lng}`}
          place={place}
          query={query}
          from={near}
          onPress={() => onChoose(place)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs, paddingHorizontal: space.xl, paddingTop: space.sm, paddingBottom: space.xxxl },
  heading: { paddingTop: space.sm },
});
