import { found } from '@ride-hailing/domain/refusal';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import type { FleetContext } from './context';
import { driverView, findDriver } from './drivers';

export function registerFleetRoutes(app: Http, ctx: FleetContext): void {
  serve(app, 'GET /driver', async ({ identity }) =>
    driverView(ctx, found(await findDriver(ctx.db, identity.userId))),
  );
}
