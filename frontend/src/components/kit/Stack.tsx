import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave, and lets long text inside wrap. */
  grow?: boolean;
}

/** Children one under another, evenly spaced. */
export function Stack({ gap = 'md', grow, style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[gap !== 'none' && { gap: space[gap] }, grow && styles.grow, style]} />;
}

/** Children side by side, centred on one line. `spread` pushes them to the two ends. */
export function Row({ spread, style, ...rest }: StackProps & { spread?: boolean }): ReactElement {
  return <Stack {...rest} style={[styles.row, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
});
