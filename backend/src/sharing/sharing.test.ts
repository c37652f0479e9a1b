import { once } from 'node:events';
import { HOUR_MS } from '@ride-hailing/domain/timings';
import { io } from 'socket.io-client';
import { expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { call, newDriver, newRider } from '../../test/people';
import { started } from '../../test/rides';
import { offered, rideAfter } from '../../test/stages';

const server = sharedServer();
const viewOf = async (token: string) => (await call(server, null, 'GET', `/share/${token}`)).body;

test.each(['stopped', 'ended'])('a link shows only the car, and nothing once %s', async (how) => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const ride = await started(rider, driver);
  expect((await driver.post('/share-links', { rideId: ride.id })).status).toBe(404);
  const link = (await rider.post('/share-links', { rideId: ride.id })).body;
  expect(await viewOf(link.token)).toEqual({
    ended: false,
    polyline: ride.polyline,
    position: expect.objectContaining({ lat: ride.pickup.lat }),
    plate: 'AB-123-CD',
    etaS: ride.durationS,
  });
  if (how === 'stopped') await rider.send('DELETE', `/share-links/${link.id}`);
  else await driver.post(`/rides/${ride.id}/end`);
  expect(await viewOf(link.token)).toEqual({ ended: true });
  await server.ctx.jobs.idle();
  expect(await rider.heard('share:ended')).toEqual([{ id: link.id, rideId: ride.id }]);
});

test('a link is made from acceptance on, lives through the arrival, and is the same until it is stopped', async () => {
  const { rider, driver, offerId } = await offered(server);
  const rideId = (await rider.get('/rides/active')).ride.id;
  const share = () => rider.post('/share-links', { rideId });
  expect((await share()).body.code).toBe('WRONG_RIDE_STATUS');
  await driver.socket.emitWithAck('request:accept', { offerId });
  const first = (await share()).body;
  expect(first.url).toMatch(/\/t\/[\w-]{22}$/);
  await driver.post(`/rides/${rideId}/arrive`);
  expect((await share()).body).toEqual(first);
  expect(Object.keys(await viewOf(first.token)).sort()).toEqual([
    'ended',
    'etaS',
    'plate',
    'polyline',
    'position',
  ]);

  await rider.send('DELETE', `/share-links/${first.id}`);
  const second = (await share()).body;
  expect([(await viewOf(first.token)).ended, (await viewOf(second.token)).ended]).toEqual([true, false]);
  await rider.post(`/rides/${rideId}/cancel`);
  expect(await viewOf(second.token)).toEqual({ ended: true });
  expect((await share()).body.code).toBe('WRONG_RIDE_STATUS');
});

test('a link expires after 12 hours, and then looks like one that never was', async () => {
  const { rider, id } = await rideAfter(server, 'accept');
  const { token } = (await rider.post('/share-links', { rideId: id })).body;
  // Without its deadline, the ride outlasts the link.
  await server.ctx.db.query({ text: `update rides set due_at = null where id = '${id}'` });
  await server.advance(12 * HOUR_MS - 1);
  expect((await viewOf(token)).ended).toBe(false);
  await server.advance(1);
  for (const tried of [token, 'A'.repeat(22), '%00']) expect(await viewOf(tried)).toEqual({ ended: true });
});

test("a page's socket is fed the same fields, and is closed with its link", async () => {
  const { rider, id } = await rideAfter(server, 'start');
  const link = (await rider.post('/share-links', { rideId: id })).body;
  async function openPage(token: unknown) {
    const page = io(`${server.url}/share`, { auth: { token }, transports: ['websocket'], forceNew: true });
    const heard: unknown[] = [];
    page.onAny((event, payload) => heard.push([event, payload]));
    await once(page as never, 'connect');
    return { allHeard: once(page as never, 'disconnect').then(() => heard) };
  }
  const [friend, ...others] = await Promise.all([link.token, await rider.token(), { a: 1 }].map(openPage));
  await server.advance(2000);
  const trip = await viewOf(link.token);
  await rider.send('DELETE', `/share-links/${link.id}`);
  await server.advance(2000);
  expect(await friend!.allHeard).toEqual([
    ['share:trip', trip],
    ['share:ended', {}],
  ]);
  for (const page of others) expect(await page.allHeard).toEqual([['share:ended', {}]]);
});
