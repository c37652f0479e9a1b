import { invalidField, Refusal } from '@ride-hailing/domain/refusal';
import { cityAt, cityHolds } from '@ride-hailing/domain/service-area';
import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import type { AreasContext } from './context';
import { describeCityData } from './describe-city-data';

const OUTSIDE_EVERY_CITY = { en: 'Outside the served areas', fr: 'Hors des zones desservies' };
const TILE_CACHE_S = 24 * 60 * 60;

export function registerAreaRoutes(app: Http, ctx: AreasContext): void {
  const { cities, atlas } = ctx;

  serve(app, 'GET /places', ({ query: { q, lat, lng, cityId } }) => {
    if ((lat === undefined) !== (lng === undefined)) throw invalidField('lat', { type: 'HALF_A_POINT' });
    const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
    if (cityId !== undefined) return atlas.search(cities.get(cityId), q, near);
    const here = cities.active().filter((city) => near && cityHolds(city, near));
    return atlas.search(here.length > 0 ? here : cities.active(), q, near);
  });

  serve(app, 'GET /places/suggested', ({ query }) => atlas.suggested(cities.get(query.cityId)));

  serve(app, 'GET /places/coverage', ({ query }) => atlas.coverage(cities.get(query.cityId)));

  serve(app, 'GET /geocode/reverse', async ({ query: { language = 'en', ...point } }) => {
    const city = cityAt(cities.active(), point);
    if (city) return atlas.inspect(city, point, language);
    return {
      ...point,
      label: OUTSIDE_EVERY_CITY[language],
      cityId: null,
      approximate: true,
      inWater: false,
    };
  });

  serve(app, 'GET /ops/cities/:id/data', ({ params }) => describeCityData(ctx, cities.get(params.id)));

  serve(app, 'GET /map/sources', () => atlas.map.sources());

  serve(app, 'GET /map/tiles/:z/:x/:y', async ({ params: id }, reply) => {
    if (Math.max(id.x, id.y) >= 2 ** id.z) throw new Refusal('NOT_FOUND');
    const tile = await atlas.map.tile(id);
    return reply
      .type('application/vnd.mapbox-vector-tile')
      .headers({ 'content-encoding': 'gzip', 'cache-control': `public, max-age=${TILE_CACHE_S}` })
      .send(tile);
  });
}
