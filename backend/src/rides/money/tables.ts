import type { CardHold, Decision, Method } from '@ride-hailing/domain/payment/payment';
import {
  CASH_DECIDERS,
  OWING_STATES,
  PAYMENT_STATES,
  UNSETTLED_STATES,
  type CashDecider,
  type PaymentState,
} from '@ride-hailing/domain/payment/states';
import { DISPUTE_STATUSES, PAYMENT_TYPES, type DisputeStatus } from '@ride-hailing/domain/vocabulary';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../../accounts/tables';
import { instant, isAmong, minor } from '../../platform/database/columns';
import { rides } from '../tables';

// A query uses a partial index only if it repeats that index's condition.
export const IS_UNSETTLED = isAmong('state', UNSETTLED_STATES);
export const HAS_OPEN_DISPUTE = sql`dispute_status = 'OPEN'`;
export const HAS_HELD_MONEY = sql`held_minor > 0`;

/** One for each ride, from its request on. `Payment` explains the columns, and `changePayment` writes them. */
export const payments = pgTable(
  'payments',
  {
    rideId: uuid()
      .primaryKey()
      .references(() => rides.id),
    payerId: uuid().references(() => users.id),
    state: text().$type<PaymentState>().notNull(),
    method: jsonb().$type<Method>().notNull(),

    creditMinor: minor().notNull(),
    carriedDebtMinor: minor().notNull(),
    roundingMinor: minor().notNull(),
    totalMinor: minor().notNull(),
    cashDueMinor: minor(),
    cashDecidedBy: text().$type<CashDecider>(),

    cashReceivedMinor: minor(),
    cardPaidMinor: minor().notNull(),
    balancePaidMinor: minor().notNull(),
    movedMinor: minor().notNull(),
    lateRoundingMinor: minor().notNull(),
    waivedMinor: minor().notNull(),
    outstandingMinor: minor().notNull(),

    cardHold: jsonb().$type<CardHold>(),
    refundedMinor: minor().notNull().default(0),
    refundCostMinor: minor().notNull().default(0),
    refundingMinor: minor().notNull().default(0),

    heldMinor: minor().notNull(),
    laterRideId: uuid().references(() => rides.id),
    lastMovedMinor: minor().notNull(),
    mayCarry: boolean().notNull(),
    disputeStatus: text().$type<DisputeStatus>().notNull(),
    decision: jsonb().$type<Decision>(),
    rewardPending: boolean().notNull(),
  },
  (payment) => [
    index('payments_unsettled').on(payment.payerId).where(IS_UNSETTLED),
    index('payments_disputed').on(payment.rideId).where(HAS_OPEN_DISPUTE),
    index('payments_held').on(payment.rideId).where(HAS_HELD_MONEY),
    uniqueIndex('one_open_dispute').on(payment.payerId).where(HAS_OPEN_DISPUTE),
    check('known_state', isAmong('state', PAYMENT_STATES)),
    check('known_method', isAmong("method->>'type'", PAYMENT_TYPES)),
    check('known_dispute_status', isAmong('dispute_status', DISPUTE_STATUSES)),
    check('known_cash_decider', isAmong('cash_decided_by', CASH_DECIDERS)),
    check(
      'no_negative_amount',
      sql`least(credit_minor, carried_debt_minor, rounding_minor, total_minor, cash_due_minor, cash_received_minor, card_paid_minor, balance_paid_minor, moved_minor, late_rounding_minor, waived_minor, held_minor, last_moved_minor) >= 0`,
    ),
    check(
      'amounts_add_up',
      sql`outstanding_minor = greatest(0, total_minor - coalesce(cash_received_minor, 0) - card_paid_minor - balance_paid_minor - moved_minor - late_rounding_minor - waived_minor)`,
    ),
    check('no_negative_refund', sql`least(refunded_minor, refund_cost_minor, refunding_minor) >= 0`),
    check('outstanding_while_owed', sql`(outstanding_minor > 0) = (${isAmong('state', OWING_STATES)})`),
    check('held_while_unsettled', sql`held_minor = 0 or ${IS_UNSETTLED}`),
    check('payer_while_unsettled', sql`payer_id is not null or not (${IS_UNSETTLED})`),
    check('moved_to_a_ride', sql`state <> 'ON_LATER_BILL' or later_ride_id is not null`),
  ],
);

/** What a driver said that they received. A key counts once. */
export const cashStatements = pgTable(
  'cash_statements',
  {
    rideId: uuid()
      .notNull()
      .references(() => payments.rideId),
    key: text().notNull(),
    receivedMinor: minor().notNull(),
    statedAt: instant().notNull(),
  },
  (statement) => [
    primaryKey({ columns: [statement.rideId, statement.key] }),
    check('no_negative_cash', sql`received_minor >= 0`),
  ],
);
