import {
  isOpen,
  VAULT_CALL_STATES,
  VAULT_CALL_TYPES,
  type VaultCallState,
  type VaultCallType,
} from '@ride-hailing/domain/payment/vault-calls';
import type { Currency, Language } from '@ride-hailing/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, isAmong, minor } from '../platform/database/columns';
import type { Earlier } from './card-vault';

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

export const IS_OPEN_CALL = isAmong('state', VAULT_CALL_STATES.filter(isOpen));

/** Each thing asked of the vault, stored before it is sent. Its id is the idempotency key. */
export const vaultCalls = pgTable(
  'vault_calls',
  {
    id: uuid().primaryKey(),
    type: text().$type<VaultCallType>().notNull(),
    state: text().$type<VaultCallState>().notNull(),
    /** Only for what no ride accounts for: a card being saved, or a hold that is not used yet. */
    payerId: uuid().references(() => users.id),
    rideId: uuid(),
    providerRef: text(),
    amountMinor: minor(),
    currency: text().$type<Currency>(),
    /** The hold of a capture or a release, or the payment of a refund. */
    about: jsonb().$type<Earlier>(),
    /** For a payer who is there: what their page needs, and its address once the vault has given it. */
    page: jsonb().$type<{ returnUrl: string; language?: Language }>(),
    actionUrl: text(),
    reference: text(),
    /** The card that a SAVE_CARD ended in. */
    saved: jsonb().$type<{ cardId: string; alreadySaved: boolean }>(),
    createdAt: instant().notNull(),
    retryAt: instant().notNull(),
    /** When a payer's page is given up. */
    expiresAt: instant(),
    /** When a hold is to be released. Null while a ride counts on it, and once it is dealt with. */
    releaseAt: instant(),
  },
  (call) => [
    index('vault_calls_by_ride').on(call.rideId),
    index('vault_calls_by_payer')
      .on(call.payerId)
      .where(sql`payer_id is not null`),
    index('vault_calls_open').on(call.id).where(IS_OPEN_CALL),
    index('holds_to_release')
      .on(call.releaseAt)
      .where(sql`release_at is not null`),
    uniqueIndex('one_pending_payment')
      .on(call.rideId)
      .where(sql`state = 'PENDING' and type in ('CHARGE', 'CAPTURE')`),
    check('known_call_type', isAmong('type', VAULT_CALL_TYPES)),
    check('known_call_state', isAmong('state', VAULT_CALL_STATES)),
    check('something_asked', sql`amount_minor > 0`),
  ],
);
export type CallRow = typeof vaultCalls.$inferSelect;
