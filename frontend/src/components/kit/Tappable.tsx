import { useState, type ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports -- every other control is built on this one
import { Pressable, StyleSheet, type PressableProps } from 'react-native';
import { useIsSettling } from './settling';

interface TappableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  /** Names what a tap does, on a control that must not do it twice or take a tap meant for what it did before. */
  action?: string;
}

/**
 * A `Pressable` that ignores a tap which was aimed at something else: the second half of a double tap, or one that was
 * on its way when the screen changed. It looks the same meanwhile.
 */
export function Tappable({ onPress, action, style, ...rest }: TappableProps): ReactElement {
  const [taps, setTaps] = useState(0);
  const isSettling = useIsSettling(`${taps} ${action}`);
  const press = (): void => {
    if (isSettling) return;
    if (action !== undefined) setTaps(taps + 1);
    onPress();
  };
  return (
    <Pressable
      {...rest}
      onPress={press}
      style={(state) => [typeof style === 'function' ? style(state) : style, isSettling && styles.settling]}
    />
  );
}

// No pressed look for a tap that will not count.
const styles = StyleSheet.create({ settling: { pointerEvents: 'none' } });
