import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough, Writable } from 'node:stream';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { emptyPglite } from '../../test/empty-pglite';
import { newRider, PARIS } from '../../test/people';
import { freshPool, startServer } from '../../test/server';
import { playStory } from '../../test/stored-data/story';
import { cityDataFolder, importsIn } from '../areas/city-data-folder';
import { PLACES_FILE } from '../areas/places/places-file';
import { importCity } from '../areas/import/import-city';
import { createDatabase, type Database } from '../platform/database/database';
import { embeddedPool } from '../platform/database/embedded';
import { migrateDatabase, releaseMigrations, schemaVersion } from '../platform/database/migrate';
import { textEntry, writeArchive } from './archive';
import { restoreBackup } from './restore-backup';
import { saveFile } from './save-file';
import { writeBackup, type Store } from './write-backup';

// The source is always embedded. With TEST_DATABASE_URL the target is PostgreSQL, which is then backed up in its turn.
const server = await startServer({ pool: embeddedPool(await emptyPglite()) });
const source: Store = { db: server.ctx.db, dataDir: server.ctx.settings.dataDir, isDemo: false };
const targetDriver = await freshPool();
const scratch = fs.mkdtempSync(path.join(tmpdir(), 'ride-hailing-'));
const target: Store = {
  db: createDatabase(targetDriver),
  dataDir: path.join(scratch, 'target'),
  isDemo: false,
};

const rowsOf = async (db: Database, text: string) => (await db.query({ text, rowMode: 'array' })).flat();
const later = (...sql: string[]) => [...releaseMigrations(), { sql, hash: 'later', folderMillis: 2 ** 42 }];

function saved(name: string, content: string | Buffer) {
  fs.writeFileSync(path.join(scratch, name), content);
  return path.join(scratch, name);
}

async function backUp(store: Store, name: string) {
  await saveFile(path.join(scratch, name), (output) => writeBackup(store, server.clock, output));
  return path.join(scratch, name);
}

/** Every row of every table, and what guards them, read without the backup's own code. */
async function contentsOf(db: Database) {
  await db.query({ text: "set timezone = 'UTC'" });
  const contents: Record<string, unknown[]> = {
    keys: (await rowsOf(db, "select conname from pg_constraint where contype = 'f'")).sort(),
    triggers: await rowsOf(db, "select tgname from pg_trigger where not tgisinternal and tgenabled = 'O'"),
    sequences: await rowsOf(
      db,
      "select last_value::text from pg_sequences where schemaname = 'public' order by 1",
    ),
  };
  for (const table of await rowsOf(db, "select tablename from pg_tables where schemaname = 'public'"))
    contents[`rows of ${table}`] = (await rowsOf(db, `select t::text from ${table} t`)).sort();
  return contents;
}

async function expectEmptyTarget() {
  expect(
    await rowsOf(target.db, "select 1 from pg_tables where schemaname in ('public', 'drizzle')"),
  ).toEqual([]);
  expect(fs.readdirSync(target.dataDir)).toEqual([]);
}

await playStory(server);
await (await newRider(server)).send('PUT', '/account/places/HOME', PARIS);
// More rows than one entry holds, and a JSON null, which is not SQL's.
await source.db.query({
  text: `insert into operations_log (id, at, action, details)
         select gen_random_uuid(), now(), md5(n::text), 'null' from generate_series(1, 5000) n`,
});
fs.writeFileSync(path.join(source.dataDir, 'auth-secret'), 'a secret that tokens depend on');
for (const name of ['Old', 'New']) {
  const list = saved('places.csv', `name,lat,lng\n${name} Gate,45.75,4.85`);
  await importCity({ dataDir: source.dataDir, cityId: 'lyon', file: list, report: () => undefined });
}
const file = await backUp(source, 'source.tar.gz');
const contents = await contentsOf(source.db);

beforeEach(async () => {
  for (const text of ['drop schema if exists public, drizzle cascade', 'create schema public'])
    await target.db.query({ text });
  fs.rmSync(target.dataDir, { recursive: true, force: true });
  fs.mkdirSync(target.dataDir);
});

afterAll(async () => {
  await Promise.all([server.close(), targetDriver.close()]);
  fs.rmSync(scratch, { recursive: true });
});

test('every table, sequence, secret and import in force comes back', async () => {
  await restoreBackup(target, file);
  expect(await contentsOf(target.db)).toEqual(contents);
  expect(contents['rows of driver_photos']).toHaveLength(1);
  expect(contents['rows of saved_places']).toHaveLength(1);
  const secret = path.join(target.dataDir, 'auth-secret');
  expect(fs.readFileSync(secret, 'utf8')).toBe('a secret that tokens depend on');
  expect(fs.statSync(secret).mode & 0o777).toBe(0o600);
  const placesIn = ({ dataDir }: Store) =>
    importsIn(cityDataFolder(dataDir)).map(({ folder }) => fs.readFileSync(path.join(folder, PLACES_FILE)));
  expect(placesIn(target)).toEqual(placesIn(source).slice(0, 1));
});

test('a later release migrates the backup, backs up its new table, and is refused by this one', async () => {
  const migrations = later(
    'alter table users rename first_name to given_name',
    'create table greetings (id int generated always as identity, "user" uuid references users, words text)',
    `insert into greetings ("user", words) select id, 'Hello ' || given_name from users where given_name is not null`,
    "insert into greetings (words) values ('Hello')",
  );
  await restoreBackup(target, file, migrations);
  expect(await schemaVersion(target.db)).toBe(migrations.length);
  expect(await rowsOf(target.db, 'select words from greetings')).toContainEqual(
    expect.stringMatching(/^Hello Aïssa/),
  );
  await expect(migrateDatabase(target.db)).rejects.toThrow('newer release');

  const [newer, newerContents] = [await backUp(target, 'newer.tar.gz'), await contentsOf(target.db)];
  for (const text of ['drop schema public, drizzle cascade', 'create schema public'])
    await target.db.query({ text });
  await expect(restoreBackup(target, newer)).rejects.toThrow('newer release');
  await restoreBackup(target, newer, migrations);
  expect(await contentsOf(target.db)).toEqual(newerContents);
});

test('a restore that fails at its last step leaves nothing', async () => {
  await expect(restoreBackup(target, file, later('select 1 / 0'))).rejects.toThrow('division by zero');
  await expectEmptyTarget();
});

test('a target that holds data is refused and unchanged', async () => {
  await expect(restoreBackup(source, file)).rejects.toThrow('already holds data');
  expect(await contentsOf(source.db)).toEqual(contents);
});

test('demo data and real data are not mixed', async () => {
  await expect(restoreBackup({ ...target, isDemo: true }, file)).rejects.toThrow('holds real data');
  const ofDemo = await backUp({ ...source, isDemo: true }, 'demo.tar.gz');
  await expect(restoreBackup(target, ofDemo)).rejects.toThrow('holds demo data');
  await expectEmptyTarget();
});

const whole = fs.readFileSync(file);
const tar = gunzipSync(whole);
const flipped = (at: number) => Buffer.from(whole).fill(whole[at]! ^ 1, at, at + 1);

test.each<[string, string | Buffer]>([
  ['empty', ''],
  ['text', 'name,lat,lng'],
  ['cut in half', whole.subarray(0, whole.length / 2)],
  ['one byte short', whole.subarray(0, -1)],
  ['one bit wrong', flipped(whole.length >> 1)],
  ['wrong in its last bytes', flipped(whole.length - 6)],
  [
    'edited and zipped again',
    gzipSync(Buffer.from(tar.toString('latin1').replace('4242', '4243'), 'latin1')),
  ],
  ['cut between two entries', gzipSync(tar.subarray(0, tar.indexOf('files/auth-secret')))],
])('a file that is %s is refused', async (_, content) => {
  await expect(restoreBackup(target, saved('bad', content))).rejects.toThrow('damaged, cut short or not');
  await expectEmptyTarget();
});

test('an entry cannot be written outside the data folder', async () => {
  const manifest = { format: 1, release: '1', schemaVersion: 1, isDemo: false, tables: {}, sequences: {} };
  await writeArchive(fs.createWriteStream(saved('odd', '')), async (add) => {
    await add(textEntry('manifest.json', JSON.stringify({ ...manifest, createdAt: new Date() })));
    await add(textEntry('files/../../escaped', 'x'));
  });
  await expect(restoreBackup(target, path.join(scratch, 'odd'))).rejects.toThrow('unknown entry');
  expect(fs.existsSync(path.join(scratch, 'escaped'))).toBe(false);
});

test('writes go on while a slow reader gets the data of one instant', async () => {
  await restoreBackup(target, file);
  const chunks: Buffer[] = [];
  const slowReader = new Writable({
    highWaterMark: 1,
    async write(chunk, _encoding, done) {
      chunks.push(chunk);
      await target.db.query({ text: 'update users set last_mode = gen_random_uuid()' });
      done();
    },
  });
  await writeBackup(target, server.clock, slowReader);
  expect(await rowsOf(target.db, "select 1 from users where last_mode = 'RIDER'")).toEqual([]);
  expect(gunzipSync(Buffer.concat(chunks)).toString()).toMatch(/,\+33615000001,[^)]*,RIDER,/);
});

test('a reader that goes away ends the backup, and the next one is whole', async () => {
  const reader = new PassThrough();
  reader.once('data', () => reader.destroy());
  await expect(writeBackup(source, server.clock, reader)).rejects.toThrow();
  const reply = await fetch(`${server.url}/ops/backup`, {
    headers: { authorization: `Bearer ${server.opsToken}` },
  });
  await restoreBackup(target, saved('sent', Buffer.from(await reply.arrayBuffer())));
  expect(await contentsOf(target.db)).toEqual(contents);
});
