import { Refusal } from '@ride-hailing/domain/refusal';
import { SECOND_MS } from '@ride-hailing/domain/timings';
import pLimit from 'p-limit';
import type { Clock } from '../../platform/clock';

/** Node has four worker threads, and files and compression need one. */
export const ROUTER_THREADS = 3;
const RETRY_IN_S = 2;

/** How long a queue each kind of caller joins, and how long it stays. Past either, it is refused with BUSY. */
const PATIENCE = {
  /** A bill cannot be put off, and must not depend on the load. */
  BILL: { mostAhead: Infinity, mostWaitMs: Infinity },
  /** Well inside the app's time-out. */
  QUOTE: { mostAhead: 1000, mostWaitMs: 3 * SECOND_MS },
  /** The straight line will do. */
  ETA: { mostAhead: 30, mostWaitMs: SECOND_MS },
};
export type Errand = keyof typeof PATIENCE;

const limit = pLimit(ROUTER_THREADS);

/** Runs one caller's router calls side by side. They join the queue together or not at all, so none is wasted. */
export async function queueForRouter<Answer>(
  clock: Clock,
  errand: Errand,
  calls: (() => Promise<Answer>)[],
): Promise<Answer[]> {
  const { mostAhead, mostWaitMs } = PATIENCE[errand];
  const busy = (): Refusal => new Refusal('BUSY', { retryInS: RETRY_IN_S });
  if (limit.pendingCount >= mostAhead) throw busy();
  const givesUpAt = clock.now() + mostWaitMs;
  const whenDue = (call: () => Promise<Answer>): Promise<Answer> =>
    clock.now() > givesUpAt ? Promise.reject(busy()) : call();
  return Promise.all(calls.map((call) => limit(whenDue, call)));
}
