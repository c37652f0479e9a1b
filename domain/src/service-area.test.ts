import { describe, expect, it } from 'vitest';
import { movedBy } from './geo';
import { cityAt } from './service-area';
import { cityOfTrip } from './city-of-trip';

const large = { id: 'large', centre: { lat: 50.85, lng: 4.35 }, radiusKm: 15 };
const east = (km: number) => movedBy(large.centre, km * 1000, 90);
const small = { id: 'small', centre: east(22), radiusKm: 9 };
const cities = [large, small];

describe('service areas', () => {
  it('end at the radius', () => {
    expect(cityAt(cities, east(-14.99))).toBe(large);
    expect(cityAt(cities, east(-15.01))).toBeUndefined();
  });

  it('give an overlap to the nearest centre', () => {
    expect(cityAt(cities, east(14))).toBe(small);
    expect(cityOfTrip(cities, east(14), east(13.5))).toBe(small);
  });

  it('give a trip to the city that holds both ends', () => {
    expect(cityOfTrip(cities, east(14), east(0))).toBe(large);
  });

  it.each([
    ['PICKUP_OUTSIDE_AREA', -20, 0],
    ['DESTINATION_OUTSIDE_AREA', 0, 22],
    ['TRIP_TOO_SHORT', 0, 0.049],
  ])('refuse with %s', (code, fromKm, toKm) => {
    expect(() => cityOfTrip(cities, east(fromKm), east(toKm))).toThrow(expect.objectContaining({ code }));
  });
});
