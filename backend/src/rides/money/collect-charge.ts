import pMap from 'p-map';
import { askVault, followUp, followUpWithoutSending, send, type Inquiry } from '../../payments/ask-vault';
import { openDueReleases } from '../../payments/holds';
import type { CallRow } from '../../payments/tables';
import { takeDueCalls } from '../../payments/vault-calls';
import { findRide } from '../store/find-ride';
import type { RideRow } from '../tables';
import type { Changed } from './change-payment';
import type { ChargingContext } from './context';
import { recordReport } from './record-report';

const PAUSE_MS = 5000;
const PARALLEL_CALLS = 20;

export function pursueCall(ctx: ChargingContext, call: CallRow, inquiry: Inquiry = send): Promise<void> {
  return askVault(ctx, call, inquiry, (asked, report) =>
    ctx.db.transaction((tx) => recordReport(ctx, tx, asked, report)),
  );
}

/** Sends a committed change's charge, if it has one. With an unknown outcome the bank stays awaited, and is asked again. */
export async function collectCharge(ctx: ChargingContext, { ride, charge }: Changed): Promise<RideRow> {
  if (!charge) return ride;
  await pursueCall(ctx, charge);
  return (await findRide(ctx.db, ride.id))!;
}

/** A late payment may have covered the ride, and sending this one again would charge its rider twice. */
async function followUpCall(ctx: ChargingContext, call: CallRow): Promise<void> {
  const isPayment = call.type === 'CHARGE' || call.type === 'CAPTURE';
  const isCovered = isPayment && (await findRide(ctx.db, call.rideId!))?.payment.state !== 'AWAITING_BANK';
  await pursueCall(ctx, call, isCovered ? followUpWithoutSending : followUp);
}

/** Releases holds, removes cards, and follows up every call whose outcome is unknown. */
export function keepFollowingVaultCalls(ctx: ChargingContext): void {
  if (!ctx.vault) return;
  ctx.jobs.every('follow up vault calls', PAUSE_MS, async () => {
    await openDueReleases(ctx);
    await pMap(await takeDueCalls(ctx), (call) => followUpCall(ctx, call), {
      concurrency: PARALLEL_CALLS,
    });
  });
}
