import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Point } from '@ride-hailing/domain/geo';
import { STARTING_PACE } from '@ride-hailing/domain/pace';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { quoteOutcomes } from '../../../domain/test/rush-hours';
import { corner, gridTown, inFileOrder } from '../../test/grid-town';
import { newDriver, newRider, ops, PARIS, type Person } from '../../test/people';
import { learnedWithout, portoTrips } from '../../test/real-trips';
import { startServer, type TestServer } from '../../test/server';
import { systemClock } from '../platform/clock';
import { importCity } from '../areas/import/import-city';
import { writePbf } from '../areas/import/write-pbf';
import { queueForRouter, ROUTER_THREADS } from '../areas/roads/router-queue';
import { hasRouter } from '../areas/roads/valhalla';

const CITY_DATA = process.env.CITY_DATA_DIR;
const at = (east: number, north: number) => corner(PARIS, east, north);

/** Keeps the router busy, with `waiting` more calls in its queue, until the result is called. */
function jamRouter(waiting: number) {
  let release = () => {};
  const gate = new Promise<void>((resolve) => (release = resolve));
  const calls = Array.from({ length: ROUTER_THREADS + waiting }, () => () => gate);
  const done = queueForRouter(systemClock, 'BILL', calls);
  return () => (release(), done);
}

describe.runIf(hasRouter())('in a town with a river', () => {
  let server: TestServer;
  let rider: Person;
  const trip = { pickup: at(0, 0), destination: at(6, 2) };
  const load = async (name: string, write: (file: string) => Promise<void>, hasTrips = false) => {
    const { dataDir } = server.ctx.settings;
    await write(join(dataDir, name));
    await importCity({
      dataDir,
      cityId: 'paris',
      file: join(dataDir, name),
      hasTrips,
      report: () => undefined,
    });
  };
  const route = (from: Point, to: Point, when: string) =>
    rider.get(`/route?fromLat=${from.lat}&fromLng=${from.lng}&toLat=${to.lat}&toLng=${to.lng}&at=${when}`);

  beforeAll(async () => {
    server = await startServer({ imports: true });
    await load('town.osm.pbf', (file) => writePbf(file, inFileOrder(gridTown(PARIS))));
    rider = await newRider(server);
  });
  afterAll(() => server.close());

  test('the pickup ETA goes round by the bridge', async () => {
    await newDriver(server, { at: at(6, 5) });
    const etaAt = async ({ lat, lng }: Point) =>
      (await rider.get(`/pickup-etas?cityId=paris&lat=${lat}&lng=${lng}`))[0].pickupEtaS;
    expect(await etaAt(at(6, 3))).toBeGreaterThanOrEqual(3 * (await etaAt(at(4, 5))));
  });

  test('load never changes a price: a quote waits, or is asked to come back, and a bill waits', async () => {
    const calm = (await rider.post('/estimates', trip)).body;
    expect(calm.approximate).toBe(false);
    const ts = server.clock.now();
    const fixes = [at(6, 5), at(6, 4.9), at(6, 3), at(6, 2.9)].map((point, step) => ({
      ...point,
      ts: ts + step * 2000 + (step > 1 ? 300_000 : 0),
    }));
    const metered = (await ops(server, 'POST', '/ops/meter', { fixes })).body;

    let release = jamRouter(1000);
    const bill = ops(server, 'POST', '/ops/meter', { fixes });
    const refused = await rider.post('/estimates', trip);
    expect([refused.status, refused.body.code, refused.body.retryInS]).toEqual([503, 'BUSY', 2]);
    await release();
    expect((await bill).body).toEqual(metered);

    release = jamRouter(600);
    const waiting = rider.post('/estimates', trip);
    await rider.get('/cities');
    await release();
    expect((await waiting).body).toEqual(calm);
  });

  test("imported trips set the next quote, by the city's hour", async () => {
    const [rush, night] = ['2027-03-02T07:30:00Z', '2027-03-02T02:30:00Z'];
    const before = await route(trip.pickup, trip.destination, rush);
    const ends = [trip.pickup, trip.destination].flatMap(({ lat, lng }) => [lat, lng]).join();
    const rows = Array.from({ length: 40 }, (_, index) =>
      index % 2 ? `2026-12-01 08:15,${ends},1920,600` : `2026-12-01 03:15,${ends},1920,200`,
    );
    const header = 'startedAt,pickupLat,pickupLng,destinationLat,destinationLng,distanceM,durationS';
    await load('trips.csv', (file) => writeFile(file, [header, ...rows].join('\n')), true);

    expect(before.distanceM / 1600).toBeCloseTo(1, 1);
    const [slow, quick] = [
      await route(trip.pickup, trip.destination, rush),
      await route(trip.pickup, trip.destination, night),
    ];
    expect(
      [slow.distanceM / 1920, slow.durationS / 600, quick.durationS / 200].map((ratio) => ratio.toFixed(1)),
    ).toEqual(['1.0', '1.0', '1.0']);
    expect((await rider.post('/estimates', trip)).body.distanceM).toBe(slow.distanceM);
  });
});

test('a quote that has queued for over 3 s is refused without a router call', async () => {
  let now = 0;
  const release = jamRouter(0);
  const waiting = queueForRouter({ ...systemClock, now: () => now }, 'QUOTE', [async () => 'routed']);
  now = 3001;
  await Promise.all([expect(waiting).rejects.toMatchObject({ code: 'BUSY' }), release()]);
});

test.runIf(CITY_DATA && hasRouter())("quotes hold on Porto's real trips", async () => {
  const trips = await portoTrips(CITY_DATA!);
  const quoting = { hasRoads: true, hasMinimum: false };
  expect(trips.length).toBeGreaterThan(460);
  expect(quoteOutcomes(STARTING_PACE, trips, quoting).meanError).toBeLessThan(0.12);
  const learned = quoteOutcomes(learnedWithout(trips), trips, quoting);
  expect(learned.meanError).toBeLessThan(0.105);
  expect(learned.inRangeShare).toBeGreaterThan(0.7);
  expect(learned.lostShare).toBeLessThan(0.03);
});
