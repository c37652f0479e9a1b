import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../theme/theme';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

/** Looks like a search field and opens the search. */
export function WhereTo({ onPress, disabled }: { onPress: () => void; disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tappable
      role="button"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.field, pressed && styles.pressed]}
    >
      <View style={[styles.disc, disabled && styles.pressed]}>
        <Icon name="search" size={22} color={disabled ? 'secondary' : 'ink'} />
      </View>
      <Text variant="title" color={disabled ? 'secondary' : 'ink'} numberOfLines={1}>
        {t('booking.whereTo')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.muted,
  },
  pressed: { backgroundColor: colors.border },
  disc: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
});
