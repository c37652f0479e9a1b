import type { Language, Role, SavedPlaceKind } from '@ride-hailing/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { doublePrecision, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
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

export const savedPlaces = pgTable(
  'saved_places',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<SavedPlaceKind>().notNull(),
    label: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (place) => [primaryKey({ columns: [place.userId, place.kind] })],
);

/** One sign-in on one phone. A refresh token names its session and its generation, and is signed rather than stored. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    generation: integer().notNull(),
    rotatedAt: instant().notNull(),
    endedAt: instant(),
    /** The phone's address at the operator's push vendor, and its language. Both go when the session ends. */
    pushToken: text(),
    language: text().$type<Language>(),
  },
  (session) => [
    index('sessions_by_user').on(session.userId),
    index('sessions_by_last_use').on(session.rotatedAt),
    index('sessions_by_push_token')
      .using('hash', session.pushToken)
      .where(sql`push_token is not null`),
    index('sessions_ended')
      .on(session.endedAt)
      .where(sql`ended_at is not null`),
  ],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    phoneHash: text().primaryKey(),
    /** Null once used. */
    codeHash: text(),
    sentAt: instant().notNull(),
    /** The code before, which holds until the gateway has taken its successor. */
    earlier: jsonb().$type<{ codeHash: string | null; sentAt: number }>(),
    /** The times of the last day's wrong tries. */
    failures: jsonb().$type<number[]>().notNull(),
  },
  (code) => [index('codes_by_age').on(code.sentAt)],
);

/** Keys that belong with the data, so that they still fit it when AUTH_SECRET changes. */
export const dataKeys = pgTable('data_keys', { name: text().primaryKey(), secret: text().notNull() });
