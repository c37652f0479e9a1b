import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from './routes';

/** The browser's Back button follows the screens, while the address stays put and holds nothing personal. */
export function linkingOptions(): LinkingOptions<Routes> {
  return {
    prefixes: [],
    getPathFromState: () => window.location.pathname,
    getStateFromPath: () => undefined,
  };
}
