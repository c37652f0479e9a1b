import { ACCESS_TOKEN_LIFE_MS, MINUTE_MS } from '@ride-hailing/domain/timings';
import { gt } from 'drizzle-orm';
import type { NodeContext } from '../platform/context';
import type { Identity } from '../platform/identity';
import { sessions } from './tables';

declare module '../platform/bus' {
  interface BusEvents {
    'session-ended': Identity;
  }
}

/** The sessions that ended within an access token's life, kept in memory so that checking a token costs no query. */
export async function followEndedSessions({
  clock,
  db,
  bus,
  jobs,
  redis,
}: NodeContext): Promise<{ has(sessionId: string): boolean }> {
  const heardAt = new Map<string, number>();
  bus.subscribe('session-ended', ({ sessionId }) => heardAt.set(sessionId, clock.now()));

  const readEnded = (): Promise<Identity[]> =>
    db.orm
      .select({ sessionId: sessions.id, userId: sessions.userId })
      .from(sessions)
      .where(gt(sessions.endedAt, clock.now() - ACCESS_TOKEN_LIFE_MS));
  for (const { sessionId } of await readEnded()) heardAt.set(sessionId, clock.now());

  // Another node's announcement can be lost with Redis.
  async function catchUp(): Promise<void> {
    for (const [id, at] of heardAt) if (at < clock.now() - ACCESS_TOKEN_LIFE_MS) heardAt.delete(id);
    for (const ended of await readEnded())
      if (!heardAt.has(ended.sessionId)) bus.publish('session-ended', ended);
  }
  jobs.every('read ended sessions', MINUTE_MS, catchUp);
  redis?.onChange((isUp) => isUp && jobs.start('read ended sessions', catchUp));
  return heardAt;
}
