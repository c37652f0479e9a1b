import { once } from 'node:events';
import { expect, test } from 'vitest';
import { io } from 'socket.io-client';
import { sharedServer } from '../../test/each-test';
import { call, newDriver, newRider, PARIS } from '../../test/people';
import { accepted, finish, northOf, request, started } from '../../test/rides';
import { createLog } from './log';
import { callsByAddress, callsByUser } from './rate-limits';

const lines: Record<string, unknown>[] = [];
const server = sharedServer({
  log: createLog('info', { write: (line) => void lines.push(JSON.parse(line)) }),
});

test('metrics count matches, searches that found nobody, capped fares and pings', async () => {
  const rider = await newRider(server);
  await request(rider);
  await server.advance(90_000);
  const driver = await newDriver(server);
  const { cashDue, id } = await finish(server, driver, await started(rider, driver), 12_000);
  await driver.post(`/rides/${id}/cash`, { received: cashDue });

  const reply = await fetch(`${server.url}/ops/metrics`, {
    headers: { authorization: `Bearer ${server.opsToken}` },
  });
  expect((await reply.text()).split('\n')).toEqual(
    expect.arrayContaining([
      'ride_time_to_match_seconds_count{city="paris"} 1',
      'rides_ended_total{city="paris",status="NO_DRIVER"} 1',
      'rides_ended_total{city="paris",status="COMPLETED"} 1',
      'rides_capped_total{city="paris"} 1',
      'driver_ping_age_seconds_bucket{le="0.25"} 21',
      'connected_sockets 2',
      expect.stringMatching(/^nodejs_eventloop_lag_p99_seconds \d/),
    ]),
  );
});

test("a request's log line has its id and its route's pattern", async () => {
  const reply = await fetch(`${server.url}/share/a-secret`);
  const reqId = reply.headers.get('x-request-id');
  await expect
    .poll(() => lines.filter((line) => line.reqId === reqId))
    .toMatchObject([{ method: 'GET', route: '/share/:token', status: 200 }]);
});

test("a user's requests and events are refused past the limit, for the rest of the minute, and nobody else's", async () => {
  const [busy, other] = [await newRider(server), await newRider(server)];
  const { name, most, windowMs } = callsByUser(busy.id);
  // Connecting was the first.
  await server.ctx.counters.add(name, most - 2, windowMs);
  expect((await busy.send('GET', '/account')).status).toBe(200);
  await server.advance(20_000);
  expect(await busy.send('GET', '/account')).toMatchObject({ status: 429, body: { retryInS: 40 } });
  expect((await busy.socket.emitWithAck('driver:online', { online: true })).code).toBe('TOO_MANY_REQUESTS');
  expect((await other.send('GET', '/account')).status).toBe(200);
  await server.advance(40_000);
  expect((await busy.send('GET', '/account')).status).toBe(200);
});

test('an address past its limit still gets its signed-in calls and the probes', async () => {
  const rider = await newRider(server);
  const { name, most, windowMs } = callsByAddress('127.0.0.1');
  await server.ctx.counters.add(name, most, windowMs);
  const statuses = ['/cities', '/health', '/account'].map(
    async (route) => (await rider.send('GET', route)).status,
  );
  expect(await Promise.all(statuses)).toEqual([429, 200, 200]);
  for (const route of ['/account', '/ops/drivers'])
    expect((await call(server, 'a wrong token', 'GET', route)).status).toBe(429);
  const page = io(`${server.url}/share`, { transports: ['websocket'], forceNew: true });
  expect(await once(page as never, 'connect_error')).toMatchObject([{ message: 'TOO_MANY_REQUESTS' }]);
  page.close();
});

test('a flood of pings is cut short, and the next minute is heard', async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  await accepted(rider, driver);
  for (let count = 0; count < 2000; count++)
    driver.socket.emit('driver:location', { ...PARIS, ts: server.clock.now() });
  await driver.ping(PARIS);
  expect((await rider.heard('driver:location')).length).toBeLessThanOrEqual(600);
  await server.advance(60_000);
  await driver.ping(northOf(PARIS, 100));
  expect((await rider.heard('driver:location')).at(-1).lat).toBe(northOf(PARIS, 100).lat);
});

test("a person's eleventh socket closes their oldest", async () => {
  const rider = await newRider(server);
  const closed = new Promise((resolve) => rider.socket.once('disconnect', resolve));
  for (let count = 1; count <= 10; count++) {
    await rider.heard('ride:status');
    const socket = io(server.url, { auth: rider.socket.auth, forceNew: true, reconnection: false });
    await new Promise((resolve) => socket.once('connect', () => resolve(null)));
  }
  expect(await closed).toBe('io server disconnect');
});

test('an account gets 30 card tries an hour', async () => {
  const rider = await newRider(server);
  const card = {
    number: '4111 1111 1111 1111',
    expMonth: 12,
    expYear: new Date().getFullYear() + 2,
    cvc: '123',
  };
  const codes = [];
  for (let count = 0; count <= 30; count++)
    codes.push((await rider.post('/payment-methods', card)).body.code);
  expect(codes).toEqual([...Array(30).fill('CARD_REFUSED'), 'TOO_MANY_REQUESTS']);
});

test('a link that breaks while its handshake waits for a turn harms nobody', async () => {
  const broken = new Promise((resolve) =>
    server.app.server.once('upgrade', (_request, link) => {
      link.destroy(new Error('read ECONNRESET')).once('close', resolve);
    }),
  );
  const phone = io(server.url, { transports: ['websocket'], forceNew: true, reconnection: false });
  await broken;
  phone.close();
  expect((await newRider(server)).socket.connected).toBe(true);
});
