import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durationsMs, space } from '../../theme/theme';
import { heightWithin, stopAfterRelease, type DraggedSurfaceProps } from './sheet-stops';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

/** A finger must move this far before the sheet follows it. */
const DRAG_THRESHOLD = 4;
// Reanimated skips the animation by itself when the phone asks for reduced motion.
const SETTLING = { duration: durationsMs.normal, easing: Easing.out(Easing.cubic) };

/** The drag runs on the UI thread, so it follows the finger while JavaScript is busy with a ping. */
export function DraggedSurface(props: DraggedSurfaceProps): ReactElement {
  const { lowest, resting, highest, grip, children, style, onHeight } = props;
  const limit = useSharedValue(resting);
  const height = useSharedValue(resting);
  const heightAtGrab = useSharedValue(resting);
  const limited = useAnimatedStyle(() => ({ maxHeight: limit.get() }));

  useEffect(() => limit.set(resting), [limit, resting]);

  const pan = useMemo(() => {
    const stops = { lowest, resting, highest };
    return Gesture.Pan()
      .withTestId('sheet-drag')
      .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(() => heightAtGrab.set(height.get()))
      .onUpdate(({ translationY }) => limit.set(heightWithin(stops, heightAtGrab.get() - translationY)))
      .onEnd(({ translationY, velocityY }) =>
        limit.set(
          withTiming(stopAfterRelease(stops, heightAtGrab.get() - translationY, velocityY), SETTLING),
        ),
      );
  }, [limit, height, heightAtGrab, lowest, resting, highest]);

  return (
    <Animated.View
      testID="sheet"
      style={[style, limited]}
      onLayout={({ nativeEvent: { layout } }) => {
        height.set(layout.height);
        onHeight(layout.height);
      }}
    >
      <GestureDetector gesture={pan}>
        <View hitSlop={space.md}>{grip}</View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}
