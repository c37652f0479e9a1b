import fc from 'fast-check';
import { expect, test } from 'vitest';
import { IdIndex } from './id-index';
import { WayStore } from './way-store';

test('an id is found, or missed, whatever was looked for before it', () => {
  const id = fc.oneof(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 1, max: 2 ** 40 }));
  fc.assert(
    fc.property(fc.uniqueArray(id), fc.array(id), (unsorted, others) => {
      const [ids, index] = [unsorted.toSorted((a, b) => a - b), new IdIndex()];
      for (const one of ids) index.add(one);
      for (const sought of [...others, ...unsorted])
        expect(index.slotOf(sought) ?? -1).toBe(ids.indexOf(sought));
      index.clear();
    }),
  );
});

test('ways keep their nodes while the store grows', () => {
  const ways = new WayStore();
  for (let id = 1; id <= 20_000; id++) ways.add(id * 3, [id, id + 1]);
  expect([3, 60_000, 4].map((id) => ways.nodesOf(id))).toEqual([[1, 2], [20_000, 20_001], undefined]);
});
