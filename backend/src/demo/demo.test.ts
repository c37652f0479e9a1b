import { expect, test } from 'vitest';
import { DAKAR, newRider } from '../../test/people';
import { request } from '../../test/rides';
import { startServer, type TestServer } from '../../test/server';
import { DEMO_CONFIG } from './demo-parts';
import { startDemo } from './start-demo';

const BRUSSELS = { lat: 50.8467, lng: 4.3525, label: 'Grand-Place' };

async function inDemo(drivers: number, use: (server: TestServer) => Promise<void>) {
  const server = await startServer();
  const demo = await startDemo(server.ctx, server.url, { drivers });
  await use(server).finally(() => demo.stop().then(server.close));
}

test('a simulated car takes a ride in one country after another', () =>
  inDemo(1, async (server) => {
    const rider = await newRider(server);
    for (const pickup of [DAKAR, BRUSSELS]) {
      const { id } = (await request(rider, { pickup })).body;
      let status = 'REQUESTED';
      while (status === 'REQUESTED') {
        await server.advance(1000);
        ({ status } = await rider.get(`/rides/${id}`));
      }
      expect(status, pickup.label).toBe('ACCEPTED');
      await rider.post(`/rides/${id}/cancel`);
    }
  }));

test('the ready-made driver gets offers in the country where it goes online', () =>
  inDemo(0, async (server) => {
    const [driver, rider] = [await newRider(server, DEMO_CONFIG.driverPhone), await newRider(server)];
    for (const pickup of [DAKAR, BRUSSELS]) {
      const location = { lat: pickup.lat, lng: pickup.lng, heading: 0, ts: server.clock.now() };
      await driver.socket.emitWithAck('driver:online', { online: true, location });
      await server.settle();
      await server.advance(1000);
      await server.settle();
      const { id } = (await request(rider, { pickup })).body;
      expect((await driver.heard('ride:request')).at(-1), pickup.label).toMatchObject({ rideId: id });
      await rider.post(`/rides/${id}/cancel`);
      await driver.socket.emitWithAck('driver:online', { online: false });
    }
  }));
