import { SECOND_MS } from '@ride-hailing/domain/timings';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Animated, Easing, PanResponder, View } from 'react-native';
import { useReducedMotion } from '../../theme/motion';
import { durationsMs } from '../../theme/theme';
import { heightWithin, stopAfterRelease, type DraggedSurfaceProps } from './sheet-stops';

export { Fragment as GestureRoot } from 'react';

/** A browser has one thread, so Gesture Handler and Reanimated would only add to its download. */
export function DraggedSurface(props: DraggedSurfaceProps): ReactElement {
  const { lowest, resting, highest, grip, children, style, onHeight } = props;
  const reducedMotion = useReducedMotion();
  const [limit] = useState(() => new Animated.Value(resting));
  const heights = useRef({ now: resting, atGrab: resting });

  useEffect(() => limit.setValue(resting), [limit, resting]);

  const { panHandlers } = useMemo(() => {
    const stops = { lowest, resting, highest };
    // eslint-disable-next-line react-hooks/refs -- PanResponder only keeps these handlers, and calls them on touches
    return PanResponder.create({
      // At the press, since a mouse has left the grip by its first move.
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => {
        heights.current.atGrab = heights.current.now;
      },
      onPanResponderMove: (_, { dy }) => limit.setValue(heightWithin(stops, heights.current.atGrab - dy)),
      onPanResponderRelease: (_, { dy, vy }) =>
        Animated.timing(limit, {
          toValue: stopAfterRelease(stops, heights.current.atGrab - dy, vy * SECOND_MS),
          duration: reducedMotion ? 0 : durationsMs.normal,
          easing: Easing.out(Easing.cubic),
          useNativeDriver: false,
        }).start(),
    });
  }, [limit, lowest, resting, highest, reducedMotion]);

  return (
    <Animated.View
      testID="sheet"
      style={[style, { maxHeight: limit }]}
      onLayout={({ nativeEvent: { layout } }) => {
        heights.current.now = layout.height;
        onHeight(layout.height);
      }}
    >
      <View {...panHandlers}>{grip}</View>
      {children}
    </Animated.View>
  );
}
