import { z } from 'zod';
import { MAX_TILE_ZOOM } from '../map-style';
import { MAX_PLACE_QUERY_LENGTH } from '../text-limits';
import { LANGUAGES, PLACE_KINDS } from '../vocabulary';
import {
  CityId,
  Currency,
  Instant,
  Latitude,
  Longitude,
  Place,
  Point,
  queryNumber,
  ServiceKind,
  text,
} from './common';

export const City = z.object({
  id: CityId,
  name: z.string(),
  /** The name in French, where it differs. */
  nameFr: z.string().nullable(),
  countryCode: z.string(),
  currency: Currency,
  centre: Point,
  radiusKm: z.number(),
  serviceKinds: z.array(ServiceKind),
  /** In `GET /cities`, false everywhere while the server has no card vault. */
  cardsAllowed: z.boolean(),
  active: z.boolean(),
  timeZone: z.string(),
  cashStep: z.number(),
  referralReward: z.number(),
  /** The VAT that fares include, from 0 to 1. */
  vatRate: z.number().optional(),
});
export type City = z.infer<typeof City>;

export const PlaceQuery = z.object({
  q: text(MAX_PLACE_QUERY_LENGTH),
  lat: queryNumber(Latitude).optional(),
  lng: queryNumber(Longitude).optional(),
  cityId: CityId.optional(),
});

export const FoundPlace = Place.extend({
  kind: z.enum(PLACE_KINDS),
  cityId: CityId,
  /** Its town or district, or null where that is not known for sure. */
  district: z.string().nullable(),
  /** Not a door, but a street, a town or an unsurveyed place, so the rider confirms the pin. */
  approximate: z.boolean(),
});
export type FoundPlace = z.infer<typeof FoundPlace>;

/** How many streets and house numbers a city's imports give its search. The bundled places do not count. */
export const PlaceCoverage = z.object({ streets: z.int(), houses: z.int() });
export type PlaceCoverage = z.infer<typeof PlaceCoverage>;

export const ReverseQuery = z.object({
  lat: queryNumber(Latitude),
  lng: queryNumber(Longitude),
  language: z.enum(LANGUAGES).optional(),
});

export const DescribedPoint = Place.extend({
  cityId: CityId.nullable(),
  /** The label names a street, a landmark nearby or an area, and not a door. The point is always the one asked for. */
  approximate: z.boolean(),
  /** In a sea or lake, and further from its shore than the map can be wrong. */
  inWater: z.boolean(),
});
export type DescribedPoint = z.infer<typeof DescribedPoint>;

export const RouteQuery = z.object({
  fromLat: queryNumber(Latitude),
  fromLng: queryNumber(Longitude),
  toLat: queryNumber(Latitude),
  toLng: queryNumber(Longitude),
  /** By default, the first kind that the city offers. */
  kind: ServiceKind.optional(),
  /** When the trip starts; now by default. */
  at: Instant.optional(),
});

export const Route = z.object({
  distanceM: z.int(),
  durationS: z.int(),
  /** Precision 5. */
  polyline: z.string(),
  /** A straight line times the city's detour factor, for lack of roads. */
  approximate: z.boolean(),
});
export type Route = z.infer<typeof Route>;

export const TileParams = z.object({
  z: queryNumber(z.int().min(0).max(MAX_TILE_ZOOM)),
  x: queryNumber(z.int().min(0)),
  y: queryNumber(z.int().min(0)),
});

export const MapSources = z.object({
  /** A path on this server, with `{z}`, `{x}` and `{y}`. It changes when the map's data does. */
  tiles: z.string(),
  /** Plain text that must be shown on the map. */
  credit: z.string(),
  /** The cities that have imported streets. The others show only sea and place names. */
  citiesWithStreets: z.array(CityId),
});
export type MapSources = z.infer<typeof MapSources>;
