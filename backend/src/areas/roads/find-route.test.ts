import { join } from 'node:path';
import type { Point } from '@ride-hailing/domain/geo';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { BLOCK_M, corner, gridTown, inFileOrder } from '../../../test/grid-town';
import { newRider, ops, type Person } from '../../../test/people';
import { startServer, type TestServer } from '../../../test/server';
import { importCity } from '../import/import-city';
import type { OsmElement, Tags } from '../import/osm';
import { writePbf } from '../import/write-pbf';
import { openAtlas } from '../open-atlas';
import { SEED_CITIES } from '../seed-cities';
import { hasRouter } from './valhalla';

const { centre } = SEED_CITIES.find(({ id }) => id === 'lyon')!;
const at = (east: number, north: number) => corner(centre, east, north);
const junction = (east: number, north: number) => 1 + north * 7 + east;

/** Each leaves the town's west side and comes back on its east side, passing 40 m north of one street. */
const BYPASSES = [
  ['tunnel', 0, { highway: 'secondary', tunnel: 'yes' }],
  ['motorway', 1, { highway: 'motorway', oneway: 'no' }],
  ['trunk road', 2, { highway: 'trunk' }],
  ['slip road', 4, { highway: 'motorway_link', oneway: 'no' }],
  ['viaduct', 5, { highway: 'primary', bridge: 'viaduct' }],
] as const;

function town() {
  const elements: OsmElement[] = gridTown(centre);
  const node = ({ lat, lng }: Point) =>
    elements.push({ type: 'node', id: elements.length + 1, lat, lon: lng });
  const way = (refs: number[], tags: Tags) =>
    elements.push({ type: 'way', id: elements.length + 1, refs, tags });
  for (const [, row, tags] of BYPASSES)
    way([junction(0, row), node(at(-1, row + 0.2)), node(at(7, row + 0.2)), junction(6, row)], tags);
  way([junction(5, 3), junction(5, 4)], { highway: 'busway', access: 'no', psv: 'yes', taxi: 'yes' });
  way([junction(3, 6), node(at(3, 12))], { highway: 'trunk' });
  return inFileOrder(elements);
}

describe.runIf(hasRouter())('with roads', () => {
  let server: TestServer;
  let rider: Person;
  const route = (from: Point, to: Point, more = '') =>
    rider.get(`/route?fromLat=${from.lat}&fromLng=${from.lng}&toLat=${to.lat}&toLng=${to.lng}${more}`);

  beforeAll(async () => {
    server = await startServer();
    const { dataDir } = server.ctx.settings;
    const file = join(dataDir, 'town.osm.pbf');
    await writePbf(file, town());
    await importCity({ dataDir, cityId: 'lyon', file, report: () => undefined });
    for (const ctx of server.contexts()) ctx.atlas = await openAtlas(ctx, { imports: true });
    rider = await newRider(server);
  });
  afterAll(() => server.close());

  test.each(BYPASSES)('a trip to or from a door beside a %s uses the street', async (_, row) => {
    const [door, street] = [at(3.5, row + 0.19), at(2, row)];
    for (const way of [await route(street, door), await route(door, street)]) {
      expect(way.approximate).toBe(false);
      expect(way.distanceM / BLOCK_M).toBeCloseTo(1.5, 0);
    }
  });

  test('a trip ends on a trunk road where there is no other', async () => {
    const way = await route(at(3, 5), at(3.1, 11));
    expect([way.approximate, Math.round(way.distanceM / BLOCK_M)]).toEqual([false, 6]);
  });

  test('the meter bridges a gap from the motorway that the car was on', async () => {
    const ts = server.clock.now();
    const fixes = [at(3.4, 1.2), at(3.5, 1.2), at(1.5, 1), at(1.4, 1)].map((point, step) => ({
      ...point,
      ts: ts + step * 2000 + (step > 1 ? 120_000 : 0),
    }));
    expect((await ops(server, 'POST', '/ops/meter', { fixes })).body.distanceM).toBeGreaterThan(6 * BLOCK_M);
  });

  test('a taxi is routed and quoted by the taxi lane, and a hired car round it', async () => {
    const [pickup, destination] = [at(5, 3), at(5, 4)];
    const [hired, taxi] = [await route(pickup, destination), await route(pickup, destination, '&kind=TAXI')];
    expect([hired, taxi].map((way) => Math.round(way.distanceM / BLOCK_M))).toEqual([11, 1]);
    const { body } = await rider.post('/estimates', { pickup, destination });
    expect(body).toMatchObject({ ...hired, options: [{ kind: 'VTC' }, { kind: 'TAXI', route: taxi }] });
    expect(body.options[0].route).toBeUndefined();
    expect(body.options[1].lines.distance).toBeCloseTo(
      (body.options[1].rates.perKm * taxi.distanceM) / 1000,
      1,
    );
  });
});
