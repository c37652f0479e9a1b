import { randomBytes } from 'node:crypto';
import { Refusal } from '@ride-hailing/domain/refusal';
import { ACCESS_TOKEN_LIFE_MS, DAY_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { eq } from 'drizzle-orm';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import type { NodeContext } from '../platform/context';
import type { Authenticate, Identity } from '../platform/identity';
import { followEndedSessions } from './ended-sessions';
import { dataKeys } from './tables';

export const IDLE_SESSION_LIFE_MS = 90 * DAY_MS;
const VERIFIED_TOKENS_KEPT = 2000;

export interface Sessions {
  authenticate: Authenticate;
  hasEnded(sessionId: string): boolean;
  signAccessToken(identity: Identity): string;
  phoneKey: string;
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

export async function openSessions(node: NodeContext): Promise<Sessions> {
  const { settings, clock, db } = node;
  await db.orm
    .insert(dataKeys)
    .values({ name: 'phone', secret: randomBytes(32).toString('base64url') })
    .onConflictDoNothing();
  const [phoneKey] = await db.orm.select().from(dataKeys).where(eq(dataKeys.name, 'phone'));
  const ended = await followEndedSessions(node);

  const key = settings.authSecret;
  const sign = createSigner<Claims>({ key, algorithm: 'HS256', noTimestamp: true });
  // The library reads the system's clock, so expiry is checked below.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  const verified = new LRUCache<string, Claims>({
    max: VERIFIED_TOKENS_KEPT,
    memoMethod: (token) => verify(token) as Claims,
  });
  function claimsOf(token: string): Claims {
    try {
      return verified.memo(token);
    } catch {
      throw new Refusal('UNAUTHENTICATED');
    }
  }

  return {
    phoneKey: phoneKey!.secret,
    hasEnded: (sessionId) => ended.has(sessionId),
    signAccessToken: ({ userId, sessionId }) =>
      sign({
        sub: userId,
        sid: sessionId,
        exp: Math.floor((clock.now() + ACCESS_TOKEN_LIFE_MS) / SECOND_MS),
      }),
    authenticate(token) {
      const { sub, sid, exp } = claimsOf(token);
      if (clock.now() >= exp * SECOND_MS || ended.has(sid)) throw new Refusal('UNAUTHENTICATED');
      return { userId: sub, sessionId: sid };
    },
  };
}
