import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The room to leave for the status bar and the home bar. A visible tab bar already covers the latter. */
export function useEdgeInsets(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return { top, bottom: tabBarHeight ? 0 : bottom };
}
