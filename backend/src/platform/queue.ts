import { Refusal } from '@ride-hailing/domain/refusal';
import pLimit from 'p-limit';
import type { Clock } from './clock';

const RETRY_IN_S = 2;

export const busy = (): Refusal => new Refusal('BUSY', { retryInS: RETRY_IN_S });

/** How long a queue a caller joins, and how long it stays. Past either, it is refused with BUSY. */
export interface Patience {
  mostAhead: number;
  mostWaitMs: number;
}

/** Runs one caller's calls side by side. They join the queue together or not at all, so none is wasted. */
export type Queue = <Answer>(
  clock: Clock,
  patience: Patience,
  calls: (() => Promise<Answer>)[],
) => Promise<Answer[]>;

export function createQueue(callsAtOnce: number): Queue {
  const limit = pLimit(callsAtOnce);
  return async (clock, { mostAhead, mostWaitMs }, calls) => {
    if (limit.pendingCount >= mostAhead) throw busy();
    const givesUpAt = clock.now() + mostWaitMs;
    return Promise.all(
      calls.map((call) => limit(() => (clock.now() > givesUpAt ? Promise.reject(busy()) : call()))),
    );
  };
}
