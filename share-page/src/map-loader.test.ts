import { expect, test, vi } from 'vitest';
import { mapLoader } from './map-loader';

const container = {} as HTMLElement;

test('a map that failed to load is tried again, and its code is downloaded once', async () => {
  const draw = vi.fn();
  const openTripMap = vi.fn().mockRejectedValueOnce(new Error('no sources')).mockResolvedValue(draw);
  const importCode = vi.fn().mockRejectedValueOnce(new Error('no code')).mockResolvedValue({ openTripMap });
  const load = mapLoader(container, importCode);

  expect([await load(), await load(), await load(), await load()]).toEqual([
    undefined,
    undefined,
    draw,
    draw,
  ]);
  expect(importCode.mock.calls.flat()).toEqual(['/share-page/trip-map.js', '/share-page/trip-map.js?try=2']);
  expect(openTripMap).toHaveBeenCalledTimes(2);
});

test('a browser that cannot draw the map stops trying', async () => {
  const openTripMap = vi.fn().mockRejectedValue(new Error('no WebGL'));
  const load = mapLoader(container, async () => ({ openTripMap }));
  for (let update = 0; update < 20; update++) await load();

  expect(openTripMap).toHaveBeenCalledTimes(5);
});
