import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBookingDraft } from '../../store/booking-draft';
import { colors, floating, radius, sizes, space } from '../../theme/theme';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

/** "Start → end" over the map; it reopens the search. */
export function RoutePill({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const draft = useBookingDraft();
  const pickup = draft.pickup?.label ?? t(draft.pickupIsDevice ? 'booking.myLocation' : 'booking.pickup');
  const destination = draft.destination?.label ?? t('booking.destination');
  return (
    <Tappable
      role="button"
      aria-label={t('booking.fares.editRoute', { pickup, destination })}
      onPress={onPress}
      style={({ pressed }) => [styles.pill, pressed && styles.pressed]}
    >
      <Text variant="captionStrong" color="green" numberOfLines={1} style={styles.pickup}>
        {pickup}
      </Text>
      <Icon name="arrow-forward" size={16} color="secondary" />
      <Text variant="captionStrong" numberOfLines={1} style={styles.destination}>
        {destination}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...floating,
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.muted },
  // The rider knows where they stand, so the pickup gives way first.
  pickup: { flexShrink: 1 },
  destination: { flexShrink: 0, maxWidth: '55%' },
});
