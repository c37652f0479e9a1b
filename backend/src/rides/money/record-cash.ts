import { awaitsCash, creditAllowance, lateCashDeadline } from '@ride-hailing/domain/cash';
import { readAmount } from '@ride-hailing/domain/money';
import { Refusal } from '@ride-hailing/domain/refusal';
import { amountIn, balancesOf } from '../../ledger/balances';
import { driverAccount, platformAccount, riderAccount } from '../../ledger/post';
import { riderEntriesOn } from '../../ledger/rider-entries';
import type { Transaction } from '../../platform/database/database';
import type { RideEvent, RidesContext } from '../context';
import { lockRide, rideOf } from '../store/find-ride';
import { freeSeat } from '../store/seats';
import type { RideRow } from '../tables';
import { moveMoney } from './move-money';

/** Enters cash that the driver of a locked ride took. Too little leaves it UNPAID; too much stays as the rider's credit. */
export function enterCash(
  ctx: RidesContext,
  tx: Transaction,
  ride: RideRow,
  receivedMinor: number,
  event: RideEvent,
): Promise<RideRow> {
  const dueMinor = ride.cashDueMinor!;
  const [rider, driver] = [riderAccount(ride.payerId!), driverAccount(ride.driverId!)];
  const outstandingMinor = Math.max(0, dueMinor - receivedMinor);
  freeSeat(tx, ride.driverId!, ride.id);
  return moveMoney(ctx, tx, ride, {
    changes: {
      cashReceivedMinor: (ride.cashReceivedMinor ?? 0) + receivedMinor,
      outstandingMinor,
      paymentStatus: outstandingMinor > 0 ? 'UNPAID' : 'PAID',
      dueAt: null,
    },
    transfers: [
      { from: driver, to: rider, amountMinor: receivedMinor, reason: 'CASH' },
      // A bill that was switched to cash has not been rounded to the city's step yet.
      {
        from: platformAccount('ROUNDING'),
        to: rider,
        amountMinor: ride.outstandingMinor - dueMinor,
        reason: 'ROUNDING',
      },
    ],
    event,
  });
}

function takesLateCash(ride: RideRow, now: number): boolean {
  const deadline = lateCashDeadline({ ...ride, outstanding: ride.outstandingMinor });
  return deadline !== null && now <= deadline;
}

function repeatsStatement(ride: RideRow, receivedMinor: number, isOpen: boolean): boolean {
  const statedMinor = ride.cashReceivedMinor ?? (ride.cashDueMinor === 0 ? 0 : null);
  // After a switch to cash, the amount due is a new payment even if it equals the first one.
  if (isOpen) return receivedMinor === statedMinor && receivedMinor !== ride.cashDueMinor;
  return (
    receivedMinor === statedMinor || (ride.paymentStatus === 'PAID' && receivedMinor === ride.cashDueMinor)
  );
}

export function recordCash(
  ctx: RidesContext,
  driverId: string,
  rideId: string,
  received: number,
): Promise<RideRow> {
  return ctx.db.transaction(async (tx) => {
    const ride = rideOf({ userId: driverId, role: 'DRIVER' }, await lockRide(tx, rideId));
    const { currency, minimumMinor } = ride.tariff;
    const receivedMinor = readAmount('received', received, currency);
    const isOpen = awaitsCash(ride) || takesLateCash(ride, ctx.clock.now());
    if (repeatsStatement(ride, receivedMinor, isOpen)) return ride;
    if (!isOpen) {
      // The ride holds the sum of its statements, so a repeat of a second one is known only from the ledger.
      const lastCash = (await riderEntriesOn(tx, ride)).findLast(({ reason }) => reason === 'CASH');
      if (lastCash?.amountMinor === receivedMinor) return ride;
      throw new Refusal('WRONG_RIDE_STATUS');
    }

    const extraMinor = receivedMinor - ride.cashDueMinor!;
    if (extraMinor > 0) {
      const balanceMinor = amountIn(await balancesOf(tx, driverId, 'DRIVER'), currency) - ride.cashDueMinor!;
      if (extraMinor > creditAllowance(minimumMinor, balanceMinor)) throw new Refusal('CREDIT_TOO_LARGE');
    }
    return enterCash(ctx, tx, ride, receivedMinor, { actor: 'DRIVER', type: 'CASH_STATED' });
  });
}
