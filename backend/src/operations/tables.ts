import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

/** Every write by operations. It names people by id alone, so that it can outlive their accounts. */
export const operationsLog = pgTable('operations_log', {
  id: uuid().primaryKey(),
  at: instant().notNull(),
  action: text().notNull(),
  details: jsonb().notNull(),
  idempotencyKey: text().unique(),
});
