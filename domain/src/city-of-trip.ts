import { metresBetween, type Point } from './geo';
import { Refusal } from './refusal';
import { cityHolds, nearestCity, SAME_PLACE_M, type Circle } from './service-area';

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
