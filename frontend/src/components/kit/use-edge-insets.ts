import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TabBarShown = createContext(false);

/** The room to leave for the status bar and the home bar. A tab bar already keeps content off the latter. */
export function useEdgeInsets(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  return { top, bottom: useContext(TabBarShown) ? 0 : bottom };
}
