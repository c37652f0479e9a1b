import { AppState } from 'react-native';

/** Behind another app, under a locked screen, or started by the system with no screen at all. */
export function isAway(): boolean {
  return AppState.currentState === 'background';
}

/** Calls back each time the app comes to the front. Returns the function that stops listening. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
