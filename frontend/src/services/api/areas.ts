import type { City, DescribedPoint, FoundPlace, MapSources } from '@ride-hailing/domain/api/areas';
import type { Point } from '@ride-hailing/domain/geo';
import type { Language } from '@ride-hailing/domain/vocabulary';
import { get } from '../signed-call';
import { exchange } from '../transport';

export function fetchCities(): Promise<City[]> {
  return exchange({ url: '/cities' });
}

export function searchPlaces(
  query: { q: string } & Partial<Point>,
  signal?: AbortSignal,
): Promise<FoundPlace[]> {
  return get('/places', query, signal);
}

export function fetchSuggestedPlaces(cityId: string): Promise<FoundPlace[]> {
  return get('/places/suggested', { cityId });
}

export function describePoint(
  point: Point,
  language: Language,
  signal?: AbortSignal,
): Promise<DescribedPoint> {
  return get('/geocode/reverse', { lat: point.lat, lng: point.lng, language }, signal);
}

export function fetchMapSources(): Promise<MapSources> {
  return exchange({ url: '/map/sources' });
}
