import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { buildCommand } from '../../test/build-command';
import { startSmsGateway } from '../../test/command';
import { corner, gridTown, inFileOrder } from '../../test/grid-town';
import { outsiderOf } from '../../test/outsider';
import { cityDataFolder, importsInForceIn } from '../areas/city-data-folder';
import { importCity } from '../areas/import/import-city';
import { writePbf } from '../areas/import/write-pbf';
import { NO_ROUTER_NOTICE } from '../areas/roads/valhalla';
import { SEED_CITIES } from '../areas/seed-cities';

const KILLED_HALFWAY = `const write = process.stdout.write.bind(process.stdout);
  process.stdout.write = (line) => /^(Handing|Drawing)/.test(line) ? process.kill(process.pid, 'SIGKILL') : write(line);`;
const WITHOUT_ROUTER = `import Module from 'node:module';
  const load = Module._load;
  Module._load = (name, ...rest) => load(name.replace('@valhallajs/', '@not-installed/'), ...rest);`;

const commandWith = await buildCommand();
const dataDir = mkdtempSync(path.join(tmpdir(), 'ride-hailing-'));
const [root, file] = [cityDataFolder(dataDir), path.join(dataDir, 'town.osm.pbf')];
const { centre } = SEED_CITIES.find(({ id }) => id === 'lyon')!;
await writePbf(file, inFileOrder(gridTown(centre)));
const load = () => importCity({ dataDir, cityId: 'lyon', file, report: () => undefined });
const drafts = () => readdirSync(root).filter((name) => name.startsWith('draft'));
afterAll(() => rmSync(dataDir, { recursive: true }));

test('an import that is killed leaves the old data, and the next clears up after it', async () => {
  await load();
  const before = importsInForceIn(root);
  const filesBefore = readdirSync(before[0]!.folder, { recursive: true });
  const killed = await commandWith(KILLED_HALFWAY).run(['import', 'lyon', file], { DATA_DIR: dataDir });
  expect([killed.signal, drafts().length]).toEqual(['SIGKILL', 1]);
  expect(importsInForceIn(root)).toEqual(before);
  expect(readdirSync(before[0]!.folder, { recursive: true })).toEqual(filesBefore);

  await load();
  expect(importsInForceIn(root)).toMatchObject([{ number: 2 }]);
  expect(drafts()).toEqual([]);
});

test('without the router, an import gives places, routes are approximate, and both commands say so', async ({
  onTestFinished,
}) => {
  const [command, gateway] = [commandWith(WITHOUT_ROUTER), await startSmsGateway()];
  onTestFinished(gateway.close);
  const env = { DATA_DIR: dataDir, SMS_WEBHOOK_URL: gateway.url };
  expect(await command.run(['import', 'lyon', file], env)).toMatchObject({
    status: 0,
    printed: expect.stringContaining(NO_ROUTER_NOTICE),
  });

  const server = await command.start(['serve'], env);
  onTestFinished(async () => void (await server.stop()));
  const api = outsiderOf(() => server.url, dataDir, gateway.codeSentTo);
  const { accessToken } = await api.signIn('+33612345601');
  const to = corner(centre, 5, 5);
  const route = `/route?fromLat=${centre.lat}&fromLng=${centre.lng}&toLat=${to.lat}&toLng=${to.lng}`;
  expect(await api.ask(accessToken, 'GET', route)).toMatchObject({ approximate: true });
  expect(await api.ask(accessToken, 'GET', '/places?q=lucy+halt&cityId=lyon')).toHaveLength(1);
  await expect.poll(server.printed, { timeout: 30_000 }).toContain(NO_ROUTER_NOTICE);
});
