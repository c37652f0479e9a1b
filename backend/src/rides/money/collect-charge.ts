import { found } from '@ride-hailing/domain/refusal';
import pMap from 'p-map';
import { platformAccount, riderAccount } from '../../ledger/post';
import { attemptCharge, closeCharge, takeDueCharges, type ChargeOutcome } from '../../payments/charges';
import type { ChargeRow } from '../../payments/tables';
import type { RidesContext } from '../context';
import { lockRide } from '../store/find-ride';
import { saveRide } from '../store/save-ride';
import type { RideRow } from '../tables';
import type { Billed } from './bill-ride';
import { moveMoney } from './move-money';

const RETRY_PAUSE_MS = 5000;
const PARALLEL_RETRIES = 5;

function recordOutcome(ctx: RidesContext, charge: ChargeRow, outcome: ChargeOutcome): Promise<RideRow> {
  return ctx.db.transaction(async (tx) => {
    const ride = found(await lockRide(tx, charge.rideId));
    if (!(await closeCharge(tx, charge, outcome))) return ride;
    if (outcome === 'DECLINED') {
      return saveRide(ctx, tx, ride, { paymentStatus: 'UNPAID' }, { actor: 'SYSTEM', type: 'CARD_DECLINED' });
    }
    const [from, to] = [platformAccount('CARDS'), riderAccount(ride.payerId!)];
    return moveMoney(ctx, tx, ride, {
      changes: { paymentStatus: 'PAID', outstandingMinor: 0 },
      transfers: [{ from, to, amountMinor: charge.amountMinor, reason: 'CARD' }],
      event: { actor: 'SYSTEM', type: 'CARD_CHARGED' },
    });
  });
}

async function collect(ctx: RidesContext, charge: ChargeRow): Promise<RideRow | undefined> {
  const outcome = await attemptCharge(ctx, charge);
  return outcome ? recordOutcome(ctx, charge, outcome) : undefined;
}

/** Sends a committed bill's charge, if it has one. With an unknown outcome the ride stays PENDING and is retried. */
export async function collectCharge(ctx: RidesContext, { ride, charge }: Billed): Promise<RideRow> {
  return (charge && (await collect(ctx, charge))) ?? ride;
}

export function keepRetryingCharges(ctx: RidesContext): void {
  ctx.jobs.every('retry charges', RETRY_PAUSE_MS, async () => {
    if (!ctx.vault) return;
    const retry = (charge: ChargeRow): Promise<void> =>
      ctx.jobs.start('retry a charge', () => collect(ctx, charge));
    await pMap(await takeDueCharges(ctx), retry, { concurrency: PARALLEL_RETRIES });
  });
}
