import { addressOf, type AnyCall } from '@ride-hailing/domain/api/address';
import type { CallArguments, PublicRoute, ReplyOf, RouteName } from '@ride-hailing/domain/api/contract';
import { SERVER_TIME_HEADER } from '@ride-hailing/domain/api/headers';
import type { RefusalBody } from '@ride-hailing/domain/refusal';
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

export type CallOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout'> & AnyCall;

/** One HTTP exchange, which also tells the server's time and whether it can be reached. */
export async function exchange<Name extends RouteName>(
  name: Name,
  call: CallOptions = {},
): Promise<ReplyOf<Name>> {
  const { params, query, headers: given, body, ...options } = call;
  const { method, path } = addressOf(name, params);
  const request = {
    ...options,
    method,
    url: path,
    params: query,
    headers: given,
    data: body ?? (method === 'POST' ? {} : undefined),
  };
  if (!useConnection.getState().hasNetwork) throw new ApiError('OFFLINE');
  try {
    const sentAt = Date.now();
    const { status, headers, data } = await httpClient.request<ReplyOf<Name> & Partial<RefusalBody>>(request);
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

export function publicCall<Name extends PublicRoute>(
  name: Name,
  ...[call]: CallArguments<Name, CallOptions>
): Promise<ReplyOf<Name>> {
  return exchange(name, call);
}
