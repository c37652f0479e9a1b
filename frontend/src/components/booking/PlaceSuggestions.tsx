import type { City } from '@ride-hailing/domain/api/areas';
import type { Point } from '@ride-hailing/domain/geo';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { errorText } from '../../i18n/error-text';
import { isUnanswered } from '../../services/api-error';
import { space } from '../../theme/theme';
import { EmptyState } from '../kit/EmptyState';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { Skeleton } from '../kit/Skeleton';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { PlaceRows } from './PlaceRows';
import { usePlaceSearch } from './use-place-search';
import { usePlaceShortcuts, type ListedPlace } from './use-place-shortcuts';

const SHORTEST_QUERY = 2;
const SHORTCUTS_SHOWN = 8;

interface PlaceSuggestionsProps {
  query: string;
  /** Results are ranked, and their distance counted, from here. */
  near: Point | null;
  /** Recent places outside it are left out. */
  city: City | undefined;
  onChoose: (place: ListedPlace) => void;
  onSetOnMap: () => void;
  /** Rows above "Set on map" while nothing is typed. */
  children?: ReactNode;
}

/** The list under a search field: recent and suggested places until something is typed, then what matches. */
export function PlaceSuggestions(props: PlaceSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const query = props.query.trim();
  const isSearching = query.length >= SHORTEST_QUERY;
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
      {!isSearching && props.children}
      <ListRow icon="location" tone="green" title={t('booking.search.setOnMap')} onPress={props.onSetOnMap} />
      {isSearching ? <Matches {...props} query={query} /> : <Shortcuts {...props} />}
    </ScrollView>
  );
}

function Shortcuts({ city, near, onChoose }: PlaceSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const shortcuts = usePlaceShortcuts(city, near, SHORTCUTS_SHOWN);
  const groups = (['recent', 'suggested'] as const).filter((group) => shortcuts[group].length > 0);
  return (
    <Stack style={styles.shortcuts}>
      {groups.map((group) => (
        <Section key={group} title={t(`booking.search.${group}`)}>
          <PlaceRows places={shortcuts[group]} from={near} onChoose={onChoose} />
        </Section>
      ))}
      {groups.length === 0 && (
        <Text variant="caption" color="secondary">
          {t('booking.search.hint')}
        </Text>
      )}
    </Stack>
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
  return <PlaceRows {...{ places, query, onChoose }} from={near} />;
}

const styles = StyleSheet.create({
  list: { gap: space.xs, paddingHorizontal: space.xl, paddingTop: space.sm, paddingBottom: space.xxxl },
  shortcuts: { paddingTop: space.sm },
});
