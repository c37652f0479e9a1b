import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import type { EarningsContext } from './context';
import { earningsOf } from './earnings-of';

export function registerEarningsRoutes(app: Http, ctx: EarningsContext): void {
  serve(app, 'GET /driver/earnings', ({ identity, query }) =>
    earningsOf(ctx, identity.userId, query.weeksAgo),
  );
}
