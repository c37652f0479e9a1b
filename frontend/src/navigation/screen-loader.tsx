import { LATER_SCREENS, type LaterScreens } from './later-screens';

export function laterScreen<Name extends keyof LaterScreens>(name: Name): LaterScreens[Name] {
  return LATER_SCREENS[name];
}

export function loadLaterScreens(): void {
  // A phone's bundle holds every screen already.
}
