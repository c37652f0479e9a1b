import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { testClock } from '../../../test/manual-clock';
import { createLog } from '../log';
import { createDatabase } from './database';
import { openEmbeddedFolder, UPKEEP_PAUSE_MS } from './embedded-folder';
import { migrateDatabase } from './migrate';
import { startSyncedPglite } from './synced-pglite';

const [clock, log] = [testClock(), createLog('silent')];
const dataDir = fs.mkdtempSync(path.join(tmpdir(), 'ride-hailing-'));
const pool = await openEmbeddedFolder(dataDir, clock, log, startSyncedPglite);
const db = createDatabase(pool);
const run = (text: string) => db.query({ text });
await run('create table notes (id int)');
afterAll(() => fs.rmSync(dataDir, { recursive: true }));

test('a commit is synced to disk', async () => {
  const sync = vi.spyOn(fs, 'fsyncSync');
  await run('insert into notes values (1)');
  expect(sync).toHaveBeenCalled();
  sync.mockRestore();
});

test('a commit that could not be synced is not acknowledged, and the database comes back', async () => {
  const sync = vi.spyOn(fs, 'fsyncSync').mockImplementation(() => {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
  await expect(run('insert into notes values (2)')).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  sync.mockRestore();
  expect(await run('select id from notes where id = 1')).toEqual([{ id: 1 }]);
});

test('the folder cannot be opened twice', async () => {
  await expect(openEmbeddedFolder(dataDir, clock, log, startSyncedPglite)).rejects.toThrow('in use');
});

test('upkeep gives back the space of deleted rows', async () => {
  await run('insert into notes select generate_series(1, 20000)');
  await run('delete from notes');
  await clock.advance(UPKEEP_PAUSE_MS);
  expect(await run("select pg_relation_size('notes')::int as bytes")).toEqual([{ bytes: 0 }]);
});

test('a probe does not wait behind a transaction', async () => {
  await expect(db.transaction(() => db.probe())).resolves.toBeUndefined();
});

test("an outside query does not join another's transaction", async () => {
  const failing = db.transaction((tx) =>
    tx.query({ text: 'insert into notes values (7)' }).then(() => tx.query({ text: 'select 1/0' })),
  );
  await Promise.allSettled([failing, run('insert into notes values (8)')]);
  expect(await run('select id from notes where id in (7, 8)')).toEqual([{ id: 8 }]);
});

test('data from a newer release is refused', async () => {
  await migrateDatabase(db);
  await run("insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9999999999999)");
  await expect(migrateDatabase(db)).rejects.toThrow('newer release');
});

test('a query that comes after the close does not open the folder again', async () => {
  await pool.close();
  await expect(run('select 1')).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  const calls = await Promise.allSettled([run('select 1'), db.probe()]);
  expect(calls).toMatchObject(Array(2).fill({ reason: { code: 'SERVICE_UNAVAILABLE' } }));
});
