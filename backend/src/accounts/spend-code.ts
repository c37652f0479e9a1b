import { Refusal } from '@ride-hailing/domain/refusal';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../platform/database/database';
import type { AccountsContext } from './context';
import { phoneHash } from './phone-hash';
import { RESEND_AFTER_S } from './send-code';
import { signInCodes } from './tables';

const CODE_LIFE_MS = 5 * MINUTE_MS;
const FAILURE_LIMITS = [
  { withinMs: 15 * MINUTE_MS, most: 5 },
  { withinMs: DAY_MS, most: 20 },
];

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
  const failuresWithin = (ms: number): number[] => stored.failures.filter((at) => now - at < ms);
  if (FAILURE_LIMITS.some(({ withinMs, most }) => failuresWithin(withinMs).length >= most))
    throw new Refusal('TOO_MANY_REQUESTS');
  const isRight =
    now - stored.sentAt < CODE_LIFE_MS && stored.codeHash === phoneHash(ctx, phone + code.replace(/\s/g, ''));
  // After a sign-in, the next code need not wait for the resend delay.
  const spent = { codeHash: null, sentAt: stored.sentAt - RESEND_AFTER_S * SECOND_MS };
  await tx.orm
    .update(signInCodes)
    .set(isRight ? spent : { failures: [...failuresWithin(DAY_MS), now] })
    .where(thisPhone);
  return isRight;
}
