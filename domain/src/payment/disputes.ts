import { toMajor } from '../money';
import { Refusal } from '../refusal';
import { checkAllowed, mostCorrected } from './allowed';
import type { Draft, PaymentEdit } from './draft';
import { reopenDebtsOn } from './moved-debts';
import { isSuspended, priceOf, type PayableRide } from './payment';
import type { Ruling } from './states';
import { changeFor, type Transfer } from './transfers';

export function dispute(draft: Draft, ride: PayableRide): void {
  if (isSuspended(ride.payment)) return;
  checkAllowed('DISPUTE', ride);
  draft.edit(ride, { actor: 'RIDER', type: 'DISPUTED' }, { disputeStatus: 'OPEN' });
}

/** Any word of operations closes the ride's dispute. */
function rule(
  draft: Draft,
  ride: PayableRide,
  { action, at }: { action: Ruling; at: number },
  edit: PaymentEdit,
  transfers: Transfer[],
): void {
  const { waivedMinor } = { ...ride.payment, ...edit };
  const decision = {
    action,
    at,
    amountMinor: action === 'WAIVE' ? waivedMinor : changeFor('RIDER', transfers),
  };
  const disputeStatus = isSuspended(ride.payment) ? 'DECIDED' : ride.payment.disputeStatus;
  const event = { actor: 'OPERATIONS', type: `PAYMENT_${action}` } as const;
  draft.edit(ride, event, { ...edit, decision, disputeStatus }, transfers);
}

export function uphold(draft: Draft, ride: PayableRide, at: number): void {
  if (isSuspended(ride.payment)) rule(draft, ride, { action: 'UPHOLD', at }, {}, []);
}

/** The platform pays: it forgives what is owed or, on a paid ride, gives back as credit what was not refunded. */
export function waive(draft: Draft, ride: PayableRide, at: number): void {
  if (ride.payment.state === 'WAIVED') {
    // Nothing more is given, but it answers a dispute that was opened since.
    if (isSuspended(ride.payment)) rule(draft, ride, { action: 'WAIVE', at }, {}, []);
    return;
  }
  checkAllowed('WAIVE', ride);
  const { outstandingMinor, refundCostMinor, refundingMinor } = ride.payment;
  const amountMinor = outstandingMinor || Math.max(0, priceOf(ride) - refundCostMinor - refundingMinor);
  rule(draft, ride, { action: 'WAIVE', at }, { state: 'WAIVED', waivedMinor: amountMinor }, [
    { from: 'WAIVERS', to: 'RIDER', amountMinor, reason: 'WAIVER' },
  ]);
}

/** `receivedMinor` is all the cash that the driver really took. */
export function correct(draft: Draft, ride: PayableRide, receivedMinor: number, at: number): void {
  checkAllowed('CORRECT', ride);
  const mostMinor = mostCorrected(ride);
  if (receivedMinor > mostMinor)
    throw new Refusal('CREDIT_TOO_LARGE', { most: toMajor(mostMinor, ride.tariff.currency) });

  const amountMinor = receivedMinor - (ride.payment.cashReceivedMinor ?? 0);
  if (amountMinor === 0 && ride.payment.cashDecidedBy === 'OPERATIONS' && !isSuspended(ride.payment)) return;
  // The rider agreed to carry this debt, but not a larger one.
  const state = ride.payment.state === 'CARRIED' && amountMinor >= 0 ? 'CARRIED' : 'UNPAID';
  const edit = { state, cashReceivedMinor: receivedMinor, cashDecidedBy: 'OPERATIONS' } as const;
  rule(draft, ride, { action: 'CORRECT', at }, edit, [
    { from: 'DRIVER', to: 'RIDER', amountMinor, reason: 'CORRECTION' },
  ]);
  if (amountMinor < 0 && ride.payment.outstandingMinor > 0) reopenDebtsOn(draft, ride);
}
