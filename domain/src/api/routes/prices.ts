import { z } from 'zod';
import { Route, RouteQuery } from '../areas';
import { CityId } from '../common';
import * as api from '../pricing';
import type { RouteSpecs } from '../route';

export const PRICE_ROUTES = {
  'GET /fare-rules': {
    summary: "A city's tariffs",
    query: z.object({ cityId: CityId }),
    reply: z.array(api.FareRule),
  },
  'GET /route': { summary: 'The route that a quote would price', query: RouteQuery, reply: Route },
  'POST /estimates': {
    summary: 'One quote per service kind',
    body: api.EstimateRequest,
    reply: api.Estimate,
  },
  'GET /pickup-etas': {
    summary: 'How far off the nearest free driver of each kind is',
    query: api.PickupEtaQuery,
    reply: z.array(api.PickupEta),
  },
  'POST /ops/fare-preview': {
    summary: 'The money of a sample trip',
    body: api.FarePreviewRequest,
    reply: api.FarePreview,
  },
  'POST /ops/meter': {
    summary: 'The distance billed for a trace',
    body: api.MeterRequest,
    reply: api.MeterReading,
  },
  'GET /ops/quote-accuracy': {
    summary: 'Per city, the share of recent rides metered inside their quoted range, and the share capped',
    query: api.QuoteAccuracyQuery,
    reply: api.QuoteAccuracyReport,
  },
  'GET /ops/cities/:id/quotes': {
    summary: "How often a city's recent quotes held, by hour and length, and what the cap cost drivers",
    params: z.object({ id: CityId }),
    query: api.QuoteAccuracyQuery,
    reply: api.CityQuotes,
  },
  'POST /ops/fare-replay': {
    summary: "The last 30 days' rides as billed, and as a tariff that is not saved would bill them",
    body: api.FareReplayRequest,
    reply: api.FareReplay,
  },
} satisfies RouteSpecs;
