import { DONE, Done, IdempotencyKey, IdParams } from '@ride-hailing/domain/api/common';
import {
  LedgerPage,
  LedgerQuery,
  PaymentDecisionInput,
  SettlementInput,
} from '@ride-hailing/domain/api/operations';
import { Ride } from '@ride-hailing/domain/api/rides';
import { BASIS_POINTS, readAmount, toMajor } from '@ride-hailing/domain/money';
import { found } from '@ride-hailing/domain/refusal';
import { and, desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../accounts/tables';
import { ledgerEntries } from '../ledger/tables';
import { isoTime } from '../platform/clock';
import type { Http } from '../platform/http/create-http';
import { ratesView } from '../pricing/tariff-book';
import type { RidesContext } from '../rides/context';
import { decidePayment } from '../rides/money/decide-payment';
import { settleBalance } from '../rides/money/settle-balance';
import { rideView } from '../rides/ride-view';
import { cancelFreely } from '../rides/steps/cancel-ride';
import { endOpenTrip } from '../rides/steps/end-trip';
import { findRide, lockRide } from '../rides/store/find-ride';
import { rideEvents } from '../rides/tables';
import { traceOf } from '../rides/trace/traces';
import { logChange } from './log-change';

const tags = ['operations'];
const LATEST_ENTRIES = 5000;
const onRide = { tags, params: IdParams, response: { 200: Ride } };

export function registerRideOversight(app: Http, ctx: RidesContext): void {
  app.get(
    '/ops/rides/:id',
    { schema: { summary: 'A ride with its tariff, trace, offers and events', tags, params: IdParams } },
    async ({ params }) => {
      const ride = found(await findRide(ctx.db, params.id));
      const events = await ctx.db.orm
        .select()
        .from(rideEvents)
        .where(eq(rideEvents.rideId, ride.id))
        .orderBy(rideEvents.version);
      return {
        ...rideView(ride, 'OPERATIONS'),
        flags: ride.flags,
        tariff: { ...ratesView(ride.tariff), commissionRate: ride.tariff.commissionBp / BASIS_POINTS },
        trace: await traceOf(ctx, ride.id),
        offers: ride.offers.map((offer) => ({
          ...offer,
          offeredAt: isoTime(offer.offeredAt),
          expiresAt: isoTime(offer.expiresAt),
        })),
        events: events.map((event) => ({ ...event, at: isoTime(event.at) })),
      };
    },
  );
  app.post(
    '/ops/rides/:id/end',
    { schema: { ...onRide, summary: 'End a stuck trip' } },
    async ({ params: { id } }) => {
      const ride = found(await findRide(ctx.db, id));
      return rideView(
        await endOpenTrip(ctx, ride, { actor: 'OPERATIONS' }, (tx) => logChange(ctx, tx, 'END_RIDE', { id })),
        'OPERATIONS',
      );
    },
  );
  app.post(
    '/ops/rides/:id/cancel',
    { schema: { ...onRide, summary: 'Cancel a stuck ride' } },
    ({ params: { id } }) =>
      ctx.db.transaction(async (tx) => {
        const ride = cancelFreely(ctx, tx, found(await lockRide(tx, id)), 'OPERATIONS', {
          actor: 'OPERATIONS',
        });
        await logChange(ctx, tx, 'CANCEL_RIDE', { id });
        return rideView(ride, 'OPERATIONS');
      }),
  );
  app.post(
    '/ops/rides/:id/payment',
    { schema: { ...onRide, summary: 'Waive, correct or uphold a payment', body: PaymentDecisionInput } },
    ({ params: { id }, body }) =>
      ctx.db.transaction(async (tx) => {
        const ride = await decidePayment(ctx, tx, id, body);
        await logChange(ctx, tx, 'DECIDE_PAYMENT', { ...body, note: undefined, id });
        return rideView(ride, 'OPERATIONS');
      }),
  );
}

export function registerLedgerRoutes(app: Http, ctx: RidesContext): void {
  app.get(
    '/ops/ledger',
    {
      schema: {
        summary: "A ride's or a person's latest entries",
        tags,
        querystring: LedgerQuery,
        response: { 200: LedgerPage },
      },
    },
    async ({ query: { rideId, userId } }) => {
      const chosen = and(
        rideId ? eq(ledgerEntries.rideId, rideId) : undefined,
        userId ? eq(ledgerEntries.userId, userId) : undefined,
      );
      const entries = await ctx.db.orm
        .select()
        .from(ledgerEntries)
        .where(chosen)
        .orderBy(desc(ledgerEntries.id))
        .limit(LATEST_ENTRIES);
      const items = entries.reverse().map((entry) => ({
        ...entry,
        account: (entry.userId
          ? `${entry.holder}:${entry.userId}`
          : `platform:${entry.holder}`
        ).toLowerCase(),
        amount: toMajor(entry.amountMinor, entry.currency),
        at: isoTime(entry.at),
      }));
      return { items };
    },
  );
  app.post(
    '/ops/settlements',
    {
      schema: {
        summary: 'Add an amount to a balance',
        tags,
        headers: z.looseObject({ 'idempotency-key': IdempotencyKey }),
        body: SettlementInput,
        response: { 200: Done },
      },
    },
    ({ body, headers }) =>
      ctx.db.transaction(async (tx) => {
        const amountMinor = readAmount('amount', body.amount, body.currency);
        const { id: userId } = found((await tx.orm.select().from(users).where(eq(users.id, body.userId)))[0]);
        if (await logChange(ctx, tx, 'SETTLE', body, headers['idempotency-key']))
          await settleBalance(ctx, tx, { ...body, userId, amountMinor });
        return DONE;
      }),
  );
}
