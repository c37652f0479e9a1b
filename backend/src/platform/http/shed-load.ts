import { SECOND_MS } from '@ride-hailing/domain/timings';
import { within } from '../clock';
import type { NodeContext } from '../context';
import { busy, createQueue, type Patience } from '../queue';

/** The length of the queue makes a refusal quick. The wait is for a stalled database, and ends before the app gives up. */
const PATIENCE: Patience = { mostAhead: 50, mostWaitMs: 6 * SECOND_MS };

/**
 * A `preHandler` for requests that start new work. They get in line for the database one at a time, so work under way
 * never waits behind a crowd of them, and those for whom there is no room are refused before anything is done.
 */
export function shedLoad({ clock, db }: Pick<NodeContext, 'clock' | 'db'>): () => Promise<void> {
  const queue = createQueue(1);
  return async () => {
    // The queue looks at the time only when it moves.
    if (!(await within(clock, PATIENCE.mostWaitMs, queue(clock, PATIENCE, [db.waitInLine])))) throw busy();
  };
}
