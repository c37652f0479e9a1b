import type { CallArguments, ReplyOf, UserRoute } from '@ride-hailing/domain/api/contract';
import { failedWith } from './api-error';
import { currentAccessToken, renewAccessToken } from './token-refresh';
import { exchange, type CallOptions } from './transport';

/** A call with the bearer token. A 401 is intercepted here: one refresh, then one more try. */
export async function signedCall<Name extends UserRoute>(
  name: Name,
  ...[call]: CallArguments<Name, CallOptions>
): Promise<ReplyOf<Name>> {
  const sendWith = (token: string): Promise<ReplyOf<Name>> =>
    exchange(name, { ...call, headers: { ...call?.headers, Authorization: `Bearer ${token}` } });
  const token = await currentAccessToken();
  try {
    return await sendWith(token);
  } catch (error) {
    if (!failedWith(error, 'UNAUTHENTICATED')) throw error;
    return sendWith(await renewAccessToken(token));
  }
}
