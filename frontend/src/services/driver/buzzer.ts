import { Vibration } from 'react-native';

/** Vibrates until the returned function is called. A haptic tick would go unfelt in a dashboard mount. */
export function buzz(): () => void {
  Vibration.vibrate([0, 400, 1600], true);
  return () => Vibration.cancel();
}
