import { DONE } from '@ride-hailing/domain/api/common';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import { addCard } from './add-card';
import type { PaymentsContext } from './context';
import { chooseFavorite, listMethods } from './methods';

export function registerPaymentRoutes(app: Http, ctx: PaymentsContext): void {
  serve(app, 'GET /payment-methods', ({ identity }) => listMethods(ctx.db, identity.userId));

  serve(app, 'POST /payment-methods', ({ identity, body }) => addCard(ctx, identity.userId, body));

  serve(app, 'POST /payment-methods/:id/favorite', async ({ identity, params }) => {
    await ctx.db.transaction((tx) => chooseFavorite(ctx, tx, identity.userId, params.id));
    return DONE;
  });
}
