import type { ImportRequest } from './import-job';

const LINE_EVERY_MS = 5000;

/** Takes the share of a step that is done, from 0 to 1. */
export type Advance = (share: number) => void;

/**
 * Announces a step of an import, then says how far it has got every few seconds. The timer cannot fire during
 * a long loop, so the loop itself has to call `advance`.
 */
export async function inStep<Result>(
  report: ImportRequest['report'],
  title: string,
  work: (advance: Advance) => Result | Promise<Result>,
): Promise<Result> {
  const startedAt = performance.now();
  let saidAt = startedAt;
  let done: number | undefined;
  function sayIfDue(): void {
    const now = performance.now();
    if (now - saidAt < LINE_EVERY_MS) return;
    saidAt = now;
    const seconds = `${Math.round((now - startedAt) / 1000)} s`;
    report(`  ${done === undefined ? `${seconds} so far` : `${Math.floor(done * 100)}% after ${seconds}`}`);
  }
  report(title);
  const timer = setInterval(sayIfDue, LINE_EVERY_MS / 10);
  try {
    return await work((share) => {
      done = share;
      sayIfDue();
    });
  } finally {
    clearInterval(timer);
  }
}
