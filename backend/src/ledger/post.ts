import type { EntryReason, PlatformAccount, Transfer } from '@ride-hailing/domain/payment/transfers';
import type { Currency, Role } from '@ride-hailing/domain/vocabulary';
import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../platform/database/database';
import { json, statement } from '../platform/database/statement';
import { balances, ledgerEntries } from './tables';

export type Account = { holder: Role; userId: string } | { holder: PlatformAccount; userId?: undefined };

export interface Posting {
  at: number;
  currency: Currency;
  rideId: string | null;
  transfers: Transfer<Account>[];
  /** A change to the held part of a driver's balance. */
  hold?: { driverId: string; changeMinor: number };
}

interface Line {
  holder: string;
  user_id?: string;
  reason?: EntryReason;
  amount: number;
  held: number;
}

const LINE_COLUMNS = sql.raw('line(holder text, user_id uuid, reason text, amount bigint, held bigint)');
const rowsOf = (lines: SQL): SQL => sql`jsonb_to_recordset(${lines}::text::jsonb) as ${LINE_COLUMNS}`;

// One statement writes entries and balances. Balances are locked in one order, so two postings cannot deadlock.
const writeLines = statement(
  {
    at: ledgerEntries.at,
    rideId: ledgerEntries.rideId,
    currency: ledgerEntries.currency,
    lines: json<Line[]>(),
  },
  (orm, { at, rideId, currency, lines }) =>
    orm
      .with(
        orm.$with('entered', {}).as(
          sql`insert into ${ledgerEntries} (at, holder, user_id, currency, amount_minor, reason, ride_id)
            select ${at}::timestamptz, holder, user_id, ${currency}::text, amount, reason,
              ${rideId}::uuid
            from ${rowsOf(lines)} where amount <> 0`,
        ),
      )
      .insert(balances)
      .select(
        sql`select user_id, holder, ${currency}::text, sum(amount), sum(held) from ${rowsOf(lines)}
          where user_id is not null group by user_id, holder order by user_id, holder`,
      )
      .onConflictDoUpdate({
        target: [balances.userId, balances.role, balances.currency],
        set: {
          amountMinor: sql`${balances.amountMinor} + excluded.amount_minor`,
          heldMinor: sql`${balances.heldMinor} + excluded.held_minor`,
        },
      }),
);

/** The only way that money moves. */
export function post(tx: Transaction, { at, currency, rideId, transfers, hold }: Posting): void {
  const merged = new Map<string, Line>();
  function enter({ holder, userId }: Account, reason: EntryReason, amountMinor: number): void {
    const key = `${holder} ${userId} ${reason}`;
    merged.set(key, {
      holder,
      user_id: userId,
      reason,
      amount: (merged.get(key)?.amount ?? 0) + amountMinor,
      held: 0,
    });
  }
  for (const { from, to, amountMinor, reason } of transfers) {
    if (amountMinor === 0) continue;
    enter(from, reason, -amountMinor);
    enter(to, reason, amountMinor);
  }
  if (hold?.changeMinor) {
    merged.set('hold', { holder: 'DRIVER', user_id: hold.driverId, amount: 0, held: hold.changeMinor });
  }
  if (merged.size > 0) tx.queue(writeLines.with({ at, currency, rideId, lines: [...merged.values()] }));
}
