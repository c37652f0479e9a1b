import type { CallArguments, ReplyOf, UserRoute } from '@ride-hailing/domain/api/contract';
import { useSession } from '../store/session';
import { failedWith } from './api-error';
import { handSessionTo } from './session-life';
import { currentAccessToken, OthersTokens, renewAccessToken } from './token-refresh';
import { exchange, type CallOptions } from './transport';

const signedInId = (): string | undefined => useSession.getState().user?.id;

/** A 401 is intercepted here: one refresh, then one more try. */
async function withToken<Reply>(
  userId: string | undefined,
  send: (headers: { Authorization: string }) => Promise<Reply>,
): Promise<Reply> {
  const token = await currentAccessToken(userId);
  try {
    return await send({ Authorization: `Bearer ${token}` });
  } catch (error) {
    if (!failedWith(error, 'UNAUTHENTICATED')) throw error;
    return send({ Authorization: `Bearer ${await renewAccessToken(token, userId)}` });
  }
}

/** Someone else has signed in from another tab, so this one becomes theirs. */
async function followTokens(staleId: string | undefined): Promise<void> {
  const user = await withToken(undefined, (headers) => exchange('GET /account', { headers }));
  if (signedInId() === staleId && user.id !== staleId) await handSessionTo(user);
}

/** A call with the bearer token of the user who is signed in as it is made, and never with another's. */
export async function signedCall<Name extends UserRoute>(
  name: Name,
  ...[call]: CallArguments<Name, CallOptions>
): Promise<ReplyOf<Name>> {
  const userId = signedInId();
  try {
    return await withToken(userId, (headers) =>
      exchange(name, { ...call, headers: { ...call?.headers, ...headers } }),
    );
  } catch (error) {
    if (error instanceof OthersTokens && signedInId() === userId) await followTokens(userId);
    throw error;
  }
}
