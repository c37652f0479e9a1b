import { expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { newDriver, newRider, ops, PARIS } from '../../test/people';
import { accepted, addCard, finish, northOf, quoteFor, request, started } from '../../test/rides';
import { CHECK_4_RULE } from '../../test/tariffs';

const server = sharedServer();

test('a tariff edit changes new quotes only', async () => {
  const rider = await newRider(server);
  const { quoteId, estimateHigh } = await quoteFor(rider);
  await ops(server, 'PUT', '/ops/fare-rules', CHECK_4_RULE);
  const trip = { cityId: 'paris', kind: 'VTC', distanceM: 5000, durationS: 600 };
  expect((await ops(server, 'POST', '/ops/fare-preview', trip)).body).toMatchObject({
    estimateLow: 9,
    estimateHigh: 11.5,
    fare: 10,
  });
  expect((await quoteFor(rider)).estimateHigh).toBeLessThan(estimateHigh);
  expect((await rider.post('/rides', { quoteId, paymentMethodId: rider.id })).body.estimateHigh).toBe(
    estimateHigh,
  );
});

test.each([{ perKm: -1 }, { commissionRate: 1.5 }, { kind: 'LVC' }, { minimumFare: 0.1 }])(
  'a tariff with %o is refused by name',
  async (fault) => {
    const { status, body } = await ops(server, 'PUT', '/ops/fare-rules', { ...CHECK_4_RULE, ...fault });
    expect([status, body.field]).toEqual([400, Object.keys(fault)[0]]);
  },
);

test('a Maltese city is added as data, and once deactivated lets its ride finish', async () => {
  const pickup = { lat: 35.8989, lng: 14.5146, label: 'Valletta' };
  const city = {
    name: 'Valletta',
    countryCode: 'MT',
    currency: 'EUR',
    centre: pickup,
    radiusKm: 15,
    serviceKinds: ['VTC'],
    cardsAllowed: true,
    timeZone: 'Europe/Malta',
    cashStep: 0.05,
  };
  const setActive = (active: boolean) => ops(server, 'PUT', '/ops/cities/valletta', { ...city, active });
  expect((await setActive(true)).body.field).toBe('active');
  await setActive(false);
  await ops(server, 'PUT', '/ops/fare-rules', { ...CHECK_4_RULE, cityId: 'valletta' });
  await setActive(true);
  const [rider, driver] = [
    await newRider(server),
    await newDriver(server, { at: pickup, cityId: 'valletta' }),
  ];
  const ride = await started(rider, driver, { pickup, paymentMethodId: await addCard(rider) });
  await setActive(false);
  expect((await rider.post('/estimates', { pickup, destination: northOf(pickup, 900) })).body.code).toBe(
    'PICKUP_OUTSIDE_AREA',
  );
  expect((await finish(server, driver, ride)).paymentStatus).toBe('PAID');
});

test('suspension cancels a ride before pickup and stops offers', async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id } = await accepted(rider, driver);
  const record = { ...(await driver.get('/driver')), phone: driver.phone, firstName: 'Driver' };
  await ops(server, 'PUT', '/ops/drivers', { ...record, verificationStatus: 'SUSPENDED' });
  expect((await ops(server, 'GET', `/ops/rides/${id}`)).body).toMatchObject({
    cancelledBy: 'SYSTEM',
    offers: [{ outcome: 'ACCEPTED' }],
  });
  await driver.ping(PARIS);
  await request(rider);
  expect(await driver.heard('ride:request')).toHaveLength(1);
});

test.each(['settlement', 'waiver', 'correction'])('a %s clears a short payment once', async (remedy) => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id, cashDue } = await finish(server, driver, await started(rider, driver), 400);
  await driver.post(`/rides/${id}/cash`, { received: cashDue - 2 });
  for (let repeat = 0; repeat < 2; repeat++) {
    const paidIn = { userId: rider.id, role: 'RIDER', currency: 'EUR', amount: 2, note: 'At the office' };
    if (remedy === 'settlement')
      await ops(server, 'POST', '/ops/settlements', paidIn, { 'idempotency-key': id });
    else
      await ops(server, 'POST', `/ops/rides/${id}/payment`, {
        action: remedy === 'waiver' ? 'WAIVE' : 'CORRECT',
        received: cashDue,
      });
  }
  expect((await rider.get(`/rides/${id}`)).outstanding).toBe(0);
  expect((await rider.get('/account')).balances).toEqual([{ currency: 'EUR', amount: 0 }]);
  expect((await driver.get('/driver/earnings')).balances[0].held).toBe(0);
  expect((await ops(server, 'GET', `/ops/ledger?rideId=${id}`)).body.items).toContainEqual(
    expect.objectContaining({ account: `rider:${rider.id}`, amount: -cashDue }),
  );
});
