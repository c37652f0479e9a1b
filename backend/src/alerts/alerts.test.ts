import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { afterAll, describe, expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { loseNextCommit } from '../../test/lost-commit';
import { cutOff } from '../../test/reconnect';
import { newDriver, newRider, type Person } from '../../test/people';
import { accepted } from '../../test/rides';
import { sessions } from '../accounts/tables';

const pushes: { to: string; data: { event: string } }[] = [];
const gateway = createServer(async (request, reply) => {
  const push = (await json(request)) as (typeof pushes)[number];
  pushes.push(push);
  reply.writeHead(push.to === 'dead' ? 410 : 200).end();
});
await once(gateway.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void gateway.close());

const texts: { to: string; text: string }[] = [];
const server = sharedServer({
  settings: {
    smsOnArrival: true,
    pushWebhookUrl: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}`,
  },
  sendSms: async (text) => void texts.push(text),
});

const register = (person: Person, pushToken: string | null, language = 'en') =>
  person.send('PUT', '/account/device', { pushToken, language });

async function pushedTo(token: string) {
  await server.ctx.jobs.idle();
  return pushes.filter(({ to }) => to === token);
}

describe('pushes', () => {
  test('go to each side, in its language, for what the other did', async () => {
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    const [spare, broken] = [await newRider(server, driver.phone), await newRider(server, rider.phone)];
    await Promise.all([
      register(rider, 'rider', 'fr'),
      register(driver, 'driver'),
      register(spare, 'spare'),
      register(broken, 'dead'),
    ]);
    const { id: rideId } = await accepted(rider, driver);
    await pushedTo('rider');
    loseNextCommit(server);
    for (const status of [503, 200, 200])
      expect((await driver.post(`/rides/${rideId}/arrive`)).status).toBe(status);
    const body = 'Corolla, Grey, AB-123-CD';
    expect(await pushedTo('rider')).toEqual([
      { to: 'rider', title: 'Chauffeur en route', body, data: { rideId, event: 'ACCEPTED' } },
      { to: 'rider', title: 'Votre chauffeur est là', body, data: { rideId, event: 'ARRIVED' } },
    ]);
    await rider.post(`/rides/${rideId}/cancel`);
    expect(await pushedTo('driver')).toMatchObject([
      { title: 'New ride request' },
      { title: 'Ride cancelled' },
    ]);
    expect([(await pushedTo('rider')).length, await pushedTo('spare')]).toEqual([2, []]);
  });

  test('stop, and the token is erased, on sign-out, on deletion and when the phone changes hands', async () => {
    const [leaves, deletes, sells, buys] = await Promise.all(
      Array.from({ length: 4 }, () => newRider(server)),
    );
    for (const [index, person] of [leaves, deletes, sells].entries())
      await register(person, `phone ${index}`);
    await leaves.post('/auth/sign-out');
    await deletes.send('DELETE', '/account');
    await register(buys, 'phone 2');
    const kept = (await server.ctx.db.orm.select().from(sessions)).filter(({ pushToken }) =>
      pushToken?.startsWith('phone'),
    );
    expect(kept).toMatchObject([{ userId: buys.id }]);
  });
});

test.each([
  ['is texted once if they have no socket', 0, 1],
  ['is texted if their socket then turns out to be dead', 19, 1],
  ['is not texted while they have one', 25, 0],
])('a rider whose driver arrives %s', async (_, linkedS, count) => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  await register(rider, null);
  const { id } = await accepted(rider, driver);
  async function pass(seconds: number) {
    for (let second = 0; second < seconds; second++) await server.advance(1000).then(() => server.settle());
    await server.ctx.jobs.idle();
  }
  await driver.post(`/rides/${id}/arrive`);
  await pass(linkedS);
  await cutOff(server, rider);
  await pass(5);
  const text = { to: rider.phone, text: 'Your driver is here. Corolla, Grey, AB-123-CD' };
  expect(texts.filter(({ to }) => to === rider.phone)).toEqual(Array(count).fill(text));
});
