import type { RefusalBody } from '@ride-hailing/domain/refusal';
import { SERVER_TIME_HEADER } from '@ride-hailing/domain/api/headers';
import { MINUTE_MS, REQUEST_TIMEOUT_MS } from '@ride-hailing/domain/timings';
import { AxiosError, create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { useConnection } from '../store/connection';
import { ApiError, isUnanswered } from './api-error';
import { SERVER_URL } from './server-address';
import { noteServerTime } from './server-clock';

export const httpClient = create({
  baseURL: SERVER_URL,
  timeout: REQUEST_TIMEOUT_MS,
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

/** A poor 2G uplink, of 16 kbit/s. */
const SLOWEST_BYTES_PER_MS = 2;
/** The server waits no longer for a body. */
const LONGEST_UPLOAD_MS = 2 * MINUTE_MS;

/** The time-out of a call whose body can be large. */
export function uploadTimeoutMs(body: object): number {
  const sendingMs = Math.round(JSON.stringify(body).length / SLOWEST_BYTES_PER_MS);
  return REQUEST_TIMEOUT_MS + Math.min(sendingMs, LONGEST_UPLOAD_MS);
}

/** One HTTP exchange, which also tells the server's time and whether it can be reached. */
export async function exchange<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  if (!useConnection.getState().hasNetwork) throw new ApiError('OFFLINE');
  try {
    const sentAt = Date.now();
    const { status, headers, data } = await httpClient.request<Reply & Partial<RefusalBody>>(request);
    const serverTime = Number(headers[SERVER_TIME_HEADER]);
    // Without that header the reply came from a proxy or a Wi-Fi login page, and is no verdict.
    if (!serverTime) throw new ApiError('OFFLINE');
    noteServerTime(serverTime, sentAt, Date.now());
    if (status >= 400) throw new ApiError(data?.code ?? 'INTERNAL_ERROR', data);
    useConnection.setState({ serverAnswers: true });
    return data;
  } catch (cause) {
    if (isCancel(cause)) throw cause;
    const error = isAxiosError(cause)
      ? new ApiError(cause.code === AxiosError.ETIMEDOUT ? 'TIMEOUT' : 'OFFLINE')
      : cause;
    useConnection.setState({ serverAnswers: !isUnanswered(error) });
    throw error;
  }
}
