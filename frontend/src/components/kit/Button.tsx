import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, space, textColors, tones, type TextColor } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Paint {
  fill: string;
  pressed: string;
  text: TextColor;
  outline?: string;
}

const PAINTS = {
  primary: { fill: colors.action, pressed: colors.actionPressed, text: 'ink' },
  secondary: { fill: colors.surface, pressed: colors.muted, text: 'ink', outline: colors.ink },
  danger: { fill: colors.surface, pressed: tones.red.fill, text: 'red', outline: colors.danger },
  muted: { fill: colors.muted, pressed: colors.border, text: 'ink' },
  link: { fill: 'transparent', pressed: colors.muted, text: 'green' },
  dangerLink: { fill: 'transparent', pressed: tones.red.fill, text: 'red' },
} as const satisfies Record<string, Paint>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof PAINTS;
  icon?: IconName;
  /** 44 high instead of 56. */
  compact?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function disabledPaint({ fill }: Paint): Paint {
  const quiet = fill === 'transparent' ? fill : colors.muted;
  return { fill: quiet, pressed: quiet, text: 'secondary' };
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, compact, disabled, busy, style } = props;
  const paint: Paint = disabled && !busy ? disabledPaint(PAINTS[variant]) : PAINTS[variant];
  return (
    <Tappable
      role="button"
      aria-label={label}
      action={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        {
          backgroundColor: pressed ? paint.pressed : paint.fill,
          borderColor: paint.outline ?? 'transparent',
        },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={textColors[paint.text]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={paint.text} />
      )}
      <Text variant={compact ? 'captionStrong' : 'strong'} color={paint.text} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1.5,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.md, borderRadius: radius.small },
  label: { flexShrink: 1 },
});
