import type { RideCommand } from '@ride-hailing/domain/payment/decide-payment';
import { isOpen } from '@ride-hailing/domain/payment/vault-calls';
import { letHoldGo } from '../../payments/holds';
import { keepCard } from '../../payments/keep-card';
import type { CallRow } from '../../payments/tables';
import { noteReport, type CallReport } from '../../payments/vault-calls';
import type { Transaction } from '../../platform/database/database';
import { changePayment } from './change-payment';
import type { ChargingContext } from './context';

/** Staff who record an outcome, and what they wrote. */
type Staff = { actor: 'OPERATIONS'; note?: string };

function commandFor(known: CallRow, { status }: CallReport, byStaff: boolean): RideCommand {
  const answer = { amountMinor: known.amountMinor!, isLate: !isOpen(known.state) };
  if (known.type === 'REFUND')
    return { ...answer, type: 'REFUND_ANSWERED', succeeded: status === 'SUCCEEDED' };
  if (status === 'SUCCEEDED') return { ...answer, type: 'CHARGE_ANSWERED', outcome: status };
  // Staff can misread, so their "declined" never leads to a second charge by itself.
  const deservesRetry = status === 'EXPIRED' || (known.type === 'CAPTURE' && !byStaff);
  return { ...answer, type: 'CHARGE_ANSWERED', outcome: deservesRetry ? 'RETRY' : 'DECLINED' };
}

/**
 * The one way that the vault's word counts, whether it was an answer, a look-up, a callback or staff's reading. Returns
 * the call to send once the transaction has committed, if one follows.
 */
export async function recordReport(
  ctx: ChargingContext,
  tx: Transaction,
  call: CallRow,
  report: CallReport,
  by?: Staff,
): Promise<CallRow | void> {
  const now = ctx.clock.now();
  if (call.type === 'SAVE_CARD') return keepCard(ctx, tx, call, report);
  const movesMoney = call.type === 'CHARGE' || call.type === 'CAPTURE' || call.type === 'REFUND';
  if (!movesMoney || isOpen(report.status)) return void (await noteReport(tx, now, call.id, report));

  const { charge } = await changePayment(ctx, tx, call.rideId!, async (ride) => {
    const known = await noteReport(tx, now, call.id, report);
    if (!known) return ride;
    if (call.type === 'CAPTURE' && report.status !== 'SUCCEEDED')
      letHoldGo(tx, now, call.about!.idempotencyKey);
    return { command: commandFor(known, report, by !== undefined), event: by, after: call };
  });
  return charge;
}
