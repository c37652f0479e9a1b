import { roundDownTo } from '@ride-hailing/domain/money';
import type { Currency, Role } from '@ride-hailing/domain/vocabulary';
import { platformAccount, post } from '../../ledger/post';
import { lockPayer } from '../../payments/payer-lock';
import type { Transaction } from '../../platform/database/database';
import type { RidesContext } from '../context';
import type { RideChanges } from '../store/save-ride';
import { moveMoney } from './move-money';
import { standingOf } from './standing';

export interface Settlement {
  userId: string;
  role: Role;
  currency: Currency;
  /** Added to the balance. */
  amountMinor: number;
}

/** Money that changed hands outside a ride. What a rider pays in goes to their unpaid rides, oldest first. */
export async function settleBalance(
  ctx: RidesContext,
  tx: Transaction,
  settlement: Settlement,
): Promise<void> {
  const { userId, role, currency, amountMinor } = settlement;
  lockPayer(tx, userId);
  const [from, to] = [platformAccount('SETTLEMENTS'), { holder: role, userId }];
  post(tx, {
    at: ctx.clock.now(),
    currency,
    rideId: null,
    transfers: [{ from, to, amountMinor, reason: 'SETTLEMENT' }],
  });
  if (role !== 'RIDER') return;

  const { freeMinor, unsettled } = await standingOf(tx, userId, currency);
  let leftMinor = freeMinor;
  for (const ride of unsettled) {
    const paidMinor = Math.min(leftMinor, ride.outstandingMinor);
    if (paidMinor <= 0 || ride.paymentStatus === 'PENDING') continue;
    leftMinor -= paidMinor;
    const outstandingMinor = ride.outstandingMinor - paidMinor;
    const changes: RideChanges = { outstandingMinor };
    if (outstandingMinor === 0) changes.paymentStatus = 'PAID';
    else if (ride.paymentStatus === 'CARRIED')
      changes.cashDueMinor = roundDownTo(outstandingMinor, ride.cashStepMinor);
    await moveMoney(ctx, tx, ride, {
      changes,
      transfers: [],
      event: { actor: 'OPERATIONS', type: 'PAID_BY_SETTLEMENT' },
    });
  }
}
