import { useNavigation } from '@react-navigation/native';
import type { Place } from '@ride-hailing/domain/api/common';
import { SAVED_PLACE_KINDS, type SavedPlaceKind } from '@ride-hailing/domain/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../kit/Chip';
import type { IconName } from '../kit/Icon';
import { ListRow } from '../kit/ListRow';
import { Row } from '../kit/Stack';
import { useSavedPlaces } from './use-saved-places';

const ICONS: Record<SavedPlaceKind, IconName> = { HOME: 'home-outline', WORK: 'briefcase-outline' };

interface ChoiceProps {
  onChoose: (place: Place) => void;
}

/** Home's shortcuts. One that is not set yet leads to where it is set. */
export function SavedPlaceChips({ onChoose }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useSavedPlaces();
  return (
    <Row gap="sm">
      {SAVED_PLACE_KINDS.map((kind) => {
        const place = saved?.find((candidate) => candidate.kind === kind);
        const name = t(`account.places.${kind}.name`);
        return (
          <Chip
            key={kind}
            icon={ICONS[kind]}
            iconColor={place ? 'green' : 'secondary'}
            trailingIcon={saved && !place ? 'add' : undefined}
            label={name}
            accessibilityLabel={place ? `${name}, ${place.label}` : t(`account.places.${kind}.add`)}
            onPress={() => (place ? onChoose(place) : navigation.navigate('SavedPlace', { kind }))}
            style={styles.chip}
          />
        );
      })}
    </Row>
  );
}

/** The places that are set, as rows of a search. */
export function SavedPlaceRows({ onChoose }: ChoiceProps): ReactElement[] {
  const { t } = useTranslation();
  return (useSavedPlaces() ?? []).map((place) => (
    <ListRow
      key={place.kind}
      icon={ICONS[place.kind]}
      title={t(`account.places.${place.kind}.name`)}
      subtitle={place.label}
      onPress={() => onChoose(place)}
    />
  ));
}

/** Account's rows, each of which opens its place to be set, changed or removed. */
export function SavedPlaceSettings(): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useSavedPlaces();
  return SAVED_PLACE_KINDS.map((kind) => (
    <ListRow
      key={kind}
      icon={ICONS[kind]}
      title={t(`account.places.${kind}.name`)}
      subtitle={saved && (saved.find((place) => place.kind === kind)?.label ?? t('account.places.notSet'))}
      chevron
      onPress={() => navigation.navigate('SavedPlace', { kind })}
    />
  ));
}

const styles = StyleSheet.create({ chip: { flex: 1, justifyContent: 'center' } });
