import { DONE } from '@ride-hailing/domain/api/common';
import { toMajor } from '@ride-hailing/domain/money';
import type { Http } from '../../platform/http/create-http';
import { serve } from '../../platform/http/serve';
import type { RidesContext } from '../context';
import { deleteCard } from './delete-card';
import { creditAndDebt, standingOf } from './standing';

export function registerPayerRoutes(app: Http, ctx: RidesContext): void {
  serve(app, 'GET /standing', async ({ identity, query: { currency } }) => {
    const { freeMinor, carried, cashOnly, blockingRide } = await standingOf(
      ctx.db,
      identity.userId,
      currency,
    );
    const { creditMinor, carriedDebtMinor } = creditAndDebt(freeMinor, carried);
    return {
      credit: toMajor(creditMinor, currency),
      carriedDebt: toMajor(carriedDebtMinor, currency),
      cashOnly,
      unpaidRideId: blockingRide?.id ?? null,
    };
  });

  serve(app, 'DELETE /payment-methods/:id', ({ identity, params }) =>
    ctx.db.transaction((tx) => deleteCard(tx, identity.userId, params.id)).then(() => DONE),
  );
}
