import { readAmount } from '@ride-hailing/domain/read-money';
import { eq } from 'drizzle-orm';
import { amountIn, balancesOf } from '../../ledger/balances';
import type { Transaction } from '../../platform/database/database';
import { statement } from '../../platform/database/statement';
import { rideOf } from '../store/find-ride';
import { loweringToCash } from '../steps/trip-fare';
import type { RideRow } from '../tables';
import { changePayment, type Order } from './change-payment';
import type { MoneyContext } from './context';
import { cashStatements } from './tables';

const selectStatements = statement({ rideId: cashStatements.rideId }, (orm, { rideId }) =>
  orm
    .select({ key: cashStatements.key, receivedMinor: cashStatements.receivedMinor })
    .from(cashStatements)
    .where(eq(cashStatements.rideId, rideId)),
);

async function stating(tx: Transaction, ride: RideRow, receivedMinor: number, key?: string): Promise<Order> {
  const { cashReceivedMinor, cashDueMinor } = ride.payment;
  // The usual statement is a ride's first, for the amount due, and needs neither read.
  const [statements, balances] = await Promise.all([
    cashReceivedMinor === null ? [] : selectStatements(tx, { rideId: ride.id }),
    receivedMinor === cashDueMinor ? [] : balancesOf(tx, ride.driverId!, 'DRIVER'),
  ]);
  return {
    command: {
      type: 'STATE_CASH',
      statement: { key: key === undefined ? `amount:${receivedMinor}` : `key:${key}`, receivedMinor },
      collector: { statements, balanceMinor: amountIn(balances, ride.tariff.currency) },
    },
  };
}

/** The driver's statement of the cash received. Without a key, the amount is the key. */
export function recordCash(
  ctx: MoneyContext,
  driverId: string,
  rideId: string,
  { received, key }: { received: number; key?: string },
): Promise<RideRow> {
  return ctx.db.transaction(async (tx) => {
    let receivedMinor = 0;
    let lowering: Order | undefined;
    const state = (ride: RideRow): Promise<Order> => stating(tx, ride, receivedMinor, key);
    const changed = await changePayment(ctx, tx, rideId, (ride) => {
      const { currency } = rideOf({ userId: driverId, role: 'DRIVER' }, ride).tariff;
      receivedMinor = readAmount('received', received, currency);
      lowering = loweringToCash(ride, receivedMinor);
      return lowering ?? state(ride);
    });
    return (lowering ? await changePayment(ctx, tx, rideId, state) : changed).ride;
  });
}
