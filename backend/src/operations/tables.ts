import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

/** Every write by operations. It names people by id alone, so that it can outlive their accounts. */
export const operationsLog = pgTable(
  'operations_log',
  {
    id: uuid().primaryKey(),
    at: instant().notNull(),
    action: text().notNull(),
    details: jsonb().$type<Record<string, unknown>>().notNull(),
    idempotencyKey: text().unique(),
  },
  (entry) => [
    index('operations_keys_by_age')
      .on(entry.at)
      .where(sql`idempotency_key is not null`),
  ],
);
