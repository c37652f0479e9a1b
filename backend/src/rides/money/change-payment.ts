import {
  decidePayment,
  type BalanceCommand,
  type Outcome,
  type RideCommand,
} from '@ride-hailing/domain/payment/decide-payment';
import type { PaymentChange } from '@ride-hailing/domain/payment/draft';
import type { Holder, Transfer } from '@ride-hailing/domain/payment/transfers';
import { found } from '@ride-hailing/domain/refusal';
import { isActive } from '@ride-hailing/domain/ride-rules';
import { CASH_ANSWER_MS } from '@ride-hailing/domain/timings';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import { getTableColumns } from 'drizzle-orm';
import { post, type Account } from '../../ledger/post';
import { lockPayer } from '../../payments/payer-lock';
import type { CallRow } from '../../payments/tables';
import type { Transaction } from '../../platform/database/database';
import { statement } from '../../platform/database/statement';
import { claimReward } from '../../referrals/rewards';
import { repeated } from '../announce-again';
import type { RideEvent, RideWriter } from '../context';
import { lockRideAndPayer } from '../store/find-ride';
import { saveRide, type RideChanges } from '../store/save-ride';
import { freeSeat } from '../store/seats';
import type { RideRow } from '../tables';
import { openCharge } from './charges';
import { readPayer, type StoredPayer } from './read-payer';
import { cashStatements } from './tables';

/** A command, with what the step that gives it changes on the ride itself. */
export interface Order {
  command: RideCommand;
  changes?: RideChanges;
  /** Overrides the event that the command would log. */
  event?: Partial<RideEvent>;
  /** The vault call whose answer this is. */
  after?: CallRow;
}

/** A ride after a command, and the charge to send to the vault once the transaction has committed. */
export interface Changed {
  ride: RideRow;
  charge?: CallRow;
}

const insertStatement = statement(getTableColumns(cashStatements), (orm, row) =>
  orm.insert(cashStatements).values(row),
);

function between(
  people: Record<'RIDER' | 'DRIVER', string | null>,
  transfers: Transfer[],
): Transfer<Account>[] {
  const accountOf = (holder: Holder): Account =>
    holder === 'RIDER' || holder === 'DRIVER' ? { holder, userId: people[holder]! } : { holder };
  return transfers.map((transfer) => ({
    ...transfer,
    from: accountOf(transfer.from),
    to: accountOf(transfer.to),
  }));
}

function writeChange(
  ctx: RideWriter,
  tx: Transaction,
  before: RideRow,
  { payment, transfers, event }: PaymentChange,
  order?: Order,
): RideRow {
  const { id: rideId, driverId } = before;
  const at = ctx.clock.now();
  post(tx, {
    at,
    currency: before.tariff.currency,
    rideId,
    transfers: between({ RIDER: payment.payerId, DRIVER: driverId }, transfers),
    hold: driverId ? { driverId, changeMinor: payment.heldMinor - before.payment.heldMinor } : undefined,
  });

  // The driver is kept from offers, and the ride has a deadline, only while its cash is awaited.
  const changes = { ...order?.changes };
  const [wasAwaited, isAwaited] = [before.payment, payment].map(({ state }) => state === 'AWAITING_CASH');
  if (wasAwaited && !isAwaited) freeSeat(tx, driverId!, rideId);
  if (isAwaited && !wasAwaited) changes.dueAt = at + CASH_ANSWER_MS;
  if (!isAwaited && !isActive(changes.status ?? before.status)) changes.dueAt = null;
  return saveRide(ctx, tx, before, { ...changes, payment }, { ...event, ...order?.event });
}

/** What an order on a ride would do. The ride and its payer must be locked. */
export async function decideOrder(
  tx: Transaction,
  ride: RideRow,
  { command, changes }: Order,
  now: number,
): Promise<{ payer: StoredPayer; outcome: Outcome }> {
  const { payerId } = ride.payment;
  const subject = { ...ride, ...changes };
  const withCollectedDebts = command.type === 'CORRECT' && ride.payment.carriedDebtMinor > 0;
  const payer = payerId
    ? await readPayer(tx, payerId, ride.tariff.currency, subject, { withCollectedDebts })
    : { balanceMinor: 0, rides: [subject] };
  return { payer, outcome: decidePayment(payer, { ...command, rideId: ride.id }, now) };
}

/** Writes an outcome's changes, and returns the rides that it changed. `own` is the ride that an order was about. */
async function write(
  ctx: RideWriter,
  tx: Transaction,
  { rides }: StoredPayer,
  { changes, rewardedRideIds }: Outcome,
  own?: { ride: RideRow; order: Order },
): Promise<RideRow[]> {
  const saved = changes.map((change) =>
    change.rideId === own?.ride.id
      ? writeChange(ctx, tx, own.ride, change, own.order)
      : writeChange(
          ctx,
          tx,
          rides.find(({ id }) => id === change.rideId)!,
          change,
        ),
  );
  for (const rideId of rewardedRideIds) {
    const reward = await claimReward(tx, rideId);
    if (!reward) continue;
    const { referrerId: payerId, currency, amountMinor } = reward;
    await changeBalance(ctx, tx, { payerId, currency, rideId }, { type: 'REFERRAL_REWARD', amountMinor });
  }
  return saved;
}

/**
 * The one way that a ride's money changes: locks the payer and the ride, lets `decidePayment` decide, and writes all
 * that follows in this transaction. `instruct` sees the locked ride, and returns an order, or the ride if there is none.
 */
export async function changePayment(
  ctx: RideWriter,
  tx: Transaction,
  rideId: string,
  instruct: (ride: RideRow) => Order | RideRow | Promise<Order | RideRow>,
): Promise<Changed> {
  const ride = found(await lockRideAndPayer(tx, rideId));
  const order = await instruct(ride);
  if (!('command' in order)) return { ride: order === ride ? repeated(ctx, tx, ride) : order };

  const now = ctx.clock.now();
  const { payer, outcome } = await decideOrder(tx, ride, order, now);
  if (outcome.statement)
    tx.queue(insertStatement.with({ ...outcome.statement, rideId: ride.id, statedAt: now }));
  const saved = await write(ctx, tx, payer, outcome, { ride, order });
  const changed = saved.find(({ id }) => id === ride.id) ?? repeated(ctx, tx, ride);
  return {
    ride: changed,
    charge: outcome.call && (await openCharge(tx, now, changed, outcome.call, order.after)),
  };
}

/** The same for money that reaches a rider from outside their rides. `rideId` is the ride that earned a reward. */
export async function changeBalance(
  ctx: RideWriter,
  tx: Transaction,
  { payerId, currency, rideId }: { payerId: string; currency: Currency; rideId: string | null },
  command: BalanceCommand,
): Promise<void> {
  lockPayer(tx, payerId);
  const at = ctx.clock.now();
  const payer = await readPayer(tx, payerId, currency);
  const outcome = decidePayment(payer, command, at);
  post(tx, { at, currency, rideId, transfers: between({ RIDER: payerId, DRIVER: null }, outcome.transfers) });
  await write(ctx, tx, payer, outcome);
}
