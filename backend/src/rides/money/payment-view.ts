import type { PaymentDecision, RidePayment } from '@ride-hailing/domain/api/payments';
import type { Ride } from '@ride-hailing/domain/api/rides';
import { coinParts, mostCredit, sharePerPerson, type CreditAndDebt } from '@ride-hailing/domain/cash';
import { inMajorUnits } from '@ride-hailing/domain/lines';
import { toMajor } from '@ride-hailing/domain/money';
import { cashDeadline, mostCorrected, obstacleTo } from '@ride-hailing/domain/payment/allowed';
import { METHOD_RULES } from '@ride-hailing/domain/payment/methods';
import {
  blocksBooking,
  cardHoldOf,
  cardOf,
  keptAsCredit,
  priceOf,
  settlementsOf,
  type Decision,
  type Payment,
} from '@ride-hailing/domain/payment/payment';
import { STATE_RULES } from '@ride-hailing/domain/payment/states';
import { receiptOf } from '@ride-hailing/domain/receipt';
import type { Viewer } from '@ride-hailing/domain/ride-actions';
import { isActive } from '@ride-hailing/domain/ride-rules';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import { isoTime } from '../../platform/clock';
import type { RideRow } from '../tables';

type PaymentFields = Pick<
  Ride,
  | 'payment'
  | 'receipt'
  | 'paymentMethodId'
  | 'paymentType'
  | 'card'
  | 'paymentStatus'
  | 'sharePerPerson'
  | 'cashDue'
  | 'cashParts'
  | 'cashReceived'
  | 'outstanding'
  | 'canSwitchToCash'
  | 'disputeStatus'
  | 'standing'
>;

const NOTHING: CreditAndDebt = { creditMinor: 0, carriedDebtMinor: 0 };

/** A driver who handles no cash has no use for the rider's credit or debt, so their copy counts those with the card. */
function paymentSeenBy(viewer: Viewer, ride: RideRow): Payment {
  const { payment } = ride;
  const { method, cashDecidedBy, cardPaidMinor, totalMinor } = payment;
  if (viewer !== 'DRIVER' || METHOD_RULES[method.type].isHandedOver || cashDecidedBy) return payment;
  return {
    ...payment,
    ...NOTHING,
    totalMinor: priceOf(ride),
    cardPaidMinor: cardPaidMinor && Math.max(0, cardPaidMinor + priceOf(ride) - totalMinor),
  };
}

/** Never the rider's whole credit: only what this ride uses or can use. */
function countedOn({ status, estimateHighMinor }: RideRow, payment: Payment): CreditAndDebt {
  const { state, creditMinor, carriedDebtMinor } = payment;
  if (state !== 'NOT_BILLED') return payment;
  if (!isActive(status)) return NOTHING;
  return { carriedDebtMinor, creditMinor: Math.min(creditMinor, estimateHighMinor + carriedDebtMinor) };
}

function partsOf({ fare, payment, splitCount, cashStepMinor }: RideRow): number[] | null {
  if (!fare || !payment.cashDueMinor || splitCount === 1) return null;
  return coinParts(payment.cashDueMinor, splitCount, cashStepMinor, payment.carriedDebtMinor);
}

function mostCashFor(viewer: Viewer, ride: RideRow): number | null {
  if (viewer === 'OPERATIONS') return obstacleTo('CORRECT', ride) ? null : mostCorrected(ride);
  if (viewer === 'RIDER' || obstacleTo('STATE_CASH', ride)) return null;
  return ride.payment.cashDueMinor! + mostCredit(ride.tariff.minimumMinor);
}

export function decisionView(decision: Decision | null, currency: Currency): PaymentDecision | null {
  if (!decision) return null;
  return {
    action: decision.action,
    amount: toMajor(decision.amountMinor, currency),
    at: isoTime(decision.at),
  };
}

/** All that a ride says about its payment to this viewer. */
export function paymentFields(ride: RideRow, viewer: Viewer): PaymentFields {
  const { fare, tariff } = ride;
  const payment = paymentSeenBy(viewer, ride);
  const { currency } = tariff;
  const major = (amountMinor: number): number => toMajor(amountMinor, currency);
  const majorOrNull = (amountMinor: number | null): number | null =>
    amountMinor === null ? null : major(amountMinor);

  const counted = countedOn(ride, payment);
  const creditAndDebt = { credit: major(counted.creditMinor), carriedDebt: major(counted.carriedDebtMinor) };
  const share = fare && major(sharePerPerson(fare.fareMinor, ride.splitCount, currency));
  const parts = partsOf(ride)?.map(major) ?? null;
  const card = cardOf(payment.method);
  const hold = viewer !== 'DRIVER' && cardHoldOf(ride);
  const unlessDriverOrZero = (amountMinor: number): number | undefined =>
    viewer === 'DRIVER' || amountMinor === 0 ? undefined : major(amountMinor);
  const view: RidePayment = {
    state: payment.state,
    blocksBooking: blocksBooking(payment),
    parts,
    cashUntil: obstacleTo('STATE_CASH', ride) ? null : isoTime(cashDeadline(ride) ?? null),
    cashDecidedBy: payment.cashDecidedBy,
    settledBy: inMajorUnits(settlementsOf(payment), currency),
    owed: major(payment.outstandingMinor),
    keptAsCredit: major(keptAsCredit(payment)),
    laterRideId: viewer === 'DRIVER' ? null : payment.laterRideId,
    decision: decisionView(payment.decision, currency),
    held: viewer === 'RIDER' ? undefined : major(payment.heldMinor),
    mostCash: majorOrNull(mostCashFor(viewer, ride)) ?? undefined,
    cardHold: hold ? { amount: major(hold.amountMinor), state: hold.state } : undefined,
    refunded: unlessDriverOrZero(payment.refundedMinor),
    refunding: unlessDriverOrZero(payment.refundingMinor),
    ...creditAndDebt,
  };

  return {
    payment: view,
    receipt: payment.state === 'NOT_BILLED' ? null : receiptOf(fare, ride.feeMinor, payment, currency),
    // Cash's id is its owner's.
    paymentMethodId: payment.method.type === 'CASH' ? ride.riderId : (payment.method.card?.id ?? null),
    paymentType: payment.method.type,
    card: card && viewer !== 'DRIVER' ? { brand: card.brand, last4: card.last4 } : null,
    paymentStatus: STATE_RULES[payment.state].status,
    sharePerPerson: share,
    cashDue: majorOrNull(payment.cashDueMinor),
    cashParts: parts?.some((part) => part !== share) ? parts : null,
    cashReceived: majorOrNull(payment.cashReceivedMinor),
    outstanding: view.owed,
    canSwitchToCash: payment.state !== 'UNPAID' || payment.mayCarry,
    disputeStatus: payment.disputeStatus,
    standing: viewer === 'RIDER' ? undefined : creditAndDebt,
  };
}
