import { randomInt } from 'node:crypto';
import type { CodeRequest } from '@ride-hailing/domain/api/accounts';
import type { MobileNumber } from '@ride-hailing/domain/phone';
import { Refusal } from '@ride-hailing/domain/refusal';
import { HOUR_MS, SECOND_MS } from '@ride-hailing/domain/timings';
import { and, eq } from 'drizzle-orm';
import { within } from '../platform/clock';
import type { Transaction } from '../platform/database/database';
import { refund, spend, type RateLimit } from '../platform/rate-limits';
import { liveHashes, refuseIfLocked, RESEND_AFTER_S, type StoredCode } from './code-rules';
import type { AccountsContext } from './context';
import { servedNumber } from './ensure-user';
import { phoneHash } from './phone-hash';
import { signInCodes, users } from './tables';

/** Inside the app's time-out. The gateway may take longer, and is then left to finish. */
const GATEWAY_WAIT_MS = 5 * SECOND_MS;
const SENDS_PER_PHONE = 6;
/** Generous, because a carrier puts many phones behind one address. */
const SENDS_PER_ADDRESS = 500;
const MESSAGES = { fr: 'Votre code de connexion :', en: 'Your sign-in code:' };

/** The phone's own comes first. */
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

interface StoredSend {
  sent: Pick<StoredCode, 'phoneHash' | 'sentAt' | 'earlier'> & { codeHash: string };
  limits: RateLimit[];
}

/** Stores a new code, or refuses. A refusal says so when the phone already has a code that works. */
async function storeCode(
  ctx: AccountsContext,
  tx: Transaction,
  number: MobileNumber,
  code: string,
  address: string,
): Promise<StoredSend> {
  const now = ctx.clock.now();
  const key = { phoneHash: phoneHash(ctx, number.e164) };
  const neverSent = { ...key, sentAt: now - RESEND_AFTER_S * SECOND_MS, failures: [] };
  // An upsert, so that the row is locked even for a phone's first code.
  const [stored] = (await tx.orm
    .insert(signInCodes)
    .values(neverSent)
    .onConflictDoUpdate({ target: signInCodes.phoneHash, set: key })
    .returning()) as [StoredCode];
  refuseIfLocked(stored, now);

  const hasCode = liveHashes(stored, now).length > 0;
  const tooSoon = (retryInS: number | undefined): Refusal =>
    new Refusal('TOO_MANY_REQUESTS', {
      retryInS,
      reason: hasCode ? { type: 'CODE_ALREADY_SENT', phone: number.e164 } : undefined,
    });
  const waitS = RESEND_AFTER_S - Math.floor((now - stored.sentAt) / SECOND_MS);
  if (waitS > 0) throw tooSoon(waitS);
  const limits = await sendLimits(ctx, tx, number, address);
  await spend(ctx.counters, limits).catch((error: unknown) => {
    throw error instanceof Refusal && error.code === 'TOO_MANY_REQUESTS'
      ? tooSoon(error.body.retryInS)
      : error;
  });

  const earlier = hasCode ? { codeHash: stored.codeHash, sentAt: stored.sentAt } : null;
  const sent = { ...key, codeHash: phoneHash(ctx, number.e164 + code), sentAt: now, earlier };
  await tx.orm.update(signInCodes).set(sent).where(eq(signInCodes.phoneHash, key.phoneHash));
  return { sent, limits };
}

/** If the gateway refuses, the earlier code still holds and the person can try again at once. */
async function deliver(
  ctx: AccountsContext,
  message: { to: string; text: string },
  { sent, limits }: StoredSend,
): Promise<'SENT' | 'REFUSED' | 'UNCONFIRMED'> {
  const amend = (changes: Partial<StoredCode>): Promise<unknown> =>
    ctx.db.orm
      .update(signInCodes)
      .set(changes)
      .where(and(eq(signInCodes.phoneHash, sent.phoneHash), eq(signInCodes.codeHash, sent.codeHash)));
  try {
    await ctx.sendSms(message);
  } catch (error) {
    ctx.log.error({ err: error }, 'the SMS gateway failed');
    if ((error as Error).name === 'TimeoutError') {
      // The text may yet arrive, so both codes hold and the phone is charged for it. An outage must not use up the rest's hour.
      await refund(ctx.counters, limits.slice(1));
      return 'UNCONFIRMED';
    }
    const before = sent.earlier ?? { codeHash: null, sentAt: sent.sentAt - RESEND_AFTER_S * SECOND_MS };
    await Promise.all([amend({ ...before, earlier: null }), refund(ctx.counters, limits)]);
    return 'REFUSED';
  }
  if (sent.earlier) await amend({ earlier: null });
  return 'SENT';
}

export async function sendCode(
  ctx: AccountsContext,
  request: CodeRequest,
  address: string,
): Promise<{ phone: string; code: string; isDelayed: boolean }> {
  const number = servedNumber(ctx, request.phone, request.countryCode);
  const [phone, code] = [number.e164, String(randomInt(1_000_000)).padStart(6, '0')];
  const stored = await ctx.db.transaction((tx) => storeCode(ctx, tx, number, code, address));

  const delivery = deliver(ctx, { to: phone, text: `${MESSAGES[request.language ?? 'fr']} ${code}` }, stored);
  const outcome = (await within(ctx.clock, GATEWAY_WAIT_MS, delivery)) ?? 'UNCONFIRMED';
  if (outcome === 'REFUSED') throw new Refusal('SMS_UNAVAILABLE');
  return { phone, code, isDelayed: outcome === 'UNCONFIRMED' };
}
