import pMap from 'p-map';
import type { Jobs } from '../../platform/jobs';
import type { RideRow } from '../tables';
import { changePayment, type Changed } from './change-payment';
import { attemptCharge, closeCharge, takeDueCharges } from './charges';
import type { ChargingContext } from './context';
import type { ChargeRow } from './tables';

const RETRY_PAUSE_MS = 5000;
const PARALLEL_RETRIES = 5;

async function collect(ctx: ChargingContext, charge: ChargeRow): Promise<RideRow | undefined> {
  const outcome = await attemptCharge(ctx, charge);
  if (!outcome) return undefined;
  const changed = await ctx.db.transaction((tx) =>
    changePayment(ctx, tx, charge.rideId, async (ride) =>
      (await closeCharge(tx, charge, outcome)) ? { command: { type: 'CHARGE_ANSWERED', outcome } } : ride,
    ),
  );
  return changed.ride;
}

/** Sends a committed change's charge, if it has one. With an unknown outcome the bank stays awaited, and is asked again. */
export async function collectCharge(ctx: ChargingContext, { ride, charge }: Changed): Promise<RideRow> {
  return (charge && (await collect(ctx, charge))) ?? ride;
}

export function keepRetryingCharges(ctx: ChargingContext & { jobs: Jobs }): void {
  ctx.jobs.every('retry charges', RETRY_PAUSE_MS, async () => {
    if (!ctx.vault) return;
    const retry = (charge: ChargeRow): Promise<void> =>
      ctx.jobs.start('retry a charge', () => collect(ctx, charge));
    await pMap(await takeDueCharges(ctx), retry, { concurrency: PARALLEL_RETRIES });
  });
}
