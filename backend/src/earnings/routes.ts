import { Earnings } from '@ride-hailing/domain/api/drivers';
import type { Http } from '../platform/http/create-http';
import type { RidesContext } from '../rides/context';
import { earningsOf } from './earnings-of';

export function registerEarningsRoutes(app: Http, ctx: RidesContext): void {
  app.get(
    '/driver/earnings',
    {
      schema: { summary: "Today's and this week's earnings", tags: ['drivers'], response: { 200: Earnings } },
    },
    ({ identity }) => earningsOf(ctx, identity.userId),
  );
}
