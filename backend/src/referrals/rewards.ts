import type { Referrals } from '@ride-hailing/domain/api/accounts';
import { toMajor } from '@ride-hailing/domain/money';
import { and, count, eq, sum } from 'drizzle-orm';
import { livingUser } from '../accounts/find-user';
import type { CityRow } from '../areas/tables';
import { platformAccount, post, riderAccount } from '../ledger/post';
import type { Executor, Transaction } from '../platform/database/database';
import { statement } from '../platform/database/statement';
import { referrals } from './tables';

const { rewardMinor, currency, qualifiedAt, qualifyingRideId, awaitedRideId } = referrals;

const qualify = statement(
  { refereeId: referrals.refereeId, rewardMinor, currency, qualifiedAt, qualifyingRideId, awaitedRideId },
  (orm, { refereeId, ...reward }) =>
    orm
      .update(referrals)
      .set({ ...reward, status: 'QUALIFIED' })
      .where(and(eq(referrals.refereeId, refereeId), eq(referrals.status, 'PENDING')))
      .returning({ referrerId: referrals.referrerId }),
);

/** Counts a referee's first completed ride, and returns their referrer if this was it. */
export async function qualifyReferral(
  tx: Transaction,
  now: number,
  ride: { id: string; refereeId: string; city: CityRow },
): Promise<string | undefined> {
  const [qualified] = await qualify(tx, {
    refereeId: ride.refereeId,
    rewardMinor: ride.city.referralRewardMinor,
    currency: ride.city.currency,
    qualifiedAt: now,
    qualifyingRideId: ride.id,
    awaitedRideId: ride.id,
  });
  return qualified?.referrerId;
}

/** Turns the reward into credit, once its qualifying ride is paid. */
export async function payReward(tx: Transaction, now: number, rideId: string): Promise<void> {
  const [paid] = await tx.orm
    .update(referrals)
    .set({ awaitedRideId: null })
    .where(eq(awaitedRideId, rideId))
    .returning();
  if (!paid?.currency || !paid.rewardMinor) return;
  const [from, to] = [platformAccount('REFERRALS'), riderAccount(paid.referrerId)];
  post(tx, {
    at: now,
    currency: paid.currency,
    rideId,
    transfers: [{ from, to, amountMinor: paid.rewardMinor, reason: 'REFERRAL_REWARD' }],
  });
}

export async function referralsOf(executor: Executor, userId: string): Promise<Referrals> {
  const [user, byCurrency] = await Promise.all([
    livingUser(executor, userId),
    executor.orm
      .select({ currency, friends: count(), totalMinor: sum(rewardMinor).mapWith(Number) })
      .from(referrals)
      .where(and(eq(referrals.referrerId, userId), eq(referrals.status, 'QUALIFIED')))
      .groupBy(currency)
      .orderBy(currency),
  ]);
  return {
    code: user.referralCode,
    friendsWhoRode: byCurrency.reduce((total, { friends }) => total + friends, 0),
    totals: byCurrency.map((row) => ({
      currency: row.currency!,
      amount: toMajor(row.totalMinor, row.currency!),
    })),
  };
}
