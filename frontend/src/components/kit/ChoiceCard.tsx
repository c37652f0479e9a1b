import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, tones } from '../../theme/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface ChoiceCardProps {
  children: ReactNode;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** One of several options, laid out as a row: tinted and ticked when chosen. Put the set in a `radiogroup`. */
export function ChoiceCard(props: ChoiceCardProps): ReactElement {
  const { children, selected, onPress, disabled, accessibilityLabel, style } = props;
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.card,
        (pressed || disabled) && styles.muted,
        selected && styles.selected,
        style,
      ]}
    >
      {children}
      {!disabled && (
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color="green"
          fill={selected ? undefined : colors.idle}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  muted: { backgroundColor: colors.muted },
  selected: { borderColor: colors.actionPressed, backgroundColor: tones.green.fill },
});
