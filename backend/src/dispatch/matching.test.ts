import { expect, test } from 'vitest';
import { editDriver } from '../../test/drivers';
import { sharedServer } from '../../test/each-test';
import { newDriver, newRider, ops, PARIS } from '../../test/people';
import { reconnect } from '../../test/reconnect';
import { accepted, addCard, northOf, request, started } from '../../test/rides';
import { offered } from '../../test/stages';

const server = sharedServer();

test('offers go to the nearest driver, then the next, and never twice or beyond 5 km', async () => {
  const far = await newDriver(server, { at: northOf(PARIS, 2000) });
  const near = await newDriver(server, { at: northOf(PARIS, 300) });
  const outside = await newDriver(server, { at: northOf(PARIS, 5100) });
  await request(await newRider(server));
  expect(await near.heard('ride:request')).toMatchObject([{ pickupDistanceM: 300, expiresInMs: 15_000 }]);
  expect(await far.heard('ride:request')).toEqual([]);
  await near.answer('request:decline');
  expect(await far.heard('ride:request')).toHaveLength(1);
  await server.advance(15_000);
  expect(await far.heard('request:withdrawn')).toHaveLength(1);
  expect(await far.answer('request:accept')).toEqual({ ok: false, code: 'OFFER_GONE' });
  expect(await near.heard('ride:request')).toHaveLength(1);
  expect(await outside.heard('ride:request')).toEqual([]);
});

test('a search lasts 90 s, and tries a driver who comes online meanwhile', async () => {
  const rider = await newRider(server);
  const { id } = (await request(rider)).body;
  await server.advance(40_000);
  const driver = await newDriver(server);
  await server.advance(500);
  expect(await driver.heard('ride:request')).toHaveLength(1);
  await server.advance(49_000);
  expect((await rider.get(`/rides/${id}`)).status).toBe('REQUESTED');
  await server.advance(500);
  expect((await rider.get(`/rides/${id}`)).status).toBe('NO_DRIVER');
});

test('the rider follows the car, and strangers see nothing', async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id } = await accepted(rider, driver);
  await driver.ping(northOf(PARIS, 100));
  expect((await rider.heard('driver:location')).at(-1).lat).toBe(northOf(PARIS, 100).lat);
  expect((await rider.get(`/rides/${id}`)).driver.vehicle.plate).toBe('AB-123-CD');
  expect((await (await newRider(server)).send('GET', `/rides/${id}`)).status).toBe(404);
});

test('a nearer driver who is offline, stale, of another kind or the rider is passed over', async () => {
  await newDriver(server);
  await server.advance(30_000);
  const [offline, taxi, rider] = [await newDriver(server), await newDriver(server), await newDriver(server)];
  const eligible = await newDriver(server, { at: northOf(PARIS, 4990) });
  await offline.socket.emitWithAck('driver:online', { online: false });
  await editDriver(server, taxi, { kinds: ['TAXI'] });
  const { id, kind } = (await request(rider)).body;
  expect(kind).toBe('VTC');
  expect((await ops(server, 'GET', `/ops/rides/${id}`)).body.offers).toMatchObject([
    { driverId: eligible.id },
  ]);
});

test('the nearest is chosen afresh at each step', async () => {
  const [first, second] = [await newDriver(server), await newDriver(server, { at: northOf(PARIS, 500) })];
  const closing = await newDriver(server, { at: northOf(PARIS, 600) });
  await request(await newRider(server));
  await closing.ping(northOf(PARIS, 450));
  await first.answer('request:decline');
  expect([await closing.heard('ride:request'), await second.heard('ride:request')]).toMatchObject([[{}], []]);
});

test.each(['cash', 'card'])(
  'a driver whose %s trip is settled is tried within half a second',
  async (payment) => {
    const [earlier, waiting, driver] = [
      await newRider(server),
      await newRider(server),
      await newDriver(server),
    ];
    const paymentMethodId = payment === 'card' ? await addCard(earlier) : earlier.id;
    const trip = await started(earlier, driver, { paymentMethodId });
    const { id } = (await request(waiting)).body;
    if (payment === 'cash') await driver.post(`/rides/${trip.id}/end`);
    await server.advance(10_000);
    expect(await driver.heard('ride:request')).toHaveLength(1);
    await driver.post(`/rides/${trip.id}/${payment === 'cash' ? 'cash' : 'end'}`, { received: 11 });
    await server.advance(500);
    expect((await driver.heard('ride:request')).at(-1).rideId).toBe(id);
  },
);

test.each([
  [80_000, [{ expiresInMs: 9500 }]],
  [84_501, []],
])('a driver who comes at %d ms gets what is left of the search, if that is 5 s', async (atMs, offers) => {
  await request(await newRider(server));
  await server.advance(atMs);
  const driver = await newDriver(server);
  await server.advance(500);
  expect(await driver.heard('ride:request')).toMatchObject(offers);
});

test.each([
  ['in time gets the offer, with the time left', 11_000, [{ expiresInMs: 4000 }], true],
  ['too late gets nothing', 15_000, [], false],
])('a driver who reconnects %s', async (_, awayMs, offers, wins) => {
  const driver = await newDriver(server);
  await request(await newRider(server));
  const { length } = await driver.heard('ride:request');
  driver.socket.disconnect();
  await server.advance(awayMs);
  await reconnect(server, driver);
  expect((await driver.heard('ride:request')).slice(length)).toMatchObject(offers);
  expect((await driver.answer('request:accept')).ok).toBe(wins);
});

test('operations can see why a search found nobody', async () => {
  const [declining, silent, leaving] = [
    await newDriver(server, { at: northOf(PARIS, 100) }),
    await newDriver(server, { at: northOf(PARIS, 200) }),
    await newDriver(server, { at: northOf(PARIS, 300) }),
  ];
  const { id, createdAt } = (await request(await newRider(server))).body;
  const at = (timeS: number) => new Date(Date.parse(createdAt) + timeS * 1000).toISOString();
  await server.advance(2000);
  await declining.answer('request:decline');
  await server.advance(15_000);
  await leaving.socket.emitWithAck('driver:online', { online: false });
  await server.advance(73_000);

  expect((await ops(server, 'GET', `/ops/rides/${id}`)).body).toMatchObject({
    status: 'NO_DRIVER',
    offers: [
      { driverId: declining.id, pickupDistanceM: 100, offeredAt: at(0), outcome: 'DECLINED' },
      {
        driverId: silent.id,
        pickupDistanceM: 200,
        offeredAt: at(2),
        expiresAt: at(17),
        outcome: 'TIMED_OUT',
      },
      { driverId: leaving.id, pickupDistanceM: 300, offeredAt: at(17), outcome: 'WITHDRAWN' },
    ],
    events: [
      { type: 'REQUESTED', actor: 'RIDER', at: at(0) },
      { type: 'NO_DRIVER', actor: 'SYSTEM', at: at(90) },
    ],
  });
});

test('a destination changed during the search is a new offer', async () => {
  const { rider, driver, elsewhere: destination, offerId } = await offered(server);
  const { id } = (await rider.get('/rides/active')).ride;
  const { quoteId } = (await rider.post(`/rides/${id}/destination/preview`, { destination })).body;
  const { estimateHigh } = (await rider.post(`/rides/${id}/destination`, { destination, quoteId })).body;
  const renewed = (await driver.heard('ride:request')).at(-1);
  expect(renewed).toMatchObject({ destination, estimateHigh, expiresInMs: 15_000 });
  expect(await driver.heard('request:withdrawn')).toEqual([{ offerId }]);
  expect(await driver.socket.emitWithAck('request:accept', { offerId })).toMatchObject({
    code: 'OFFER_GONE',
  });
  expect((await driver.answer('request:accept')).ride).toMatchObject({ destination, estimateHigh });
});
