import type { Call } from '@ride-hailing/domain/payment/decide-payment';
import type { ChargeOutcome } from '@ride-hailing/domain/payment/pay';
import { found } from '@ride-hailing/domain/refusal';
import { HOUR_MS } from '@ride-hailing/domain/timings';
import { and, eq, getTableColumns, lte } from 'drizzle-orm';
import { askVault, VAULT_TIMEOUT_MS } from '../../payments/ask-vault';
import { cardsOf } from '../../payments/methods';
import type { Transaction } from '../../platform/database/database';
import { statement } from '../../platform/database/statement';
import { newId } from '../../platform/ids';
import type { RideRow } from '../tables';
import type { ChargingContext } from './context';
import { charges, type ChargeRow } from './tables';

const FIRST_RETRY_MS = 2 * VAULT_TIMEOUT_MS;
const RETRY_BATCH = 50;

const insertCharge = statement(getTableColumns(charges), (orm, charge) => orm.insert(charges).values(charge));

/** Stores the attempt with the change that calls for it, so that no crash can lose it. */
export async function openCharge(
  tx: Transaction,
  now: number,
  { payment, tariff }: RideRow,
  { rideId, cardId, amountMinor }: Call,
): Promise<ChargeRow> {
  const { providerRef } = found((await cardsOf(tx, payment.payerId!)).find(({ id }) => id === cardId));
  const charge: ChargeRow = {
    rideId,
    providerRef,
    amountMinor,
    currency: tariff.currency,
    id: newId(),
    state: 'PENDING',
    createdAt: now,
    retryAt: now + FIRST_RETRY_MS,
  };
  tx.queue(insertCharge.with(charge));
  return charge;
}

/** Asks the vault, outside any transaction. Null means that the outcome is unknown. */
export async function attemptCharge(
  ctx: Pick<ChargingContext, 'vault' | 'clock' | 'log'>,
  charge: ChargeRow,
): Promise<ChargeOutcome | null> {
  const { id, rideId, providerRef, amountMinor, currency } = charge;
  const { vault } = ctx;
  if (!vault) return null;
  try {
    const order = { providerRef, amountMinor, currency, idempotencyKey: id };
    const { status } = await askVault(ctx.clock, () => vault.charge(rideId, order));
    return status === 'SUCCEEDED' || status === 'DECLINED' ? status : null;
  } catch (error) {
    ctx.log.warn({ err: error, rideId }, 'the outcome of a charge is unknown');
    return null;
  }
}

/** False if the outcome was recorded already. */
export async function closeCharge(
  tx: Transaction,
  charge: ChargeRow,
  state: ChargeOutcome,
): Promise<boolean> {
  const closed = await tx.orm
    .update(charges)
    .set({ state })
    .where(and(eq(charges.id, charge.id), eq(charges.state, 'PENDING')))
    .returning({ id: charges.id });
  return closed.length > 0;
}

/** Takes the charges whose retry is due, and puts off the next one by as long as each has waited so far. */
export function takeDueCharges(ctx: Pick<ChargingContext, 'db' | 'clock'>): Promise<ChargeRow[]> {
  const now = ctx.clock.now();
  return ctx.db.transaction(async (tx) => {
    const due = await tx.orm
      .select()
      .from(charges)
      .where(and(eq(charges.state, 'PENDING'), lte(charges.retryAt, now)))
      .limit(RETRY_BATCH)
      .for('update', { skipLocked: true });
    for (const { id, createdAt } of due) {
      const retryAt = now + Math.min(now - createdAt, HOUR_MS);
      await tx.orm.update(charges).set({ retryAt }).where(eq(charges.id, id));
    }
    return due;
  });
}
