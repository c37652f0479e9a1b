import { expect, test } from 'vitest';
import { sharedServer } from '../../test/each-test';
import { newDriver, newRider, ops } from '../../test/people';
import { quoteFor } from '../../test/rides';

const server = sharedServer();
const read = async (path: string) => (await ops(server, 'GET', `/ops${path}`)).body;
const put = (path: string, body: object) => ops(server, 'PUT', `/ops${path}`, body);
const readCity = async (id: string) => (await read('/cities')).items.find((city) => city.id === id);

async function namedDriver() {
  const driver = await newDriver(server);
  await driver.send('PATCH', '/account', { firstName: 'Karim' });
  return driver;
}

const RECORDS = {
  'a city': async () => ({
    path: '/cities/lyon',
    current: () => readCity('lyon'),
    edits: [{ radiusKm: 30 }, { cashStep: 0.05 }],
  }),
  'a fare rule': async () => ({
    path: '/fare-rules',
    current: async () => (await readCity('lyon')).fareRules[0],
    edits: [{ commissionRate: 0.2 }, { baseFare: 3 }],
  }),
  async 'a driver'() {
    const { id } = await namedDriver();
    return {
      path: '/drivers',
      current: async () => (await read(`/people/${id}`)).driver,
      edits: [{ verificationStatus: 'SUSPENDED' }, { firstName: 'Renamed' }],
    };
  },
};

test.each(Object.entries(RECORDS))("one desk cannot undo another's edit of %s", async (_, stage) => {
  const {
    path,
    current,
    edits: [first, second],
  } = await stage();
  const onBothDesks = await current();
  const saved = (await put(path, { ...onBothDesks, ...first })).body;
  const [kept, log] = [await current(), await read('/changes')];
  expect(kept).toMatchObject({ ...first, version: saved.version });

  for (const version of [onBothDesks.version, 0]) {
    const { status, body } = await put(path, { ...onBothDesks, ...second, version });
    expect([status, body.code]).toEqual([409, 'EDITED_MEANWHILE']);
  }
  expect([await current(), await read('/changes')]).toEqual([kept, log]);

  const atOnce = await Promise.all([1, 2].map(() => put(path, { ...kept, ...second })));
  expect(atOnce.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await current()).toMatchObject({ ...first, ...second });
  expect((await put(path, { ...onBothDesks, version: undefined })).status).toBe(200);
});

test('a page left open does not bring back a driver who deleted their account', async () => {
  const driver = await namedDriver();
  const record = (await read(`/people/${driver.id}`)).driver;
  await driver.send('DELETE', '/account');
  expect((await put('/drivers', record)).body.code).toBe('EDITED_MEANWHILE');
});

test('a quote cannot be booked once its city is closed or its kind is dropped', async () => {
  const [rider, paris] = [await newRider(server), { ...(await readCity('paris')), version: undefined }];
  const { quoteId, kind } = await quoteFor(rider);
  async function bookAfter(changes: object) {
    await put('/cities/paris', { ...paris, ...changes });
    return (await rider.post('/rides', { quoteId, paymentMethodId: rider.id })).body;
  }
  expect((await bookAfter({ active: false })).code).toBe('PICKUP_OUTSIDE_AREA');
  const serviceKinds = paris.serviceKinds.filter((offered) => offered !== kind);
  expect((await bookAfter({ serviceKinds })).code).toBe('QUOTE_EXPIRED');
  expect((await bookAfter({})).status).toBe('REQUESTED');
});
