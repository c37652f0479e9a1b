import { randomInt } from 'node:crypto';
import type { CodeRequest } from '@ride-hailing/domain/api/accounts';
import type { MobileNumber } from '@ride-hailing/domain/phone';
import { Refusal } from '@ride-hailing/domain/refusal';
import { HOUR_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { and, eq, lte } from 'drizzle-orm';
import type { Transaction } from '../platform/database/database';
import { refund, spend, type RateLimit } from '../platform/rate-limits';
import type { AccountsContext } from './context';
import { servedNumber } from './ensure-user';
import { phoneHash } from './phone-hash';
import { signInCodes, users } from './tables';

export const RESEND_AFTER_S = 30;
const SENDS_PER_PHONE = 6;
/** Generous, because a carrier puts many phones behind one address. */
const SENDS_PER_ADDRESS = 500;
const MESSAGES = { fr: 'Votre code de connexion :', en: 'Your sign-in code:' };

async function sendLimits(
  ctx: AccountsContext,
  tx: Transaction,
  { e164, countryCode }: MobileNumber,
  address: string,
): Promise<RateLimit[]> {
  const [known] = await tx.orm.select({ id: users.id }).from(users).where(eq(users.phone, e164));
  const { smsHourlyLimit } = ctx.settings;
  const hourly = (name: string, most: number): RateLimit => ({
    name: `sms:${name}`,
    most,
    windowMs: HOUR_MS,
  });
  return [
    hourly(phoneHash(ctx, e164), SENDS_PER_PHONE),
    hourly(address, SENDS_PER_ADDRESS),
    hourly(countryCode, smsHourlyLimit),
    // Half of a country's sends are kept for existing accounts.
    ...(known ? [] : [hourly(`new:${countryCode}`, Math.ceil(smsHourlyLimit / 2))]),
  ];
}

/** If the text cannot be sent, the earlier code still holds and the person can try again at once. */
export async function sendCode(
  ctx: AccountsContext,
  request: CodeRequest,
  address: string,
): Promise<{ phone: string; code: string }> {
  const number = servedNumber(ctx, request.phone, request.countryCode);
  const [phone, code] = [number.e164, String(randomInt(1_000_000)).padStart(6, '0')];
  const thisPhone = eq(signInCodes.phoneHash, phoneHash(ctx, phone));
  const sent = { codeHash: phoneHash(ctx, phone + code), sentAt: ctx.clock.now() };
  const resendableAt = sent.sentAt - RESEND_AFTER_S * SECOND_MS;

  const { earlier, limits } = await ctx.db.transaction(async (tx) => {
    const [earlier] = await tx.orm.select().from(signInCodes).where(thisPhone).for('update');
    const setWhere = lte(signInCodes.sentAt, resendableAt);
    const stored = await tx.orm
      .insert(signInCodes)
      .values({ ...sent, phoneHash: phoneHash(ctx, phone), failures: [] })
      .onConflictDoUpdate({ target: signInCodes.phoneHash, set: sent, setWhere })
      .returning();
    if (stored.length === 0) throw new Refusal('TOO_MANY_REQUESTS', { retryInS: RESEND_AFTER_S });
    const limits = await sendLimits(ctx, tx, number, address);
    await spend(ctx.counters, limits);
    return { earlier, limits };
  });

  try {
    await ctx.sendSms({ to: phone, text: `${MESSAGES[request.language ?? 'fr']} ${code}` });
  } catch (error) {
    ctx.log.error({ err: error }, 'the SMS gateway failed');
    await ctx.db.orm
      .update(signInCodes)
      .set({ codeHash: earlier?.codeHash ?? null, sentAt: earlier?.sentAt ?? resendableAt })
      .where(and(thisPhone, eq(signInCodes.codeHash, sent.codeHash)));
    // A gateway that is only slow may still send the text, and charge for it.
    if ((error as Error).name !== 'TimeoutError') await refund(ctx.counters, limits);
    throw new Refusal('SMS_UNAVAILABLE');
  }
  return { phone, code };
}
