import { isOffline, useConnection } from '../store/connection';
import { takePosition } from '../store/live-position';
import { useSession } from '../store/session';
import { fetchAccount } from './api/accounts';
import { onForeground } from './app-state';
import { applyRide } from './apply-ride';
import { createLocalPushGateway } from './push-gateway';
import { QUERY_KEYS, queryClient, refreshQueries } from './query-client';
import { createResyncer } from './resync';
import { runRideAlerts } from './ride-alerts';
import { checkLink, onServerEvent, onSocketConnect } from './socket';
import { keepSocketConnected } from './socket-connection';
import { stopAll } from './stop-all';

function refreshDriver(): void {
  void refreshQueries('account', 'driver');
}

/** Such a driver sits watching the screen, and may have been verified while the link was down. */
function isAwaitingVerification(): boolean {
  const status = useSession.getState().user?.driverStatus;
  return status === 'PENDING' || status === 'SUSPENDED';
}

/** What runs for as long as someone is signed in. Returns the function that stops it. */
export function runLiveSession(): () => void {
  const resync = createResyncer();
  const stopOnForeground = onForeground(() => {
    checkLink();
    resync.request();
    // Tells a tab whether its tokens are still this person's. As a query, it shares the call of a screen that asks too.
    void queryClient.prefetchQuery({ queryKey: QUERY_KEYS.account, queryFn: fetchAccount, staleTime: 0 });
  });
  const stops = [
    onServerEvent('ride:status', applyRide),
    onServerEvent('driver:location', takePosition),
    onServerEvent('share:ended', () => void refreshQueries('shareLink')),
    onServerEvent('driver:changed', refreshDriver),
    onSocketConnect(resync.request),
    onSocketConnect(() => isAwaitingVerification() && refreshDriver()),
    // HTTP can time out and recover under a socket that never noticed.
    useConnection.subscribe((now, before) => {
      if (isOffline(before) && !isOffline(now) && before.socketConnected) resync.request();
    }),
    keepSocketConnected(),
    runRideAlerts(createLocalPushGateway()),
    resync.stop,
    stopOnForeground,
  ];
  fetchAccount().catch(() => undefined);
  return stopAll(stops);
}
