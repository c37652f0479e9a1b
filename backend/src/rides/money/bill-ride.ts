import { billFor } from '@ride-hailing/domain/cash';
import { driverAccount, platformAccount, riderAccount } from '../../ledger/post';
import { openCharge } from '../../payments/charges';
import { cardNamed } from '../../payments/methods';
import type { ChargeRow } from '../../payments/tables';
import type { Transaction } from '../../platform/database/database';
import type { RideEvent, RidesContext } from '../context';
import { saveRide, type RideChanges } from '../store/save-ride';
import type { RideRow } from '../tables';
import { moveMoney } from './move-money';
import { creditAndDebt, standingOf } from './standing';

/** A changed ride, and the charge that must be sent to the vault once the transaction has committed. */
export interface Billed {
  ride: RideRow;
  charge?: ChargeRow;
}

interface Amount {
  reason: 'FARE' | 'CANCELLATION_FEE';
  amountMinor: number;
  driverNetMinor: number;
}

/** Puts a fare or a fee on the rider's balance and works out what is left to pay. */
export async function billRide(
  ctx: RidesContext,
  tx: Transaction,
  ride: RideRow,
  { reason, amountMinor, driverNetMinor }: Amount,
  changes: RideChanges,
  event: RideEvent,
): Promise<Billed> {
  const payerId = ride.payerId!;
  const { currency } = ride.tariff;
  const inCash = ride.paymentType === 'CASH';
  const { freeMinor, carried } = await standingOf(tx, payerId, currency);
  const collected = inCash ? carried : [];
  // A fee is only ever the amount that the rider agreed to, or less.
  const standing = creditAndDebt(reason === 'FARE' ? freeMinor : Math.max(0, freeMinor), collected);
  const bill = billFor(amountMinor, standing, inCash ? ride.cashStepMinor : 1);

  for (const earlier of collected) {
    const moved = { outstandingMinor: 0, carriedToRideId: ride.id };
    saveRide(ctx, tx, earlier, moved, { actor: 'SYSTEM', type: 'DEBT_PUT_ON_NEXT_RIDE' });
  }

  const rider = riderAccount(payerId);
  const billed = await moveMoney(ctx, tx, ride, {
    changes: {
      ...changes,
      bill,
      driverNetMinor,
      outstandingMinor: bill.totalMinor,
      cashDueMinor: inCash ? bill.totalMinor : 0,
      paymentStatus: bill.totalMinor > 0 ? 'PENDING' : 'PAID',
      dueAt: inCash && bill.totalMinor > 0 ? (changes.dueAt ?? null) : null,
    },
    transfers: [
      { from: rider, to: driverAccount(ride.driverId!), amountMinor: driverNetMinor, reason },
      { from: rider, to: platformAccount('COMMISSION'), amountMinor: amountMinor - driverNetMinor, reason },
      { from: platformAccount('ROUNDING'), to: rider, amountMinor: bill.roundingMinor, reason: 'ROUNDING' },
    ],
    event,
  });

  const card = bill.totalMinor > 0 && !inCash && (await cardNamed(tx, payerId, ride.paymentMethodId!));
  if (!card) return { ride: billed };
  const order = { rideId: ride.id, providerRef: card.providerRef, amountMinor: bill.totalMinor, currency };
  return { ride: billed, charge: openCharge(tx, ctx.clock.now(), order) };
}
