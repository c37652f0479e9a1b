import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { textColors, typography, type TextColor, type TextVariant } from '../../theme/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  centered?: boolean;
  /** Fixed-width digits, for money and timers. */
  numeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  centered,
  numeric,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      // Large type is already legible, and would not fit a phone at the system's largest setting.
      maxFontSizeMultiplier={typography[variant].fontSize > typography.body.fontSize ? 1.3 : 2}
      {...rest}
      style={[
        variants[variant],
        { color: textColors[color] },
        centered && styles.centered,
        numeric && styles.numeric,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
