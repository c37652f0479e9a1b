import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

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
