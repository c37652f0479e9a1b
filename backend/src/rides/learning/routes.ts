import type { Http } from '../../platform/http/create-http';
import { serve } from '../../platform/http/serve';
import type { PricingContext } from '../../pricing/context';
import { replayFares } from './replay-fares';
import { reportCityQuotes, reportQuoteAccuracy } from './report-accuracy';

export function registerLearningRoutes(app: Http, ctx: PricingContext): void {
  serve(app, 'GET /ops/quote-accuracy', async ({ query }) => ({
    items: await reportQuoteAccuracy(ctx, query.days),
  }));
  serve(app, 'GET /ops/cities/:id/quotes', ({ params, query }) =>
    reportCityQuotes(ctx, ctx.cities.get(params.id), query.days),
  );
  serve(app, 'POST /ops/fare-replay', ({ body }) => replayFares(ctx, body));
}
