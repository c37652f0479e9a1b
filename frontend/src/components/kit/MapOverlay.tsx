import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { column, space } from '../../theme/theme';
import { useEdgeInsets } from './use-edge-insets';

interface MapOverlayProps {
  children: ReactNode;
  onLayout?: ViewProps['onLayout'];
}

/** Holds what floats at the top of a map, clear of the status bar. Touches between its children reach the map. */
export function MapOverlay({ children, onLayout }: MapOverlayProps): ReactElement {
  const { top } = useEdgeInsets();
  return (
    <View style={styles.edge} onLayout={onLayout}>
      <View style={[styles.content, { paddingTop: top + space.md }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  content: { ...column, gap: space.sm, paddingHorizontal: space.lg, pointerEvents: 'box-none' },
});
