import type { MovementKind, MovementLineKind } from '@ride-hailing/domain/api/balance';
import { linesOf, type Line } from '@ride-hailing/domain/lines';
import { priceOf, type PayableRide } from '@ride-hailing/domain/payment/payment';
import type { EntryReason } from '@ride-hailing/domain/payment/transfers';
import type { Role } from '@ride-hailing/domain/vocabulary';
import type { LedgerEntryRow } from '../../ledger/tables';

const KIND_OF: Record<EntryReason, MovementKind> = {
  FARE: 'RIDE',
  CANCELLATION_FEE: 'RIDE',
  ROUNDING: 'RIDE',
  CASH: 'RIDE',
  CARD: 'RIDE',
  WAIVER: 'WAIVER',
  REFUND: 'REFUND',
  CORRECTION: 'CORRECTION',
  REFERRAL_REWARD: 'REFERRAL_REWARD',
  SETTLEMENT: 'SETTLEMENT',
  INHERITED_DEBT: 'INHERITED_DEBT',
};

/** What a person reads as one movement: a single entry, or a ride's bill and payment with nothing between them. */
export interface EntryGroup {
  kind: MovementKind;
  /** Newest first. */
  entries: [LedgerEntryRow, ...LedgerEntryRow[]];
  amountMinor: number;
}

export function groupEntries(newestFirst: readonly LedgerEntryRow[]): EntryGroup[] {
  const groups: EntryGroup[] = [];
  for (const entry of newestFirst) {
    const [kind, last] = [KIND_OF[entry.reason], groups.at(-1)];
    if (kind === 'RIDE' && last?.kind === kind && last.entries[0].rideId === entry.rideId) {
      last.entries.push(entry);
      last.amountMinor += entry.amountMinor;
    } else groups.push({ kind, entries: [entry], amountMinor: entry.amountMinor });
  }
  return groups;
}

/** A ride's entries in a person's words: a driver's net as the fare less commission, and cash by what it paid for. */
export function explain({ entries }: EntryGroup, ride: PayableRide, role: Role): Line<MovementLineKind>[] {
  const sumOf = (reason: EntryReason): number =>
    entries.reduce((total, entry) => total + (entry.reason === reason ? entry.amountMinor : 0), 0);
  const priced = ride.fare ? 'FARE' : 'CANCELLATION_FEE';
  const [billedMinor, cashMinor] = [sumOf(priced), sumOf('CASH')];
  const others = { ROUNDING: sumOf('ROUNDING'), CARD: sumOf('CARD') };
  const isWholeBill = Math.abs(billedMinor) === (role === 'DRIVER' ? ride.driverNetMinor : priceOf(ride));
  const commissionMinor = role === 'DRIVER' && isWholeBill ? priceOf(ride) - billedMinor : 0;

  // Cash that is apart from its bill is read against what was last asked for.
  const { totalMinor, cashDueMinor, carriedDebtMinor } = ride.payment;
  const askedMinor = isWholeBill ? totalMinor - others.CARD : cashDueMinor || totalMinor;
  const [sign, takenMinor] = [Math.sign(cashMinor), Math.abs(cashMinor)];
  const forBillMinor = Math.min(takenMinor, askedMinor);
  const forFareMinor = Math.min(forBillMinor, Math.max(0, askedMinor - carriedDebtMinor));
  return linesOf<MovementLineKind>({
    [priced]: billedMinor + commissionMinor,
    COMMISSION: -commissionMinor,
    ...others,
    CASH: sign * forFareMinor,
    EARLIER_DEBT: sign * (forBillMinor - forFareMinor),
    CHANGE_KEPT: sign * (takenMinor - forBillMinor),
  });
}
