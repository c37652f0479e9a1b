import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { io, type Socket } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { buildCommand } from '../../../test/build-command';
import { startSmsGateway } from '../../../test/command';
import { outsiderOf } from '../../../test/outsider';
import { PARIS } from '../../../test/people';
import { northOf } from '../../../test/rides';
import { freshPostgresUrl } from '../../../test/server';

const { TEST_REDIS_URL } = process.env;
const command = TEST_REDIS_URL ? (await buildCommand())() : undefined!;
const next = (socket: Socket, event: string) => new Promise<object>((resolve) => socket.once(event, resolve));

test.runIf(TEST_REDIS_URL)(
  'kill -9 of a node mid-offer, and of another mid-trip, loses nothing',
  async () => {
    const gateway = await startSmsGateway();
    const env = {
      DATA_DIR: mkdtempSync(path.join(tmpdir(), 'ride-hailing-')),
      DATABASE_URL: await freshPostgresUrl(),
      REDIS_URL: TEST_REDIS_URL,
      AUTH_SECRET: randomUUID(),
      OPS_TOKEN: randomUUID(),
      SMS_WEBHOOK_URL: gateway.url,
    };
    const start = () => command.start(['serve'], env);
    const [first, second, survivor] = await Promise.all([start(), start(), start()]);
    onTestFinished(async () => {
      await Promise.all([first, second, survivor].map((node) => node.stop()));
      gateway.close();
      rmSync(env.DATA_DIR, { recursive: true });
    });
    const { ask, addDriver, signIn, requestRide } = outsiderOf(
      () => survivor.url,
      env.DATA_DIR,
      gateway.codeSentTo,
    );
    const connect = ({ url }: { url: string }, { accessToken: token }: { accessToken: string }) =>
      io(url, { auth: { token }, reconnection: false, transports: ['websocket'], forceNew: true });

    await addDriver('+33612000001', env.OPS_TOKEN);
    const [driver, rider] = [await signIn('+33612000001'), await signIn('+33612000002')];
    const watching = connect(survivor, rider);
    let phone = connect(first, driver);
    await phone.emitWithAck('driver:online', { online: true, location: { ...PARIS, ts: Date.now() } });
    const [, { id }] = await Promise.all([next(phone, 'ride:request'), requestRide(rider)]);

    await first.stop();
    phone = connect(second, driver);
    expect(await phone.emitWithAck('request:accept', await next(phone, 'ride:request'))).toMatchObject({
      ride: { id },
    });
    for (const step of ['arrive', 'start']) await ask(driver.accessToken, 'POST', `/rides/${id}/${step}`);
    const fixes = [0, 1, 2].map((step) => ({
      ...northOf(PARIS, 10 * step),
      ts: Date.now() - 3000 + 1000 * step,
    }));
    for (const fix of fixes) phone.emit('driver:location', fix);
    const traced = async () => (await ask(env.OPS_TOKEN, 'GET', `/ops/rides/${id}`)).trace;
    const expected = fixes.map(({ lat }) => ({ lat }));
    await expect.poll(traced, { timeout: 30_000 }).toMatchObject(expected);

    await second.stop();
    const completed = new Promise((resolve) =>
      watching.on('ride:status', (ride) => ride.endedAt && resolve(ride)),
    );
    const { cashDue } = await ask(driver.accessToken, 'POST', `/rides/${id}/end`);
    expect(await completed).toMatchObject({ id, status: 'COMPLETED', cashDue });
    expect(await traced()).toMatchObject(expected);
  },
);
