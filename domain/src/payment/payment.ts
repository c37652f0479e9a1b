import type { Bill } from '../cash';
import { linesOf, type Line } from '../lines';
import { isActive } from '../ride-rules';
import type { Tariff } from '../tariff';
import type { DisputeStatus, PaymentType, RideStatus } from '../vocabulary';
import type { HoldState } from './vault-calls';
import type { CashDecider, PaymentState, Ruling, SettlementKind } from './states';

export interface CardOnRide {
  id: string;
  brand: string;
  last4: string;
}

/** A tagged union with one member for each payment type, so that a new type does not compile until it has its details. */
export type ByMethod<Details extends Record<PaymentType, unknown>> = {
  [Type in PaymentType]: { type: Type } & Details[Type];
}[PaymentType];

/** `card` is null once its owner has deleted their account. */
export type Method = ByMethod<{ CASH: unknown; CARD: { card: CardOnRide | null } }>;

export function cardOf(method: Method): CardOnRide | null {
  return method.type === 'CARD' ? method.card : null;
}

/** Money set aside on the payer's card. `id` is the vault call that placed it. */
export interface CardHold {
  id: string;
  amountMinor: number;
  state: HoldState;
}

/** Operations' last word on a payment. */
export interface Decision {
  action: Ruling;
  /** What it gave the rider; negative if it took something back. */
  amountMinor: number;
  at: number;
}

/** Until it is billed, `creditMinor` and `carriedDebtMinor` say what the bill would count now. */
export interface Payment extends Bill {
  /** Whose balance the ride is on: the rider, or their deleted account while something is owed. */
  payerId: string | null;
  state: PaymentState;
  method: Method;
  /** What the driver was last asked to collect. */
  cashDueMinor: number | null;
  cashDecidedBy: CashDecider | null;

  cashReceivedMinor: number | null;
  /** Less any credit that was sent back to the card. */
  cardPaidMinor: number;
  /** Paid after billing, from credit or at the operator's desk. */
  balancePaidMinor: number;
  /** Moved to later rides' bills. */
  movedMinor: number;
  /** Given up to reach the city's cash step, after a switch to cash. */
  lateRoundingMinor: number;
  waivedMinor: number;
  /** The total less the six amounts above, if anything is left. It is part of the payer's negative balance. */
  outstandingMinor: number;

  /** The last hold placed for this ride. `cardHoldOf` says how it stands. */
  cardHold: CardHold | null;
  /** Sent back to the card, and the part of that which the platform bore. */
  refundedMinor: number;
  refundCostMinor: number;
  /** Refunds that the bank has yet to confirm. */
  refundingMinor: number;

  /** The part of the driver's held balance that this ride accounts for. */
  heldMinor: number;
  /** The ride whose bill last took over this one's debt, and how much it took. */
  laterRideId: string | null;
  lastMovedMinor: number;
  /** Whether an unpaid ride may be switched to cash, which depends on the payer's other debts. */
  mayCarry: boolean;
  disputeStatus: DisputeStatus;
  decision: Decision | null;
  /** A referral's reward waits for this ride to be paid or waived. */
  rewardPending: boolean;
}

/** A payment, with what the rules read of its ride. */
export interface PayableRide {
  id: string;
  status: RideStatus;
  driverId: string | null;
  endedAt: number | null;
  tariff: Pick<Tariff, 'currency' | 'minimumMinor'>;
  cashStepMinor: number;
  fare: { fareMinor: number } | null;
  feeMinor: number;
  driverNetMinor: number | null;
  payment: Payment;
}

export const NOTHING_BILLED: Omit<Payment, 'payerId' | 'method'> = {
  state: 'NOT_BILLED',
  creditMinor: 0,
  carriedDebtMinor: 0,
  roundingMinor: 0,
  totalMinor: 0,
  cashDueMinor: null,
  cashDecidedBy: null,
  cashReceivedMinor: null,
  cardPaidMinor: 0,
  balancePaidMinor: 0,
  movedMinor: 0,
  lateRoundingMinor: 0,
  waivedMinor: 0,
  outstandingMinor: 0,
  cardHold: null,
  refundedMinor: 0,
  refundCostMinor: 0,
  refundingMinor: 0,
  heldMinor: 0,
  laterRideId: null,
  lastMovedMinor: 0,
  mayCarry: false,
  disputeStatus: 'NONE',
  decision: null,
  rewardPending: false,
};

/** The fare, or the fee of a cancelled ride. */
export function priceOf({ fare, feeMinor }: Pick<PayableRide, 'fare' | 'feeMinor'>): number {
  return fare?.fareMinor ?? feeMinor;
}

/** A hold stands only while its ride is active or its capture is awaited. */
export function cardHoldOf({ status, payment }: Pick<PayableRide, 'status' | 'payment'>): CardHold | null {
  const { cardHold, state } = payment;
  const isLetGo = cardHold?.state === 'HELD' && !isActive(status) && state !== 'AWAITING_BANK';
  return isLetGo ? { ...cardHold, state: 'RELEASED' } : cardHold;
}

/** What has gone towards the total. */
export function settlementsOf(payment: Payment): Line<SettlementKind>[] {
  return linesOf<SettlementKind>({
    CASH: payment.cashReceivedMinor ?? 0,
    CARD: payment.cardPaidMinor,
    BALANCE: payment.balancePaidMinor,
    LATER_RIDE: payment.movedMinor,
    ROUNDING: payment.lateRoundingMinor,
    WAIVER: payment.waivedMinor,
  });
}

/** Negative when more than the total was paid. */
export function leftToPay(payment: Payment): number {
  return settlementsOf(payment).reduce((left, line) => left - line.amountMinor, payment.totalMinor);
}

/** What was paid above the total, and so became the rider's credit. */
export function keptAsCredit(payment: Payment): number {
  return Math.max(0, -leftToPay(payment));
}

/** An open dispute suspends a debt and the block that comes with it. */
export function isSuspended({ disputeStatus }: Payment): boolean {
  return disputeStatus === 'OPEN';
}

export function blocksBooking(payment: Payment): boolean {
  return payment.state === 'UNPAID' && !isSuspended(payment);
}
