import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { io } from 'socket.io-client';
import { afterAll, expect, test } from 'vitest';
import { call, PARIS } from '../../test/people';
import { northOf } from '../../test/rides';

const SERVE = ['--import', 'tsx', 'backend/src/cli/main.ts', 'serve'];
let lastCode = '';
const gateway = createServer(async (request, reply) => {
  lastCode = /\d{6}/.exec(JSON.parse(await text(request)).text)![0];
  reply.end();
}).listen(0, '127.0.0.1');
await once(gateway, 'listening');
const env = {
  PORT: '0',
  CARD_VAULT: 'test',
  DATA_DIR: mkdtempSync(path.join(tmpdir(), 'ride-hailing-')),
  SMS_WEBHOOK_URL: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}`,
};
let child: ChildProcess;

let printed = '';

function serve() {
  child = spawn(process.execPath, SERVE, { env });
  return new Promise<{ url: string }>((resolve, reject) => {
    child.once('exit', () => reject(new Error(printed)));
    for (const stream of [child.stdout!, child.stderr!]) {
      stream.on('data', (chunk) => {
        printed += chunk;
        const url = /App: (.*)\/app/.exec(String(chunk))?.[1];
        if (url) resolve({ url });
      });
    }
  });
}

async function kill() {
  child.kill('SIGKILL');
  await once(child, 'exit');
}

async function signIn(server: { url: string }, phone: string) {
  await call(server, null, 'POST', '/auth/otp/request', { countryCode: 'FR', phone });
  return (await call(server, null, 'POST', '/auth/otp/verify', { phone, code: lastCode })).body;
}

afterAll(async () => {
  gateway.close();
  await kill();
  rmSync(env.DATA_DIR, { recursive: true });
});

test.each([{ PORT: 'eighty' }, { SMS_WEBHOOK_URL: '' }])('%o stops the start and is named', (setting) => {
  const { status, stderr } = spawnSync(process.execPath, SERVE, {
    env: { ...env, ...setting },
    encoding: 'utf8',
  });
  expect([status, stderr]).toEqual([1, expect.stringContaining(Object.keys(setting)[0]!)]);
});

test('a second process is refused, a paid ride survives kill -9, and no card number is kept', async () => {
  let server = await serve();
  expect(spawnSync(process.execPath, SERVE, { env, encoding: 'utf8' }).stderr).toContain('in use by another');

  const [checkedAt, phone] = [new Date().toISOString(), '+33612345601'];
  await call(server, readFileSync(path.join(env.DATA_DIR, 'ops-token'), 'utf8'), 'PUT', '/ops/drivers', {
    phone,
    firstName: 'Driver',
    verificationStatus: 'VERIFIED',
    trainingCompletedAt: checkedAt,
    lastCheckAt: checkedAt,
    vehicle: { model: 'Corolla', colour: 'Grey', plate: 'AB-123-CD' },
    kinds: ['VTC'],
    cityId: 'paris',
  });
  const [driver, rider] = [await signIn(server, phone), await signIn(server, '+33612345602')];
  const socket = io(server.url, { auth: { token: driver.accessToken }, reconnection: false });
  await socket.emitWithAck('driver:online', { online: true, location: { ...PARIS, ts: Date.now() } });
  const offered = new Promise((resolve) => socket.once('ride:request', resolve));
  const trip = { pickup: PARIS, destination: northOf(PARIS, 3000) };
  const [{ quoteId }] = (await call(server, rider.accessToken, 'POST', '/estimates', trip)).body.options;
  await call(server, rider.accessToken, 'POST', '/rides', { quoteId, paymentMethodId: rider.user.id });
  const { ride } = await socket.emitWithAck('request:accept', await offered);
  for (const step of ['arrive', 'start', 'end', 'cash']) {
    await call(server, driver.accessToken, 'POST', `/rides/${ride.id}/${step}`, { received: 11 });
  }

  const card = {
    number: '5555555555554444',
    expMonth: 12,
    expYear: new Date().getFullYear() + 1,
    cvc: '123',
  };
  const { providerRef } = (await call(server, rider.accessToken, 'POST', '/payment-methods', card)).body;

  await kill();
  const files = readdirSync(env.DATA_DIR, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
  const isStored = (secret: string) =>
    files.some((file) => readFileSync(path.join(file.parentPath, file.name)).includes(secret));
  expect([isStored(providerRef), isStored(card.number), printed.includes(card.number)]).toEqual([
    true,
    false,
    false,
  ]);
  server = await serve();
  const { body } = await call(server, rider.accessToken, 'GET', `/rides/${ride.id}`);
  expect(body).toMatchObject({ status: 'COMPLETED', paymentStatus: 'PAID', finalFare: 11 });
});
