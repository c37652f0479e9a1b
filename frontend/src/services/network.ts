import NetInfo from '@react-native-community/netinfo';
import { addressOf } from '@ride-hailing/domain/api/address';
import { SERVER_URL } from './server-address';

/** Reports whether the phone has a network, now and at each change. Returns the function that stops it. */
export function watchNetwork(report: (hasNetwork: boolean) => void): () => void {
  // Left alone, NetInfo probes an address of Google's.
  NetInfo.configure({
    reachabilityUrl: SERVER_URL + addressOf('GET /health').path,
    reachabilityTest: async (response) => response.ok,
  });
  return NetInfo.addEventListener((state) => report(state.isConnected !== false));
}

/** Reads the network's state afresh, and reports it to the watcher. */
export function refreshNetwork(): void {
  NetInfo.refresh().catch(() => undefined);
}
