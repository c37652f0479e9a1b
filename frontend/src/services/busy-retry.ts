import { SECOND_MS } from '@ride-hailing/domain/timings';
import { ApiError, failedWith } from './api-error';

const MOST_RETRIES = 3;

/** Options for a query that the server may ask to come back. The waits vary, so that a crowd does not return as one. */
export const RETRY_WHILE_BUSY = {
  retry: (failures: number, error: Error): boolean => failures < MOST_RETRIES && failedWith(error, 'BUSY'),
  retryDelay: (_failures: number, error: Error): number =>
    (error instanceof ApiError ? (error.details.retryInS ?? 1) : 1) * SECOND_MS * (1 + Math.random()),
};

/** The same patience, for a call that is safe to repeat. */
export async function retryWhileBusy<Reply>(call: () => Promise<Reply>, failures = 0): Promise<Reply> {
  try {
    return await call();
  } catch (error) {
    if (!(error instanceof Error && RETRY_WHILE_BUSY.retry(failures, error))) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_WHILE_BUSY.retryDelay(failures, error)));
    return retryWhileBusy(call, failures + 1);
  }
}
