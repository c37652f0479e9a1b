import { post, type Transfer } from '../../ledger/post';
import type { Transaction } from '../../platform/database/database';
import { payReward } from '../../referrals/rewards';
import type { RideEvent, RidesContext } from '../context';
import { saveRide, type RideChanges } from '../store/save-ride';
import type { RideRow } from '../tables';
import { unsettledRides } from './standing';

export interface MoneyChange {
  changes: RideChanges;
  transfers: Transfer[];
  event: RideEvent;
  /** For a ride whose debt is on a later ride's bill: how much of it is still unpaid there. */
  uncollectedMinor?: number;
}

/** Settles the earlier rides whose debt is on this ride's bill, as far as that bill is paid. */
async function settleCarried(
  ctx: RidesContext,
  tx: Transaction,
  ride: RideRow,
  unpaidMinor: number,
): Promise<void> {
  let leftMinor = unpaidMinor;
  for (const earlier of await unsettledRides(tx, ride.payerId!)) {
    if (earlier.carriedToRideId !== ride.id) continue;
    const uncollectedMinor = Math.min(leftMinor, earlier.heldMinor);
    leftMinor -= uncollectedMinor;
    if (unpaidMinor > 0 && uncollectedMinor === earlier.heldMinor) continue;
    const paymentStatus = ride.paymentStatus === 'WAIVED' ? 'WAIVED' : 'PAID';
    await moveMoney(ctx, tx, earlier, {
      changes: unpaidMinor > 0 ? {} : { paymentStatus, carriedToRideId: null },
      transfers: [],
      event: { actor: 'SYSTEM', type: 'CARRIED_DEBT_COLLECTED' },
      uncollectedMinor,
    });
  }
}

/**
 * Every change to a locked ride's money goes through here, so that the ledger, the driver's hold, a carried debt and a
 * referral's reward all follow the ride in its own transaction.
 */
export async function moveMoney(
  ctx: RidesContext,
  tx: Transaction,
  ride: RideRow,
  { changes, transfers, event, uncollectedMinor }: MoneyChange,
): Promise<RideRow> {
  const next = { ...ride, ...changes };
  const at = ctx.clock.now();
  // A payment goes to this ride's own fare first; what is short is the earlier debt, as far as that goes.
  const carriedDebtMinor = next.bill?.carriedDebtMinor ?? 0;
  const unpaidMinor = uncollectedMinor ?? next.outstandingMinor;
  const unpaidDebtMinor = Math.min(unpaidMinor, carriedDebtMinor);
  const heldMinor = Math.min(unpaidMinor - unpaidDebtMinor, next.driverNetMinor ?? 0);
  const hold = ride.driverId
    ? { driverId: ride.driverId, changeMinor: heldMinor - ride.heldMinor }
    : undefined;
  post(tx, { at, currency: ride.tariff.currency, rideId: ride.id, transfers, hold });

  const earnsReward = next.rewardPending && next.paymentStatus === 'PAID';
  if (earnsReward) await payReward(tx, at, ride.id);
  const rewardPending = next.rewardPending && !earnsReward;
  const saved = saveRide(ctx, tx, ride, { ...changes, heldMinor, rewardPending }, event);
  if (carriedDebtMinor > 0) await settleCarried(ctx, tx, saved, unpaidDebtMinor);
  return saved;
}
