import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

/** A browser has no native animation driver, and warns when asked for one. */
export const NATIVE_DRIVER = Platform.OS !== 'web';

const useMotionSetting = create(() => ({ reduced: false }));

export function useReducedMotion(): boolean {
  return useMotionSetting((setting) => setting.reduced);
}

/** Follows the phone's "reduce motion" setting until the returned function is called. */
export function watchMotionSetting(): () => void {
  const record = (reduced: boolean): void => useMotionSetting.setState({ reduced });
  void AccessibilityInfo.isReduceMotionEnabled().then(record);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', record);
  return () => subscription.remove();
}
