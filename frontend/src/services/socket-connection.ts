import { REQUEST_TIMEOUT_MS } from '@ride-hailing/domain/timings';
import { isOffline, useConnection } from '../store/connection';
import { useSession } from '../store/session';
import { checkHealth } from './api/service';
import { retryDelayMs } from './backoff';
import { checkLink, socket } from './socket';
import { currentAccessToken, renewAccessToken } from './token-refresh';

/** Connects, and reconnects after any loss or refusal, until the returned function is called. */
export function keepSocketConnected(): () => void {
  const userId = useSession.getState().user?.id;
  let isStopped = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let token = '';
  let isTokenRefused = false;

  async function connect(): Promise<void> {
    clearTimeout(timer);
    if (socket.connected || !useConnection.getState().hasNetwork) return;
    try {
      token = await (isTokenRefused ? renewAccessToken(token, userId) : currentAccessToken(userId));
    } catch {
      return retryLater();
    }
    if (isStopped || socket.connected) return;
    isTokenRefused = false;
    socket.auth = { token };
    // The library times out only the transport, not a handshake whose answer is lost.
    clearTimeout(timer);
    timer = setTimeout(connect, 2 * REQUEST_TIMEOUT_MS);
    // Closing first abandons an attempt that is still under way, so that there is one handshake at a time.
    socket.disconnect().connect();
  }

  function retryLater(): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(connect, retryDelayMs(failures++));
  }

  function onConnect(): void {
    failures = 0;
    clearTimeout(timer);
    useConnection.setState({ socketConnected: true, serverAnswers: true });
  }

  function onDisconnect(): void {
    // The library would send these after the next connect, when an accept or a fix is no longer true.
    socket.sendBuffer = [];
    useConnection.setState({ socketConnected: false });
    retryLater();
  }

  function onConnectError(error: Error): void {
    isTokenRefused = error.message === 'UNAUTHENTICATED';
    // A failed check raises the Offline bar on a screen that is making no calls of its own.
    if (!isTokenRefused && !isOffline()) checkHealth().catch(() => undefined);
    retryLater();
  }

  socket.on('connect', onConnect).on('disconnect', onDisconnect).on('connect_error', onConnectError);
  const stopWatching = useConnection.subscribe((now, before) => {
    if (!now.hasNetwork && before.hasNetwork) socket.disconnect();
    else if (!isOffline(now) && isOffline(before)) void connect();
    else if (!now.serverAnswers && before.serverAnswers) checkLink();
  });
  void connect();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopWatching();
    socket.disconnect();
    socket.off('connect', onConnect).off('disconnect', onDisconnect).off('connect_error', onConnectError);
  };
}
