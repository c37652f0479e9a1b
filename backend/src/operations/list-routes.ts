import { IdParams } from '@ride-hailing/domain/api/common';
import * as api from '@ride-hailing/domain/api/operations';
import type { z } from 'zod';
import { cityView } from '../areas/city-directory';
import type { Http } from '../platform/http/create-http';
import { fareRuleView } from '../pricing/tariff-book';
import type { RidesContext } from '../rides/context';
import { listChanges } from './list-changes';
import { listDrivers } from './list-drivers';
import { listBalances, listEntries, listRewards } from './list-money';
import { listRides } from './list-rides';
import { personFile } from './people';
import { tags } from './tags';

function list<Query extends z.ZodType, Reply extends z.ZodType>(
  summary: string,
  querystring: Query,
  reply: Reply,
): { schema: { summary: string; tags: string[]; querystring: Query; response: { 200: Reply } } } {
  return { schema: { summary, tags, querystring, response: { 200: reply } } };
}

export function registerListRoutes(app: Http, ctx: RidesContext): void {
  app.get('/ops/drivers', list('Drivers, newest first', api.DriversQuery, api.DriverPage), ({ query }) =>
    listDrivers(ctx, query),
  );
  app.get('/ops/rides', list('Rides, newest first', api.RidesQuery, api.ListedRidePage), ({ query }) =>
    listRides(ctx.db, query),
  );
  app.get(
    '/ops/ledger',
    list("A ride's or a person's latest entries", api.LedgerQuery, api.LedgerPage),
    ({ query }) => listEntries(ctx.db, query),
  );
  app.get(
    '/ops/balances',
    list("Drivers' unsettled balances", api.BalancesQuery, api.BalancePage),
    ({ query }) => listBalances(ctx.db, query.cursor),
  );
  app.get(
    '/ops/rewards',
    list('Referral rewards, newest first', api.PageQuery, api.RewardPage),
    ({ query }) => listRewards(ctx.db, query.cursor),
  );
  app.get(
    '/ops/changes',
    list('What operations changed, newest first', api.PageQuery, api.ChangePage),
    ({ query }) => listChanges(ctx.db, query.cursor),
  );
  app.get(
    '/ops/cities',
    {
      schema: {
        summary: 'Every city, active or not, with its fare rules',
        tags,
        response: { 200: api.PricedCities },
      },
    },
    () => ({
      items: ctx.cities.all().map((city) => ({
        ...cityView(city),
        fareRules: ctx.tariffs.rulesOf(city.id).map((rule) => fareRuleView(city, rule)),
      })),
    }),
  );
  app.get(
    '/ops/people/:id',
    {
      schema: {
        summary: "A person's balances and driver record",
        tags,
        params: IdParams,
        response: { 200: api.PersonFile },
      },
    },
    ({ params }) => personFile(ctx, params.id),
  );
}
