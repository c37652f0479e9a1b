import type { Http } from '../platform/http/create-http';
import { serve } from '../platform/http/serve';
import { cityView, type CityDirectory } from './city-directory';

/** A city that allows cards still takes none on a server without a vault. */
export function registerCitiesRoute(
  app: Http,
  cities: CityDirectory,
  { hasVault }: { hasVault: boolean },
): void {
  serve(app, 'GET /cities', () =>
    cities.all().map((city) => ({ ...cityView(city), cardsAllowed: hasVault && city.cardsAllowed })),
  );
}
