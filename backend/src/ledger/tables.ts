import type { EntryReason, PlatformAccount } from '@ride-hailing/domain/payment/transfers';
import type { Currency, Role } from '@ride-hailing/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, minor } from '../platform/database/columns';

/** Append-only: a trigger refuses updates and deletions. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    at: instant().notNull(),
    holder: text().$type<Role | PlatformAccount>().notNull(),
    userId: uuid(),
    currency: text().$type<Currency>().notNull(),
    amountMinor: minor().notNull(),
    reason: text().$type<EntryReason>().notNull(),
    rideId: uuid(),
  },
  (entry) => [
    index('ledger_by_ride').on(entry.rideId),
    index('ledger_by_user')
      .on(entry.userId, entry.id)
      .where(sql`user_id is not null`),
  ],
);
export type LedgerEntryRow = typeof ledgerEntries.$inferSelect;

/** The running sum of a person's entries. Platform accounts have none, since every ride would queue on those rows. */
export const balances = pgTable(
  'balances',
  {
    userId: uuid().notNull(),
    role: text().$type<Role>().notNull(),
    currency: text().$type<Currency>().notNull(),
    amountMinor: minor().notNull(),
    /** The part of a driver's balance that riders have not paid yet. */
    heldMinor: minor().notNull(),
  },
  (balance) => [
    primaryKey({ columns: [balance.userId, balance.role, balance.currency] }),
    index('balances_of_drivers')
      .on(balance.userId, balance.currency)
      .where(sql`role = 'DRIVER'`),
  ],
);
export type BalanceRow = typeof balances.$inferSelect;
