import { useState } from 'react';
import { StyleSheet, type ScrollViewProps, type ViewStyle } from 'react-native';
import { colors } from '../../theme/theme';

interface FooterRule {
  /** For the scroll view. */
  measures: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
  /** For the footer under it. */
  rule: ViewStyle;
}

/** Draws a footer's top edge while content runs on beneath it, so that a cut line reads as "scroll for more". */
export function useFooterRule(): FooterRule {
  const [shownHeight, setShownHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    measures: {
      onLayout: ({ nativeEvent }) => setShownHeight(nativeEvent.layout.height),
      onContentSizeChange: (_, height) => setContentHeight(height),
    },
    rule: contentHeight > Math.ceil(shownHeight) ? styles.drawn : styles.clear,
  };
}

const styles = StyleSheet.create({
  drawn: { borderTopWidth: 1, borderTopColor: colors.border },
  clear: { borderTopWidth: 1, borderTopColor: 'transparent' },
});
