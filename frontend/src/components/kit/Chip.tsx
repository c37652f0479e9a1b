import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, floating, radius, sizes, space, tones, type TextColor } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconColor?: TextColor;
  trailingIcon?: IconName;
  selected?: boolean;
  /** White with a shadow, for use over the map. */
  floats?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A small round button with one line of text. */
export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, icon, iconColor, trailingIcon, selected, floats, style } = props;
  return (
    <Tappable
      role="button"
      aria-label={props.accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        floats && styles.floats,
        selected && styles.selected,
        pressed && styles.pressed,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <Text variant="captionStrong" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color="secondary" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.muted,
  },
  floats: { ...floating, backgroundColor: colors.surface },
  selected: { borderColor: colors.actionPressed, backgroundColor: tones.green.fill },
  pressed: { backgroundColor: colors.border },
  label: { flexShrink: 1 },
});
