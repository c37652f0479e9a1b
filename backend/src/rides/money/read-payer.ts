import { debtsCollectedBy, type Payer } from '@ride-hailing/domain/payment/payer';
import { blocksBooking } from '@ride-hailing/domain/payment/payment';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { balances } from '../../ledger/tables';
import type { Executor, Transaction } from '../../platform/database/database';
import { statement } from '../../platform/database/statement';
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

/** Those and the active ride, less one. */
const otherOpenIds = ({ payerId, exceptId }: Record<'payerId' | 'exceptId', SQL>): SQL =>
  sql`select ride_id from (${unsettledIds(payerId)}
        union all select ride_id from ${seats} where user_id = ${payerId} and role = 'RIDER') as own
      where ride_id is distinct from ${exceptId}`;

const OF_PAYER = { payerId: payments.payerId, exceptId: payments.laterRideId };

const lockOpen = statement(OF_PAYER, (orm, given) =>
  orm
    .select(RIDE_COLUMNS)
    .from(rides)
    .where(sql`rides.id in (${otherOpenIds(given)})`)
    .for('update'),
);

const lockCollectedLater = statement(OF_PAYER, (orm, { payerId, exceptId }) =>
  orm
    .select(RIDE_COLUMNS)
    .from(rides)
    .where(
      sql`rides.rider_id = ${payerId} and rides.id <> ${exceptId} and exists (select 1 from ${payments}
        where ride_id = rides.id and payer_id = ${payerId} and state = 'PAID' and later_ride_id is not null)`,
    )
    .for('update'),
);

// Most riders have no other open ride, and then this is all that is read.
const selectOutline = statement({ ...OF_PAYER, currency: balances.currency }, (orm, given) =>
  orm
    .select({
      balanceMinor: sql<number>`coalesce((select amount_minor from ${balances}
        where user_id = ${given.payerId} and role = 'RIDER' and currency = ${given.currency}), 0)::float8`,
      hasOthers: sql<boolean>`exists (${otherOpenIds(given)})`,
    })
    .from(sql`(select 1) as one`),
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
  { withCollectedDebts = false } = {},
): Promise<StoredPayer> {
  const chosen = { payerId, currency, exceptId: subject?.id ?? null };
  const { balanceMinor, hasOthers } = (await selectOutline(tx, chosen))[0]!;
  const open = hasOthers ? await lockOpen(tx, chosen) : [];
  if (withCollectedDebts) open.push(...(await lockCollectedLater(tx, chosen)));
  const own = inCurrency(open, currency).concat(subject ?? []);
  own.sort((a, b) => a.createdAt - b.createdAt || a.id.localeCompare(b.id));
  return { balanceMinor, rides: own };
}

export interface BookingTerms {
  payer: Payer;
  /** An unpaid ride in any currency stops a booking. */
  blockingRide?: RideRow;
  /** A debt is carried, or a bank has not answered. */
  cashOnly: boolean;
}

/** What a rider's past rides mean for the next one in a currency, which is `nextId` once it has a seat. */
export async function bookingTermsOf(
  executor: Executor,
  payerId: string,
  currency: Currency,
  nextId: string | null = null,
): Promise<BookingTerms> {
  const { balanceMinor, hasOthers } = (
    await selectOutline(executor, { payerId, currency, exceptId: nextId })
  )[0]!;
  const unsettled = hasOthers ? await unsettledRides(executor, payerId) : [];
  const payer = { balanceMinor, rides: inCurrency(unsettled, currency) };
  return {
    payer,
    blockingRide: unsettled.find(({ payment }) => blocksBooking(payment)),
    cashOnly:
      debtsCollectedBy({ type: 'CASH' }, payer).length > 0 ||
      unsettled.some(({ payment }) => payment.state === 'AWAITING_BANK'),
  };
}
