import { readAmount } from '@ride-hailing/domain/read-money';
import { eq } from 'drizzle-orm';
import { amountIn, balancesOf } from '../../ledger/balances';
import { statement } from '../../platform/database/statement';
import { rideOf } from '../store/find-ride';
import type { RideRow } from '../tables';
import { changePayment } from './change-payment';
import type { MoneyContext } from './context';
import { cashStatements } from './tables';

const selectStatements = statement({ rideId: cashStatements.rideId }, (orm, { rideId }) =>
  orm
    .select({ key: cashStatements.key, receivedMinor: cashStatements.receivedMinor })
    .from(cashStatements)
    .where(eq(cashStatements.rideId, rideId)),
);

/** The driver's statement of the cash received. Without a key, the amount is the key. */
export async function recordCash(
  ctx: MoneyContext,
  driverId: string,
  rideId: string,
  { received, key }: { received: number; key?: string },
): Promise<RideRow> {
  const changed = await ctx.db.transaction((tx) =>
    changePayment(ctx, tx, rideId, async (ride) => {
      const { currency } = rideOf({ userId: driverId, role: 'DRIVER' }, ride).tariff;
      const receivedMinor = readAmount('received', received, currency);
      const { cashReceivedMinor, cashDueMinor } = ride.payment;
      // The usual statement is a ride's first, for the amount due, and needs neither read.
      const [statements, balances] = await Promise.all([
        cashReceivedMinor === null ? [] : selectStatements(tx, { rideId }),
        receivedMinor === cashDueMinor ? [] : balancesOf(tx, driverId, 'DRIVER'),
      ]);
      return {
        command: {
          type: 'STATE_CASH',
          statement: { key: key === undefined ? `amount:${receivedMinor}` : `key:${key}`, receivedMinor },
          collector: { statements, balanceMinor: amountIn(balances, currency) },
        },
      };
    }),
  );
  return changed.ride;
}
