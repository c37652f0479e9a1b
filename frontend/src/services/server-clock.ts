import { number } from 'superstruct';
import { createSavedStore } from '../store/session-stores';

// Saved, so that an app reopened without signal still counts from the server's time.
const clock = createSavedStore('clock', { offsetMs: 0 }, { offsetMs: number() });

/** The server's time in ms since the epoch. Every countdown and time stamp uses it, since phone clocks are often wrong. */
export function serverNow(): number {
  return Date.now() + clock.getState().offsetMs;
}

/**
 * The server read its clock at some moment between sending and receiving. The offset moves only when that rules it
 * out, so slow replies do not make countdowns jump.
 */
export function noteServerTime(serverTime: number, sentAt: number, receivedAt: number): void {
  const { offsetMs } = clock.getState();
  if (serverTime < sentAt + offsetMs || serverTime > receivedAt + offsetMs) {
    clock.setState({ offsetMs: Math.round(serverTime - (sentAt + receivedAt) / 2) });
  }
}
