import { metresBetween, type Point } from './geo';
import { Refusal } from './refusal';

export interface Circle {
  id: string;
  centre: Point;
  radiusKm: number;
}

/** Two points closer than this are the same place. */
export const SAME_PLACE_M = 50;

export function cityHolds(city: Circle, point: Point): boolean {
  return metresBetween(city.centre, point) <= city.radiusKm * 1000;
}

export function nearestCity<City extends Circle>(cities: readonly City[], point: Point): City | undefined {
  let nearest: City | undefined;
  for (const city of cities) {
    if (!nearest || metresBetween(city.centre, point) < metresBetween(nearest.centre, point)) nearest = city;
  }
  return nearest;
}

/** Where circles overlap, a point belongs to the nearest centre. */
export function cityAt<City extends Circle>(cities: readonly City[], point: Point): City | undefined {
  return nearestCity(
    cities.filter((city) => cityHolds(city, point)),
    point,
  );
}

/** The city nearest the pickup among those that hold both ends; a refusal names the end at fault. */
export function cityOfTrip<City extends Circle>(
  cities: readonly City[],
  pickup: Point,
  destination: Point,
): City {
  const aroundPickup = cities.filter((city) => cityHolds(city, pickup));
  if (aroundPickup.length === 0) throw new Refusal('PICKUP_OUTSIDE_AREA');
  const city = nearestCity(
    aroundPickup.filter((candidate) => cityHolds(candidate, destination)),
    pickup,
  );
  if (!city) throw new Refusal('DESTINATION_OUTSIDE_AREA', { cityId: nearestCity(aroundPickup, pickup)?.id });
  if (metresBetween(pickup, destination) < SAME_PLACE_M) throw new Refusal('TRIP_TOO_SHORT');
  return city;
}
