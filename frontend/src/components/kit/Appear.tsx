import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { NATIVE_DRIVER, useReducedMotion } from '../../theme/motion';
import { durationsMs } from '../../theme/theme';

interface AppearProps extends ViewProps {
  /** How far below its place it starts; negative is above. */
  fromY: number;
}

/** A view that slides into place when it is mounted. */
export function Appear({ fromY, style, ...rest }: AppearProps): ReactElement {
  const reducedMotion = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(reducedMotion ? 0 : fromY));

  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: durationsMs.normal,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: NATIVE_DRIVER,
    });
    slide.start();
    return () => slide.stop();
  }, [translateY]);

  return <Animated.View {...rest} style={[style, { transform: [{ translateY }] }]} />;
}
