import { randomBytes, subtle } from 'node:crypto';
import { Refusal } from '@ride-hailing/domain/refusal';
import { ACCESS_TOKEN_LIFE_MS, DAY_MS, HOUR_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { gt, lt, or } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import type { PlatformContext } from '../platform/context';
import type { Authenticate, Identity } from '../platform/identity';
import { dataKeys, sessions, signInCodes } from './tables';

export const IDLE_SESSION_LIFE_MS = 90 * DAY_MS;

export interface Sessions {
  authenticate: Authenticate;
  signAccessToken(identity: Identity): Promise<string>;
  phoneKey: string;
}

declare module '../platform/bus' {
  interface BusEvents {
    'session-ended': Identity;
  }
}

/** Access tokens are checked with no query: the sessions that ended within a token's life are kept in memory. */
export async function openSessions({
  settings,
  clock,
  db,
  bus,
  jobs,
}: Omit<PlatformContext, 'io'>): Promise<Sessions> {
  const key = await subtle.importKey(
    'raw',
    Buffer.from(settings.authSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  await db.orm
    .insert(dataKeys)
    .values({ name: 'phone', secret: randomBytes(32).toString('base64url') })
    .onConflictDoNothing();
  const [phoneKey] = await db.orm.select().from(dataKeys);
  const lately = await db.orm
    .select()
    .from(sessions)
    .where(gt(sessions.endedAt, clock.now() - ACCESS_TOKEN_LIFE_MS));
  const endedAt = new Map(lately.map((session) => [session.id, session.endedAt!]));
  bus.subscribe('session-ended', ({ sessionId }) => endedAt.set(sessionId, clock.now()));

  jobs.every('expire sessions and codes', HOUR_MS, async () => {
    const now = clock.now();
    for (const [id, at] of endedAt) if (at < now - ACCESS_TOKEN_LIFE_MS) endedAt.delete(id);
    await db.orm
      .delete(sessions)
      .where(or(lt(sessions.endedAt, now - DAY_MS), lt(sessions.rotatedAt, now - IDLE_SESSION_LIFE_MS)));
    await db.orm.delete(signInCodes).where(lt(signInCodes.sentAt, now - 2 * DAY_MS));
  });

  return {
    phoneKey: phoneKey!.secret,
    signAccessToken: ({ userId, sessionId }) =>
      new SignJWT({
        sub: userId,
        sid: sessionId,
        exp: Math.floor((clock.now() + ACCESS_TOKEN_LIFE_MS) / SECOND_MS),
      })
        .setProtectedHeader({ alg: 'HS256' })
        .sign(key),
    async authenticate(token) {
      const options = { algorithms: ['HS256'], currentDate: new Date(clock.now()) };
      const verified = await jwtVerify<{ sub: string; sid: string }>(token, key, options).catch(
        () => undefined,
      );
      if (!verified || endedAt.has(verified.payload.sid)) throw new Refusal('UNAUTHENTICATED');
      return { userId: verified.payload.sub, sessionId: verified.payload.sid };
    },
  };
}
