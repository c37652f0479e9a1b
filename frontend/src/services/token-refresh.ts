import { ApiError, failedWith } from './api-error';
import type { HeldTokens } from './held-tokens';
import { endSession } from './session-life';
import { readTokens, writeTokens } from './token-storage';
import { publicCall } from './transport';

let running: Promise<string> | null = null;

/** Thrown for a caller whose user is not the one that the tokens now belong to. */
export class OthersTokens extends ApiError {}

export async function currentAccessToken(userId?: string): Promise<string> {
  return (await currentTokens(userId)).accessToken;
}

/** A token to replace one that the server refused. Callers share one refresh, since each refresh token works once. */
export async function renewAccessToken(refused: string, userId?: string): Promise<string> {
  const tokens = await currentTokens(userId);
  if (tokens.accessToken !== refused) return tokens.accessToken;
  running ??= refresh(tokens).finally(() => (running = null));
  return running;
}

async function currentTokens(userId: string | undefined): Promise<HeldTokens> {
  const tokens = await readTokens();
  if (userId && tokens?.userId && tokens.userId !== userId) throw new OthersTokens('UNAUTHENTICATED');
  if (tokens) return tokens;
  await endSession();
  throw new ApiError('UNAUTHENTICATED');
}

async function refresh({ refreshToken, userId }: HeldTokens): Promise<string> {
  const isStillHeld = async (): Promise<boolean> => (await readTokens())?.refreshToken === refreshToken;
  try {
    const tokens = await publicCall('POST /auth/refresh', { body: { refreshToken } });
    if (await isStillHeld()) await writeTokens({ ...tokens, userId });
    return tokens.accessToken;
  } catch (error) {
    // Only a rejection ends the session. A lost reply leaves the old token, which the server takes again.
    if (failedWith(error, 'UNAUTHENTICATED') && (await isStillHeld())) await endSession();
    throw error;
  }
}
