import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { metresBetween, movedBy, type Point } from '@ride-hailing/domain/geo';
import { decodePolyline } from '@ride-hailing/domain/path';
import { PbfReader } from 'pbf';
import inPolygon from 'point-in-polygon-hao';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { startAreasServer, type AreasServer } from '../../test/areas-server';
import { BLOCK_M, corner, gridTown, inFileOrder } from '../../test/grid-town';
import { cityDataFolder } from './city-data-folder';
import { importCity } from './import/import-city';
import type { OsmElement } from './import/osm';
import { writePbf } from './import/write-pbf';
import { gridPosition, TILE_EXTENT, tileAt, type TileId } from './map/tile-grid';
import { openAtlas } from './open-atlas';
import { hasRouter } from './roads/valhalla';
import { SEED_CITIES } from './seed-cities';

vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });

const dataDir = mkdtempSync(join(tmpdir(), 'areas-'));
const root = cityDataFolder(dataDir);
const centreOf = (id: string) => SEED_CITIES.find((city) => city.id === id)!.centre;
const inLyon = (east: number, north: number) => corner(centreOf('lyon'), east, north);
let server: AreasServer;

function get(path: string, query: object = {}) {
  const url = `${server.url}${path}?${new URLSearchParams({ ...query })}`;
  return fetch(url, { headers: { authorization: 'Bearer rider' } });
}
const search = async (q: string, where: object) => (await get('/places', { q, ...where })).json();
const label = async (point: Point, language = 'en') =>
  (await (await get('/geocode/reverse', { ...point, language })).json()).label;
const route = (id: string, from: Point, to: Point) =>
  server.ctx.atlas.route(server.ctx.cities.get(id), { from, to }, 1.5, 'BILL');

async function tileLayers({ z, x, y }: TileId) {
  const reply = await fetch(`${server.url}/map/tiles/${z}/${x}/${y}`);
  return new VectorTile(new PbfReader(await reply.arrayBuffer())).layers;
}

async function isSea(point: Point) {
  const { x, y } = gridPosition(point, 12);
  const rings = (await tileLayers(tileAt(point, 12))).sea?.feature(0).loadGeometry() ?? [];
  const pixel = [x, y].map((position) => (position % 1) * TILE_EXTENT);
  return (
    inPolygon(
      pixel,
      rings.map((ring) => ring.map((step) => [step.x, step.y])),
    ) === true
  );
}

async function layersAt(point: Point, zoom: number) {
  const layers = await tileLayers(tileAt(point, zoom));
  return Object.fromEntries(
    Object.values(layers).map((layer) => [
      layer.name,
      Array.from({ length: layer.length }, (_, at) => layer.feature(at).properties.name),
    ]),
  );
}

async function extract(name: string, elements: OsmElement[]) {
  await writePbf(join(dataDir, name), inFileOrder(elements));
  return join(dataDir, name);
}

function saved(name: string, content: string | Buffer) {
  writeFileSync(join(dataDir, name), content);
  return join(dataDir, name);
}

async function load(cityId: string, file: string) {
  const lines: string[] = [];
  await importCity({ dataDir, cityId, file, report: (line) => lines.push(line) });
  return lines.join('\n');
}

beforeAll(async () => {
  // Before the first start, from an extract that also holds another city.
  const both = [...gridTown(centreOf('lyon')), ...gridTown(centreOf('nantes'), { firstId: 1000 })];
  await load('lyon', await extract('two.osm.pbf', both));
  server = await startAreasServer(dataDir);
});

afterAll(async () => {
  await server.close();
  rmSync(dataDir, { recursive: true });
});

describe('with no import', () => {
  test('every city finds its own town', async () => {
    for (const { id, name, nameFr } of SEED_CITIES) {
      expect((await search(nameFr ?? name, { cityId: id }))[0], id).toMatchObject({
        kind: 'town',
        cityId: id,
      });
    }
  });

  test('a listed place is approximate, and is found from anywhere when the rider is in no city', async () => {
    const airport = { label: 'Aéroport Blaise Diagne', cityId: 'dakar', approximate: true };
    for (const where of [centreOf('dakar'), {}, { lat: 0, lng: 0 }]) {
      expect((await search('aibd', where))[0]).toMatchObject(airport);
    }
    expect(await search('aibd', centreOf('paris'))).toEqual([]);
  });

  test('every city suggests a few of its own landmarks', async () => {
    for (const { id } of SEED_CITIES) {
      const places = await (await get('/places/suggested', { cityId: id })).json();
      expect(places, id).toHaveLength(6);
      for (const { kind, cityId } of places) expect([kind === 'town', cityId]).toEqual([false, id]);
    }
    expect((await get('/places/suggested', { cityId: 'atlantis' })).status).toBe(404);
  });

  test('a pin is described by a landmark, a district or the city', async () => {
    const [market] = await search('marche sandaga', { cityId: 'dakar' });
    const beside = movedBy(market, 40, 0);
    expect([await label(beside), await label(beside, 'fr')]).toEqual([
      'Near Marché Sandaga',
      'Marché Sandaga (à proximité)',
    ]);
    expect(await label({ lat: 14.743, lng: -17.513 })).toBe('Almadies');
    expect(await label(movedBy(centreOf('algiers'), 20_000, 0), 'fr')).toBe('Alger');
    expect(await (await get('/geocode/reverse', { lat: 0, lng: 0 })).json()).toMatchObject({ cityId: null });
  });

  test('a pin in the open sea is in water, and one that may be on the shore is not', async () => {
    const inWater = async (point: Point) => (await (await get('/geocode/reverse', point)).json()).inWater;
    const points = [
      movedBy(centreOf('dakar'), 5000, 225),
      { lat: 14.7405, lng: -17.5295 },
      centreOf('dakar'),
    ];
    expect(await Promise.all(points.map(inWater))).toEqual([true, false, false]);
  });

  test('a town answers to its other language, and no street is said to be loaded', async () => {
    expect((await search('وهران', { cityId: 'oran' }))[0]).toMatchObject({
      label: 'Oran',
      approximate: true,
    });
    expect((await search('elsene', { cityId: 'brussels' }))[0].label).toBe('Ixelles');
    expect(await (await get('/places/coverage', { cityId: 'oran' })).json()).toEqual({
      streets: 0,
      houses: 0,
    });
  });

  test('a route is the straight line times the detour factor', async () => {
    const from = centreOf('dakar');
    expect(await route('dakar', from, movedBy(from, 2000, 0))).toMatchObject({
      distanceM: 3000,
      approximate: true,
    });
  });

  test('the map has sea and names, and needs no token', async () => {
    expect((await layersAt(centreOf('dakar'), 11)).place).toContain('Dakar');
    const points = [centreOf('dakar'), movedBy(centreOf('dakar'), 5000, 225), centreOf('bamako')];
    expect(await Promise.all(points.map(isSea))).toEqual([false, true, false]);
  });

  test.each([
    ['/places', { q: 'a', lat: 1 }, 400],
    ['/places', { q: 'a'.repeat(201) }, 400],
    ['/places', { q: 'a', cityId: 'atlantis' }, 404],
    ['/geocode/reverse', { lat: 91, lng: 0 }, 400],
    ['/map/tiles/15/0/0', {}, 400],
    ['/map/tiles/1/2/0', {}, 404],
  ])('%s refuses bad input (%#)', async (path, query, status) => {
    expect((await get(path, query)).status).toBe(status);
  });
});

describe('an extract', () => {
  test('gives streets, house numbers and places, clipped to the city', async () => {
    expect(await search('lucy halt', { cityId: 'lyon' })).toMatchObject([
      { kind: 'station', approximate: false },
    ]);
    expect(await search('parc carre', { cityId: 'lyon' })).toMatchObject([{ label: 'Parc Carré' }]);
    expect((await search('7bis cedres', { cityId: 'lyon' }))[0].label).toBe('7 bis Rue des Cèdres');
    expect(await label(inLyon(1.5, 1.04))).toBe('12 Rue des Bleuets');
    expect(await label(inLyon(3.5, 5.05))).toBe('Rue des Figuiers');
    expect(await search('lucy halt', { cityId: 'nantes' })).toEqual([]);
    expect(await (await get('/places/coverage', { cityId: 'lyon' })).json()).toEqual({
      streets: 14,
      houses: 2,
    });
  });

  test('gives a map of streets', async () => {
    const layers = await layersAt(inLyon(4.5, 4.5), 13);
    expect(Object.keys(layers)).toEqual(expect.arrayContaining(['road', 'green', 'river', 'place']));
    expect(layers.road).toContain('Rue des Érables');
    expect((await layersAt(centreOf('nantes'), 13)).road).toBeUndefined();
  });

  test.runIf(hasRouter())(
    'routes over the bridge, and over a new one as soon as it is imported',
    async () => {
      const [from, to] = [inLyon(5, 3), inLyon(5, 4)];
      const before = await route('lyon', from, to);
      expect(before.approximate).toBe(false);
      expect(before.distanceM / BLOCK_M).toBeCloseTo(11, 0);
      expect(decodePolyline(before.polyline).some((point) => metresBetween(point, inLyon(0, 3)) < 5)).toBe(
        true,
      );

      const sources = await (await get('/map/sources')).json();
      const file = await extract('bridge.osm.pbf', gridTown(centreOf('lyon'), { bridges: [0, 5] }));
      for (let repeat = 0; repeat < 2; repeat++) expect(await load('lyon', file)).toContain('in place of');
      const after = await Promise.all(Array.from({ length: 8 }, () => route('lyon', from, to)));
      for (const way of after) expect(way.distanceM / BLOCK_M).toBeCloseTo(1, 0);
      expect((await (await get('/map/sources')).json()).tiles).not.toBe(sources.tiles);
      expect(readdirSync(root).filter((name) => name.startsWith('lyon.osm'))).toHaveLength(2);
    },
  );

  test('falls back to the straight line for a point off the graph', async () => {
    expect(await route('lyon', inLyon(0, 0), inLyon(0, 10))).toMatchObject({
      distanceM: 3000,
      approximate: true,
    });
  });

  test('is ignored by the in-memory demo', async () => {
    const [atlas, lyon] = [await openAtlas(server.ctx, { imports: false }), server.ctx.cities.get('lyon')];
    expect([atlas.hasRoads(lyon), await atlas.search(lyon, 'lucy halt')]).toEqual([false, []]);
  });

  test('that is faulty is refused with its cause and changes nothing', async () => {
    const whole = readFileSync(join(dataDir, 'two.osm.pbf'));
    const lastLabel = whole.lastIndexOf('OSMData');
    const unsorted = join(dataDir, 'unsorted.osm.pbf');
    await writePbf(unsorted, gridTown(centreOf('lyon')));
    const before = readdirSync(root);
    for (const [file, message] of [
      [saved('cut.osm.pbf', whole.subarray(0, -20)), 'is truncated'],
      [saved('damaged.osm.pbf', Buffer.from(whole).fill(0, 200, 260)), 'is damaged'],
      [saved('label.osm.pbf', Buffer.from(whole).fill('?', lastLabel + 5, lastLabel + 6)), 'is damaged'],
      [saved('page.osm.pbf', '<html>Not found</html>'), 'not an OpenStreetMap extract'],
      [saved('empty.osm.pbf', ''), 'not an OpenStreetMap extract'],
      [
        await extract('nice.osm.pbf', gridTown(centreOf('nice'))),
        'does not cover lyon. It seems to be of nice',
      ],
      [unsorted, 'osmium sort'],
      [saved('places.xlsx', 'PK'), 'must be an OpenStreetMap extract'],
      [saved('far.csv', 'name,lat,lng\nA,0,0'), 'no usable place in lyon'],
      [join(dataDir, 'absent.csv'), 'no file at'],
    ] as const) {
      await expect(load('lyon', file)).rejects.toThrow(message);
    }
    expect(readdirSync(root)).toEqual(before);
    expect(await search('lucy halt', { cityId: 'lyon' })).toHaveLength(1);
  });
});

test('a lagoon that runs out of the city at both ends is water, and its island and its banks are not', async () => {
  const at = (eastKm: number, northKm: number) => corner(centreOf('abidjan'), 5 * eastKm, 5 * northKm);
  const nodes: OsmElement[] = [];
  const way = (id: number, points: Point[]) => {
    const refs = points.map(({ lat, lng }) => {
      nodes.push({ type: 'node', id: 1000 + nodes.length, lat, lon: lng });
      return nodes.at(-1)!.id;
    });
    return { type: 'way' as const, id, refs };
  };
  const bank = (northKm: number) => Array.from({ length: 121 }, (_, step) => at(step - 60, northKm));
  const ways = [
    way(2000, bank(-2)),
    way(2001, bank(-6)),
    way(2002, [at(4, -3), at(7, -3), at(7, -5), at(4, -5)]),
  ];
  const members = ways.map(({ id }) => ({
    type: 'way' as const,
    ref: id,
    role: id === 2002 ? 'inner' : 'outer',
  }));
  const tags = { type: 'multipolygon', natural: 'water', water: 'lagoon' };
  const town = gridTown(centreOf('abidjan')).filter(({ type }) => type !== 'relation');
  const lagoon = [...nodes, ...ways, { type: 'relation' as const, id: 3000, members, tags }];

  // A file cut between two blocks is still well formed, and only its missing end gives it away.
  expect(await load('abidjan', await extract('cut-town.osm.pbf', town))).toContain('may be cut short');
  expect(await load('abidjan', await extract('lagoon.osm.pbf', [...town, ...lagoon]))).not.toContain(
    'cut short',
  );
  const inWater = async (point: Point) => (await (await get('/geocode/reverse', point)).json()).inWater;
  const points = [at(0, -4), at(-18, -4), at(5.5, -4), at(0, -1), at(0, -7)];
  expect(await Promise.all(points.map(inWater))).toEqual([true, true, false, false, false]);
});

test('a list adds to the other places, replaces the last list, and clears up after a killed import', async () => {
  const abandoned = `draft-${spawnSync(process.execPath, ['-v']).pid}-abcdef`;
  mkdirSync(join(root, abandoned));
  const report = await load('lyon', saved('a.csv', 'name;lat;lng\nChez Zébulon;45,75;4,85\nLoin;48,85;2,35'));
  expect(report).toContain('Skipped line 3: Loin');
  expect(readdirSync(root)).not.toContain(abandoned);
  for (const q of ['zebulon', 'lucy halt', 'perrache'])
    expect(await search(q, { cityId: 'lyon' }), q).not.toEqual([]);
  await load('lyon', saved('b.csv', 'name,lat,lng\nChez Quentin,45.75,4.85'));
  expect(await search('zebulon', { cityId: 'lyon' })).toEqual([]);
});

describe('a city added beside a running server', () => {
  test('gets towns, an airport and sea at once, and can be imported', async () => {
    const centre = { lat: 35.8997, lng: 14.5147 };
    const file = await extract('malta.osm.pbf', gridTown(centre));
    await expect(load('valletta', file)).rejects.toThrow('There is no city "valletta"');
    await server.addCity({ id: 'valletta', name: 'Valletta', countryCode: 'MT', centre, radiusKm: 12 });
    expect((await search('sliema', centre))[0]).toMatchObject({ label: 'Sliema', cityId: 'valletta' });
    expect((await search('mla', centre))[0]).toMatchObject({ kind: 'airport', approximate: true });
    expect([await isSea(movedBy(centre, 5000, 45)), await isSea(movedBy(centre, 5000, 225))]).toEqual([
      true,
      false,
    ]);
    await load('valletta', file);
    expect(await label(corner(centre, 0.5, 0))).toBe('Rue des Acacias');
  });

  const samples = join(process.env.CITY_DATA_DIR ?? '', 'osm');
  const withSamples = test.runIf(process.env.CITY_DATA_DIR && hasRouter());

  withSamples('Monaco gets roads and places from an unmodified extract', async () => {
    const centre = { lat: 43.7384, lng: 7.4246 };
    await server.addCity({ id: 'monaco', name: 'Monaco', countryCode: 'MC', centre, radiusKm: 3 });
    await expect(load('nice', join(samples, 'monaco.osm.pbf'))).rejects.toThrow('does not cover nice');
    await load('monaco', join(samples, 'monaco.osm.pbf'));
    const [[hotel], [heliport]] = [await search('hotel de paris', centre), await search('heliport', centre)];
    expect(hotel).toMatchObject({ label: 'Hôtel de Paris', cityId: 'monaco' });
    const way = await route('monaco', hotel, heliport);
    expect(way.approximate).toBe(false);
    expect(way.distanceM).toBeGreaterThan(1.1 * metresBetween(hotel, heliport));
  });

  withSamples('a graph of the Marais routes inside it and not across Paris', async () => {
    await load('paris', join(samples, 'paris-marais.osm.pbf'));
    const vosges = { lat: 48.8556, lng: 2.3655 };
    expect((await route('paris', vosges, { lat: 48.8594, lng: 2.3575 })).approximate).toBe(false);
    expect((await route('paris', vosges, { lat: 48.8584, lng: 2.2945 })).approximate).toBe(true);
  });
});
