import { NIL } from 'uuid';
import { expect, test } from 'vitest';
import { storedText } from '../../test/database-watch';
import { sharedServer } from '../../test/each-test';
import { call, DAKAR, newDriver, newRider, ops, type Person } from '../../test/people';
import { addCard, finish, request, started } from '../../test/rides';
import { signIn, unusedPhone } from '../../test/sign-in';
import { offered, pair, rideAfter } from '../../test/stages';
import { flushTraces } from '../rides/trace/traces';

const server = sharedServer();
const deleteAccount = (person: Person) => person.send('DELETE', '/account');
const storedRide = async (id: string) => (await ops(server, 'GET', `/ops/rides/${id}`)).body;
const uphold = (id: string) => ops(server, 'POST', `/ops/rides/${id}/payment`, { action: 'UPHOLD' });
const useCodeOf = async (referrer: Person, friend: Person) =>
  friend.send('PATCH', '/account', { referralCode: (await referrer.get('/referrals')).code.toLowerCase() });

async function paidRide(rider: Person, place = { at: DAKAR, cityId: 'dakar' }) {
  const driver = await newDriver(server, place);
  const { id } = await started(rider, driver, { pickup: place.at });
  const { cashDue } = (await driver.post(`/rides/${id}/end`)).body;
  await driver.post(`/rides/${id}/cash`, { received: cashDue });
  await driver.socket.emitWithAck('driver:online', { online: false });
}

test("a rider's deletion leaves amounts, and nothing that names or places them", async () => {
  const { rider, driver } = await pair(server);
  const pickup = { lat: 48.861357, lng: 2.341357, label: 'Private home' };
  const destination = { lat: 48.882468, lng: 2.342468, label: 'Private clinic' };
  await rider.send('PATCH', '/account', { firstName: 'Private name' });
  const cardId = await addCard(rider);
  async function book(key: string) {
    await driver.ping(pickup);
    const [{ quoteId }] = (await rider.post('/estimates', { pickup, destination })).body.options;
    const order = { quoteId, paymentMethodId: cardId, pickupNote: 'Private gate' };
    await rider.post('/rides', order, { 'idempotency-key': key });
    return (await driver.answer('request:accept')).ride.id;
  }
  await rider.post(`/rides/${await book('Private key')}/cancel`, { reason: 'Private reason' });
  const id = await book('Private key 2');
  const { token } = (await rider.post('/share-links', { rideId: id })).body;
  for (const step of ['arrive', 'start']) await driver.post(`/rides/${id}/${step}`);
  const { polyline, finalFare, driverNet } = await finish(server, driver, { id, pickup }, 600);
  await rider.post(`/rides/${id}/rating`, { stars: 2, comment: 'Private comment' });
  await rider.post(`/rides/${id}/dispute`, { note: 'Private complaint' });
  await uphold(id);
  const ledger = (await ops(server, 'GET', `/ops/ledger?rideId=${id}`)).body;
  const { code } = await rider.get('/referrals');

  const personal = ['Private', rider.phone, '48.861357', '2.341357', '48.882468', cardId, `,${code},`];
  const before = await storedText(server);
  for (const text of personal) expect(before).toContain(text);
  expect((await deleteAccount(rider)).status).toBe(200);
  await flushTraces(server.ctx);
  const after = await storedText(server);
  for (const text of [...personal, token]) expect.soft(after).not.toContain(text);

  expect(polyline).not.toBe('');
  const ride = await storedRide(id);
  expect(ride).toMatchObject({ riderId: null, card: null, polyline: '', trace: [], finalFare, driverNet });
  expect([ride.pickup, ride.rating]).toEqual([{ lat: 48.86, lng: 2.34, label: '' }, { stars: 2 }]);
  expect((await ops(server, 'GET', `/ops/ledger?rideId=${id}`)).body).toEqual(ledger);
  expect((await driver.get('/driver/earnings')).balances).toEqual([
    { currency: 'EUR', amount: driverNet, held: 0, payable: driverNet },
  ]);

  const again = await signIn(server, rider.phone);
  expect(again.user.id).not.toBe(rider.id);
  expect((await call(server, again.accessToken, 'GET', '/rides')).body.items).toEqual([]);
});

test("a driver's deletion removes them and their trace, and leaves the rider's ride and complaint", async () => {
  const { rider, driver, id, pickup } = await rideAfter(server, 'start');
  const { cashDue } = await finish(server, driver, { id, pickup }, 400);
  await driver.post(`/rides/${id}/cash`, { received: cashDue });
  await rider.post(`/rides/${id}/dispute`, { note: 'He took the long way' });
  await uphold(id);
  const [kept, { balances }] = [await rider.get(`/rides/${id}`), await driver.get('/driver/earnings')];
  await flushTraces(server.ctx);
  await deleteAccount(driver);

  expect(await rider.get(`/rides/${id}`)).toEqual({ ...kept, driverId: null });
  const ride = await storedRide(id);
  expect([ride.trace, ride.events.at(-2).note]).toEqual([[], 'He took the long way']);
  expect(JSON.stringify([ride.offers, ride.events])).not.toContain(driver.id);

  // The commission on the cash is still owed, by whoever has the number.
  const { user } = await signIn(server, driver.phone);
  const { items } = (await ops(server, 'GET', `/ops/ledger?userId=${user.id}`)).body;
  expect([user.isDriver, items]).toMatchObject([
    false,
    [{ amount: balances[0].amount, reason: 'INHERITED_DEBT' }],
  ]);
  expect((await ops(server, 'GET', `/ops/people/${driver.id}`)).body.phone).toBeNull();
});

test('deletion waits for an active ride and for unstated cash, but not for an offer', async () => {
  const { rider, driver, id } = await rideAfter(server, 'start');
  const refusal = { code: 'RIDE_ALREADY_ACTIVE', rideId: id };
  for (const person of [rider, driver]) expect((await deleteAccount(person)).body).toMatchObject(refusal);
  await driver.post(`/rides/${id}/end`);
  expect((await deleteAccount(driver)).body).toMatchObject(refusal);
  expect((await deleteAccount(rider)).status).toBe(200);
  expect((await deleteAccount((await offered(server)).driver)).status).toBe(200);
});

test('an unpaid ride follows the number through any number of deletions', async () => {
  const { rider, id } = await rideAfter(server, 'cash');
  await deleteAccount(rider);
  await call(server, (await signIn(server, rider.phone)).accessToken, 'DELETE', '/account');
  await signIn(server, rider.phone);
  const again = await newRider(server, rider.phone);
  expect((await again.get('/standing?currency=EUR')).unpaidRideId).toBe(id);
  await again.post(`/rides/${id}/pay`, { paymentMethodId: await addCard(again) });
  expect((await again.get('/account')).balances).toEqual([{ currency: 'EUR', amount: 0 }]);
});

test('a number earns its referrer one reward, ever', async () => {
  const [referrer, another, phone] = [await newRider(server), await newRider(server), unusedPhone()];
  const leftBeforeRiding = await newRider(server, phone);
  await useCodeOf(another, leftBeforeRiding);
  await deleteAccount(leftBeforeRiding);

  const friend = await newRider(server, phone);
  expect((await useCodeOf(friend, friend)).body.code).toBe('OWN_REFERRAL_CODE');
  expect((await useCodeOf(referrer, friend)).body.referredBy).toBe(referrer.id);
  expect((await useCodeOf(another, friend)).body.code).toBe('REFERRAL_CLOSED');
  await paidRide(friend);
  await paidRide(friend);
  await deleteAccount(friend);

  const rejoined = await newRider(server, phone);
  for (const person of [referrer, another])
    expect((await useCodeOf(person, rejoined)).body.code).toBe('REFERRAL_CLOSED');
  await paidRide(rejoined);
  const reward = [{ currency: 'XOF', amount: 1000 }];
  expect(await referrer.get('/referrals')).toMatchObject({ friendsWhoRode: 1, totals: reward });
  expect((await referrer.get('/account')).balances).toEqual(reward);
  expect(await another.get('/referrals')).toMatchObject({ friendsWhoRode: 0, totals: [] });
});

test("a code is refused after a first ride, and so is a deleted account's", async () => {
  const [referrer, rider] = [await newRider(server), await newRider(server)];
  await paidRide(rider);
  expect((await useCodeOf(referrer, rider)).body.code).toBe('REFERRAL_CLOSED');
  const { code: referralCode } = await referrer.get('/referrals');
  await deleteAccount(referrer);
  const { body } = await (await newRider(server)).send('PATCH', '/account', { referralCode });
  expect(body.code).toBe('REFERRAL_CODE_NOT_FOUND');
});

test('a reward for a ride that the referrer drove is flagged, and waits for the payment', async () => {
  const { rider, driver, pickup } = await pair(server);
  await useCodeOf(driver, rider);
  const { id } = await started(rider, driver, { pickup });
  const { cashDue } = (await driver.post(`/rides/${id}/end`)).body;
  expect((await storedRide(id)).flags).toContain('REFERRER_DROVE');
  expect([(await driver.get('/referrals')).friendsWhoRode, (await driver.get('/account')).balances]).toEqual([
    1,
    [],
  ]);
  await deleteAccount(rider);
  await driver.post(`/rides/${id}/cash`, { received: cashDue });
  expect((await driver.get('/account')).balances).toEqual([{ currency: 'EUR', amount: 5 }]);
});

test('the hash of a deleted number is kept until its debt is paid, and no longer', async () => {
  const { rider, driver, id } = await rideAfter(server, 'end');
  await deleteAccount(rider);
  async function isKept() {
    await server.advance(11 * 60_000);
    const text = `select from users where id = '${rider.id}' and debtor_hash is not null`;
    return (await server.ctx.db.query({ text })).length > 0;
  }
  expect(await isKept()).toBe(true);
  await driver.post(`/rides/${id}/cash`, { received: (await storedRide(id)).cashDue });
  expect(await isKept()).toBe(false);
});

test('fixes still waiting are not stored once the driver of an unpaid ride is deleted', async () => {
  const { driver, id, fix } = await rideAfter(server, 'cash');
  await deleteAccount(driver);
  server.ctx.traces.add(id, [fix.ts, fix.lat, fix.lng, null]);
  await flushTraces(server.ctx);
  expect((await storedRide(id)).trace).toEqual([]);
});

test.each(['rider', 'driver'] as const)("the last fixes of a trip go with its %s's account", async (role) => {
  const { id, fix, ...people } = await rideAfter(server, 'cash');
  server.ctx.traces.add(id, [fix.ts, fix.lat, fix.lng, null]);
  await deleteAccount(people[role]);
  expect([(await storedRide(id)).trace, await server.ctx.traces.peek(id)]).toEqual([[], []]);
});

test("a deleted driver's id leaves the offers that they declined or left open", async () => {
  const { rider, driver, pickup } = await offered(server);
  await driver.answer('request:decline');
  const [declined, open] = [
    (await rider.get('/rides/active')).ride,
    (await request(await newRider(server), { pickup })).body,
  ];
  await deleteAccount(driver);
  for (const { id } of [declined, open]) {
    const ride = await storedRide(id);
    expect(ride.offers[0].driverId).toBe(NIL);
    expect(JSON.stringify(ride)).not.toContain(driver.id);
  }
});
