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

/** Asks a question of the server's time each second, and re-renders only when the answer changes. */
export function useTimedAnswer<Answer extends string | boolean>(ask: (now: number) => Answer): Answer {
  return useSyncExternalStore(everySecond, () => ask(serverNow()));
}

export function useHasPassed(moment: number | null): boolean {
  return useTimedAnswer((now) => moment !== null && now >= moment);
}

function everySecond(check: () => void): () => void {
  const timer = setInterval(check, SECOND_MS);
  return () => clearInterval(timer);
}
