import { DONE, Done, IdParams } from '@ride-hailing/domain/api/common';
import { RiderStanding, StandingQuery } from '@ride-hailing/domain/api/payments';
import { toMajor } from '@ride-hailing/domain/money';
import type { Http } from '../../platform/http/create-http';
import type { RidesContext } from '../context';
import { deleteCard } from './delete-card';
import { creditAndDebt, standingOf } from './standing';

const tags = ['payments'];

export function registerPayerRoutes(app: Http, ctx: RidesContext): void {
  app.get(
    '/standing',
    {
      schema: {
        summary: "What the rider's past rides mean for the next",
        tags,
        querystring: StandingQuery,
        response: { 200: RiderStanding },
      },
    },
    async ({ identity, query: { currency } }) => {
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
    },
  );

  app.delete(
    '/payment-methods/:id',
    { schema: { summary: 'Delete a card', tags, params: IdParams, response: { 200: Done } } },
    ({ identity, params }) =>
      ctx.db.transaction((tx) => deleteCard(tx, identity.userId, params.id)).then(() => DONE),
  );
}
