import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { MOST_IMPORTED_TRIPS } from '../past-trips';
import { readTrips } from './read-trips';

const LYON = { id: 'lyon', centre: { lat: 45.75, lng: 4.85 }, radiusKm: 20 };
const HEADER = 'startedAt;pickupLat;pickupLng;destinationLat;destinationLng;distanceM;durationS';
const ENDS = '45.75;4.85;45.77;4.85';
const folder = mkdtempSync(join(tmpdir(), 'trips-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(...lines: string[]) {
  writeFileSync(join(folder, 'trips.csv'), lines.join('\n'));
  return readTrips(join(folder, 'trips.csv'), LYON);
}
const startedOn = (...times: string[]) => read(HEADER, ...times.map((time) => `${time};${ENDS};2615;600`));

test.each([
  ['2026-04-13T20:30:00+02:00', '2026-04-13T18:30', false],
  ['2026-04-13 18:30:00+00', '2026-04-13T18:30', false],
  ['1776105000', '2026-04-13T18:30', false],
  ['2026-04-13 20:30:00', '2026-04-13T20:30', true],
  ['13/04/2026 20h30', '2026-04-13T20:30', true],
  ['4/13/26 8:30 PM', '2026-04-13T20:30', true],
])('reads the time %s', async (typed, meant, isLocalTime) => {
  expect((await startedOn(typed)).trips).toMatchObject([{ startedAt: Date.parse(`${meant}Z`), isLocalTime }]);
});

test('takes the order of day and month from the whole file, and never guesses it', async () => {
  const { trips } = await startedOn('03/04/2026 08:00', '13/04/2026 08:00');
  expect(trips[0]!.startedAt).toBe(Date.parse('2026-04-03T08:00Z'));
  await expect(startedOn('03/04/2026 08:00')).rejects.toThrow('"03/04/2026 08:00" could have the day or');
  await expect(startedOn('13/04/2026 08:00', '04/13/2026 08:00')).rejects.toThrow('Some dates');
});

test('reads headings and numbers as a spreadsheet saves them, and says why a row is skipped', async () => {
  const { trips, skipped } = await read(
    'Started at;Pickup latitude;pickup_lon;Destination Lat;destination_lng;Distance (m);Duration (s);Driver',
    '2026-04-13 08:00;45,75;4,85;45,77;4,85;2,615;1 200,0;A',
    `2026-04-13 08:00;${ENDS};2.6;600;A`,
    `2026-04-13 08:00;${ENDS};2615;10;A`,
    `2026-04-13 08:00;4.85;45.75;45.77;4.85;2615;600;A`,
    `2026-04-13;${ENDS};2615;600;A`,
  );
  expect(trips).toMatchObject([{ from: LYON.centre, distanceM: 2615, durationS: 1200, driverId: 'A' }]);
  expect(skipped.summary().join()).toMatch(
    /3: .*too short.*4: .*car's speed.*5: .*outside lyon.*6: startedAt/,
  );
});

test('keeps an even sample of a long file', async () => {
  const rows = Array.from({ length: 10_000 }, (_, index) => `2026-04-13 08:00;${ENDS};${3000 + index};900`);
  const { trips, usable } = await read(HEADER, ...rows);
  expect([usable, trips.length]).toEqual([10_000, MOST_IMPORTED_TRIPS]);
  expect(trips.slice(0, 100).filter((trip) => trip.distanceM < 8000).length / 100).toBeCloseTo(0.5, 1);
});
