import type { City, DescribedPoint, FoundPlace, MapSources, Route } from '@ride-hailing/domain/api/areas';
import type { Point } from '@ride-hailing/domain/geo';
import type { Language } from '@ride-hailing/domain/vocabulary';
import { get } from '../signed-call';
import { exchange } from '../transport';

export function fetchCities(): Promise<City[]> {
  return exchange({ url: '/cities' });
}

export function searchPlaces(
  query: { q: string; cityId?: string } & Partial<Point>,
  signal?: AbortSignal,
): Promise<FoundPlace[]> {
  return get('/places', query, signal);
}

export function describePoint(
  point: Point,
  language: Language,
  signal?: AbortSignal,
): Promise<DescribedPoint> {
  return get('/geocode/reverse', { lat: point.lat, lng: point.lng, language }, signal);
}

export function fetchRoute(from: Point, to: Point, signal?: AbortSignal): Promise<Route> {
  return get('/route', { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng }, signal);
}

export function fetchMapSources(): Promise<MapSources> {
  return exchange({ url: '/map/sources' });
}
