import type { RideCommand } from '@ride-hailing/domain/payment/decide-payment';
import { isOpen } from '@ride-hailing/domain/payment/vault-calls';
import { letHoldGo } from '../../payments/holds';
import { keepCard } from '../../payments/keep-card';
import type { CallRow } from '../../payments/tables';
import { noteNews, type News } from '../../payments/vault-calls';
import type { Transaction } from '../../platform/database/database';
import { changePayment } from './change-payment';
import type { ChargingContext } from './context';

/** Staff who record an outcome, and what they wrote. */
type Staff = { actor: 'OPERATIONS'; note?: string };

function commandFor(known: CallRow, { status }: News, byStaff: boolean): RideCommand {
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
export async function recordNews(
  ctx: ChargingContext,
  tx: Transaction,
  call: CallRow,
  news: News,
  by?: Staff,
): Promise<CallRow | void> {
  const now = ctx.clock.now();
  if (call.type === 'SAVE_CARD') return keepCard(ctx, tx, call, news);
  const movesMoney = call.type === 'CHARGE' || call.type === 'CAPTURE' || call.type === 'REFUND';
  if (!movesMoney || isOpen(news.status)) return void (await noteNews(tx, now, call.id, news));

  const { charge } = await changePayment(ctx, tx, call.rideId!, async (ride) => {
    const known = await noteNews(tx, now, call.id, news);
    if (!known) return ride;
    if (call.type === 'CAPTURE' && news.status !== 'SUCCEEDED')
      letHoldGo(tx, now, call.about!.idempotencyKey);
    return { command: commandFor(known, news, by !== undefined), event: by, after: call };
  });
  return charge;
}
