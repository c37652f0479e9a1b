import { MAX_PHOTO_BYTES } from '@ride-hailing/domain/api/operations';
import { describe, expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { newDriver, newRider, ops, PARIS } from '../../test/people';
import { PICTURES } from '../../test/pictures';
import { accepted, addCard, finish, northOf, quoteFor, request, started } from '../../test/rides';
import { pair } from '../../test/stages';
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

test('a waiver decided before the rider paid refunds nothing', async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id, cashDue } = await finish(server, driver, await started(rider, driver), 400);
  const unpaid = (await driver.post(`/rides/${id}/cash`, { received: cashDue - 2 })).body;
  const paid = (await rider.post(`/rides/${id}/pay`, { paymentMethodId: await addCard(rider) })).body;
  const waive = (version: number) =>
    ops(server, 'POST', `/ops/rides/${id}/payment`, { action: 'WAIVE', version });

  expect((await waive(unpaid.version)).body.code).toBe('WRONG_RIDE_STATUS');
  expect((await rider.get('/account')).balances).toEqual([{ currency: 'EUR', amount: 0 }]);
  // The second is a retry after a lost reply.
  expect([(await waive(paid.version)).status, (await waive(paid.version)).status]).toEqual([200, 200]);
});

describe("a driver's photo", () => {
  const PNG = PICTURES['image/png'];

  async function upload(driverId: string, payload: Buffer | string, type = 'image/png') {
    const reply = await server.app.inject({
      method: 'PUT',
      url: `/ops/drivers/${driverId}/photo`,
      headers: { authorization: `Bearer ${server.opsToken}`, 'content-type': type },
      payload,
    });
    return { status: reply.statusCode, body: reply.json() };
  }

  test.each(Object.entries(PICTURES))(
    '%s is served as what it is, whatever it was sent as',
    async (type, file) => {
      const { driver } = await pair(server);
      const reply = await fetch(server.url + (await upload(driver.id, file)).body.photoUrl);
      expect(reply.headers.get('content-type')).toBe(type);
      expect(Buffer.from(await reply.arrayBuffer())).toEqual(file);
      expect((await ops(server, 'GET', '/ops/changes')).body.items[0]).toMatchObject({
        action: 'SAVE_PHOTO',
        person: { id: driver.id },
      });
    },
  );

  test("a ride leads to its driver's photo, also once that is replaced or removed", async () => {
    const { rider, driver, pickup } = await pair(server);
    const first = (await upload(driver.id, PNG)).body.photoUrl;
    const { id } = await accepted(rider, driver, { pickup });
    const shown = async () => (await rider.get(`/rides/${id}`)).driver.photoUrl;
    expect(await shown()).toBe(first);

    const second = (await upload(driver.id, PICTURES['image/webp'])).body.photoUrl;
    expect([await shown(), (await fetch(server.url + first)).status]).toEqual([second, 404]);
    await ops(server, 'DELETE', `/ops/drivers/${driver.id}/photo`);
    expect([await shown(), (await fetch(server.url + second)).status]).toEqual([null, 404]);
  });

  test('anything but a picture of a fair size is refused, and the old photo stays', async () => {
    const { rider, driver } = await pair(server);
    const { photoUrl } = (await upload(driver.id, PNG)).body;
    const tooWide = Buffer.from(PNG);
    tooWide.writeUInt32BE(50_000, 16);
    const gif = Buffer.from('R0lGODlhAQABAAAAACwAAAAAAQABAAACAkQBADs=', 'base64');
    const cutShort = Object.values(PICTURES).flatMap((file) =>
      [4, 9, 17].map((size) => file.subarray(0, size)),
    );
    for (const file of ['', '<svg xmlns="http://www.w3.org/2000/svg"/>', gif, tooWide, ...cutShort])
      expect(await upload(driver.id, file)).toMatchObject({ status: 400, body: { field: 'photo' } });
    expect((await upload(driver.id, '{}', 'application/json')).status).toBe(400);
    expect((await upload(driver.id, Buffer.concat([PNG, Buffer.alloc(MAX_PHOTO_BYTES)]))).status).toBe(413);
    for (const nobody of [rider.id, 'nobody']) expect((await upload(nobody, PNG)).status).toBe(404);
    expect((await fetch(server.url + photoUrl)).status).toBe(200);
  });
});
