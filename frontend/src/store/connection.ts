import { create } from 'zustand';

interface ConnectionState {
  /** The phone has Wi-Fi or mobile data. */
  hasNetwork: boolean;
  /** The latest call got an answer within the time-out. */
  serverAnswers: boolean;
  socketConnected: boolean;
}

export const useConnection = create<ConnectionState>()(() => ({
  hasNetwork: true,
  serverAnswers: true,
  socketConnected: false,
}));

export function isOffline(state: ConnectionState = useConnection.getState()): boolean {
  return !state.hasNetwork || !state.serverAnswers;
}

/** True while the Offline bar shows and writes are disabled. */
export function useIsOffline(): boolean {
  return useConnection(isOffline);
}
