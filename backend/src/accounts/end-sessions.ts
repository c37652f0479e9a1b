import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../platform/database/database';
import type { AccountsContext } from './context';
import { sessions } from './tables';

/** Ends one of a person's sessions, or all of them. */
export async function endSessionsOf(
  ctx: Pick<AccountsContext, 'clock' | 'bus'>,
  tx: Transaction,
  userId: string,
  sessionId?: string,
): Promise<void> {
  const ended = await tx.orm
    .update(sessions)
    .set({ endedAt: ctx.clock.now(), pushToken: null, language: null })
    .where(
      and(
        eq(sessions.userId, userId),
        isNull(sessions.endedAt),
        sessionId ? eq(sessions.id, sessionId) : undefined,
      ),
    )
    .returning({ id: sessions.id });
  for (const { id } of ended)
    tx.afterCommit(() => ctx.bus.publish('session-ended', { userId, sessionId: id }));
}
