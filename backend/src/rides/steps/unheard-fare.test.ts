import { beforeEach, expect, test } from 'vitest';
import { sharedServer } from '../../../test/each-test';
import { newDriver, newRider, ops, PARIS, type Person } from '../../../test/people';
import { accepted, addCard, northOf, request, started } from '../../../test/rides';
import { CHECK_4_RULE } from '../../../test/tariffs';

const server = sharedServer();
const zoneAt = (northM: number) => ({ centre: northOf(PARIS, northM), radiusM: 500 });
const flatTo = (northM: number, fare: number) => ({
  flatFares: [{ name: 'Airport', between: [zoneAt(0), zoneAt(northM)], fare }],
});
const save = (changes: object) =>
  ops(server, 'PUT', '/ops/fare-rules', { ...CHECK_4_RULE, perMin: 0, minimumFare: 3, ...changes });

beforeEach(() => save({ flatFares: [] }));

/** Drives north with no signal, and gives the End that is sent a minute after its tap. */
async function driveUnheard(distanceM: number, withoutGpsMs = 0) {
  const fixes = Array.from({ length: distanceM / 200 + 1 }, (_, step) => ({
    ...northOf(PARIS, step * 200),
    ts: server.clock.now() + step * 20_000,
  }));
  await server.advance(distanceM * 100 + withoutGpsMs);
  const endedAt = new Date(server.clock.now()).toISOString();
  await server.advance(60_000);
  return { endedAt, fixes };
}

async function changeTo(rider: Person, id: string, northM: number) {
  const destination = northOf(PARIS, northM);
  const { quoteId } = (await rider.post(`/rides/${id}/destination/preview`, { destination })).body;
  await rider.post(`/rides/${id}/destination`, { destination, quoteId: quoteId ?? undefined });
}

/** The phone's trace gives €5, and the server adds the way driven without GPS. */
async function endedWithoutGps(changes: object = {}) {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id } = await started(rider, driver);
  const end = { ...(await driveUnheard(3000, 120_000)), ...changes };
  const { finalFare } = (await driver.post(`/rides/${id}/end`, end)).body;
  expect(finalFare).toBeGreaterThan(5.6);
  const state = async (received: number) => (await driver.post(`/rides/${id}/cash`, { received })).body;
  return { rider, id, finalFare, state };
}

test("a late End that names no fare is settled by the cash that the phone's own trace asks for", async () => {
  const { rider, id, state } = await endedWithoutGps();
  const paid = await state(5);
  expect(paid).toMatchObject({ finalFare: 5, driverNet: 4.25, paymentStatus: 'PAID', outstanding: 0 });
  expect((await state(5)).version).toBe(paid.version);
  expect((await ops(server, 'GET', `/ops/rides/${id}`)).body.flags).toContain('SHOWN_FARE_LOWER');
  expect((await request(rider)).body.status).toBe('REQUESTED');
});

test.each([
  ['under what the phone can have shown', {}, 4.9],
  ['under the fare that End named', { shownFare: 5.7 }, 5],
  ['after an End that came at once', { endedAt: undefined }, 5],
])('cash %s is short', async (_, changes, received) => {
  const { finalFare, state } = await endedWithoutGps(changes);
  expect(await state(received)).toMatchObject({ finalFare, paymentStatus: 'UNPAID' });
});

test.each([
  ['cap', true, {}],
  ['cap', false, {}],
  ['flat fare', true, flatTo(4000, 2.5)],
  ['flat fare', false, flatTo(4000, 2.5)],
])(
  'the %s that a phone kept after a change that it missed is all that is owed (named: %s)',
  async (_, isNamed, rule) => {
    await save({ flatFares: [], ...rule });
    const [rider, driver] = [await newRider(server), await newDriver(server)];
    const { id, estimateHigh: shown } = await started(rider, driver);
    await changeTo(rider, id, 9000);
    const end = { ...(await driveUnheard(9000)), shownFare: isNamed ? shown : undefined };
    await driver.post(`/rides/${id}/end`, end);
    const { body } = await driver.post(`/rides/${id}/cash`, { received: shown });
    expect(body).toMatchObject({ finalFare: shown, paymentStatus: 'PAID' });
  },
);

test.each([
  ['can be undercut if it came with a change that the phone missed', 6000, 6],
  ['is never undercut if it was booked', 4000, 36],
])('a flat fare %s', async (_, northM, finalFare) => {
  await save(flatTo(northM, 36));
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id } = await accepted(rider, driver);
  await driver.post(`/rides/${id}/arrive`);
  await changeTo(rider, id, northM);
  await driver.post(`/rides/${id}/start`);
  const end = { ...(await driveUnheard(northM)), shownFare: 6 };
  expect((await driver.post(`/rides/${id}/end`, end)).body.finalFare).toBe(finalFare);
});

test('a card pays the meter after a change that the phone missed, once', async () => {
  const [rider, driver] = [await newRider(server), await newDriver(server)];
  const { id } = await started(rider, driver, { paymentMethodId: await addCard(rider) });
  await changeTo(rider, id, 9000);
  const end = await driveUnheard(9000);
  const { body } = await driver.post(`/rides/${id}/end`, end);
  expect(body).toMatchObject({ finalFare: 11, paymentStatus: 'PAID' });
  expect((await driver.post(`/rides/${id}/end`, { ...end, shownFare: 7 })).body).toEqual(body);
});
