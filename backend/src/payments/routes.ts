import { DONE } from '@ride-hailing/domain/api/common';
import { cityView } from '../areas/city-directory';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import { addCard } from './add-card';
import type { PaymentsContext } from './context';
import { chooseFavorite, listMethods, takesCards } from './methods';

export function registerPaymentRoutes(app: Http, ctx: PaymentsContext): void {
  // Here rather than with the areas, because whether a city takes cards depends on the vault.
  serve(app, 'GET /cities', () =>
    ctx.cities.all().map((city) => ({ ...cityView(city), cardsAllowed: takesCards(ctx, city) })),
  );

  serve(app, 'GET /payment-methods', ({ identity }) => listMethods(ctx.db, identity.userId));

  serve(app, 'POST /payment-methods', ({ identity, body }) => addCard(ctx, identity.userId, body));

  serve(app, 'POST /payment-methods/:id/favorite', async ({ identity, params }) => {
    await ctx.db.transaction((tx) => chooseFavorite(ctx, tx, identity.userId, params.id));
    return DONE;
  });
}
