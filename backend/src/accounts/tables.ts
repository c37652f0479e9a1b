import type { Role } from '@ride-hailing/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

/** A deleted account keeps its row, emptied, because ledger entries name its id. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    phone: text().unique(),
    firstName: text(),
    countryCode: text().notNull(),
    referralCode: text().unique(),
    lastMode: text().$type<Role>().notNull().default('RIDER'),
    createdAt: instant().notNull(),
    deletedAt: instant(),
    /** A keyed hash of the phone of a deleted account that left a debt. */
    debtorHash: text(),
  },
  (user) => [
    index('users_by_debtor_hash')
      .on(user.debtorHash)
      .where(sql`debtor_hash is not null`),
  ],
);
export type UserRow = typeof users.$inferSelect;
