import type { Draft } from './draft';
import type { Payer } from './payer';
import { isSuspended, type PayableRide } from './payment';
import { isDebt } from './states';

interface Shortfall {
  /** What is uncollected of the ride's own fare. */
  ownMinor: number;
  /** The same for each earlier ride whose debt is on its bill. */
  earlier: { ride: PayableRide; shortMinor: number }[];
}

/** Money pays a ride's own fare first, and then the debts on its bill, oldest first. */
export function shortfallOn({ rides }: Payer, bill: PayableRide, uncollectedMinor: number): Shortfall {
  let leftMinor = Math.min(uncollectedMinor, bill.payment.carriedDebtMinor);
  const ownMinor = uncollectedMinor - leftMinor;
  const earlier = rides
    .filter(({ payment }) => payment.state === 'ON_LATER_BILL' && payment.laterRideId === bill.id)
    .reverse()
    .map((ride) => {
      const shortMinor = Math.min(leftMinor, ride.payment.lastMovedMinor);
      leftMinor -= shortMinor;
      return { ride, shortMinor };
    });
  return { ownMinor, earlier };
}

const TAKEN_BACK = { actor: 'SYSTEM', type: 'DEBT_TAKEN_BACK' } as const;

/** Takes the uncollected part of a disputed debt off this bill and those that it came through, and returns that part. */
function takeBackFrom(draft: Draft, bill: PayableRide, uncollectedMinor: number): number {
  for (const { ride, shortMinor } of shortfallOn(draft, bill, uncollectedMinor).earlier) {
    const isDisputed = isSuspended(ride.payment);
    const backMinor = isDisputed ? shortMinor : takeBackFrom(draft, ride, shortMinor);
    if (backMinor === 0) continue;
    draft.edit(ride, TAKEN_BACK, {
      movedMinor: ride.payment.movedMinor - backMinor,
      lastMovedMinor: ride.payment.lastMovedMinor - backMinor,
      ...(isDisputed && { state: 'CARRIED', laterRideId: null }),
    });
    draft.edit(bill, TAKEN_BACK, {
      carriedDebtMinor: bill.payment.carriedDebtMinor - backMinor,
      totalMinor: bill.payment.totalMinor - backMinor,
    });
    // A rider has one open dispute.
    return backMinor;
  }
  return 0;
}

/**
 * A disputed debt returns to its own ride, where it is suspended and operations can decide it. A bill whose money is
 * awaited keeps its amount, since a driver or a bank has been asked for it, and gives the debt back if it falls short.
 */
export function takeBackDisputedDebt(draft: Draft): void {
  for (const bill of draft.rides.filter(({ payment }) => isDebt(payment.state)))
    takeBackFrom(draft, bill, bill.payment.outstandingMinor);
}

/** A paid bill is owed again, so the earlier debts on it are no longer collected either. */
export function reopenDebtsOn(draft: Draft, bill: PayableRide): void {
  for (const ride of draft.rides) {
    const { state, laterRideId } = ride.payment;
    if (state !== 'PAID' || laterRideId !== bill.id || ride.driverId === null) continue;
    draft.edit(ride, { actor: 'SYSTEM', type: 'DEBT_PUT_ON_NEXT_RIDE' }, { state: 'ON_LATER_BILL' });
    reopenDebtsOn(draft, ride);
  }
}
