import inPolygon from 'point-in-polygon-hao';
import { expect, test } from 'vitest';
import { seaBehind, type Pixel } from './tile-sea';

function isSea(coasts: Pixel[][], pixel: Pixel) {
  return seaBehind(coasts)?.some((polygon) => inPolygon(pixel, polygon) === true);
}

const eastward = (y: number): Pixel[] => [
  [-64, y],
  [4160, y],
];
const ISLAND: Pixel[] = [
  [100, 3000],
  [100, 3200],
  [300, 3200],
  [300, 3000],
  [100, 3000],
];

test('the water is on the right of a coast', () => {
  expect(isSea([eastward(2000)], [10, 4000])).toBe(true);
  expect(isSea([eastward(2000)], [10, 1000])).toBe(false);
  expect(isSea([eastward(2000).reverse()], [10, 1000])).toBe(true);
});

test('two coasts make a strait or an isthmus', () => {
  const across = (coasts: Pixel[][]) => [500, 1500, 2500].map((y) => isSea(coasts, [2000, y]));
  expect(across([eastward(1000), eastward(2000).reverse()])).toEqual([false, true, false]);
  expect(across([eastward(1000).reverse(), eastward(2000)])).toEqual([true, false, true]);
});

test('an island is dry, off a coast or alone, whole or in pieces', () => {
  for (const coasts of [[eastward(2000), ISLAND], [ISLAND], [ISLAND.slice(2), ISLAND.slice(0, 3)]]) {
    expect([isSea(coasts, [200, 3100]), isSea(coasts, [900, 3100])]).toEqual([false, true]);
  }
});

test('a coast that stops inside the tile settles nothing', () => {
  expect(
    seaBehind([
      [
        [-64, 2000],
        [2000, 2000],
      ],
    ]),
  ).toBeUndefined();
});
