import type { Referrals } from '@ride-hailing/domain/api/accounts';
import type { Money } from '@ride-hailing/domain/api/common';
import { toMajor } from '@ride-hailing/domain/money';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import { livingUser } from '../accounts/find-user';
import type { CityRow } from '../areas/tables';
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

export interface DueReward {
  referrerId: string;
  currency: Currency;
  amountMinor: number;
}

/** Takes the reward that waited for a ride to be paid or waived. The caller credits it in the same transaction. */
export async function claimReward(tx: Transaction, rideId: string): Promise<DueReward | undefined> {
  const [due] = await tx.orm
    .update(referrals)
    .set({ awaitedRideId: null })
    .where(eq(awaitedRideId, rideId))
    .returning();
  if (!due?.currency || !due.rewardMinor) return undefined;
  return { referrerId: due.referrerId, currency: due.currency, amountMinor: due.rewardMinor };
}

function rewardsWhere(condition: SQL): SQL<number> {
  return sql`coalesce(sum(${rewardMinor}) filter (where ${condition}), 0)`.mapWith(Number);
}

export async function referralsOf(executor: Executor, userId: string): Promise<Referrals> {
  const [user, byCurrency] = await Promise.all([
    livingUser(executor, userId),
    executor.orm
      .select({
        currency,
        friends: count(),
        credited: rewardsWhere(sql`${awaitedRideId} is null`),
        onItsWay: rewardsWhere(sql`${awaitedRideId} is not null`),
      })
      .from(referrals)
      .where(and(eq(referrals.referrerId, userId), eq(referrals.status, 'QUALIFIED')))
      .groupBy(currency)
      .orderBy(currency),
  ]);
  const amounts = (minorOf: (row: (typeof byCurrency)[number]) => number): Money[] =>
    byCurrency.map((row) => ({ currency: row.currency!, amount: toMajor(minorOf(row), row.currency!) }));
  return {
    code: user.referralCode,
    friendsWhoRode: byCurrency.reduce((total, { friends }) => total + friends, 0),
    totals: amounts((row) => row.credited + row.onItsWay),
    credited: amounts((row) => row.credited).filter(({ amount }) => amount > 0),
    onItsWay: amounts((row) => row.onItsWay).filter(({ amount }) => amount > 0),
  };
}
