import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { colors, column, space } from '../../theme/theme';
import { Header, type HeaderProps } from './Header';
import { useEdgeInsets } from './use-edge-insets';
import { useFooterRule } from './use-footer-rule';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself; it then gets no padding. */
  scrolls?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** A white page: header, padded content that scrolls, and a pinned footer. */
export function Screen({
  children,
  footer,
  scrolls = true,
  refreshControl,
  ...header
}: ScreenProps): ReactElement {
  const insets = useEdgeInsets();
  const { measures, rule } = useFooterRule();
  const bottom = { paddingBottom: insets.bottom + space.lg };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {(header.title || header.onBack) && <Header {...header} />}
      {scrolls ? (
        <ScrollView
          {...measures}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, !footer && bottom]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixed}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, rule, bottom]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { ...column, flexGrow: 1, gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.sm },
  fixed: { ...column, flex: 1 },
  footer: { ...column, gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.md },
});
