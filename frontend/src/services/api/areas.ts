import type {
  City,
  DescribedPoint,
  FoundPlace,
  MapSources,
  PlaceCoverage,
} from '@ride-hailing/domain/api/areas';
import type { Point } from '@ride-hailing/domain/geo';
import type { Language } from '@ride-hailing/domain/vocabulary';
import { signedCall } from '../signed-call';
import { publicCall } from '../transport';

export function fetchCities(): Promise<City[]> {
  return publicCall('GET /cities');
}

export function searchPlaces(
  query: { q: string; cityId?: string } & Partial<Point>,
  signal?: AbortSignal,
): Promise<FoundPlace[]> {
  return signedCall('GET /places', { query, signal });
}

export function fetchSuggestedPlaces(cityId: string): Promise<FoundPlace[]> {
  return signedCall('GET /places/suggested', { query: { cityId } });
}

export function fetchPlaceCoverage(cityId: string): Promise<PlaceCoverage> {
  return signedCall('GET /places/coverage', { query: { cityId } });
}

export function describePoint(
  point: Point,
  language: Language,
  signal?: AbortSignal,
): Promise<DescribedPoint> {
  return signedCall('GET /geocode/reverse', { query: { lat: point.lat, lng: point.lng, language }, signal });
}

export function fetchMapSources(): Promise<MapSources> {
  return publicCall('GET /map/sources');
}
