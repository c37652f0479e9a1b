import type { LedgerEntry, LedgerQuery, ListedBalance, Reward } from '@ride-hailing/domain/api/operations';
import { toMajor } from '@ride-hailing/domain/money';
import { and, desc, eq, lt, ne, or, sql } from 'drizzle-orm';
import { MAX } from 'uuid';
import type { z } from 'zod';
import { balances, ledgerEntries } from '../ledger/tables';
import { isoTime } from '../platform/clock';
import type { Executor } from '../platform/database/database';
import { referrals } from '../referrals/tables';
import { readPage, type Page } from './page';
import { balanceView, peopleNamed } from './people';

export async function listEntries(
  executor: Executor,
  { rideId, userId, cursor, limit }: z.output<typeof LedgerQuery>,
): Promise<Page<LedgerEntry>> {
  const chosen = and(
    rideId ? eq(ledgerEntries.rideId, rideId) : undefined,
    userId ? eq(ledgerEntries.userId, userId) : undefined,
    cursor === undefined ? undefined : lt(ledgerEntries.id, cursor),
  );
  const query = executor.orm.select().from(ledgerEntries).where(chosen).orderBy(desc(ledgerEntries.id));
  const page = await readPage(query, (entry) => String(entry.id), limit);
  const items = page.items.reverse().map((entry) => ({
    ...entry,
    account: (entry.userId ? `${entry.holder}:${entry.userId}` : `platform:${entry.holder}`).toLowerCase(),
    amount: toMajor(entry.amountMinor, entry.currency),
    at: isoTime(entry.at),
  }));
  return { ...page, items };
}

/** The drivers' balances that are not settled. */
export async function listBalances(executor: Executor, cursor = `${MAX}.`): Promise<Page<ListedBalance>> {
  const [userId, currency] = cursor.split('.');
  const query = executor.orm
    .select()
    .from(balances)
    .where(
      and(
        sql`role = 'DRIVER' and (user_id, currency) < (${userId}::uuid, ${currency})`,
        or(ne(balances.amountMinor, 0), ne(balances.heldMinor, 0)),
      ),
    )
    .orderBy(desc(balances.userId), desc(balances.currency));
  const page = await readPage(query, (row) => `${row.userId}.${row.currency}`);
  const people = await peopleNamed(
    executor,
    page.items.map((row) => row.userId),
  );
  return {
    ...page,
    items: page.items.map((row) => ({ ...balanceView(row), person: people.get(row.userId)! })),
  };
}

export async function listRewards(executor: Executor, cursor: string = MAX): Promise<Page<Reward>> {
  const query = executor.orm
    .select()
    .from(referrals)
    .where(lt(referrals.qualifyingRideId, cursor))
    .orderBy(desc(referrals.qualifyingRideId));
  const page = await readPage(query, (row) => row.qualifyingRideId!);
  const people = await peopleNamed(
    executor,
    page.items.flatMap((row) => [row.referrerId, row.refereeId]),
  );
  const items = page.items.map((row) => ({
    rideId: row.qualifyingRideId!,
    referrer: people.get(row.referrerId)!,
    referee: row.refereeId ? people.get(row.refereeId)! : null,
    currency: row.currency!,
    amount: toMajor(row.rewardMinor!, row.currency!),
    qualifiedAt: isoTime(row.qualifiedAt!),
    credited: row.awaitedRideId === null,
  }));
  return { ...page, items };
}
