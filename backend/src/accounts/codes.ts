import { randomInt } from 'node:crypto';
import type { CodeRequest } from '@ride-hailing/domain/api/accounts';
import { Refusal } from '@ride-hailing/domain/refusal';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { eq, lte } from 'drizzle-orm';
import type { Transaction } from '../platform/database/database';
import type { AccountsContext } from './context';
import { servedNumber } from './ensure-user';
import { phoneHash } from './phone-hash';
import type { CountSend } from './send-limits';
import { signInCodes, users } from './tables';

export const RESEND_AFTER_S = 30;
const CODE_LIFE_MS = 5 * MINUTE_MS;
const FAILURE_LIMITS = [
  { withinMs: 15 * MINUTE_MS, most: 5 },
  { withinMs: DAY_MS, most: 20 },
];
const SENDS_PER_PHONE = 6;
/** Generous, because a carrier puts many phones behind one address. */
const SENDS_PER_ADDRESS = 500;
const MESSAGES = { fr: 'Votre code de connexion :', en: 'Your sign-in code:' };

export async function sendCode(
  ctx: AccountsContext,
  countSend: CountSend,
  request: CodeRequest,
  address: string,
): Promise<{ phone: string; code: string }> {
  const { e164: phone, countryCode } = servedNumber(ctx, request.phone, request.countryCode);
  const hash = phoneHash(ctx, phone);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await ctx.db.transaction(async (tx) => {
    const sent = { codeHash: phoneHash(ctx, phone + code), sentAt: ctx.clock.now() };
    const setWhere = lte(signInCodes.sentAt, sent.sentAt - RESEND_AFTER_S * SECOND_MS);
    const stored = await tx.orm
      .insert(signInCodes)
      .values({ ...sent, phoneHash: hash, failures: [] })
      .onConflictDoUpdate({ target: signInCodes.phoneHash, set: sent, setWhere })
      .returning();
    if (stored.length === 0) throw new Refusal('TOO_MANY_REQUESTS', { retryInS: RESEND_AFTER_S });
    const [known] = await tx.orm.select({ id: users.id }).from(users).where(eq(users.phone, phone));
    const { smsHourlyLimit } = ctx.settings;
    const limits: Parameters<CountSend>[0] = [
      [hash, SENDS_PER_PHONE],
      [address, SENDS_PER_ADDRESS],
      [countryCode, smsHourlyLimit],
    ];
    // Half of a country's sends are kept for existing accounts.
    if (!known) limits.push([`new ${countryCode}`, Math.ceil(smsHourlyLimit / 2)]);
    countSend(limits);
  });
  await ctx
    .sendSms({ to: phone, text: `${MESSAGES[request.language ?? 'fr']} ${code}` })
    .catch((error: unknown) => {
      ctx.log.error({ err: error }, 'the SMS gateway failed');
      throw new Refusal('SMS_UNAVAILABLE');
    });
  return { phone, code };
}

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
