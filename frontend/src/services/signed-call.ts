import type { AxiosRequestConfig } from 'axios';
import { failedWith } from './api-error';
import { currentAccessToken, renewAccessToken } from './token-refresh';
import { exchange } from './transport';

/** A call with the bearer token. A 401 is intercepted here: one refresh, then one more try. */
export async function signedCall<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  const sendWith = (token: string): Promise<Reply> =>
    exchange({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } });
  const token = await currentAccessToken();
  try {
    return await sendWith(token);
  } catch (error) {
    if (!failedWith(error, 'UNAUTHENTICATED')) throw error;
    return sendWith(await renewAccessToken(token));
  }
}

export function get<Reply>(url: string, params?: object, signal?: AbortSignal): Promise<Reply> {
  return signedCall({ url, params, signal });
}

export function post<Reply>(url: string, data: object = {}, signal?: AbortSignal): Promise<Reply> {
  return signedCall({ method: 'POST', url, data, signal });
}

export async function remove(url: string): Promise<void> {
  await signedCall({ method: 'DELETE', url });
}
