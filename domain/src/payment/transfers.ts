import type { Role } from '../vocabulary';

export type PlatformAccount =
  'COMMISSION' | 'ROUNDING' | 'CARDS' | 'REFERRALS' | 'WAIVERS' | 'REFUNDS' | 'SETTLEMENTS';

export type EntryReason =
  | 'FARE'
  | 'CANCELLATION_FEE'
  | 'ROUNDING'
  | 'CASH'
  | 'CARD'
  | 'REFERRAL_REWARD'
  | 'WAIVER'
  | 'REFUND'
  | 'CORRECTION'
  | 'SETTLEMENT'
  | 'INHERITED_DEBT';

/** RIDER is the payer, and DRIVER the driver of the ride. */
export type Holder = Role | PlatformAccount;

/** Lowers one balance and raises another, so entries sum to zero by construction. A negative amount runs backwards. */
export interface Transfer<Account = Holder> {
  from: Account;
  to: Account;
  amountMinor: number;
  reason: EntryReason;
}

/** By how much the transfers raise a holder's balance. */
export function changeFor(holder: Holder, transfers: readonly Transfer[]): number {
  const signFor = ({ from, to }: Transfer): number => Number(to === holder) - Number(from === holder);
  return transfers.reduce((total, transfer) => total + signFor(transfer) * transfer.amountMinor, 0);
}
