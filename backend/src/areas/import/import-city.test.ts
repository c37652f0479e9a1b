import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { gridTown, inFileOrder } from '../../../test/grid-town';
import { moveDataFilesIn } from '../../backup/data-files';
import { cityDataFolder, datasetKey, importsInForceIn, readOrigin } from '../city-data-folder';
import { SEED_CITIES } from '../seed-cities';
import { importCity } from './import-city';
import { writePbf } from './write-pbf';

const scratch = mkdtempSync(join(tmpdir(), 'imports-'));
const LIST = 'name,lat,lng\nChez Quentin,45.75,4.85';
const [list, extract] = [join(scratch, 'list.csv'), join(scratch, 'town.osm.pbf')];
writeFileSync(list, LIST);
await writePbf(extract, inFileOrder(gridTown(SEED_CITIES.find(({ id }) => id === 'lyon')!.centre)));

let dataDir: string;
beforeEach(() => void (dataDir = mkdtempSync(join(scratch, 'data-'))));
afterAll(() => rmSync(scratch, { recursive: true }));

async function load(file: string, more = {}) {
  const lines: string[] = [];
  await importCity({ dataDir, cityId: 'lyon', file, report: (line) => lines.push(line), ...more });
  return lines.join('\n');
}
const inForce = () => importsInForceIn(cityDataFolder(dataDir));
const versions = () => Object.fromEntries(inForce().map((one) => [datasetKey(one), one.number]));

describe('--as', () => {
  test('keeps lists side by side, and replaces only the one of the same name', async () => {
    await load(list);
    expect(await load(list, { listName: 'Stops' })).toContain('Imported into lyon as stops.');
    await load(list, { listName: 'ban-69' });
    expect(await load(list, { listName: 'stops' })).toContain('in place of its earlier list stops');
    expect(versions()).toEqual({ 'lyon.csv': 1, 'lyon.csv-stops': 2, 'lyon.csv-ban-69': 1 });
    expect(await load(list)).toContain('give each a name with --as NAME');
  });

  test.each(['', '../up', 'a.b', 'two words', 'x'.repeat(41)])('refuses the name "%s"', async (listName) => {
    await expect(load(list, { listName })).rejects.toThrow('--as: a name has');
  });

  test('is refused for an extract', async () => {
    await expect(load(extract, { listName: 'roads' })).rejects.toThrow('A city has one extract');
  });

  test('a restore adds the named lists that a folder lacks, and keeps those that it has', async () => {
    const unpacked = mkdtempSync(join(scratch, 'backup-'));
    for (const listName of ['stops', 'stops', 'ban']) await load(list, { dataDir: unpacked, listName });
    await load(list, { listName: 'stops' });
    await moveDataFilesIn(unpacked, dataDir);
    expect(versions()).toEqual({ 'lyon.csv-stops': 1, 'lyon.csv-ban': 1 });
  });
});

describe('a web address', async () => {
  const asked: string[] = [];
  const server = createServer(({ url }, reply) => {
    asked.push(url!);
    const bytes = readFileSync(extract);
    if (url === '/latest') reply.writeHead(302, { location: '/town-260101.osm.pbf' }).end();
    else if (url === '/town-260101.osm.pbf') reply.end(bytes);
    else if (url === '/export?key=secret')
      reply.writeHead(200, { 'content-disposition': 'attachment; filename="../gares.csv"' }).end(LIST);
    else if (url === '/cut.osm.pbf')
      reply.writeHead(200, { 'content-length': bytes.length + 1 }).write(bytes, () => reply.destroy());
    else if (url === '/list.csv.gz') reply.end(gzipSync(LIST));
    else if (url === '/encoded.csv.gz')
      reply.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(LIST));
    else if (url === '/lyon.html') reply.writeHead(200, { 'content-type': 'text/html' }).end('<html>');
    else if (url === '/gtfs.zip') reply.end('PK');
    else reply.writeHead(404).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const site = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  afterAll(() => void server.close().closeAllConnections());

  test('is downloaded through a redirect, imported and not kept', async () => {
    expect(await load(`${site}/latest`)).toContain('Downloading town-260101.osm.pbf (0.0 MB)');
    const { folder, kind } = inForce()[0]!;
    expect([kind, (await readOrigin(folder))?.file]).toEqual(['osm', 'town-260101.osm.pbf']);
    expect(readdirSync(folder, { recursive: true }).join()).not.toContain('.osm.pbf');
  });

  test("takes a portal's name for the file, and neither prints nor keeps the address", async () => {
    expect(await load(`${site}/export?key=secret`, { listName: 'gares' })).not.toContain('secret');
    expect((await readOrigin(inForce()[0]!.folder))?.file).toBe('.._gares.csv');
  });

  test.each(['/list.csv.gz', '/encoded.csv.gz'])('%s is unzipped once', async (path) => {
    expect(await load(site + path)).toContain('1 other place');
  });

  test.each([
    ['/gone.osm.pbf', 'answered 404 Not Found'],
    ['/cut.osm.pbf', 'The download stopped'],
    ['/lyon.html', 'leads to a web page'],
    ['/gtfs.zip', 'Unzip it first'],
  ])('%s is refused with its cause, and leaves nothing', async (path, message) => {
    mkdirSync(cityDataFolder(dataDir));
    await expect(load(site + path)).rejects.toThrow(message);
    expect(readdirSync(cityDataFolder(dataDir))).toEqual([]);
  });

  test('is not asked for when the command is wrong', async () => {
    asked.length = 0;
    await expect(load(`${site}/latest`, { cityId: 'lion' })).rejects.toThrow('There is no city');
    await expect(load(`${site}/latest`, { listName: 'a b' })).rejects.toThrow('--as');
    await expect(load(site.replace('//', '//me:pass@'))).rejects.toThrow('holds a password');
    expect(asked).toEqual([]);
  });

  test('whose server is down is refused', async () => {
    server.close().closeAllConnections();
    await expect(load(`${site}/latest`)).rejects.toThrow('could not be reached');
  });
});
