import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tones, type TextVariant, type Tone } from '../../theme/theme';
import { Stack } from './Stack';
import { Text } from './Text';

interface TileProps {
  label: string;
  /** One figure, or one a line where there are several currencies. */
  value: string;
  tone?: Tone;
  variant?: TextVariant;
}

/** A figure over its name. Tiles in a `Row` share its width. */
export function Tile({ label, value, tone = 'neutral', variant = 'title' }: TileProps): ReactElement {
  return (
    <Stack gap="xs" grow style={[styles.tile, { backgroundColor: tones[tone].fill }]}>
      <Text variant={variant} color={tones[tone].text} numeric>
        {value}
      </Text>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'stretch', padding: space.md, borderRadius: radius.button },
});
