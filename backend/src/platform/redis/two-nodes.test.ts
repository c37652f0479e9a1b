import { once } from 'node:events';
import { movedBy } from '@ride-hailing/domain/geo';
import { io } from 'socket.io-client';
import { describe, expect, test } from 'vitest';
import { diceFrom } from '../../../../domain/test/dice';
import { sharedServer } from '../../../test/each-test';
import { call, newDriver, newRider, ops, PARIS } from '../../../test/people';
import { accepted, northOf } from '../../../test/rides';
import { createMemoryIndex } from '../../fleet/memory-index';
import { POSITION_LIFE_MS } from '../../fleet/position-index';
import { createRedisIndex } from '../../fleet/redis-index';
import { createLocalBus } from '../bus';

describe.runIf(process.env.TEST_REDIS_URL)('two nodes', () => {
  const server = sharedServer({ settings: { smsHourlyLimit: 6 } });
  const onEachNode = async <T>(act: (node: { url: string }) => Promise<T>) => {
    const nodes = [server.nextUrl(), server.nextUrl()].map((url) => ({ url }));
    expect(nodes[0]).not.toEqual(nodes[1]);
    return [await act(nodes[0]!), await act(nodes[1]!)];
  };

  test('a rider follows a driver who is on the other node', async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    expect(rider.socket.io.opts.port).not.toBe(driver.socket.io.opts.port);
    const { id } = await accepted(rider, driver);
    await driver.ping(northOf(PARIS, 100));
    expect((await rider.heard('driver:location')).at(-1).lat).toBe(northOf(PARIS, 100).lat);
    await rider.post(`/rides/${id}/cancel`);
    expect((await driver.heard('ride:status')).at(-1).status).toBe('CANCELLED');
  });

  test('both refuse a session that ended on one, and close its socket', async () => {
    const rider = await newRider(server);
    const token = await rider.token();
    const closed = new Promise((resolve) => rider.socket.once('disconnect', resolve));
    await rider.post('/auth/sign-out');
    expect(await closed).toBe('io server disconnect');
    expect(await onEachNode((node) => call(node, token, 'GET', '/account'))).toMatchObject([
      { status: 401 },
      { status: 401 },
    ]);
  });

  test('both price by a tariff edited on one', async () => {
    const rider = await newRider(server);
    const [rule] = await rider.get('/fare-rules?cityId=lyon');
    await ops(server, 'PUT', '/ops/fare-rules', { ...rule, perKm: 3 });
    const token = await rider.token();
    const replies = await onEachNode((node) => call(node, token, 'GET', '/fare-rules?cityId=lyon'));
    expect(replies.map(({ body }) => body[0].perKm)).toEqual([3, 3]);
  });

  test('they count texts together', async () => {
    const statuses = [];
    for (const phone of ['0655000001', '0655000002', '0655000003', '0655000004'])
      statuses.push(
        (await call(server, null, 'POST', '/auth/otp/request', { countryCode: 'FR', phone })).status,
      );
    expect(statuses).toEqual([200, 200, 200, 429]);
  });

  /** The index of a node that starts now, and so has heard nothing. */
  const newcomer = () => createRedisIndex(server.ctx.redis!, { ...server.ctx, bus: createLocalBus() });

  test('a rider with a socket on each node sees the car move on both within 50 ms', async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    await accepted(rider, driver);
    await server.settle();
    const token = await rider.token();
    const latitudes: number[] = [];
    const sockets = await onEachNode(async ({ url }) => {
      const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true });
      await once(socket as never, 'driver:location');
      return socket.on('driver:location', ({ lat }) => latitudes.push(lat));
    });
    const { lat } = northOf(PARIS, 100);
    driver.socket.emit('driver:location', { ...PARIS, lat, ts: server.clock.now() });
    await expect.poll(() => latitudes).toEqual([lat]);
    await server.advance(50);
    await expect.poll(() => latitudes).toEqual([lat, lat]);
    for (const socket of sockets) socket.close();
  });

  test('a new node knows a silent driver for as long as any rule asks, and not a deleted one', async () => {
    const [silent, leaving] = [await newDriver(server), await newDriver(server)];
    await server.settle();
    expect(await newcomer().get(leaving.id)).toMatchObject({ lat: PARIS.lat });
    expect((await leaving.send('DELETE', '/account')).status).toBe(200);
    expect(await newcomer().get(leaving.id)).toBeNull();
    await server.advance(POSITION_LIFE_MS);
    expect(await newcomer().get(silent.id)).toMatchObject({ lat: PARIS.lat });
  });

  test('both, and a new node, name the same nearest drivers as memory, among stale, busy and excepted ones', async () => {
    const [dice, indexes] = [diceFrom(5), [server.ctx.positions, createMemoryIndex(server.ctx)]];
    const somewhere = (spanM: number) =>
      movedBy(PARIS, dice.between(-spanM, spanM), dice.between(-spanM, spanM));
    for (let step = 0; step < 300; step++) {
      for (let count = 0; count < 5; count++) {
        const number = Math.floor(dice.between(0, 500));
        const driverId = `driver ${number}`;
        const ts = server.clock.now() - (number % 2 ? 30_000 : 29_999);
        const position = { ...somewhere(dice.chance(0.5) ? 500 : 8000), heading: 0, ts };
        const kinds = (['VTC', 'TAXI'] as const).filter(() => dice.chance(0.6));
        for (const index of indexes) index.place(driverId, position, kinds, 'FR');
      }
      const except = new Set([`driver ${step}`, `driver ${step + 1}`]);
      const query = {
        point: somewhere(step * 40),
        kind: 'VTC' as const,
        countryCode: 'FR',
        limit: 1 + (step % 16),
        except,
      };
      const local = await indexes[1]!.nearest(query);
      await server.settle();
      for (const { positions } of server.contexts()) expect(await positions.nearest(query)).toEqual(local);
      if (step % 30 === 0) expect(await newcomer().nearest(query)).toEqual(local);
    }
  });
});
