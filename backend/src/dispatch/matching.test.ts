import { expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { newDriver, newRider, PARIS } from '../../test/people';
import { accepted, northOf, request, started } from '../../test/rides';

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

test('a driver whose clock is ten minutes slow is matched', async () => {
  const driver = await newDriver(server, { at: northOf(PARIS, 9000) });
  await server.advance(60_000);
  await driver.socket.emitWithAck('driver:online', {
    online: true,
    location: { ...PARIS, ts: server.clock.now() - 600_000 },
  });
  await request(await newRider(server));
  expect(await driver.heard('ride:request')).toHaveLength(1);
});

test('a no-show can be cancelled after five minutes', async () => {
  const driver = await newDriver(server);
  const { id } = await accepted(await newRider(server), driver);
  await driver.post(`/rides/${id}/arrive`);
  expect((await driver.post(`/rides/${id}/cancel`)).body.code).toBe('TOO_EARLY_TO_CANCEL');
  await server.advance(300_000);
  expect((await driver.post(`/rides/${id}/cancel`)).body).toMatchObject({
    status: 'CANCELLED',
    cancelledBy: 'DRIVER',
  });
});

test('the server cancels for a vanished driver and ends a trip left open', async () => {
  const [waiting, riding] = [await newRider(server), await newRider(server)];
  const approach = await accepted(waiting, await newDriver(server));
  const trip = await started(riding, await newDriver(server));
  await server.advance(6 * 3_600_000);
  expect(await waiting.get(`/rides/${approach.id}`)).toMatchObject({
    status: 'CANCELLED',
    cancelledBy: 'SYSTEM',
  });
  expect(await riding.get(`/rides/${trip.id}`)).toMatchObject({ status: 'COMPLETED', actualDurationS: 0 });
});
