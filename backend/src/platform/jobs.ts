import type { Clock } from './clock';
import { rootCause, type Log } from './log';
import { isOutage } from './outage';

/** Work outside a request. Failures are logged, and a shutdown waits for what is running. */
export interface Jobs {
  /** Runs a task now, without making the caller wait. */
  start(name: string, task: () => unknown): Promise<void>;
  /** Repeats a task, pausing `pauseMs` between the end of one run and the start of the next. */
  every(name: string, pauseMs: number, task: () => unknown): void;
  /** Resolves once nothing is running. */
  idle(): Promise<void>;
  stop(): Promise<void>;
}

export function createJobs(clock: Clock, log: Log): Jobs {
  const running = new Set<Promise<void>>();
  const cancels = new Map<string, () => void>();
  let stopped = false;

  function start(name: string, task: () => unknown): Promise<void> {
    const run = (async () => void (await task()))()
      // An outage is logged once, where it is noticed.
      .catch(
        (error: unknown) =>
          void (isOutage(rootCause(error)) || log.error({ err: error, job: name }, 'job failed')),
      )
      .finally(() => running.delete(run));
    running.add(run);
    return run;
  }

  function every(name: string, pauseMs: number, task: () => unknown): void {
    if (stopped) return;
    cancels.set(
      name,
      clock.after(pauseMs, () => start(name, task).then(() => every(name, pauseMs, task))),
    );
  }

  async function idle(): Promise<void> {
    while (running.size > 0) await Promise.all(running);
  }

  function stop(): Promise<void> {
    stopped = true;
    for (const cancel of cancels.values()) cancel();
    return idle();
  }

  return { start, every, idle, stop };
}
