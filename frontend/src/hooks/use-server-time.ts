import { SECOND_MS } from '@ride-hailing/domain/timings';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { serverNow } from '../services/server-clock';

/** The server's time, re-rendering at each tick. Use it in the small component that shows the countdown. */
export function useServerNow(tickMs: number = SECOND_MS): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return now;
}

/** Whether a moment on the server's clock has come. It re-renders only when the answer changes. */
export function useHasPassed(moment: number | null): boolean {
  return useSyncExternalStore(everySecond, () => moment !== null && serverNow() >= moment);
}

function everySecond(check: () => void): () => void {
  const timer = setInterval(check, SECOND_MS);
  return () => clearInterval(timer);
}
