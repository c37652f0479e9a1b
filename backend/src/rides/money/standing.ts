import type { Standing } from '@ride-hailing/domain/cash';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import { and, eq, sql } from 'drizzle-orm';
import { amountIn, balancesOf } from '../../ledger/balances';
import type { Executor } from '../../platform/database/database';
import { statement } from '../../platform/database/statement';
import { rides, type RideRow } from '../tables';

/** Written as the index `rides_unsettled` is, so that a prepared plan can use it. */
export const isUnsettled = sql`${rides.paymentStatus} in ('PENDING', 'UNPAID', 'CARRIED')`;

const selectUnsettled = statement({ payerId: rides.payerId }, (orm, { payerId }) =>
  orm
    .select()
    .from(rides)
    .where(and(eq(rides.payerId, payerId), isUnsettled))
    .orderBy(rides.createdAt),
);

/** Oldest first. The payer's lock covers these rows. */
export function unsettledRides(executor: Executor, payerId: string): Promise<RideRow[]> {
  return selectUnsettled(executor, { payerId });
}

/** An open dispute suspends a debt and the block that comes with it. */
export function blocksRequests(ride: RideRow): boolean {
  return ride.paymentStatus === 'UNPAID' && ride.disputeStatus !== 'OPEN';
}

export interface PayerStanding {
  /** The balance less what particular rides account for: credit, or a debt that operations entered. */
  freeMinor: number;
  /** Rides whose debt the next cash ride collects. */
  carried: RideRow[];
  unsettled: RideRow[];
  blockingRide?: RideRow;
  cashOnly: boolean;
}

const totalOutstanding = (owing: RideRow[]): number =>
  owing.reduce((total, ride) => total + ride.outstandingMinor, 0);

export async function standingOf(
  executor: Executor,
  payerId: string,
  currency: Currency,
): Promise<PayerStanding> {
  const [everyUnsettled, balances] = await Promise.all([
    unsettledRides(executor, payerId),
    balancesOf(executor, payerId, 'RIDER'),
  ]);
  const unsettled = everyUnsettled.filter((ride) => ride.tariff.currency === currency);
  const carried = unsettled.filter(
    (ride) => ride.paymentStatus === 'CARRIED' && ride.outstandingMinor > 0 && ride.disputeStatus !== 'OPEN',
  );
  const chargePending = everyUnsettled.some(
    (ride) => ride.paymentStatus === 'PENDING' && ride.paymentType === 'CARD',
  );
  return {
    freeMinor: amountIn(balances, currency) + totalOutstanding(unsettled),
    carried,
    unsettled,
    blockingRide: everyUnsettled.find(blocksRequests),
    cashOnly: carried.length > 0 || chargePending,
  };
}

/** What a bill counts, if it collects the debts of `collected`. */
export function creditAndDebt(freeMinor: number, collected: RideRow[]): Standing {
  return {
    creditMinor: Math.max(0, freeMinor),
    carriedDebtMinor: Math.max(0, -freeMinor) + totalOutstanding(collected),
  };
}
