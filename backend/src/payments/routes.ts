import { DONE } from '@ride-hailing/domain/api/common';
import { ReturnTo } from '@ride-hailing/domain/api/payments';
import { z } from 'zod';
import { PUBLIC } from '../platform/http/access';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import { addCard, openCardPage, readCardSetup } from './add-card';
import { RETURN_PATH } from './ask-vault';
import type { PaymentsContext } from './context';
import { letUnusedHoldGo } from './holds';
import { chooseFavorite, listMethods } from './methods';
import { describeUnusedHold } from './place-hold';
import { sendPlainPage } from './plain-page';
import { registerTestBankPages } from './test-bank/pages';
import { testBank, usesTestBank } from './test-vault';

const WAYS_BACK = { PHONE: 'ridehailing://card-return', WEB: '/app/' };
const GO_BACK = `<p>You can close this page and return to the app.</p>
<p lang="fr">Vous pouvez fermer cette page et revenir à l’application.</p>`;

export async function registerPaymentRoutes(app: Http, ctx: PaymentsContext): Promise<void> {
  serve(app, 'GET /payment-methods', ({ identity }) => listMethods(ctx.db, identity.userId));

  serve(app, 'POST /payment-methods', ({ identity, body }) => addCard(ctx, identity.userId, body));

  serve(app, 'POST /payment-methods/:id/favorite', async ({ identity, params }) => {
    await ctx.db.transaction((tx) => chooseFavorite(ctx, tx, identity.userId, params.id));
    return DONE;
  });

  serve(app, 'POST /card-setups', ({ identity, body }) => openCardPage(ctx, identity.userId, body));
  serve(app, 'GET /card-setups/:id', ({ identity, params }) =>
    readCardSetup(ctx, identity.userId, params.id),
  );

  serve(app, 'GET /card-hold', ({ identity }) => describeUnusedHold(ctx, identity.userId));
  serve(app, 'DELETE /card-hold', ({ identity }) =>
    ctx.db.transaction((tx) => letUnusedHoldGo(tx, ctx.clock.now(), identity.userId)).then(() => DONE),
  );

  const querystring = z.object({ to: ReturnTo });
  app.get(RETURN_PATH, { config: PUBLIC, schema: { hide: true, querystring } }, ({ query: { to } }, reply) =>
    to
      ? reply.redirect(WAYS_BACK[to])
      : sendPlainPage(reply, 'Back to the app · Retour à l’application', GO_BACK),
  );
  if (usesTestBank(ctx.vault))
    await app.register(async (scope) => registerTestBankPages(scope, ctx, testBank));
}
