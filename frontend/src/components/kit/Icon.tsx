import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, textColors, tones, type TextColor, type Tone } from '../../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
  /** A fill from the theme, for an icon that is a shape rather than a sign, such as a star. */
  fill?: string;
}

/** Always decoration: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'ink', fill }: IconProps): ReactElement {
  return (
    <View aria-hidden style={[styles.centre, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={fill ?? textColors[color]} />
    </View>
  );
}

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted disc, which leads rows and empty states. */
export function IconDisc({ name, tone = 'neutral', size = 40 }: IconDiscProps): ReactElement {
  return (
    <View
      style={[styles.centre, styles.disc, { width: size, height: size, backgroundColor: tones[tone].fill }]}
    >
      <Icon name={name} size={size / 2} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radius.round },
});
