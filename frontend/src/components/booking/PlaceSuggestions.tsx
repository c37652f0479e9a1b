import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme/theme';
import { Section } from '../kit/Section';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { PlaceMatches, SetOnMapRow, type PlaceMatchesProps } from './PlaceMatches';
import { PlaceRows } from './PlaceRows';
import { usePlaceShortcuts } from './use-place-shortcuts';

const SHORTEST_QUERY = 2;
const SHORTCUTS_SHOWN = 8;

interface PlaceSuggestionsProps extends PlaceMatchesProps {
  /** Rows above "Set on map" while nothing is typed. */
  children?: ReactNode;
}

/** The list under a search field: recent and suggested places until something is typed, then what matches. */
export function PlaceSuggestions({ children, ...props }: PlaceSuggestionsProps): ReactElement {
  const query = props.query.trim();
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
      {query.length >= SHORTEST_QUERY ? (
        <PlaceMatches {...props} query={query} />
      ) : (
        <>
          {children}
          <SetOnMapRow onPress={() => props.onSetOnMap()} />
          <Shortcuts {...props} />
        </>
      )}
    </ScrollView>
  );
}

function Shortcuts({ city, near, onChoose }: PlaceMatchesProps): ReactElement {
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

const styles = StyleSheet.create({
  list: { gap: space.xs, paddingHorizontal: space.xl, paddingTop: space.sm, paddingBottom: space.xxxl },
  shortcuts: { paddingTop: space.sm },
});
