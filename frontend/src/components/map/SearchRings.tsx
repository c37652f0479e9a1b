import type { Point } from '@ride-hailing/domain/geo';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { NATIVE_DRIVER, useReducedMotion } from '../../theme/motion';
import { colors, radius } from '../../theme/theme';
import { LAYERS } from './layers';
import { MapPin } from './MapSurface';

const SPREAD_MS = 2700;
const PHASES = [1 / 6, 1 / 2, 5 / 6];
const SIZE = 240;

/** Three rings that spread from the pickup. With reduced motion they stand still. */
export function SearchRings({ at }: { at: Point }): ReactElement {
  const reducedMotion = useReducedMotion();
  const [cycle] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (reducedMotion) return undefined;
    const timing = { toValue: 1, duration: SPREAD_MS, easing: Easing.linear, useNativeDriver: NATIVE_DRIVER };
    const loop = Animated.loop(Animated.timing(cycle, timing));
    loop.start();
    return (): void => loop.stop();
  }, [cycle, reducedMotion]);

  return (
    <MapPin at={at} layer={LAYERS.rings} animated={!reducedMotion}>
      <View style={styles.area}>
        {PHASES.map((phase) => {
          const scale = Animated.modulo(Animated.add(cycle, phase), 1);
          const opacity = scale.interpolate({ inputRange: [0, 1], outputRange: [1, 0] });
          return <Animated.View key={phase} style={[styles.ring, { opacity, transform: [{ scale }] }]} />;
        })}
      </View>
    </MapPin>
  );
}

const styles = StyleSheet.create({
  area: { width: SIZE, height: SIZE },
  ring: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.actionPressed,
    backgroundColor: `${colors.action}47`,
  },
});
