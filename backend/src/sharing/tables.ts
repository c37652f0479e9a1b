import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

/** A ride has one link at a time. Stopping it deletes the row, so a stopped link is an unknown one. */
export const shareLinks = pgTable(
  'share_links',
  {
    id: uuid().primaryKey(),
    rideId: uuid().notNull().unique(),
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
  },
  (link) => [index('links_by_expiry').on(link.expiresAt)],
);
export type ShareLinkRow = typeof shareLinks.$inferSelect;
