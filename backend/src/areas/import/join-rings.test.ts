import { expect, test } from 'vitest';
import { joinRings } from './join-rings';

const line = (...pairs: [number, number][]) =>
  pairs.map(([lng, lat]) => ({ lat: lat / 100, lng: lng / 100 }));

test('pieces in any order and direction make separate closed rings', () => {
  const rings = joinRings([
    line([0, 0], [1, 0], [1, 1]),
    line([5, 5], [6, 5], [6, 6], [5, 5]),
    line([0, 0], [0, 1], [1, 1]),
  ]);
  expect(rings.map((ring) => new Set(ring.map((point) => JSON.stringify(point))).size)).toEqual([4, 3]);
  for (const ring of rings) expect(ring.at(-1)).toEqual(ring[0]);
});

test('the two banks of a river that was clipped at both ends make one ring', () => {
  expect(joinRings([line([0, 0], [9, 0]), line([0, 1], [9, 1])])).toEqual([
    line([0, 1], [9, 1], [9, 0], [0, 0], [0, 1]),
  ]);
});
