import { expect, test } from 'vitest';
import { sharedServer } from '../../../test/each-test';
import { DAKAR, newDriver, newRider, PARIS } from '../../../test/people';
import { accepted, addCard, finish, northOf, quoteFor, request, started } from '../../../test/rides';
import { plainVault } from '../../../test/plain-vault';

const chargeKeys: string[] = [];
let losesReplies = false;
const server = sharedServer({
  vault: {
    ...plainVault,
    async charge(rideId, order) {
      chargeKeys.push(order.idempotencyKey);
      if (losesReplies) throw new Error('lost');
      return plainVault.charge(rideId, order);
    },
  },
});

const inDakar = { pickup: DAKAR };
async function cashRide() {
  const [rider, driver] = [await newRider(server), await newDriver(server, { at: DAKAR, cityId: 'dakar' })];
  return {
    rider,
    driver,
    ride: await finish(server, driver, await started(rider, driver, { ...inDakar, splitCount: 3 }), 4200),
  };
}

test('a cash fare is metered, rounded to the step, and entered once', async () => {
  const { rider, driver, ride } = await cashRide();
  // 400 + 150 × 4.2 km + 25 × 7 min
  expect(ride).toMatchObject({
    finalFare: 1205,
    cashDue: 1200,
    driverNet: 1024,
    sharePerPerson: 402,
    cashParts: [400, 400, 400],
  });
  for (const received of [-1, 1200.5, 90_000]) {
    expect((await driver.post(`/rides/${ride.id}/cash`, { received })).status).toBe(400);
  }
  const pay = () => driver.post(`/rides/${ride.id}/cash`, { received: 1200 });
  await Promise.all([driver.post(`/rides/${ride.id}/end`), pay(), pay()]);
  expect(await rider.get(`/rides/${ride.id}`)).toMatchObject({ paymentStatus: 'PAID', cashDue: 1200 });
  expect((await driver.get('/driver/earnings')).balances).toEqual([
    { currency: 'XOF', amount: -176, held: 0, payable: 0 },
  ]);
});

test('change that was not given is credit on the next ride', async () => {
  const { rider, driver, ride } = await cashRide();
  await driver.post(`/rides/${ride.id}/cash`, { received: 1500 });
  const next = await finish(server, driver, await started(rider, driver, inDakar), 4200);
  expect(next.receipt).toMatchObject({ fare: 1205, credit: 300, rounding: 5, total: 900 });
});

test('a short payment is held, blocks requests, and is collected by the next ride', async () => {
  const { rider, driver, ride } = await cashRide();
  await driver.post(`/rides/${ride.id}/cash`, { received: 1000 });
  expect((await driver.get('/driver/earnings')).balances[0].held).toBe(200);
  expect((await request(rider, inDakar)).body.code).toBe('UNPAID_RIDE');
  await rider.post(`/rides/${ride.id}/pay`, { paymentMethodId: rider.id });
  const next = await finish(server, driver, await started(rider, driver, inDakar), 4200);
  expect(next.receipt).toMatchObject({ carriedDebt: 200, total: 1400 });
  await driver.post(`/rides/${next.id}/cash`, { received: 1400 });
  expect((await rider.get(`/rides/${ride.id}`)).paymentStatus).toBe('PAID');
  expect((await driver.get('/driver/earnings')).balances[0].held).toBe(0);
  expect((await rider.get('/account')).balances).toEqual([{ currency: 'XOF', amount: 0 }]);
});

test('a debt survives deleting the account and signing up again', async () => {
  const { rider, driver, ride } = await cashRide();
  await driver.post(`/rides/${ride.id}/cash`, { received: 1000 });
  expect((await rider.send('DELETE', '/account')).status).toBe(200);
  expect(await driver.get(`/rides/${ride.id}`)).toMatchObject({
    riderId: null,
    polyline: '',
    finalFare: 1205,
  });
  await driver.post('/auth/otp/request', { countryCode: 'FR', phone: rider.phone });
  const { body } = await driver.post('/auth/otp/verify', {
    phone: rider.phone,
    code: server.codeSentTo(rider.phone),
  });
  expect(body.user.balances).toEqual([{ currency: 'XOF', amount: -200 }]);
});

test('a trip three times as long stops at the cap, unless the rider changed destination', async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const capped = await finish(server, driver, await started(rider, driver), 12_000);
  expect(capped.finalFare).toBe(capped.estimateHigh);
  await driver.post(`/rides/${capped.id}/cash`, { received: capped.cashDue });
  const ride = await started(rider, driver);
  await rider.post(`/rides/${ride.id}/destination`, { destination: northOf(PARIS, 5000) });
  expect((await driver.heard('ride:status')).at(-1).destination.label).toBe('5000 m north');
  // 2.50 + 1.20 × 12 km + 0.30 × 20 min
  expect((await finish(server, driver, ride, 12_000)).finalFare).toBe(22.9);
});

test("a quote is its rider's alone, for five minutes", async () => {
  const [rider, other] = [await newRider(server), await newRider(server)];
  const { quoteId } = await quoteFor(rider);
  expect((await other.post('/rides', { quoteId, paymentMethodId: other.id })).status).toBe(404);
  await server.advance(300_000);
  expect((await rider.post('/rides', { quoteId, paymentMethodId: rider.id })).body.code).toBe(
    'QUOTE_EXPIRED',
  );
});

test('a declined card leaves the ride unpaid until another pays, which earns the referrer their reward', async () => {
  const [friend, rider, driver] = [await newRider(server), await newRider(server), await newDriver(server)];
  await rider.send('PATCH', '/account', { referralCode: (await friend.get('/referrals')).code });
  const paymentMethodId = await addCard(rider, '4000000000000341');
  const ride = await finish(server, driver, await started(rider, driver, { paymentMethodId }));
  expect(ride.paymentStatus).toBe('UNPAID');
  expect((await friend.get('/referrals')).friendsWhoRode).toBe(1);
  expect((await friend.get('/account')).balances).toEqual([]);
  const paid = await rider.post(`/rides/${ride.id}/pay`, { paymentMethodId: await addCard(rider) });
  expect(paid.body.paymentStatus).toBe('PAID');
  expect((await friend.get('/account')).balances).toEqual([{ currency: 'EUR', amount: 5 }]);
});

test('a charge with an unknown outcome is retried with its key', async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const paymentMethodId = await addCard(rider);
  chargeKeys.length = 0;
  losesReplies = true;
  const ride = await finish(server, driver, await started(rider, driver, { paymentMethodId }));
  expect((await request(rider, { paymentMethodId })).body.code).toBe('CASH_REQUIRED');
  losesReplies = false;
  await server.advance(15_000);
  expect((await rider.get(`/rides/${ride.id}`)).paymentStatus).toBe('PAID');
  expect(chargeKeys).toEqual([chargeKeys[0], chargeKeys[0]]);
});

test('a late cancellation costs the minimum fare, once agreed', async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id } = await accepted(rider, driver, { paymentMethodId: await addCard(rider) });
  await server.advance(121_000);
  expect((await rider.post(`/rides/${id}/cancel`)).body).toMatchObject({
    code: 'CANCELLATION_FEE_APPLIES',
    fee: 11,
  });
  const { body } = await rider.post(`/rides/${id}/cancel`, { acceptFee: true });
  expect(body).toMatchObject({ status: 'CANCELLED', cancellationFee: 11, paymentStatus: 'PAID' });
});
