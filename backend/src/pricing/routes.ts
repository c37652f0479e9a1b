import { cityOfTrip } from '@ride-hailing/domain/city-of-trip';
import { meterTrace } from '@ride-hailing/domain/meter/meter-trace';
import { TRACE_BODY_LIMIT_BYTES, type Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import { bridgeGaps } from './bridge-gaps';
import type { PricingContext } from './context';
import { estimateFares } from './estimate-fares';
import { pickupEtas } from './pickup-etas';
import { quoteRoute } from './plan-route';
import { previewFare } from './preview-fare';
import { fareRuleView } from './tariff-book';

export function registerPricingRoutes(app: Http, ctx: PricingContext): void {
  serve(app, 'GET /fare-rules', ({ query }) => {
    const city = ctx.cities.get(query.cityId);
    return ctx.tariffs.offeredIn(city).map((rule) => fareRuleView(city, rule));
  });

  serve(app, 'GET /route', async ({ query }) => {
    const [from, to] = [
      { lat: query.fromLat, lng: query.fromLng },
      { lat: query.toLat, lng: query.toLng },
    ];
    const city = cityOfTrip(ctx.cities.all(), from, to);
    const journey = { from, to, kind: query.kind ?? city.serviceKinds[0] };
    return (await quoteRoute(ctx, city, journey, query.at ? Date.parse(query.at) : undefined)).route;
  });

  serve(app, 'POST /estimates', ({ identity, body }) => estimateFares(ctx, identity.userId, body));

  serve(app, 'GET /pickup-etas', ({ identity, query }) => pickupEtas(ctx, identity.userId, query));

  serve(app, 'POST /ops/fare-preview', ({ body }) => previewFare(ctx, body));

  serve(app, 'POST /ops/meter', ({ body }) => bridgeGaps(ctx, meterTrace(body.fixes)), {
    bodyLimit: TRACE_BODY_LIMIT_BYTES,
  });
}
