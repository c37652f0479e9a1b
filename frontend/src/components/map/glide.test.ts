import { metresBetween, movedBy } from '@ride-hailing/domain/geo';
import { pathThrough } from '@ride-hailing/domain/path';
import { glideBetween, placeCar, turnTowards } from './glide';

// 400 m north, then 400 m east.
const start = { lat: 48.85, lng: 2.35 };
const corner = movedBy(start, 400, 0);
const route = pathThrough([start, corner, movedBy(corner, 400, 90)]);

test('a car turns the short way across north', () => {
  expect(turnTowards(350, 40, 50)).toBeCloseTo(5);
  expect(turnTowards(10, 300, 50)).toBeCloseTo(355);
  expect(turnTowards(350, 40, 1000)).toBeCloseTo(40);
});

test('between two pings the car goes round the corner, not across it', () => {
  const from = placeCar(movedBy(start, 350, 0), route);
  const to = placeCar(movedBy(corner, 50, 90), route, from);
  const glide = glideBetween(from, to, route)!;

  expect(metresBetween(glide(0.5), corner)).toBeLessThan(1);
  expect(glide(0.25).heading).toBeCloseTo(0);
  expect(glide(0.75).heading).toBeCloseTo(90);
});

test('a noisy fix is drawn on the route and never moves the car backwards', () => {
  const before = placeCar(movedBy(movedBy(start, 200, 0), 15, 90), route);
  const after = placeCar(movedBy(start, 190, 0), route, before);

  expect(metresBetween(before, movedBy(start, 200, 0))).toBeLessThan(1);
  expect(after.alongM).toBe(before.alongM);
});

test('a car that leaves the route is drawn where it is, facing the way it went', () => {
  const before = placeCar(movedBy(start, 200, 0), route);
  const fix = movedBy(before, 100, 270);
  const after = placeCar(fix, route, before);

  expect(after).toMatchObject({ ...fix, onRoute: false, alongM: before.alongM });
  expect(after.heading).toBeCloseTo(270);
});

test('a parked car keeps its heading', () => {
  const before = placeCar({ ...start, heading: 120 }, null);
  expect(placeCar({ ...movedBy(start, 2, 0), heading: 0 }, null, before).heading).toBe(120);
});

test('a car does not glide across the city after a silence', () => {
  const before = placeCar(start, null);
  expect(glideBetween(before, placeCar(movedBy(start, 8000, 45), null, before), null)).toBeNull();
});
