import { z } from 'zod';
import { PAYMENT_STATES } from '../payment/states';
import { DISPUTE_STATUSES, ROLES } from '../vocabulary';
import { Currency, Id, Instant, pageOf, queryNumber } from './common';
import { PaymentDecision } from './payments';

export const MovementKind = z.enum([
  'RIDE',
  'WAIVER',
  'REFUND',
  'CORRECTION',
  'REFERRAL_REWARD',
  'SETTLEMENT',
  'INHERITED_DEBT',
]);
export type MovementKind = z.infer<typeof MovementKind>;

/** Cash is told apart: CASH paid this fare, EARLIER_DEBT a carried debt, and CHANGE_KEPT was above the bill. */
export const MovementLineKind = z.enum([
  'FARE',
  'CANCELLATION_FEE',
  'COMMISSION',
  'ROUNDING',
  'CASH',
  'EARLIER_DEBT',
  'CHANGE_KEPT',
  'CARD',
]);
export type MovementLineKind = z.infer<typeof MovementLineKind>;

export const BalanceRide = z.object({
  id: Id,
  endedAt: Instant,
  destinationLabel: z.string(),
  currency: Currency,
  state: z.enum(PAYMENT_STATES),
  disputeStatus: z.enum(DISPUTE_STATUSES),
  decision: PaymentDecision.nullable(),
  /** For the driver: the part of their net that waits for the rider to pay. */
  held: z.number(),
});
export type BalanceRide = z.infer<typeof BalanceRide>;

/** Something that moved a balance. Credit is positive. */
export const Movement = z.object({
  id: z.int(),
  at: Instant,
  currency: Currency,
  amount: z.number(),
  kind: MovementKind,
  /** Only for a RIDE. They add up to `amount`. */
  lines: z.array(z.object({ kind: MovementLineKind, amount: z.number() })),
  ride: BalanceRide.nullable(),
});
export type Movement = z.infer<typeof Movement>;

export const BalanceQuery = z.object({
  role: z.enum(ROLES),
  cursor: queryNumber(z.int().min(0)).optional(),
});

export const BalanceHistory = pageOf(Movement).extend({
  /** On a driver's first page: the rides whose money is held, newest first. */
  heldRides: z.array(BalanceRide),
});
export type BalanceHistory = z.infer<typeof BalanceHistory>;
