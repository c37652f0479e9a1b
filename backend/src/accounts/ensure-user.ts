import { randomInt } from 'node:crypto';
import { readMobileNumber, type MobileNumber } from '@ride-hailing/domain/phone';
import { Refusal } from '@ride-hailing/domain/refusal';
import { HOME_COUNTRIES } from '@ride-hailing/domain/vocabulary';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../platform/database/database';
import { newId } from '../platform/ids';
import type { AccountsContext } from './context';
import { users, type UserRow } from './tables';

const CODE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const MAX_DRAWS = 10;

export function servedNumber(
  ctx: Pick<AccountsContext, 'clock' | 'cities'>,
  typed: string,
  countryCode?: string,
): MobileNumber {
  const number = readMobileNumber(typed, countryCode);
  const served: string[] = [...HOME_COUNTRIES, ...ctx.cities.all().map((city) => city.countryCode)];
  if (!number || !served.includes(number.countryCode)) throw new Refusal('INVALID_PHONE');
  return number;
}

export async function ensureUser(
  ctx: Pick<AccountsContext, 'clock' | 'cities'>,
  tx: Transaction,
  typed: string,
): Promise<{ user: UserRow; created: boolean }> {
  const { e164: phone, countryCode } = servedNumber(ctx, typed);
  for (let draw = 0; draw < MAX_DRAWS; draw++) {
    const [existing] = await tx.orm.select().from(users).where(eq(users.phone, phone));
    if (existing) return { user: existing, created: false };
    const referralCode = Array.from({ length: 6 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join(
      '',
    );
    const row = { id: newId(), phone, countryCode, referralCode, createdAt: ctx.clock.now() };
    const [user] = await tx.orm.insert(users).values(row).onConflictDoNothing().returning();
    if (user) return { user, created: true };
  }
  throw new Error('No free referral code was drawn.');
}
