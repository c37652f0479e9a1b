import type { Currency } from '@ride-hailing/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, minor } from '../platform/database/columns';

/** Cash has no row: it always exists, and is the favorite when no card is. */
export const cards = pgTable(
  'cards',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    providerRef: text().notNull(),
    brand: text().notNull(),
    last4: text().notNull(),
    expMonth: integer().notNull(),
    expYear: integer().notNull(),
    isFavorite: boolean().notNull(),
  },
  (card) => [
    index('cards_by_user').on(card.userId),
    uniqueIndex('one_favorite_card')
      .on(card.userId)
      .where(sql`is_favorite`),
  ],
);
export type CardRow = typeof cards.$inferSelect;

/** An attempt to charge, stored before the vault is called. Its id is the vault's idempotency key. */
export const charges = pgTable(
  'charges',
  {
    id: uuid().primaryKey(),
    rideId: uuid().notNull(),
    providerRef: text().notNull(),
    amountMinor: minor().notNull(),
    currency: text().$type<Currency>().notNull(),
    state: text().$type<'PENDING' | 'SUCCEEDED' | 'DECLINED'>().notNull(),
    createdAt: instant().notNull(),
    retryAt: instant().notNull(),
  },
  (charge) => [
    index('charges_by_ride').on(charge.rideId),
    uniqueIndex('one_pending_charge')
      .on(charge.rideId)
      .where(sql`state = 'PENDING'`),
  ],
);
export type ChargeRow = typeof charges.$inferSelect;
