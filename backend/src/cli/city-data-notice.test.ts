import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { gridTown, inFileOrder } from '../../test/grid-town';
import { ops } from '../../test/people';
import { startServer } from '../../test/server';
import { importCommands } from '../areas/import-commands';
import { importCity } from '../areas/import/import-city';
import { writePbf } from '../areas/import/write-pbf';
import { hasRouter } from '../areas/roads/valhalla';
import { SEED_CITIES } from '../areas/seed-cities';
import { cityDataNotice } from './city-data-notice';
import { commandLine } from './command-line';

const installed = { program: 'ride-hailing', isDemo: false };
const server = await startServer({
  imports: true,
  settings: { commandLine: { ...installed, isDemo: true } },
});
afterAll(() => server.close());
afterEach(() => void vi.unstubAllEnvs());

test('the start and the back office say what a city has, and how to give it streets', async () => {
  const command = /ride-hailing import paris https:\S+\/ile-de-france-latest.osm.pbf --demo/;
  expect(await cityDataNotice(server.ctx)).toMatch(command);
  expect((await ops(server, 'GET', '/ops/cities/paris/data')).body).toEqual({
    streets: 0,
    houses: 0,
    hasRoads: false,
    imports: [],
    commands: {
      extract: expect.stringMatching(command),
      addresses: expect.stringMatching(/adresses-75.csv.gz --as addresses-75 --demo$/),
    },
  });

  const { dataDir } = server.ctx.settings;
  const [extract, list] = [join(dataDir, 'town.osm.pbf'), join(dataDir, 'stops.csv')];
  await writePbf(extract, inFileOrder(gridTown(server.ctx.cities.get('paris').centre)));
  writeFileSync(list, 'name,lat,lng\nChez Quentin,48.85,2.35');
  for (const source of [{ file: extract }, { file: list, listName: 'stops' }])
    await importCity({ dataDir, cityId: 'paris', ...source, report: () => undefined });

  const notice = await cityDataNotice(server.ctx);
  expect(notice).toMatch(/^paris: 14 streets, 2 house numbers, .+ \(from town.osm.pbf, stops.csv\)$/m);
  expect(notice).not.toMatch(command);
  expect((await ops(server, 'GET', '/ops/cities/paris/data')).body).toMatchObject({
    hasRoads: hasRouter(),
    imports: [
      { kind: 'EXTRACT', name: null, file: 'town.osm.pbf' },
      { kind: 'LIST', name: 'stops', file: 'stops.csv' },
    ],
  });
});

test('every seeded city has an extract to download, and a city elsewhere is asked for a file', () => {
  for (const city of SEED_CITIES)
    expect(importCommands(installed, city).extract, city.id).toContain('https://');
  expect(importCommands(installed, { id: 'porto', countryCode: 'PT' })).toEqual({
    extract: 'ride-hailing import porto EXTRACT.osm.pbf',
    addresses: null,
  });
});

test('a command names the data folder that the server was given', () => {
  vi.stubEnv('DATA_DIR', "/srv/l'appli data");
  expect(commandLine(false).program).toBe(`DATA_DIR='/srv/l'\\''appli data' npm run -s cli --`);
});
