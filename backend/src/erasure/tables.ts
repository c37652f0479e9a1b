import type { Fix } from '@ride-hailing/domain/api/common';
import { pgTable, jsonb, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../platform/database/columns';
import { rides, type RideRow } from '../rides/tables';

// What operations alone still sees of a deleted account. `kept.ts` says for how long.

export const keptContacts = pgTable('kept_contacts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  firstName: text(),
  phone: text().notNull(),
  keptFrom: instant().notNull(),
});

export interface Evidence {
  ride: Pick<RideRow, 'riderId' | 'pickup' | 'pickupNote' | 'destination' | 'polyline' | 'rating'>;
  trace: Fix[];
  /** What people wrote, by the version of its event. */
  notes: Record<number, string | null>;
}

export const keptEvidence = pgTable('kept_evidence', {
  rideId: uuid()
    .primaryKey()
    .references(() => rides.id),
  evidence: jsonb().$type<Evidence>().notNull(),
  keptFrom: instant().notNull(),
});
