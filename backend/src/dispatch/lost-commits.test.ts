// The database commits a step, and its answer never reaches the server.
import { expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { loseNextCommit } from '../../test/lost-commit';
import { newDriver, newRider, PARIS } from '../../test/people';
import { accepted, northOf, quoteFor, request } from '../../test/rides';

const server = sharedServer();

async function sendTwice(send: () => Promise<{ status: number }>) {
  loseNextCommit(server);
  expect([(await send()).status, (await send()).status]).toEqual([503, 200]);
}

test('each step of a ride is announced when it is sent again', async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const booking = { quoteId: (await quoteFor(rider)).quoteId, paymentMethodId: rider.id };
  loseNextCommit(server);
  // A request looks its key up by itself when it fails.
  await rider.post('/rides', booking, { 'idempotency-key': 'once' });
  const [{ offerId, rideId }] = await driver.heard('ride:request');
  const step = (name: string) => `/rides/${rideId}/${name}`;
  const destination = northOf(PARIS, 900);

  for (const [person, route, body] of [
    [driver, `/driver/offers/${offerId}/accept`],
    [driver, step('arrive')],
    [driver, step('start')],
    [rider, step('destination'), { destination }],
    [driver, step('end')],
    [driver, step('cash'), { received: 5 }],
    [rider, step('pay'), { paymentMethodId: rider.id }],
    [rider, step('dispute'), { note: 'I paid' }],
    [rider, step('rating'), { stars: 4 }],
  ] as const) {
    await sendTwice(() => person.post(route, body));
    const { version } = await rider.get(`/rides/${rideId}`);
    for (const phone of [rider, driver])
      expect((await phone.heard('ride:status')).at(-1).version, route).toBe(version);
  }
});

test('a decline sent again reaches the next driver, and a cancellation takes that offer back', async () => {
  const [first, next] = [await newDriver(server), await newDriver(server, { at: northOf(PARIS, 500) })];
  const rider = await newRider(server);
  const { id } = (await request(rider)).body;
  await sendTwice(() => first.post(`/driver/offers/${id}.0/decline`));
  expect(await next.heard('ride:request')).toMatchObject([{ rideId: id }]);
  await sendTwice(() => rider.post(`/rides/${id}/cancel`));
  expect(await next.heard('request:withdrawn')).toEqual([{ offerId: `${id}.1` }]);
});

test("a rider's cancellation sent again frees the driver", async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id } = await accepted(rider, driver);
  await sendTwice(() => rider.post(`/rides/${id}/cancel`));
  await request(rider);
  expect(await driver.heard('ride:request')).toHaveLength(2);
});

test('an offer and an acceptance that nobody sends again are announced within 5 s', async () => {
  const rider = await newRider(server);
  const { id } = (await request(rider)).body;
  const driver = await newDriver(server);
  loseNextCommit(server);
  await server.ctx.matcher.match('paris');
  expect(await driver.heard('ride:request')).toEqual([]);
  await server.advance(5000);
  expect((await driver.heard('ride:request')).at(-1)).toMatchObject({ rideId: id, expiresInMs: 10_000 });

  loseNextCommit(server);
  expect((await driver.post(`/driver/offers/${id}.0/accept`)).status).toBe(503);
  await server.advance(5000);
  expect((await rider.heard('ride:status')).at(-1).status).toBe('ACCEPTED');
});
