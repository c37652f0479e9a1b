import { debtsCollectedBy, type Payer } from '@ride-hailing/domain/payment/payer';
import { blocksBooking } from '@ride-hailing/domain/payment/payment';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { amountIn, balancesOf } from '../../ledger/balances';
import type { Executor, Transaction } from '../../platform/database/database';
import { plain, statement } from '../../platform/database/statement';
import { RIDE_COLUMNS } from '../store/ride-columns';
import { rides, seats, type RideRow } from '../tables';
import { HAS_OPEN_DISPUTE, IS_UNSETTLED, payments } from './tables';

export interface StoredPayer extends Payer {
  rides: RideRow[];
}

const unsettledIds = (payerId: SQL): SQL =>
  sql`select ride_id from ${payments} where payer_id = ${payerId} and ${IS_UNSETTLED}`;

const selectUnsettled = statement({ payerId: payments.payerId }, (orm, { payerId }) =>
  orm
    .select(RIDE_COLUMNS)
    .from(rides)
    .where(sql`rides.id in (${unsettledIds(payerId)})`)
    .orderBy(rides.createdAt, rides.id),
);

const lockOpen = statement(
  { payerId: payments.payerId, exceptId: plain<string>() },
  (orm, { payerId, exceptId }) =>
    orm
      .select(RIDE_COLUMNS)
      .from(rides)
      .where(
        sql`rides.id in (${unsettledIds(payerId)} union all select ride_id from ${seats} where user_id = ${payerId} and role = 'RIDER')
          and rides.id::text <> ${exceptId}`,
      )
      .for('update'),
);

const selectDisputed = statement({ payerId: payments.payerId }, (orm, { payerId }) =>
  orm
    .select({ rideId: payments.rideId })
    .from(payments)
    .where(and(eq(payments.payerId, payerId), HAS_OPEN_DISPUTE)),
);

export async function disputedRideId(executor: Executor, payerId: string): Promise<string | null> {
  return (await selectDisputed(executor, { payerId }))[0]?.rideId ?? null;
}

/** In every currency, oldest first. */
export function unsettledRides(executor: Executor, payerId: string): Promise<RideRow[]> {
  return selectUnsettled(executor, { payerId });
}

const inCurrency = (all: RideRow[], currency: Currency): RideRow[] =>
  all.filter(({ tariff }) => tariff.currency === currency);

/** All that a command may change, with `subject` among it. The payer's lock must be held. */
export async function readPayer(
  tx: Transaction,
  payerId: string,
  currency: Currency,
  subject?: RideRow,
): Promise<StoredPayer> {
  const [open, balances] = await Promise.all([
    lockOpen(tx, { payerId, exceptId: subject?.id ?? '' }),
    balancesOf(tx, payerId, 'RIDER'),
  ]);
  const own = inCurrency(open, currency).concat(subject ?? []);
  own.sort((a, b) => a.createdAt - b.createdAt || a.id.localeCompare(b.id));
  return { balanceMinor: amountIn(balances, currency), rides: own };
}

export interface BookingTerms {
  payer: Payer;
  /** An unpaid ride in any currency stops a booking. */
  blockingRide?: RideRow;
  /** A debt is carried, or a bank has not answered. */
  cashOnly: boolean;
}

/** What a rider's past rides mean for the next one in a currency. */
export async function bookingTermsOf(
  executor: Executor,
  payerId: string,
  currency: Currency,
): Promise<BookingTerms> {
  const [unsettled, balances] = await Promise.all([
    unsettledRides(executor, payerId),
    balancesOf(executor, payerId, 'RIDER'),
  ]);
  const payer = { balanceMinor: amountIn(balances, currency), rides: inCurrency(unsettled, currency) };
  return {
    payer,
    blockingRide: unsettled.find(({ payment }) => blocksBooking(payment)),
    cashOnly:
      debtsCollectedBy({ type: 'CASH' }, payer).length > 0 ||
      unsettled.some(({ payment }) => payment.state === 'AWAITING_BANK'),
  };
}
