import { Route, RouteQuery } from '@ride-hailing/domain/api/areas';
import { CityId } from '@ride-hailing/domain/api/common';
import {
  Estimate,
  EstimateRequest,
  FarePreview,
  FarePreviewRequest,
  FareRule,
  MeterReading,
  MeterRequest,
  PickupEta,
  PickupEtaQuery,
} from '@ride-hailing/domain/api/pricing';
import { cityOfTrip } from '@ride-hailing/domain/service-area';
import { z } from 'zod';
import { TRACE_BODY_LIMIT_BYTES, type Http } from '../platform/http/create-http';
import type { PricingContext } from './context';
import { estimateFares } from './estimate-fares';
import { pickupEtas } from './pickup-etas';
import { planRoute } from './plan-route';
import { previewFare } from './preview-fare';
import { readMeter } from './read-meter';
import { fareRuleView } from './tariff-book';

const tags = ['prices'];

export function registerPricingRoutes(app: Http, ctx: PricingContext): void {
  app.get(
    '/fare-rules',
    {
      schema: {
        summary: "A city's tariffs",
        tags,
        querystring: z.object({ cityId: CityId }),
        response: { 200: z.array(FareRule) },
      },
    },
    ({ query }) => {
      const city = ctx.cities.get(query.cityId);
      return ctx.tariffs.offeredIn(city).map((rule) => fareRuleView(city, rule));
    },
  );

  app.get(
    '/route',
    {
      schema: {
        summary: 'The route that a quote would price',
        tags,
        querystring: RouteQuery,
        response: { 200: Route },
      },
    },
    ({ query }) => {
      const [from, to] = [
        { lat: query.fromLat, lng: query.fromLng },
        { lat: query.toLat, lng: query.toLng },
      ];
      return planRoute(ctx, cityOfTrip(ctx.cities.all(), from, to), from, to);
    },
  );

  app.post(
    '/estimates',
    {
      schema: {
        summary: 'One quote per service kind',
        tags,
        body: EstimateRequest,
        response: { 200: Estimate },
      },
    },
    ({ identity, body }) => estimateFares(ctx, identity.userId, body),
  );

  app.get(
    '/pickup-etas',
    {
      schema: {
        summary: 'How far off the nearest free driver of each kind is',
        tags,
        querystring: PickupEtaQuery,
        response: { 200: z.array(PickupEta) },
      },
    },
    ({ identity, query }) => pickupEtas(ctx, identity.userId, query),
  );

  app.post(
    '/ops/fare-preview',
    {
      schema: {
        summary: 'The money of a sample trip',
        tags,
        body: FarePreviewRequest,
        response: { 200: FarePreview },
      },
    },
    ({ body }) => previewFare(ctx, body),
  );

  app.post(
    '/ops/meter',
    {
      bodyLimit: TRACE_BODY_LIMIT_BYTES,
      schema: {
        summary: 'The distance billed for a trace',
        tags,
        body: MeterRequest,
        response: { 200: MeterReading },
      },
    },
    ({ body }) => readMeter(ctx, body.fixes),
  );
}
