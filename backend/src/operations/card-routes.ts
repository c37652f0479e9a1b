import type { OutcomeInput, RefundInput } from '@ride-hailing/domain/api/cards';
import { readAmount } from '@ride-hailing/domain/read-money';
import { found, Refusal } from '@ride-hailing/domain/refusal';
import { MINUTE_MS } from '@ride-hailing/domain/timings';
import { and, desc, eq, lt, lte, ne } from 'drizzle-orm';
import { MAX } from 'uuid';
import { callView } from '../payments/call-view';
import { IS_OPEN_CALL, vaultCalls, type CallRow } from '../payments/tables';
import { findCall } from '../payments/vault-calls';
import type { Transaction } from '../platform/database/database';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import { pursueCall } from '../rides/money/collect-charge';
import type { ChargingContext } from '../rides/money/context';
import { recordReport } from '../rides/money/record-report';
import { openRefunds } from '../rides/money/refund-ride';
import { rideView } from '../rides/ride-view';
import { findRide } from '../rides/store/find-ride';
import { logChange, logOnce } from './log-change';
import { readPage } from './page';

const UNKNOWN_AFTER_MS = MINUTE_MS;

async function recordOutcome(
  ctx: ChargingContext,
  tx: Transaction,
  callId: string,
  { outcome, note }: OutcomeInput,
): Promise<CallRow | void> {
  const call = found(await findCall(tx, callId));
  // Staff cannot describe the card, and an unfinished saving expires by itself.
  if (call.type === 'SAVE_CARD') throw new Refusal('NOT_FOUND');
  if (call.state === outcome) return;
  if (call.state !== 'PENDING') throw new Refusal('EDITED_MEANWHILE');
  const next = await recordReport(ctx, tx, call, { status: outcome }, { actor: 'OPERATIONS', note });
  if ((await findCall(tx, callId))!.state !== outcome) throw new Refusal('EDITED_MEANWHILE');
  await logChange(ctx, tx, 'RECORD_CHARGE', { id: call.rideId ?? undefined, callId, outcome });
  return next;
}

async function refundOnce(
  ctx: ChargingContext,
  tx: Transaction,
  rideId: string,
  given: RefundInput,
  key: string,
): Promise<CallRow[]> {
  const { id, tariff } = found(await findRide(tx, rideId));
  const [{ amount, expectedRefundable: expected, note }, { currency }] = [given, tariff];
  const amountMinor = readAmount('amount', amount, currency);
  const expectedMinor = expected && readAmount('expectedRefundable', expected, currency);
  const isFirst = await logOnce(ctx, tx, 'REFUND', { id, amount, currency }, key);
  return isFirst ? openRefunds(ctx, tx, id, { amountMinor, expectedMinor, note }) : [];
}

export function registerCardOversight(app: Http, ctx: ChargingContext): void {
  const { db, vault } = ctx;
  serve(app, 'GET /ops/charges', async ({ query: { cursor = MAX } }) => {
    const { id, type, state, createdAt } = vaultCalls;
    const isUnknown = and(
      IS_OPEN_CALL,
      eq(state, 'PENDING'),
      lte(createdAt, ctx.clock.now() - UNKNOWN_AFTER_MS),
    );
    const query = db.orm
      .select()
      .from(vaultCalls)
      .where(and(isUnknown, ne(type, 'SAVE_CARD'), lt(id, cursor)))
      .orderBy(desc(id));
    const page = await readPage(query, (call) => call.id);
    return { ...page, items: page.items.map((call) => callView(call, vault)) };
  });

  serve(app, 'POST /ops/charges/:id/outcome', async ({ params: { id }, body }) => {
    const next = await db.transaction((tx) => recordOutcome(ctx, tx, id, body));
    if (next) await pursueCall(ctx, next);
    return callView((await findCall(db, id))!, vault);
  });

  serve(app, 'POST /ops/rides/:id/refund', async ({ params: { id }, body, headers }) => {
    const refunds = await db.transaction((tx) => refundOnce(ctx, tx, id, body, headers['idempotency-key']));
    await Promise.all(refunds.map((refund) => pursueCall(ctx, refund)));
    return rideView((await findRide(db, id))!, 'OPERATIONS');
  });
}
