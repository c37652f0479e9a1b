import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, floating, radius, space, tones, type Tone } from '../../theme/theme';
import { Tappable } from './Tappable';

interface CardProps {
  children: ReactNode;
  /** Tinted instead of outlined. */
  tone?: Tone;
  /** With a shadow, for use over the map. */
  floats?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  tone,
  floats,
  onPress,

  style,
}: CardProps): ReactElement {
  const look = [
    styles.card,
    tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].fill },
    floats && styles.floats,
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Tappable
      role="button"

      onPress={onPress}
      style={({ pressed }) => [look, pressed && styles.pressed]}
    >
      {children}
    </Tappable>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floats: { ...floating, borderWidth: 0 },
  pressed: { backgroundColor: colors.muted },
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.border },
});
