import { DAY_MS } from '@ride-hailing/domain/timings';
import { expect, test } from 'vitest';
import { storedText } from '../../test/database-watch';
import { sharedServer } from '../../test/each-test';
import { ops } from '../../test/people';
import { finish } from '../../test/rides';
import { newKey, rideAfter } from '../../test/stages';
import { expireBatch } from '../retention/expire-old-data';
import { RETENTIONS } from '../retention/retentions';

const server = sharedServer();
const read = async (path: string) => (await ops(server, 'GET', `/ops${path}`)).body;

async function storedAfter(ms: number) {
  for (const retention of Object.values(RETENTIONS))
    await server.ctx.db.transaction((tx) => expireBatch(tx, retention, server.clock.now() + ms));
  return storedText(server);
}

/** Paid in cash, so that the driver owes its commission. */
async function paidRide() {
  const ride = await rideAfter(server, 'start');
  const { cashDue } = await finish(server, ride.driver, ride, 300);
  await ride.driver.post(`/rides/${ride.id}/cash`, { received: cashDue });
  return ride;
}

async function settle(userId: string) {
  const [{ currency, amount }] = (await read(`/people/${userId}`)).balances;
  const settlement = { userId, role: 'DRIVER', currency, amount: -amount, note: '' };
  expect((await ops(server, 'POST', '/ops/settlements', settlement, newKey())).status).toBe(200);
}

test("a deleted driver's name and number stay with their balance, until it is settled", async () => {
  const { rider, driver } = await paidRide();
  const { firstName } = await driver.get('/account');
  for (const person of [rider, driver]) expect((await person.send('DELETE', '/account')).status).toBe(200);
  expect(await storedAfter(1)).not.toContain(rider.phone);
  const keptUntil = new Date(server.clock.now() + 365 * DAY_MS).toISOString();
  expect((await read('/balances')).items).toMatchObject([
    { person: { id: driver.id, firstName, phone: driver.phone, keptUntil } },
  ]);

  await settle(driver.id);
  expect(await read(`/people/${driver.id}`)).toMatchObject({ firstName: null, phone: null });
  expect(await storedAfter(1)).not.toContain(driver.phone);
});

test.each([
  ['rider', 'driver'],
  ['driver', 'rider'],
] as const)(
  'an open dispute keeps its people and evidence when the %s and then the %s leave',
  async (...order) => {
    const { id, ...people } = await paidRide();
    const { rider, driver } = people;
    await settle(driver.id);
    await rider.post(`/rides/${id}/dispute`, { note: 'Private complaint' });
    const { pickup, polyline, trace, events, riderId, driverId } = await read(`/rides/${id}`);
    expect(trace).not.toEqual([]);
    for (const role of order) {
      await people[role].send('DELETE', '/account');
      await storedAfter(1);
      const file = await read(`/rides/${id}`);
      expect(file).toMatchObject({ pickup, polyline, trace, events, riderId, driverId });
      expect(file.people.map(({ phone }) => phone)).toEqual(
        expect.arrayContaining([rider.phone, driver.phone]),
      );
    }

    expect((await ops(server, 'POST', `/ops/rides/${id}/payment`, { action: 'WAIVE' })).status).toBe(200);
    const personal = ['Private', rider.phone, driver.phone];
    const [shown, stored] = [JSON.stringify(await read(`/rides/${id}`)), await storedAfter(1)];
    for (const text of personal) expect.soft(shown + stored).not.toContain(text);
    expect(await read(`/rides/${id}`)).toMatchObject({
      riderId: null,
      driverId: null,
      trace: [],
      polyline: '',
    });
  },
);

test('the driver does not see what is kept of a rider, and all of it goes after a year', async () => {
  const { rider, driver, id } = await paidRide();
  await rider.post(`/rides/${id}/dispute`, { note: 'Private complaint' });
  await rider.send('DELETE', '/account');
  expect(await driver.get(`/rides/${id}`)).toMatchObject({
    riderId: null,
    pickup: { label: '' },
    polyline: '',
  });
  await driver.send('DELETE', '/account');
  const [before, after] = [await storedAfter(364 * DAY_MS), await storedAfter(366 * DAY_MS)];
  for (const text of ['Private', rider.phone, driver.phone]) {
    expect(before).toContain(text);
    expect(after).not.toContain(text);
  }
});
