import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, column, floating, radius, space } from '../../theme/theme';
import { useFooterRule } from './use-footer-rule';

export const SHEET_SURFACE = {
  ...column,
  ...floating,
  flexShrink: 1,
  borderTopLeftRadius: radius.sheet,
  borderTopRightRadius: radius.sheet,
  backgroundColor: colors.surface,
} as const satisfies ViewStyle;

interface SheetBodyProps {
  children: ReactNode;
  footer?: ReactNode;
  /** The room to leave for the home bar. */
  bottom: number;
  onFooterLayout?: ViewProps['onLayout'];
}

/** What is inside every sheet: content that scrolls, and a footer that stays in view. */
export function SheetBody({ children, footer, bottom, onFooterLayout }: SheetBodyProps): ReactElement {
  const { measures, rule } = useFooterRule();
  return (
    <>
      <ScrollView
        {...measures}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View
        style={[
          Boolean(footer) && [styles.footer, rule],
          { paddingBottom: bottom + (footer ? space.lg : space.xs) },
        ]}
        onLayout={onFooterLayout}
      >
        {footer}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.md },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.sm },
});
