import { DAY_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../platform/database/database';
import { liveHashes, refuseIfLocked, RESEND_AFTER_S } from './code-rules';
import type { AccountsContext } from './context';
import { phoneHash } from './phone-hash';
import { signInCodes } from './tables';

/** Uses up a right code, or counts a wrong one. It returns rather than refuses, so that the count is committed. */
export async function spendCode(
  ctx: AccountsContext,
  tx: Transaction,
  phone: string,
  code: string,
): Promise<boolean> {
  const thisPhone = eq(signInCodes.phoneHash, phoneHash(ctx, phone));
  const [stored] = await tx.orm.select().from(signInCodes).where(thisPhone).for('update');
  if (!stored) return false;
  const now = ctx.clock.now();
  refuseIfLocked(stored, now);
  const isRight = liveHashes(stored, now).includes(phoneHash(ctx, phone + code.replace(/\s/g, '')));
  // After a sign-in, the next code need not wait for the resend delay.
  const spent = { codeHash: null, earlier: null, sentAt: stored.sentAt - RESEND_AFTER_S * SECOND_MS };
  await tx.orm
    .update(signInCodes)
    .set(isRight ? spent : { failures: [...stored.failures.filter((at) => now - at < DAY_MS), now] })
    .where(thisPhone);
  return isRight;
}
