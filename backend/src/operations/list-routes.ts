import { cityView } from '../areas/city-directory';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import type { PricingContext } from '../pricing/context';
import { fareRuleView } from '../pricing/tariff-book';
import { listChanges } from './list-changes';
import { listDrivers } from './list-drivers';
import { listBalances, listEntries, listRewards } from './list-money';
import { listRides } from './list-rides';
import { personFile } from './people';

export function registerListRoutes(app: Http, ctx: PricingContext): void {
  serve(app, 'GET /ops/drivers', ({ query }) => listDrivers(ctx, query));
  serve(app, 'GET /ops/rides', ({ query }) => listRides(ctx.db, query));
  serve(app, 'GET /ops/ledger', ({ query }) => listEntries(ctx.db, query));
  serve(app, 'GET /ops/balances', ({ query }) => listBalances(ctx.db, query.cursor));
  serve(app, 'GET /ops/rewards', ({ query }) => listRewards(ctx.db, query.cursor));
  serve(app, 'GET /ops/changes', ({ query }) => listChanges(ctx.db, query.cursor));
  serve(app, 'GET /ops/cities', () => ({
    items: ctx.cities.all().map((city) => ({
      ...cityView(city),
      version: city.version,
      fareRules: ctx.tariffs
        .rulesOf(city.id)
        .map((rule) => ({ ...fareRuleView(city, rule), version: rule.version })),
    })),
  }));
  serve(app, 'GET /ops/people/:id', ({ params }) => personFile(ctx, params.id));
}
