import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, space } from '../../theme/theme';
import { DraggedSurface } from './DraggedSurface';
import { SHEET_SURFACE, SheetBody } from './SheetBody';
import { useEdgeInsets } from './use-edge-insets';

const LOWEST_SHARE = 0.24;
const HIGHEST_SHARE = 0.92;
/** The handle and one row, which stay in view above the footer however low the sheet is pulled. */
const LEAST_ABOVE_FOOTER = 96;

interface SheetProps {
  children: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** The most of the window's height that it takes until it is dragged. */
  restingShare?: number;
  /** For fitting the map's camera above the sheet. */
  onHeightChange?: (height: number) => void;
}

/** The white sheet over a map. It is as tall as its content, up to a stop that the handle moves. */
export function Sheet({ children, footer, restingShare = 0.5, onHeightChange }: SheetProps): ReactElement {
  const insets = useEdgeInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const stopAt = (share: number): number => Math.max(share * windowHeight, footerHeight + LEAST_ABOVE_FOOTER);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.layer, { paddingTop: insets.top }]}>
      <DraggedSurface
        lowest={stopAt(LOWEST_SHARE)}
        resting={stopAt(restingShare)}
        highest={stopAt(HIGHEST_SHARE)}
        grip={
          <View style={styles.grip}>
            <View style={styles.handle} />
          </View>
        }
        style={SHEET_SURFACE}
        onHeight={(height) => onHeightChange?.(Math.round(height))}
      >
        <SheetBody
          footer={footer}
          bottom={insets.bottom}
          onFooterLayout={({ nativeEvent: { layout } }) => setFooterHeight(layout.height)}
        >
          {children}
        </SheetBody>
      </DraggedSurface>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  grip: { alignItems: 'center', paddingTop: space.sm, paddingBottom: space.md, userSelect: 'none' },
  handle: { width: 40, height: 4, borderRadius: radius.round, backgroundColor: colors.border },
});
