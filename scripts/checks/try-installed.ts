import assert from 'node:assert/strict';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { VERSION } from '../../backend/src/platform/version';
import { commandAt, startSmsGateway } from '../../backend/test/command';
import { outsiderOf } from '../../backend/test/outsider';

type Command = ReturnType<typeof commandAt>;

const PAGES = ['/app', '/t/any-token', '/back-office'];
const DEMO_RIDE_LIMIT_S = 180;

/** Each page comes with every script and style sheet that it names. */
async function expectPages(url: string): Promise<void> {
  for (const page of PAGES) {
    const reply = await fetch(url + page);
    const parts = [...(await reply.text()).matchAll(/(?:src|href)="([^"]+\.(?:js|css))"/g)];
    assert.ok(reply.ok && parts.length > 0, `${page} is not served.`);
    for (const [, part = ''] of parts) {
      const response = await fetch(new URL(part, reply.url));
      assert.ok(response.ok && (await response.text()), `${part} is not served.`);
    }
  }
}

async function tryDemo(command: Command, DATA_DIR: string): Promise<void> {
  const demo = await command.start(['demo'], { DATA_DIR });
  try {
    await expectPages(demo.url);
    const api = outsiderOf(() => demo.url, DATA_DIR);
    const rider = await api.signIn('+33612345601');
    assert.ok((await api.ask(rider.accessToken, 'GET', '/places?q=gare+du+nord&cityId=paris')).length > 0);
    let ride = await api.requestRide(rider);
    for (let waitedS = 0; ride.paymentStatus !== 'PAID' && waitedS < DEMO_RIDE_LIMIT_S; waitedS++) {
      await setTimeout(1000);
      ride = await api.ask(rider.accessToken, 'GET', `/rides/${ride.id}`);
    }
    assert.deepEqual([ride.status, ride.paymentStatus], ['COMPLETED', 'PAID']);
  } finally {
    await demo.stop();
  }
}

async function tryService(command: Command, DATA_DIR: string): Promise<void> {
  const gateway = await startSmsGateway();
  const server = await command.start(['serve'], { DATA_DIR, SMS_WEBHOOK_URL: gateway.url });
  try {
    await expectPages(server.url);
    const api = outsiderOf(() => server.url, DATA_DIR, gateway.codeSentTo);
    const ride = await (await api.startRide('+33612345601', '+33612345602')).finish();
    assert.deepEqual([ride.status, ride.paymentStatus], ['COMPLETED', 'PAID']);
    const file = `${DATA_DIR}.tar.gz`;
    assert.match((await command.run(['backup', file], { DATA_DIR })).printed, /^Saved/);
    assert.match((await command.run(['restore', file], { DATA_DIR: `${DATA_DIR}-2` })).printed, /^Restored/);
    assert.equal((await server.stop('SIGTERM')).status, 0);
  } finally {
    gateway.close();
    await server.stop();
  }
}

/** Tries the package that npm installed into `folder`, and throws at the first fault. */
export async function tryInstalled(folder: string): Promise<void> {
  const command = commandAt(path.join(folder, 'node_modules/.bin/ride-hailing'));
  assert.equal((await command.run(['--version'])).printed, `${VERSION}\n`);
  assert.match((await command.run(['--help'])).printed, /^Usage: ride-hailing/);
  await tryService(command, path.join(folder, 'data'));
  await tryDemo(command, path.join(folder, 'data'));
}
