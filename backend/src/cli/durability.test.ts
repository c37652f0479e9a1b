import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { buildCommand } from '../../test/build-command';
import { startSmsGateway } from '../../test/command';
import { outsiderOf } from '../../test/outsider';

/** `KILLS=50` is the long run. */
const KILLS = Number(process.env.KILLS ?? 2);
const WRITERS = 6;
const DISK_MB = 160;
const MOST_ROUNDS = 1000;

const commandAfter = await buildCommand();
const gateway = await startSmsGateway();
const dataDir = mkdtempSync(path.join(tmpdir(), 'ride-hailing-'));
// Only root on Linux can make a small disk. The long run needs more room, and is worth more on a real one.
const hasSmallDisk =
  !process.env.KILLS &&
  spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_MB}m`, 'tmpfs', dataDir]).status === 0;
const serve = (preload = '') =>
  commandAfter(preload).start(['serve'], { DATA_DIR: dataDir, SMS_WEBHOOK_URL: gateway.url });
let server = await serve();
const api = outsiderOf(() => server.url, dataDir, gateway.codeSentTo);

afterAll(async () => {
  gateway.close();
  await server.stop();
  if (hasSmallDisk) spawnSync('umount', [dataDir]);
  rmSync(dataDir, { recursive: true });
});

/** A rider who is credited a euro, books and cancels, one write at a time, and remembers each that was acknowledged. */
async function newWriter(number: number) {
  const rider = await api.signIn(`+3361400000${number}`);
  const get = (route: string) => api.ask(rider.accessToken, 'GET', route);
  const cancel = (id: string) => api.ask(rider.accessToken, 'POST', `/rides/${id}/cancel`);
  const versions = new Map<string, number>();
  let [credits, key] = [0, randomUUID()];

  async function credit() {
    const settlement = {
      userId: rider.user.id,
      role: 'RIDER',
      currency: 'EUR',
      amount: 1,
      note: 'x'.repeat(200),
    };
    await api.ask(api.opsToken(), 'POST', '/ops/settlements', settlement, { 'idempotency-key': key });
    [credits, key] = [credits + 1, randomUUID()];
  }

  return {
    async write() {
      await credit();
      const { id, version } = await api.requestRide(rider);
      versions.set(id, version);
      versions.set(id, (await cancel(id)).version);
    },
    /** Returns how many writes it found. The one that was cut off may or may not be there, and is done again. */
    async expectNothingLost() {
      Object.assign(
        rider,
        await api.ask(null, 'POST', '/auth/refresh', { refreshToken: rider.refreshToken }),
      );
      await credit();
      expect((await get('/account')).balances).toEqual([{ currency: 'EUR', amount: credits }]);
      const stored = new Map<string, number>();
      for (let page = await get('/rides'); ; page = await get(`/rides?cursor=${page.nextCursor}`)) {
        for (const { id, version } of page.items) stored.set(id, version);
        if (!page.nextCursor) break;
      }
      const { ride } = await get('/rides/active');
      if (ride) stored.set(ride.id, ride.version);
      expect([...versions].filter(([id, version]) => (stored.get(id) ?? -1) < version)).toEqual([]);
      if (ride) await cancel(ride.id);
      return credits + [...versions.values()].reduce((sum, version) => sum + version, 0);
    },
  };
}

const writers = await Promise.all(Array.from({ length: WRITERS }, (_, number) => newWriter(number)));
const expectNothingLost = () => Promise.all(writers.map((writer) => writer.expectNothingLost()));

/** Every writer writes until it fails. Resolves with the failures. */
function writeUntilFailure(onWrite: () => void = () => undefined) {
  return Promise.all(
    writers.map(async (writer) => {
      for (let round = 0; round < MOST_ROUNDS; round++) {
        const failure = await writer.write().catch((error: Error) => error);
        if (failure) return failure.message;
        onWrite();
      }
    }),
  );
}

test(`${KILLS} kills under load lose no acknowledged write`, { timeout: KILLS * 60_000 }, async () => {
  let found: number[] = [];
  for (let kill = 0; kill < KILLS; kill++) {
    let writesLeft = 5 + ((kill * 7) % 30);
    const failures = await writeUntilFailure(() => --writesLeft === 0 && void server.stop());
    expect(failures).toEqual(Array(WRITERS).fill(expect.stringMatching(/fetch failed|terminated/)));
    await server.stop();
    server = await serve();
    found = await expectNothingLost();
  }
  if (process.env.KILLS) console.log(`All ${found.reduce((a, b) => a + b)} acknowledged writes are there.`);
});

test.runIf(hasSmallDisk)('a full disk gives a 503, loses nothing, and needs no restart', async () => {
  const filler = path.join(dataDir, 'filler');
  expect(() => writeFileSync(filler, Buffer.alloc(DISK_MB * 2 ** 20))).toThrow('ENOSPC');
  expect(await writeUntilFailure()).toEqual(
    Array(WRITERS).fill(expect.stringContaining('503 {"code":"SERVICE_UNAVAILABLE"')),
  );
  await expect.poll(server.printed, { timeout: 30_000 }).toContain('the disk of DATA_DIR is full');
  rmSync(filler);
  await expectNothingLost();
});

// Last, because it leaves the server's clock ahead.
test('a search that a kill interrupts still ends at its deadline', async () => {
  const rider = await api.signIn('+33614000099');
  const { id } = await api.requestRide(rider);
  await server.stop();
  server = await serve('const { now } = Date; Date.now = () => now() + 90_000;');
  await expect
    .poll(() => api.ask(rider.accessToken, 'GET', `/rides/${id}`), { timeout: 30_000 })
    .toMatchObject({ status: 'NO_DRIVER' });
});
