import type { RefusalCode, RefusalDetails } from '@ride-hailing/domain/refusal';

/** The server's refusal, or one of the two ways in which its answer never came. */
type FailureCode = RefusalCode | 'OFFLINE' | 'TIMEOUT';

/** What every failed call to the server throws, over HTTP or the socket. */
export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
    this.name = 'ApiError';
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** No verdict came back, so a write may or may not have happened and the same call can be tried again. */
export function isUnanswered(error: unknown): boolean {
  return failedWith(error, 'OFFLINE', 'TIMEOUT', 'SERVICE_UNAVAILABLE');
}
