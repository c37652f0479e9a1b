import { Driver } from '@ride-hailing/domain/api/drivers';
import { found } from '@ride-hailing/domain/refusal';
import type { Http } from '../platform/http/create-http';
import type { FleetContext } from './context';
import { driverView, findDriver } from './drivers';

export function registerFleetRoutes(app: Http, ctx: FleetContext): void {
  app.get(
    '/driver',
    { schema: { summary: "The caller's driver record", tags: ['drivers'], response: { 200: Driver } } },
    async ({ identity }) => driverView(ctx, found(await findDriver(ctx.db, identity.userId))),
  );
}
