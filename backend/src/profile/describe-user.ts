import type { User } from '@ride-hailing/domain/api/accounts';
import { toMajor } from '@ride-hailing/domain/money';
import { eq } from 'drizzle-orm';
import { livingUser } from '../accounts/find-user';
import { findDriver } from '../fleet/drivers';
import { balancesOf } from '../ledger/balances';
import { isoTime } from '../platform/clock';
import type { Executor } from '../platform/database/database';
import { referrals } from '../referrals/tables';

export async function describeUser(executor: Executor, userId: string): Promise<User> {
  const [user, driver, balances, [referral]] = await Promise.all([
    livingUser(executor, userId),
    findDriver(executor, userId),
    balancesOf(executor, userId, 'RIDER'),
    executor.orm.select().from(referrals).where(eq(referrals.refereeId, userId)),
  ]);
  const { id, phone, firstName, countryCode, referralCode, lastMode } = user;
  return {
    id,
    phone,
    firstName,
    countryCode,
    referralCode,
    lastMode,
    referredBy: referral?.referrerId ?? null,
    isDriver: driver !== undefined,
    driverStatus: driver?.verificationStatus ?? null,
    createdAt: isoTime(user.createdAt),
    balances: balances.map(({ currency, amountMinor }) => ({
      currency,
      amount: toMajor(amountMinor, currency),
    })),
  };
}
