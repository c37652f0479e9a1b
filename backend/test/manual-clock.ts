import type { Clock } from '../src/platform/clock';

export interface TestClock extends Clock {
  /** Jumps ahead, and resolves once each task that fell due has run. */
  advance(ms: number): Promise<void>;
}

/** A clock that tests can move. Between jumps it stands still. */
export function testClock(): TestClock {
  const startedAt = Date.now();
  const timers = new Set<{ at: number; fire(): unknown }>();
  let skippedMs = 0;
  const now = () => startedAt + skippedMs;
  return {
    now,
    after(delayMs, task) {
      const cancel = () => {
        timers.delete(timer);
      };
      const fire = () => {
        cancel();
        return task();
      };
      const timer = { at: now() + delayMs, fire };
      timers.add(timer);
      return cancel;
    },
    async advance(ms) {
      skippedMs += ms;
      const due = [...timers].filter(({ at }) => at <= now()).sort((a, b) => a.at - b.at);
      for (const timer of due) if (timers.has(timer)) await timer.fire();
    },
  };
}
