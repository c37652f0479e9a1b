import {
  DescribedPoint,
  FoundPlace,
  MapSources,
  PlaceQuery,
  ReverseQuery,
  TileParams,
} from '@ride-hailing/domain/api/areas';
import { CityId } from '@ride-hailing/domain/api/common';
import { invalidField, Refusal } from '@ride-hailing/domain/refusal';
import { cityAt, cityHolds } from '@ride-hailing/domain/service-area';
import { z } from 'zod';
import { PUBLIC } from '../platform/http/access';
import type { Http } from '../platform/http/create-http';
import type { AreasContext } from './context';

const OUTSIDE_EVERY_CITY = { en: 'Outside the served areas', fr: 'Hors des zones desservies' };
const TILE_CACHE_S = 24 * 60 * 60;
const tags = ['areas'];

export function registerAreaRoutes(app: Http, { cities, atlas }: AreasContext): void {
  app.get(
    '/places',
    {
      schema: {
        tags,
        summary: 'Search places in the given city, else in the city at the given point, else in every city',
        querystring: PlaceQuery,
        response: { 200: z.array(FoundPlace) },
      },
    },
    ({ query: { q, lat, lng, cityId } }) => {
      if ((lat === undefined) !== (lng === undefined)) throw invalidField('lat', 'lat and lng go together');
      const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
      if (cityId !== undefined) return atlas.search(cities.get(cityId), q, near);
      const here = cities.active().filter((city) => near && cityHolds(city, near));
      return atlas.search(here.length > 0 ? here : cities.active(), q, near);
    },
  );

  app.get(
    '/places/suggested',
    {
      schema: {
        tags,
        summary: "A city's best-known places, to suggest before anything is typed",
        querystring: z.object({ cityId: CityId }),
        response: { 200: z.array(FoundPlace) },
      },
    },
    ({ query }) => atlas.suggested(cities.get(query.cityId)),
  );

  app.get(
    '/geocode/reverse',
    {
      schema: {
        tags,
        summary: 'Describe a point in words',
        querystring: ReverseQuery,
        response: { 200: DescribedPoint },
      },
    },
    async ({ query: { language = 'en', ...point } }) => {
      const city = cityAt(cities.active(), point);
      const label = city ? await atlas.describe(city, point, language) : OUTSIDE_EVERY_CITY[language];
      return { ...point, label, cityId: city?.id ?? null };
    },
  );

  app.get(
    '/map/sources',
    { config: PUBLIC, schema: { tags, summary: "Where the map's tiles are", response: { 200: MapSources } } },
    () => atlas.map.sources(),
  );

  app.get(
    '/map/tiles/:z/:x/:y',
    { config: PUBLIC, schema: { tags, summary: 'A Mapbox vector tile, gzipped', params: TileParams } },
    async ({ params: id }, reply) => {
      if (Math.max(id.x, id.y) >= 2 ** id.z) throw new Refusal('NOT_FOUND');
      const tile = await atlas.map.tile(id);
      return reply
        .type('application/vnd.mapbox-vector-tile')
        .headers({ 'content-encoding': 'gzip', 'cache-control': `public, max-age=${TILE_CACHE_S}` })
        .send(tile);
    },
  );
}
