import { DONE } from '@ride-hailing/domain/api/common';
import type { NextRideTerms } from '@ride-hailing/domain/api/payments';
import { toMajor } from '@ride-hailing/domain/money';
import { creditAndDebt } from '@ride-hailing/domain/payment/payer';
import type { Currency } from '@ride-hailing/domain/vocabulary';
import type { Database } from '../../platform/database/database';
import type { Http } from '../../platform/http/create-http';
import { serve } from '../../platform/http/serve';
import { balanceHistoryOf } from './balance-history';
import { registerCallbackRoute } from './callback-route';
import type { ChargingContext } from './context';
import { deleteCard } from './delete-card';
import { bookingTermsOf, disputedRideId } from './read-payer';

async function nextRideTerms(db: Database, riderId: string, currency: Currency): Promise<NextRideTerms> {
  const [{ payer, cashOnly, blockingRide }, openDisputeRideId] = await Promise.all([
    bookingTermsOf(db, riderId, currency),
    disputedRideId(db, riderId),
  ]);
  const { creditMinor, carriedDebtMinor } = creditAndDebt(payer, { type: 'CASH' });
  return {
    credit: toMajor(creditMinor, currency),
    carriedDebt: toMajor(carriedDebtMinor, currency),
    cashOnly,
    unpaidRideId: blockingRide?.id ?? null,
    openDisputeRideId,
  };
}

export async function registerPayerRoutes(app: Http, ctx: ChargingContext): Promise<void> {
  const { db } = ctx;
  serve(app, 'GET /standing', ({ identity, query }) => nextRideTerms(db, identity.userId, query.currency));

  serve(app, 'GET /balance', ({ identity: { userId }, query: { role, cursor } }) =>
    balanceHistoryOf(db, { userId, role }, cursor),
  );

  serve(app, 'DELETE /payment-methods/:id', ({ identity, params }) =>
    db.transaction((tx) => deleteCard(ctx, tx, identity.userId, params.id)).then(() => DONE),
  );
  await app.register(async (scope) => registerCallbackRoute(scope, ctx));
}
