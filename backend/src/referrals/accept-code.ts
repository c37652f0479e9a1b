import { Refusal } from '@ride-hailing/domain/refusal';
import { eq } from 'drizzle-orm';
import type { AccountsContext } from '../accounts/context';
import type { LivingUser } from '../accounts/find-user';
import { phoneHash } from '../accounts/phone-hash';
import { users } from '../accounts/tables';
import type { Transaction } from '../platform/database/database';
import { referrals } from './tables';

/** Sending the same code again changes nothing. */
export async function acceptReferralCode(
  ctx: Pick<AccountsContext, 'sessions'>,
  tx: Transaction,
  referee: LivingUser & { hasRidden: boolean },
  typedCode: string,
): Promise<void> {
  const code = typedCode.replace(/[\s-]/g, '').toUpperCase();
  if (code === referee.referralCode) throw new Refusal('OWN_REFERRAL_CODE');
  const [referrer] = await tx.orm.select({ id: users.id }).from(users).where(eq(users.referralCode, code));
  if (!referrer) throw new Refusal('REFERRAL_CODE_NOT_FOUND');

  const hash = phoneHash(ctx, referee.phone);
  const [earlier] = await tx.orm.select().from(referrals).where(eq(referrals.phoneHash, hash));
  if (earlier?.refereeId === referee.id && earlier.referrerId === referrer.id) return;
  if (earlier || referee.hasRidden) throw new Refusal('REFERRAL_CLOSED');
  await tx.orm
    .insert(referrals)
    .values({ phoneHash: hash, referrerId: referrer.id, refereeId: referee.id, status: 'PENDING' });
}
