import { expect, test } from 'vitest';
import { sharedServer } from '../../../test/each-test';
import { DAKAR, newDriver, newRider, ops } from '../../../test/people';
import { finish, request, started } from '../../../test/rides';
import { rideAfter } from '../../../test/stages';

const server = sharedServer({ vault: null });

async function endedRide() {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  return { rider, driver, ride: await finish(server, driver, await started(rider, driver), 400) };
}

test('without a vault, no city offers or takes a card', async () => {
  const rider = await newRider(server);
  const card = {
    number: '4242424242424242',
    expMonth: 12,
    expYear: new Date().getFullYear() + 1,
    cvc: '123',
  };
  expect(await rider.get('/cities')).toEqual(
    Array(20).fill(expect.objectContaining({ cardsAllowed: false })),
  );
  expect((await rider.post('/payment-methods', card)).body.code).toBe('CARDS_NOT_ALLOWED');
});

test('unstated cash keeps the driver at the prompt, and counts as paid after 30 minutes', async () => {
  const { rider, driver, ride } = await endedRide();
  expect(await driver.get('/rides/active')).toMatchObject({ ride: null, awaitingPayment: { id: ride.id } });
  expect((await request(rider)).status).toBe(200);
  expect(await driver.heard('ride:request')).toHaveLength(1);
  await server.advance(30 * 60_000);
  expect((await rider.get(`/rides/${ride.id}`)).paymentStatus).toBe('PAID');
});

test('a dispute lifts the block until operations decides, once', async () => {
  const { rider, driver, ride } = await endedRide();
  await driver.post(`/rides/${ride.id}/cash`, { received: 5 });
  expect((await rider.get(`/rides/${ride.id}`)).actions).not.toContainEqual({ action: 'PAY_BY_CARD' });
  await rider.post(`/rides/${ride.id}/dispute`, { note: 'I paid in full' });
  expect((await rider.get('/standing?currency=EUR')).unpaidRideId).toBeNull();
  await ops(server, 'POST', `/ops/rides/${ride.id}/payment`, { action: 'UPHOLD' });
  expect((await request(rider)).body.code).toBe('UNPAID_RIDE');
  expect((await rider.post(`/rides/${ride.id}/dispute`, { note: 'Again' })).body.code).toBe(
    'DISPUTE_NOT_ALLOWED',
  );
});

test('the database refuses to change the ledger', async () => {
  await expect(server.ctx.db.query({ text: 'delete from ledger_entries' })).rejects.toThrow('append-only');
});

/** A ride of 700 XOF that was paid short. */
async function switchedToCashAfter(received: number) {
  const [rider, driver] = [await newRider(server), await newDriver(server, { at: DAKAR, cityId: 'dakar' })];
  const { id } = await started(rider, driver, { pickup: DAKAR });
  await driver.post(`/rides/${id}/end`);
  await driver.post(`/rides/${id}/cash`, { received });
  await rider.post(`/rides/${id}/pay`, { paymentMethodId: rider.id });
  return { rider, driver, id };
}

test.each([
  ['less', 100, 'UNPAID'],
  ['more', 500, 'PAID'],
])(
  'late cash of %s than is left can be stated twice, and is entered once',
  async (_how, received, paymentStatus) => {
    const { driver, id } = await switchedToCashAfter(450);
    const first = await driver.post(`/rides/${id}/cash`, { received });
    expect(first.body).toMatchObject({ paymentStatus, cashReceived: 450 + received });
    expect(await driver.post(`/rides/${id}/cash`, { received })).toEqual(first);
    expect((await driver.post(`/rides/${id}/cash`, { received: 50 })).body.code).toBe('WRONG_RIDE_STATUS');
  },
);

test('correcting late cash down to the amount asked takes back the credit and leaves no debt', async () => {
  const { rider, driver, id } = await switchedToCashAfter(510);
  expect((await driver.post(`/rides/${id}/cash`, { received: 500 })).body.cashDue).toBe(150);
  const correction = { action: 'CORRECT', received: 510 + 150 };
  expect((await ops(server, 'POST', `/ops/rides/${id}/payment`, correction)).body).toMatchObject({
    paymentStatus: 'PAID',
    outstanding: 0,
  });
  expect(await rider.get('/standing?currency=XOF')).toMatchObject({ credit: 0, unpaidRideId: null });
});

test("a previewed destination's quote, which is on its ride's tariff, books no other ride", async () => {
  const { rider, id, elsewhere } = await rideAfter(server, 'accept');
  const { quoteId } = (await rider.post(`/rides/${id}/destination/preview`, { destination: elsewhere })).body;
  await rider.post(`/rides/${id}/cancel`);
  expect((await rider.post('/rides', { quoteId, paymentMethodId: rider.id })).status).toBe(404);
});
