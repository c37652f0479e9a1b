import { PAGE_SIZE } from '@ride-hailing/domain/api/operations';
import { DAY_MS } from '@ride-hailing/domain/timings';
import { expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { newRider, ops } from '../../test/people';
import { started } from '../../test/rides';
import { unusedPhone } from '../../test/sign-in';
import { newKey, pair, rideAfter } from '../../test/stages';
import { CHECK_4_RULE } from '../../test/tariffs';

const server = sharedServer();
const read = async (route: string) => (await ops(server, 'GET', `/ops/${route}`)).body;
const listed = async (route: string, field = 'id') =>
  (await read(route)).items.map((item: Record<string, unknown>) => item[field]);

function enrol(driver: object = {}, checkedDaysAgo = 0) {
  const checkedAt = new Date(server.clock.now() - checkedDaysAgo * DAY_MS).toISOString();
  return ops(server, 'PUT', '/ops/drivers', {
    phone: unusedPhone(),
    firstName: 'Karim',
    verificationStatus: 'VERIFIED',
    trainingCompletedAt: checkedAt,
    lastCheckAt: checkedAt,
    vehicle: { model: 'Corolla', colour: 'Grey', plate: 'ZZ-000-ZZ' },
    kinds: ['VTC'],
    cityId: 'paris',
    ...driver,
  });
}

function settle(userId: string, amount: number, { currency = 'EUR', key = newKey() } = {}) {
  return ops(server, 'POST', '/ops/settlements', { userId, role: 'DRIVER', currency, amount, note: '' }, key);
}

async function everyPage(route: string) {
  const pages = [await read(route)];
  while (pages.at(-1).nextCursor && pages.length < 10)
    pages.push(await read(`${route}&cursor=${pages.at(-1).nextCursor}`));
  return pages.map(({ items }) => items);
}

test('drivers are found by name, number or plate, however those are typed', async () => {
  const vehicle = { model: 'Zoe', colour: 'Blue', plate: 'GH-471-JK' };
  await enrol({ firstName: 'Aïssatou', phone: '+33655443322', vehicle });
  await enrol();
  for (const q of ['AISSA', 'aïssatou', '06 55 44', '+33 6 55', 'gh 471'])
    expect(await listed(`drivers?q=${encodeURIComponent(q)}`, 'firstName'), q).toEqual(['Aïssatou']);
  for (const q of ['%25', '_', 'nobody']) expect(await listed(`drivers?q=${q}`)).toEqual([]);
  expect((await enrol({ phone: '+33 6 55 44 33 22', onlyIfNew: true })).body.field).toBe('phone');
});

test("a verified driver's check is overdue after a year", async () => {
  await enrol({ firstName: 'Late' }, 366);
  await enrol({ firstName: 'In time' }, 364);
  await enrol({ firstName: 'Suspended', verificationStatus: 'SUSPENDED' }, 366);
  expect((await read('drivers?show=OVERDUE')).items).toMatchObject([
    { firstName: 'Late', checkOverdue: true },
  ]);
  expect((await read('drivers?show=SUSPENDED')).items).toMatchObject([{ checkOverdue: false }]);
});

test('pages hold every driver, balance, entry and change once', async () => {
  const ids: string[] = [];
  for (let count = 0; count <= PAGE_SIZE; count++) {
    ids.unshift((await enrol({ firstName: 'Paged' })).body.userId);
    await settle(ids[0]!, -5);
  }
  // This puts the end of the first page between one driver's two currencies.
  await settle(ids[PAGE_SIZE - 1]!, 500, { currency: 'XOF' });
  const drivers = await everyPage('drivers?q=Paged');
  expect(drivers.map((page) => page.length)).toEqual([PAGE_SIZE, 1]);
  expect(drivers.flat().map(({ userId }) => userId)).toEqual(ids);
  expect((await everyPage('balances?')).flat().map(({ person }) => person.id)).toEqual(
    ids.toSpliced(PAGE_SIZE, 0, ids[PAGE_SIZE - 1]!),
  );
  expect(await everyPage(`ledger?userId=${ids[PAGE_SIZE - 1]}&limit=1`)).toMatchObject([
    [{ amount: 500 }],
    [{ amount: -5 }],
  ]);
  const changes = (await everyPage('changes?')).flat().filter(({ person }) => person?.firstName === 'Paged');
  expect(changes).toHaveLength(ids.length * 2 + 1);
  expect(changes[0]).toMatchObject({ action: 'SETTLE', details: { amount: 500, currency: 'XOF' } });
});

test('a settled balance leaves the list, and its key cannot pay another sum', async () => {
  const [{ driver }, key] = [await rideAfter(server, 'cash'), newKey()];
  const owed = async () =>
    (await read('balances')).items.find(({ person }: { person: { id: string } }) => person.id === driver.id);
  const before = await owed();
  await settle(driver.id, 1, { key });
  expect((await settle(driver.id, 2, { key })).body.field).toBe('idempotency-key');
  expect((await read(`people/${driver.id}`)).balances[0].amount).toBeCloseTo(before.amount + 1);

  const { userId } = (await enrol()).body;
  await settle(userId, -3);
  await settle(userId, 3);
  expect(JSON.stringify(await read('balances'))).not.toContain(userId);
});

test('rides are listed by status, rider, open dispute and unreviewed flag', async () => {
  const [stuck, disputed] = [await rideAfter(server, 'start'), await rideAfter(server, 'cash')];
  await disputed.rider.post(`/rides/${disputed.id}/dispute`, { note: 'Too much' });
  expect((await listed('rides')).slice(0, 2)).toEqual([disputed.id, stuck.id]);
  expect(await listed(`rides?cursor=${disputed.id}`)).toEqual((await listed('rides')).slice(1));
  expect(await listed('rides?show=IN_PROGRESS')).toEqual([stuck.id]);
  expect(await listed(`rides?phone=${encodeURIComponent(stuck.rider.phone)}`)).toEqual([stuck.id]);
  expect(await listed(`rides?phone=${encodeURIComponent(unusedPhone())}`)).toEqual([]);
  expect(await listed('rides?show=DISPUTED')).toEqual([disputed.id]);
  await ops(server, 'POST', `/ops/rides/${disputed.id}/payment`, { action: 'UPHOLD' });
  expect(await listed('rides?show=DISPUTED')).toEqual([]);

  expect(await listed('rides?show=FLAGGED')).not.toContain(stuck.id);
  await ops(server, 'POST', `/ops/rides/${stuck.id}/end`);
  expect(await listed('rides?show=FLAGGED')).toContain(stuck.id);
  await ops(server, 'POST', `/ops/rides/${stuck.id}/review`);
  expect(await listed('rides?show=FLAGGED')).not.toContain(stuck.id);
  expect(await read(`rides/${stuck.id}`)).toMatchObject({
    flags: expect.arrayContaining(['ENDED_BY_OPERATIONS']),
    openFlags: [],
  });
});

test('a reward is listed from its ride, and credited with the payment', async () => {
  const [referrer, { rider, driver, pickup }] = [await newRider(server), await pair(server)];
  await rider.send('PATCH', '/account', { referralCode: (await referrer.get('/referrals')).code });
  expect(await listed('rewards')).toEqual([]);
  const { id } = await started(rider, driver, { pickup });
  const { cashDue } = (await driver.post(`/rides/${id}/end`)).body;
  expect((await read('rewards')).items).toMatchObject([
    { rideId: id, referrer: { id: referrer.id }, referee: { id: rider.id }, amount: 5, credited: false },
  ]);
  await driver.post(`/rides/${id}/cash`, { received: cashDue });
  await rider.send('DELETE', '/account');
  expect((await read('rewards')).items).toMatchObject([{ referee: null, credited: true }]);
});

test('an inactive city is listed with its rules, and a draft rule is priced without being saved', async () => {
  const lyon = async () => (await read('cities')).items.find(({ id }: { id: string }) => id === 'lyon');
  const before = await lyon();
  await ops(server, 'PUT', '/ops/cities/lyon', { ...before, active: false });
  const trip = { cityId: 'lyon', kind: 'VTC', distanceM: 5000, durationS: 600, draft: CHECK_4_RULE };
  expect((await ops(server, 'POST', '/ops/fare-preview', trip)).body.fare).toBe(10);
  expect(await lyon()).toEqual({ ...before, active: false, version: before.version + 1 });
  expect(before.fareRules).toHaveLength(2);
});
