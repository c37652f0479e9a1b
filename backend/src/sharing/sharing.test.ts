import { expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { call, newDriver, newRider } from '../../test/people';
import { started } from '../../test/rides';

const server = sharedServer();

test.each(['stopped', 'ended'])('a link shows only the car, and nothing once %s', async (how) => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const ride = await started(rider, driver);
  expect((await driver.post('/share-links', { rideId: ride.id })).status).toBe(404);
  const link = (await rider.post('/share-links', { rideId: ride.id })).body;
  const view = async () => (await call(server, null, 'GET', `/share/${link.token}`)).body;
  expect(await view()).toEqual({
    ended: false,
    polyline: ride.polyline,
    position: expect.objectContaining({ lat: ride.pickup.lat }),
    plate: 'AB-123-CD',
    etaS: ride.durationS,
  });
  if (how === 'stopped') await rider.send('DELETE', `/share-links/${link.id}`);
  else await driver.post(`/rides/${ride.id}/end`);
  expect(await view()).toEqual({ ended: true });
  await server.ctx.jobs.idle();
  expect(await rider.heard('share:ended')).toEqual([{ id: link.id, rideId: ride.id }]);
});
