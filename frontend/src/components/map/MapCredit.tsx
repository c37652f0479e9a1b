import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, sizes, space } from '../../theme/theme';
import { Text } from '../kit/Text';

/** Sits just above the sheet, clear of the recentre button. */
export function MapCredit({ text, bottom }: { text: string; bottom: number }): ReactElement {
  return (
    <View style={[styles.edge, { bottom: bottom + space.xs }]}>
      <Text variant="label" color="secondary" style={styles.credit}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  credit: {
    ...column,
    paddingLeft: space.xl,
    paddingRight: sizes.touch + space.xl,
    fontSize: 10,
    lineHeight: 12,
    fontWeight: '400',
  },
});
