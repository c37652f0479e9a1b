import type { Tokens } from '@ride-hailing/domain/api/accounts';
import { Refusal } from '@ride-hailing/domain/refusal';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../platform/database/database';
import { newId } from '../platform/ids';
import { sign, unsign } from '../platform/signing';
import type { AccountsContext } from './context';
import { endSessionsOf } from './end-sessions';
import { IDLE_SESSION_LIFE_MS } from './sessions';
import { sessions } from './tables';

function tokensOf(ctx: AccountsContext, { id, userId, generation }: typeof sessions.$inferInsert): Tokens {
  return {
    accessToken: ctx.sessions.signAccessToken({ userId, sessionId: id }),
    refreshToken: sign(ctx.settings, 'refresh', `${id}_${generation}`),
  };
}

export async function startSession(ctx: AccountsContext, tx: Transaction, userId: string): Promise<Tokens> {
  const session = { id: newId(), userId, generation: 1, rotatedAt: ctx.clock.now() };
  await tx.orm.insert(sessions).values(session);
  return tokensOf(ctx, session);
}

/** Rotates the token. Its reply can be lost, so it is answered again until its successor is used; then it ends the session. */
export async function refreshSession(ctx: AccountsContext, refreshToken: string): Promise<Tokens> {
  const [id, generation] = unsign(ctx.settings, 'refresh', refreshToken)?.split('_') ?? [];
  if (!id) throw new Refusal('UNAUTHENTICATED');
  const renewed = await ctx.db.transaction(async (tx) => {
    const [session] = await tx.orm.select().from(sessions).where(eq(sessions.id, id)).for('update');
    const now = ctx.clock.now();
    if (!session || session.endedAt !== null || now - session.rotatedAt > IDLE_SESSION_LIFE_MS)
      return undefined;
    const behind = session.generation - Number(generation);
    if (behind === 1) return session;
    if (behind > 1) return void (await endSessionsOf(ctx, tx, session.userId, id));
    // A token that is ahead was issued after the backup that this database was restored from.
    const rotated = { generation: Number(generation) + 1, rotatedAt: now };
    await tx.orm.update(sessions).set(rotated).where(eq(sessions.id, id));
    return { ...session, ...rotated };
  });
  if (!renewed) throw new Refusal('UNAUTHENTICATED');
  return tokensOf(ctx, renewed);
}
