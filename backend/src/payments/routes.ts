import { City } from '@ride-hailing/domain/api/areas';
import { DONE, Done, IdParams } from '@ride-hailing/domain/api/common';
import { NewCard, PaymentMethod } from '@ride-hailing/domain/api/payments';
import { z } from 'zod';
import { cityView } from '../areas/city-directory';
import { PUBLIC } from '../platform/http/access';
import type { Http } from '../platform/http/create-http';
import { addCard } from './add-card';
import type { PaymentsContext } from './context';
import { chooseFavorite, listMethods, takesCards } from './methods';

const tags = ['payments'];

export function registerPaymentRoutes(app: Http, ctx: PaymentsContext): void {
  // Here rather than with the areas, because whether a city takes cards depends on the vault.
  app.get(
    '/cities',
    { config: PUBLIC, schema: { summary: 'Every city', tags: ['areas'], response: { 200: z.array(City) } } },
    () => ctx.cities.all().map((city) => ({ ...cityView(city), cardsAllowed: takesCards(ctx, city) })),
  );

  app.get(
    '/payment-methods',
    { schema: { summary: 'Cash and saved cards', tags, response: { 200: z.array(PaymentMethod) } } },
    ({ identity }) => listMethods(ctx.db, identity.userId),
  );

  app.post(
    '/payment-methods',
    { schema: { summary: 'Save a card', tags, body: NewCard, response: { 200: PaymentMethod } } },
    ({ identity, body }) => addCard(ctx, identity.userId, body),
  );

  app.post(
    '/payment-methods/:id/favorite',
    { schema: { summary: 'Choose the favorite', tags, params: IdParams, response: { 200: Done } } },
    async ({ identity, params }) => {
      await ctx.db.transaction((tx) => chooseFavorite(ctx, tx, identity.userId, params.id));
      return DONE;
    },
  );
}
