import { describe, expect, it } from 'vitest';
import { metresBetween, movedBy } from './geo';
import { decodePolyline, encodePolyline, locateOnPath, pathAhead, pathThrough, placeOnPath } from './path';
import { progressOn } from './progress';

const start = { lat: 45.75, lng: 4.85 };
const corner = movedBy(start, 1000, 0);
const end = movedBy(corner, 1000, 90);
const path = pathThrough([start, corner, corner, end]);

describe('paths', () => {
  it('use the standard polyline encoding', () => {
    const points = [
      { lat: 38.5, lng: -120.2 },
      { lat: 40.7, lng: -120.95 },
    ];
    expect(encodePolyline(points)).toBe('_p~iF~ps|U_ulLnnqC');
    expect(decodePolyline('_p~iF~ps|U_ulLnnqC')).toEqual(points);
  });

  it('locate a point beside them', () => {
    const { alongM, offM } = locateOnPath(path, movedBy(movedBy(corner, 400, 90), 30, 0));
    expect([Math.round(alongM), Math.round(offM)]).toEqual([1400, 30]);
  });

  it('give the place and heading at a distance, and stop at their end', () => {
    const place = placeOnPath(path, 1500);
    expect(metresBetween(place, end)).toBeCloseTo(500, 0);
    expect(place.heading).toBeCloseTo(90, 0);
    expect(metresBetween(placeOnPath(path, 9999), end)).toBeCloseTo(0);
    expect(placeOnPath(pathThrough([start]), 10)).toMatchObject(start);
  });

  it('shorten to what lies ahead', () => {
    expect(pathThrough(pathAhead(path, 600)).lengthM).toBeCloseTo(1400, 0);
  });
});

describe('progress along a route', () => {
  it('counts the time down with the distance', () => {
    expect(progressOn(path, 400, start).etaS).toBe(400);
    expect(progressOn(path, 400, corner)).toMatchObject({ onRoute: true, etaS: 200 });
    expect(progressOn(path, 400, end, 1900).etaS).toBe(0);
  });

  it('does not go back for a noisy fix', () => {
    expect(progressOn(path, 400, movedBy(start, 480, 0), 500).alongM).toBe(500);
  });

  it('goes back with a car that has turned round', () => {
    expect(progressOn(path, 400, movedBy(start, 200, 0), 500).etaS).toBe(360);
  });

  it('follows the return leg of a road driven both ways', () => {
    const thereAndBack = pathThrough([start, corner, movedBy(start, 200, 0)]);
    expect(progressOn(thereAndBack, 180, movedBy(start, 700, 0), 1200).alongM).toBeCloseTo(1300, 0);
  });

  it('estimates from the straight line once the car takes another way', () => {
    expect(progressOn(path, 400, movedBy(end, 1000, 180), 300)).toEqual({
      alongM: 300,
      onRoute: false,
      etaS: 283,
    });
  });

  it('has nothing left of an empty route', () => {
    expect(progressOn(pathThrough([]), 400, start).etaS).toBe(0);
  });
});
