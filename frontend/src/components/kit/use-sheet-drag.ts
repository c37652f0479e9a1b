import { useEffect, useMemo, useRef, useState } from 'react';
import { Animated, Easing, PanResponder, type GestureResponderHandlers } from 'react-native';
import { useReducedMotion } from '../../theme/motion';
import { durationsMs } from '../../theme/theme';

const DRAG_THRESHOLD = 4;
/** A release counts as if the finger had kept its speed for this long, so that a flick reaches the next stop. */
const MOMENTUM_MS = 200;

interface SheetDrag {
  /** The most height that the sheet may take now. */
  limit: Animated.Value;
  handlers: GestureResponderHandlers;
  /** Tell it the sheet's height, where the next drag starts. */
  recordHeight: (height: number) => void;
}

/** Lets a finger move a sheet between three heights; it starts at `resting`. */
export function useSheetDrag(lowest: number, resting: number, highest: number): SheetDrag {
  const reducedMotion = useReducedMotion();
  const [limit] = useState(() => new Animated.Value(resting));
  const heights = useRef({ now: resting, atGrab: resting });

  useEffect(() => limit.setValue(resting), [limit, resting]);

  return useMemo(() => {
    const settle = (wanted: number): void =>
      Animated.timing(limit, {
        toValue: [lowest, highest].reduce(
          (best, stop) => (Math.abs(stop - wanted) < Math.abs(best - wanted) ? stop : best),
          resting,
        ),
        duration: reducedMotion ? 0 : durationsMs.normal,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: false,
      }).start();
    // eslint-disable-next-line react-hooks/refs -- PanResponder only keeps these handlers, and calls them on touches
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dy }) => Math.abs(dy) > DRAG_THRESHOLD,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => {
        heights.current.atGrab = heights.current.now;
      },
      onPanResponderMove: (_, { dy }) =>
        limit.setValue(Math.max(lowest, Math.min(highest, heights.current.atGrab - dy))),
      onPanResponderRelease: (_, { dy, vy }) => settle(heights.current.atGrab - dy - vy * MOMENTUM_MS),
    });
    const recordHeight = (height: number): void => {
      heights.current.now = height;
    };
    return { limit, handlers: panHandlers, recordHeight };
  }, [limit, lowest, resting, highest, reducedMotion]);
}
