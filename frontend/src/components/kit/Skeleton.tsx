import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { NATIVE_DRIVER, useReducedMotion } from '../../theme/motion';
import { colors, durationsMs, radius, space } from '../../theme/theme';

/** Grey blocks in the place of rows that are loading for the first time. */
export function Skeleton({ rows = 1, height = 64 }: { rows?: number; height?: number }): ReactElement {
  const { t } = useTranslation();
  const reducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0.7));

  useEffect(() => {
    if (reducedMotion) return;
    const fades = [0.3, 0.7].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: 2 * durationsMs.slow, useNativeDriver: NATIVE_DRIVER }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reducedMotion]);

  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={[styles.list, { opacity }]}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  block: { borderRadius: radius.button, backgroundColor: colors.border },
});
