import type { Tokens } from '@ride-hailing/domain/api/accounts';
import { ApiError, failedWith } from './api-error';
import { endSession } from './session-life';
import { readTokens, writeTokens } from './token-storage';
import { publicCall } from './transport';

let running: Promise<string> | null = null;

export async function currentAccessToken(): Promise<string> {
  return (await currentTokens()).accessToken;
}

/** A token to replace one that the server refused. Callers share one refresh, since each refresh token works once. */
export async function renewAccessToken(refused: string): Promise<string> {
  const tokens = await currentTokens();
  if (tokens.accessToken !== refused) return tokens.accessToken;
  running ??= refresh(tokens.refreshToken).finally(() => (running = null));
  return running;
}

async function currentTokens(): Promise<Tokens> {
  const tokens = await readTokens();
  if (tokens) return tokens;
  await endSession();
  throw new ApiError('UNAUTHENTICATED');
}

async function refresh(refreshToken: string): Promise<string> {
  const isStillHeld = async (): Promise<boolean> => (await readTokens())?.refreshToken === refreshToken;
  try {
    const tokens = await publicCall('POST /auth/refresh', { body: { refreshToken } });
    if (await isStillHeld()) await writeTokens(tokens);
    return tokens.accessToken;
  } catch (error) {
    // Only a rejection ends the session. A lost reply leaves the old token, which the server takes again.
    if (failedWith(error, 'UNAUTHENTICATED') && (await isStillHeld())) await endSession();
    throw error;
  }
}
