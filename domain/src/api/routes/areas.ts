import { z } from 'zod';
import * as api from '../areas';
import { CityData } from '../city-data';
import { CityId } from '../common';
import type { RouteSpecs } from '../route';

export const AREA_ROUTES = {
  'GET /cities': { summary: 'Every city', isPublic: true, reply: z.array(api.City) },
  'GET /places': {
    summary: 'Search places in the given city, else in the city at the given point, else in every city',
    query: api.PlaceQuery,
    reply: z.array(api.FoundPlace),
  },
  'GET /places/suggested': {
    summary: "A city's best-known places, to suggest before anything is typed",
    query: z.object({ cityId: CityId }),
    reply: z.array(api.FoundPlace),
  },
  'GET /places/coverage': {
    summary: "How many imported streets and house numbers a city's search has",
    query: z.object({ cityId: CityId }),
    reply: api.PlaceCoverage,
  },
  'GET /geocode/reverse': {
    summary: 'Describe a point in words',
    query: api.ReverseQuery,
    reply: api.DescribedPoint,
  },
  'GET /ops/cities/:id/data': {
    summary: 'What was imported for a city, and the commands that import its streets and addresses',
    params: z.object({ id: CityId }),
    reply: CityData,
  },
  'GET /map/sources': { summary: "Where the map's tiles are", isPublic: true, reply: api.MapSources },
  'GET /map/tiles/:z/:x/:y': {
    summary: 'A Mapbox vector tile, gzipped',
    isPublic: true,
    params: api.TileParams,
  },
} satisfies RouteSpecs;
