import { SECOND_MS } from '@ride-hailing/domain/timings';
import type { Clock } from '../../platform/clock';
import { createQueue } from '../../platform/queue';

/** Node has four worker threads, and files and compression need one. */
export const ROUTER_THREADS = 3;

const PATIENCE = {
  /** A bill cannot be put off, and must not depend on the load. */
  BILL: { mostAhead: Infinity, mostWaitMs: Infinity },
  /** Well inside the app's time-out. */
  QUOTE: { mostAhead: 1000, mostWaitMs: 3 * SECOND_MS },
  /** The straight line will do. */
  ETA: { mostAhead: 30, mostWaitMs: SECOND_MS },
};
export type Errand = keyof typeof PATIENCE;

const queue = createQueue(ROUTER_THREADS);

export function queueForRouter<Answer>(
  clock: Clock,
  errand: Errand,
  calls: (() => Promise<Answer>)[],
): Promise<Answer[]> {
  return queue(clock, PATIENCE[errand], calls);
}
