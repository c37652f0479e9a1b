import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { buildCommand } from '../../test/build-command';
import { startSmsGateway, type RunningCommand } from '../../test/command';
import { outsiderOf } from '../../test/outsider';
import { PARIS } from '../../test/people';
import { northOf } from '../../test/rides';
import { DEMO_CONFIG } from '../demo/demo-parts';
import { claimFolder } from '../platform/data-folder';

const command = (await buildCommand())();
const gateway = await startSmsGateway();
const scratch = mkdtempSync(path.join(tmpdir(), 'ride-hailing-'));
const [dataDir, backupFile] = [path.join(scratch, 'data'), path.join(scratch, 'backup.tar.gz')];
const env = { CARD_VAULT: 'test', DATA_DIR: dataDir, SMS_WEBHOOK_URL: gateway.url };
let server = await command.start(['serve'], env);
const api = outsiderOf(() => server.url, dataDir, gateway.codeSentTo);
const modeOf = (file: string) => (statSync(file).mode & 0o777).toString(8);
const refusal = (words: string) => ({ status: 1, printed: expect.stringContaining(words) });

afterAll(async () => {
  gateway.close();
  await server.stop();
  rmSync(scratch, { recursive: true });
});

test.each([
  [['serve'], { PORT: 'eighty' }, 'PORT'],
  [['serve'], { SMS_WEBHOOK_URL: '' }, 'SMS_WEBHOOK_URL'],
  [['serve'], {}, 'in use by another'],
  [['serve', '--memory'], {}, 'serve takes no --memory'],
])('%j with %j is refused: %s', async (given, setting, words) => {
  expect(await command.run(given, { ...env, ...setting })).toMatchObject(refusal(words));
});

test('the secrets are random, and private like the database', () => {
  const secrets = ['auth-secret', 'ops-token'].map((name) => path.join(dataDir, name));
  expect([dataDir, path.join(dataDir, 'database'), ...secrets].map(modeOf)).toEqual([
    '700',
    '700',
    '600',
    '600',
  ]);
  const [authSecret, opsToken] = secrets.map((file) => readFileSync(file, 'utf8'));
  expect([authSecret, opsToken]).toEqual(Array(2).fill(expect.stringMatching(/^[\w-]{43}$/)));
  expect(authSecret).not.toBe(opsToken);
  expect(server.printed()).not.toContain(opsToken);
});

test('nothing of the demo is there, and the demo cannot take the folder', async () => {
  expect(await api.ask(null, 'GET', '/config')).not.toHaveProperty('demo');
  const phone = DEMO_CONFIG.driverPhone;
  const sent = await api.ask(null, 'POST', '/auth/otp/request', { countryCode: 'FR', phone });
  expect(Object.keys(sent)).toEqual(['phone', 'resendInS']);
  const { user } = await api.ask(null, 'POST', '/auth/otp/verify', {
    phone,
    code: gateway.codeSentTo(phone),
  });
  expect(user).toMatchObject({ isDriver: false, firstName: null });
  expect(() => claimFolder(dataDir, true)).toThrow('holds real data');
  claimFolder(scratch, true);
  expect(() => claimFolder(scratch, false)).toThrow('holds demo data');
});

test('a long trace is checked and metered by the built thread', async () => {
  const { id, driver, socket } = await api.startRide('+33612345611', '+33612345612');
  socket.close();
  const fixes = Array(2000).fill({ ...PARIS, ts: Date.now() });
  const end = (body: object) => api.send(driver.accessToken, 'POST', `/rides/${id}/end`, body);
  expect(await end({ fixes: [...fixes, {}] })).toMatchObject({
    status: 400,
    body: { field: 'fixes.2000.lat' },
  });
  expect((await end({ fixes })).body).toMatchObject({ status: 'COMPLETED', actualDistanceM: 0 });
});

describe('a service with one ride under way', () => {
  let ride: Awaited<ReturnType<typeof api.startRide>>;
  const card = {
    number: '5555555555554444',
    expMonth: 12,
    expYear: new Date().getFullYear() + 1,
    cvc: '123',
  };

  test('keeps no card number', async () => {
    ride = await api.startRide('+33612345601', '+33612345602');
    const { providerRef } = await api.ask(ride.rider.accessToken, 'POST', '/payment-methods', card);
    const files = readdirSync(dataDir, { recursive: true, withFileTypes: true }).filter((entry) =>
      entry.isFile(),
    );
    const isStored = (secret: string) =>
      files.some((file) => readFileSync(path.join(file.parentPath, file.name)).includes(secret));
    expect([isStored(providerRef), isStored(card.number)]).toEqual([true, false]);
    expect(server.printed()).not.toContain(card.number);
  });

  test('is backed up while it runs, and a failed backup leaves the last one', async () => {
    expect(await command.run(['backup', backupFile], { DATA_DIR: dataDir })).toMatchObject({ status: 0 });
    expect(modeOf(backupFile)).toBe('600');
    const saved = readFileSync(backupFile);
    const withWrongToken = { DATA_DIR: dataDir, OPS_TOKEN: 'not-the-token-of-the-server' };
    expect(await command.run(['backup', backupFile], withWrongToken)).toMatchObject(refusal('OPS_TOKEN'));
    expect(readFileSync(backupFile)).toEqual(saved);
    expect(readdirSync(scratch).filter((name) => name.endsWith('.partial'))).toEqual([]);
  });

  test('answers the request in flight and stores the buffered fix on SIGTERM', async () => {
    const fix = { ...northOf(PARIS, 5), ts: Date.now() };
    ride.socket.emit('driver:location', fix);
    await ride.socket.emitWithAck('request:decline', { offerId: 'none' });
    let stopped!: ReturnType<RunningCommand['stop']>;
    // The request is held until the shutdown has begun, which closes the sockets first.
    gateway.beforeReply = () => {
      stopped = server.stop('SIGTERM');
      return new Promise((resolve) => ride.socket.once('disconnect', resolve));
    };
    const reply = await fetch(`${server.url}/auth/otp/request`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ countryCode: 'FR', phone: '+33612345603' }),
    });
    // A connection that was kept alive would hold up the exit.
    expect([reply.status, reply.headers.get('connection')]).toEqual([200, 'close']);
    expect(await stopped).toMatchObject({ status: 0 });

    // It is read back from a backup of the stopped service, restored elsewhere.
    expect(await command.run(['backup', backupFile], { DATA_DIR: dataDir })).toMatchObject({ status: 0 });
    const moved = { ...env, DATA_DIR: path.join(scratch, 'moved') };
    expect(await command.run(['restore', backupFile], moved)).toMatchObject({ status: 0 });
    server = await command.start(['serve'], moved);
    const { trace } = await api.ask(api.opsToken(), 'GET', `/ops/rides/${ride.id}`);
    expect(trace).toContainEqual(expect.objectContaining({ lat: fix.lat }));
  });

  test('goes on after the restore, with everyone still signed in', async () => {
    await api.ask(null, 'POST', '/auth/refresh', { refreshToken: ride.rider.refreshToken });
    expect(await ride.finish()).toMatchObject({ status: 'COMPLETED', paymentStatus: 'PAID', finalFare: 11 });
  });
});

test('a backup of a folder with no database is refused, and makes none', async () => {
  const DATA_DIR = path.join(scratch, 'mistyped');
  writeFileSync(backupFile, 'earlier');
  expect(await command.run(['backup', backupFile], { DATA_DIR })).toMatchObject(refusal('no database'));
  expect([existsSync(DATA_DIR), readFileSync(backupFile, 'utf8')]).toEqual([false, 'earlier']);
});

test('a demo that is given an address warns that anyone there can sign in', async () => {
  const given = ['demo', '--memory', '--drivers', '0', '--host', '127.0.0.1'];
  const demo = await command.start(given, { DATA_DIR: path.join(scratch, 'open-demo') });
  expect((await demo.stop()).printed).toContain('open to everyone on the network of 127.0.0.1');
});
