import type { Http } from '../../platform/http/create-http';
import { serve } from '../../platform/http/serve';
import type { PricingContext } from '../../pricing/context';
import { reportQuoteAccuracy } from './report-accuracy';

export function registerLearningRoutes(app: Http, ctx: PricingContext): void {
  serve(app, 'GET /ops/quote-accuracy', async ({ query }) => ({
    items: await reportQuoteAccuracy(ctx, query.days),
  }));
}
