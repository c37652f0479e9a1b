import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isOffline, useConnection } from '../store/connection';
import { checkHealth } from './api/service';
import { retryDelayMs } from './backoff';
import { watchNetwork } from './network';

/** Keeps the connection store true, and asks `/health` until a silent server answers again. */
export function watchConnectivity(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function probeLater(failures: number): void {
    clearTimeout(timer);
    const { hasNetwork, serverAnswers } = useConnection.getState();
    if (isStopped || serverAnswers || !hasNetwork) return;
    timer = setTimeout(() => checkHealth().catch(() => probeLater(failures + 1)), retryDelayMs(failures));
  }

  const stopStore = useConnection.subscribe((now, before) => {
    onlineManager.setOnline(!isOffline(now));
    if (now.hasNetwork !== before.hasNetwork || now.serverAnswers !== before.serverAnswers) probeLater(0);
  });
  const stopNetwork = watchNetwork((hasNetwork) => useConnection.setState({ hasNetwork }));
  const focus = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopStore();
    stopNetwork();
    focus.remove();
  };
}
