import { metresBetween, type Point } from './geo';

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
