import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, column, sizes, space } from '../../theme/theme';
import { Text } from '../kit/Text';

/** Sits just above the sheet, clear of the recentre button. */
export function MapCredit({ text, bottom }: { text: string; bottom: number }): ReactElement {
  return (
    <View style={[styles.edge, { bottom: bottom + space.xs }]}>
      <View style={styles.line}>
        <Text variant="label" color="secondary" style={styles.credit}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  line: { ...column, alignItems: 'flex-start', paddingLeft: space.lg, paddingRight: sizes.touch + space.xl },
  credit: {
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: `${colors.surface}E6`,
    fontSize: 10,
    lineHeight: 12,
    fontWeight: '400',
  },
});
