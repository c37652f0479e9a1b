import type { ErasureContext } from '../erasure/context';
import type { Http } from '../platform/http/create-http';
import { serveFolder } from '../platform/http/serve-folder';
import { registerCardOversight } from './card-routes';
import { registerListRoutes } from './list-routes';
import { registerPhotoRoutes } from './photo-routes';
import { registerRideOversight } from './ride-routes';
import { registerSettlementRoute } from './settlement-route';
import { registerSetupRoutes } from './setup-routes';

/** The page holds the operations token, so it may load and reach nothing but this server. */
const BACK_OFFICE_POLICY =
  "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self' data:; connect-src 'self'; " +
  "base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

export async function registerOperations(app: Http, ctx: ErasureContext): Promise<void> {
  registerListRoutes(app, ctx);
  registerSetupRoutes(app, ctx);
  registerRideOversight(app, ctx);
  registerCardOversight(app, ctx);
  registerSettlementRoute(app, ctx);
  await app.register(async (scope) => registerPhotoRoutes(scope, ctx));
  await app.register(async (scope) => {
    scope.addHook('onSend', async (_request, reply) => {
      void reply.header('content-security-policy', BACK_OFFICE_POLICY);
    });
    await serveFolder(scope, '/back-office', 'back-office/dist');
  });
}
