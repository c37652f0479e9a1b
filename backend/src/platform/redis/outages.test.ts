import { afterEach, describe, expect, test, vi } from 'vitest';
import { cableTo } from '../../../test/cable';
import { call, newDriver, newRider, ops, PARIS } from '../../../test/people';
import { reconnect } from '../../../test/reconnect';
import { finish, northOf, request, started } from '../../../test/rides';
import { startServer, type TestServer } from '../../../test/server';
import { createRedisIndex } from '../../fleet/redis-index';
import { createLocalBus } from '../bus';
import { createLog } from '../log';
import { openNode } from '../open-node';

const { TEST_DATABASE_URL, TEST_REDIS_URL } = process.env;
const PATIENCE = { timeout: 30_000 };

describe.runIf(TEST_REDIS_URL)('when a store goes away', () => {
  let server: TestServer;
  afterEach(() => server.close().finally(vi.unstubAllEnvs));

  async function startOnCables() {
    const cables = { PostgreSQL: await cableTo(TEST_DATABASE_URL!), Redis: await cableTo(TEST_REDIS_URL!) };
    vi.stubEnv('TEST_DATABASE_URL', cables.PostgreSQL.url).stubEnv('TEST_REDIS_URL', cables.Redis.url);
    server = await startServer({ log: createLog('silent') });
    return cables;
  }
  /** Asks each node once. */
  const statusesOf = (token: string | null, route: string) =>
    Promise.all([0, 1].map(async () => (await call({ url: server.nextUrl() }, token, 'GET', route)).status));
  const healed = () => expect.poll(() => statusesOf(null, '/health'), PATIENCE).toEqual([200, 200]);

  test.each([
    ['PostgreSQL', 'pulled'],
    ['PostgreSQL', 'jammed'],
    ['Redis', 'pulled'],
    ['Redis', 'jammed'],
  ] as const)('%s, %s: calls get 503, and the trip is finished once it is back', async (store, fault) => {
    const cables = await startOnCables();
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    const ride = await started(rider, driver);

    cables[store].set(fault);
    expect(await statusesOf(await rider.token(), `/rides/${ride.id}`)).toEqual([503, 503]);
    expect(await statusesOf(null, '/health')).toEqual([503, 503]);
    expect(await statusesOf(null, '/live')).toEqual([200, 200]);
    if (store === 'Redis') await expect.poll(() => rider.socket.connected, PATIENCE).toBe(false);

    cables[store].set('plugged');
    await healed();
    await Promise.all([reconnect(server, rider), reconnect(server, driver)]);
    const { actualDistanceM, version } = await finish(server, driver, ride);
    expect(actualDistanceM).toBeCloseTo(4000, -2);
    expect((await rider.heard('ride:status')).at(-1)).toMatchObject({ version, status: 'COMPLETED' });
  });

  test('a search that ran out while Redis was away ends when it is back', async () => {
    const { Redis } = await startOnCables();
    const rider = await newRider(server);
    const { id } = (await request(rider)).body;
    Redis.set('pulled');
    await expect.poll(() => statusesOf(null, '/health'), PATIENCE).toEqual([503, 503]);
    await server.advance(90_000);
    Redis.set('plugged');
    await healed();
    await reconnect(server, rider);
    await server.advance(500);
    expect((await rider.heard('ride:status')).at(-1)).toMatchObject({ id, status: 'NO_DRIVER' });
  });

  test('a sign-out and a tariff edit that Redis never carried reach both nodes when it is back', async () => {
    const { Redis } = await startOnCables();
    const [leaving, staying] = [await newRider(server), await newRider(server)];
    const [rule] = await staying.get('/fare-rules?cityId=paris');
    Redis.set('pulled');
    await server.ctx.db.query({
      text: 'update sessions set ended_at = $1 where user_id = $2',
      values: [new Date(server.clock.now()), leaving.id],
    });
    expect((await ops(server, 'PUT', '/ops/fare-rules', { ...rule, perKm: 3 })).status).toBe(200);
    Redis.set('plugged');
    await healed();
    await server.settle();
    expect(await statusesOf(await leaving.token(), '/account')).toEqual([401, 401]);
    for (let node = 0; node < 2; node++)
      expect((await staying.get('/fare-rules?cityId=paris'))[0].perKm).toBe(3);
  });

  test('nodes that were cut off refuse to place a driver, then read the moves that they missed', async () => {
    const { Redis } = await startOnCables();
    const driver = await newDriver(server);
    const whereabouts = () => Promise.all(server.contexts().map(({ positions }) => positions.get(driver.id)));
    await whereabouts();
    const third = await openNode({
      ...server.ctx,
      settings: { ...server.ctx.settings, redisUrl: TEST_REDIS_URL },
    });
    Redis.set('pulled');
    await expect.poll(() => statusesOf(null, '/health'), PATIENCE).toEqual([503, 503]);
    await expect(whereabouts()).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });

    const moved = { ...northOf(PARIS, 500), heading: 0, ts: server.clock.now() };
    createRedisIndex(third.redis!, third).place(driver.id, moved, [], 'FR');
    await third.redis!.commands.ping();
    await third.redis!.close();
    Redis.set('plugged');
    await healed();
    expect(await whereabouts()).toEqual([moved, moved]);
  });

  test('a node that can ask Redis but not hear it refuses to place a driver', async () => {
    await startOnCables();
    const { redis, positions } = server.ctx;
    redis!.subscriber.disconnect();
    await expect.poll(redis!.isUp).toBe(false);
    await expect(positions.get('a driver')).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });

  test('a Redis that comes back empty learns of drivers from their next ping', async () => {
    await startOnCables();
    const driver = await newDriver(server);
    const redis = server.ctx.redis!;
    const stored = () => createRedisIndex(redis, { ...server.ctx, bus: createLocalBus() }).get(driver.id);
    await server.settle();
    await redis.commands.del(await redis.commands.keys(`${redis.prefix}*`));
    expect(await stored()).toBeNull();
    await driver.ping(PARIS);
    expect(await stored()).toMatchObject({ lat: PARIS.lat });
  });
});
