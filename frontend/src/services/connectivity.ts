import { REQUEST_TIMEOUT_MS } from '@ride-hailing/domain/timings';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isOffline, useConnection } from '../store/connection';
import { checkHealth } from './api/service';
import { retryDelayMs } from './backoff';
import { refreshNetwork, watchNetwork } from './network';
import { checkLink } from './socket';

const CALM_MS = 2 * REQUEST_TIMEOUT_MS;

/** Keeps the connection store true, and asks `/health` until a silent server answers again. */
export function watchConnectivity(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let failures = 0;
  let probedAt = 0;

  function probeLater(): void {
    clearTimeout(timer);
    const { hasNetwork, serverAnswers } = useConnection.getState();
    if (isStopped || serverAnswers || !hasNetwork) return;
    // The count outlives a brief recovery, or a server that answers only /health would be asked several times a second.
    if (Date.now() - probedAt > CALM_MS) failures = 0;
    timer = setTimeout(() => {
      probedAt = Date.now();
      checkHealth().catch(probeLater);
    }, retryDelayMs(failures++));
  }

  const stopStore = useConnection.subscribe((now, before) => {
    onlineManager.setOnline(!isOffline(now));
    if (now.hasNetwork !== before.hasNetwork || now.serverAnswers !== before.serverAnswers) probeLater();
  });
  const stopNetwork = watchNetwork((hasNetwork) => {
    useConnection.setState({ hasNetwork });
    // From Wi-Fi to mobile data the phone has a network throughout, and its socket is dead.
    checkLink();
  });
  const focus = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') refreshNetwork();
  });

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopStore();
    stopNetwork();
    focus.remove();
  };
}
