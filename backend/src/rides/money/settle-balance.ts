import { toMajor } from '@ride-hailing/domain/money';
import { Refusal } from '@ride-hailing/domain/refusal';
import type { Currency, Role } from '@ride-hailing/domain/vocabulary';
import { lockBalance } from '../../ledger/balances';
import { post } from '../../ledger/post';
import { lockPayer } from '../../payments/payer-lock';
import type { Transaction } from '../../platform/database/database';
import type { RideWriter } from '../context';
import { changeBalance } from './change-payment';

export interface Settlement {
  userId: string;
  role: Role;
  currency: Currency;
  /** Added to the balance. */
  amountMinor: number;
  /** The balance that the desk saw. */
  expectedMinor?: number;
}

/** Money that changed hands outside a ride. What a rider pays in goes to their unpaid rides, oldest first. */
export async function settleBalance(ctx: RideWriter, tx: Transaction, settlement: Settlement): Promise<void> {
  const { userId, role, currency, amountMinor, expectedMinor } = settlement;
  // This also puts two desks in single file when the balance has no row to lock yet.
  lockPayer(tx, userId);
  const balanceMinor = await lockBalance(tx, userId, role, currency);
  if ((expectedMinor ?? balanceMinor) !== balanceMinor)
    throw new Refusal('BALANCE_CHANGED', { balance: toMajor(balanceMinor, currency) });

  if (role === 'RIDER')
    return changeBalance(
      ctx,
      tx,
      { payerId: userId, currency, rideId: null },
      { type: 'SETTLEMENT', amountMinor },
    );
  post(tx, {
    at: ctx.clock.now(),
    currency,
    rideId: null,
    transfers: [
      { from: { holder: 'SETTLEMENTS' }, to: { holder: role, userId }, amountMinor, reason: 'SETTLEMENT' },
    ],
  });
}
