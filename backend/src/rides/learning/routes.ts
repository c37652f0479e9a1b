import { QuoteAccuracyQuery, QuoteAccuracyReport } from '@ride-hailing/domain/api/pricing';
import type { Http } from '../../platform/http/create-http';
import type { PricingContext } from '../../pricing/context';
import { reportQuoteAccuracy } from './report-accuracy';

export function registerLearningRoutes(app: Http, ctx: PricingContext): void {
  app.get(
    '/ops/quote-accuracy',
    {
      schema: {
        tags: ['operations'],
        summary:
          'Per city, the share of recent rides metered inside their quoted range, and the share capped',
        querystring: QuoteAccuracyQuery,
        response: { 200: QuoteAccuracyReport },
      },
    },
    async ({ query }) => ({ items: await reportQuoteAccuracy(ctx, query.days) }),
  );
}
