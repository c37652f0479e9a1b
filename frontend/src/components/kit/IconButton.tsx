import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, floating, radius, sizes, type TextColor } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const FILLS = {
  plain: ['transparent', colors.muted],
  muted: [colors.muted, colors.border],
  action: [colors.action, colors.actionPressed],
  floating: [colors.surface, colors.muted],
} as const;

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** `floating` is for use over the map. */
  variant?: keyof typeof FILLS;
  color?: TextColor;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, variant = 'muted', color, size = sizes.touch, disabled, style } = props;
  const [resting, held] = FILLS[variant];
  return (
    <Tappable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { width: size, height: size, backgroundColor: pressed ? held : resting },
        variant === 'floating' && floating,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  disabled: { opacity: 0.4 },
});
